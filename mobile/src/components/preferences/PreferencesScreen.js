import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSavePreferencesMutation } from '../../api/discoveryApi';
import { useToast } from '../../context/ToastContext';
import { getCountryLabel } from '../../i18n/displayNames';
import useAccount from '../../state/hooks/useAccount';
import Button from '../layout/Button';
import Card from '../layout/Card';
import useRequestFeedback from '../layout/hooks/useRequestFeedback';
import useUnsavedChangesGuard from '../layout/hooks/useUnsavedChangesGuard';
import OnlineScreen from '../layout/OnlineScreen';
import SwitchRow from '../layout/SwitchRow';
import useFormField from '../profileForm/hooks/useFormField';
import AgeRangeField from './components/AgeRangeField';
import CountryMultiSelect from './components/CountryMultiSelect';
import GendersField from './components/GendersField';
import { buildFormValues, buildPreferences, preferencesSchema } from './utils/preferencesSchema';

// Keeps the first search results visible between the search field and the keyboard.
const SEARCH_RESULTS_OFFSET = 220;

const PreferencesScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const awaitRequest = useRequestFeedback();
  const account = useAccount();
  const { homeCountry } = account.profile;
  const [savePreferences] = useSavePreferencesMutation();
  const [isDraggingSlider, setIsDraggingSlider] = useState(false);
  const { control, formState, getValues, handleSubmit } = useForm({
    defaultValues: buildFormValues(account),
    resolver: yupResolver(preferencesSchema),
  });
  const homeCountryOnlyField = useFormField(control, 'isHomeCountryOnly');
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  const handleSave = async (values) => {
    const isSaved = await awaitRequest(savePreferences(buildPreferences(values, homeCountry)));
    if (!isSaved) return;
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Feed' });
  };

  // The invalid field can be scrolled out of view.
  const handleInvalid = (errors) =>
    showToast(t(Object.values(errors)[0].message), { tone: 'error' });

  return (
    <OnlineScreen
      title={t('preferences.title')}
      isScrollable
      scrollEnabled={!isDraggingSlider}
      bottomOffset={SEARCH_RESULTS_OFFSET}
      footer={
        <Button
          label={t('preferences.save')}
          isBusy={formState.isSubmitting}
          onPress={handleSubmit(handleSave, handleInvalid)}
        />
      }
    >
      <Card style={[styles.card, styles.countriesCard]}>
        <SwitchRow
          title={t('preferences.homeCountryOnly')}
          subtitle={getCountryLabel(homeCountry)}
          value={homeCountryOnlyField.value}
          onValueChange={homeCountryOnlyField.onChange}
          style={styles.switchRow}
        />
        {!homeCountryOnlyField.value && (
          <CountryMultiSelect control={control} getValues={getValues} />
        )}
      </Card>
      <Card style={styles.card}>
        <AgeRangeField control={control} onDragChange={setIsDraggingSlider} />
      </Card>
      <Card>
        <GendersField control={control} />
      </Card>
    </OnlineScreen>
  );
};

export default PreferencesScreen;

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  countriesCard: { paddingTop: 12 },
  switchRow: { marginHorizontal: -8, paddingHorizontal: 8, paddingVertical: 4, borderRadius: 14 },
});
