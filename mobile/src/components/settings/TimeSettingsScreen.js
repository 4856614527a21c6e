import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdateAccountMutation } from '../../api/accountApi';
import useAccount from '../../state/hooks/useAccount';
import useServerNow from '../../state/hooks/useServerNow';
import { getTimeZoneCity } from '../../i18n/displayNames';
import { getDeviceTimeZone, getTimeDifferenceMinutes } from '../../utils/timeZones';
import Banner from '../layout/Banner';
import Button from '../layout/Button';
import useRequestFeedback from '../layout/hooks/useRequestFeedback';
import useUnsavedChangesGuard from '../layout/hooks/useUnsavedChangesGuard';
import OnlineScreen from '../layout/OnlineScreen';
import TimeZoneSelect from '../profileForm/components/TimeZoneSelect';
import useFormField from '../profileForm/hooks/useFormField';
import ActiveHoursEditor from './components/ActiveHoursEditor';

const TimeSettingsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeHours, profile, timeZone } = useAccount();
  const now = useServerNow();
  const awaitRequest = useRequestFeedback();
  const [updateAccount, { isLoading }] = useUpdateAccountMutation();
  const { control, formState, handleSubmit } = useForm({ values: { activeHours, timeZone } });
  const timeZoneField = useFormField(control, 'timeZone');
  const hoursField = useFormField(control, 'activeHours');
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  const deviceTimeZone = getDeviceTimeZone();
  const differsFromDevice =
    getTimeDifferenceMinutes(timeZoneField.value, deviceTimeZone, now) !== 0;
  const isRangeEmpty = hoursField.value.startMinute === hoursField.value.endMinute;

  const handleSave = handleSubmit(async (values) => {
    if (!(await awaitRequest(updateAccount(values), t('settings.saved')))) return;
    allowLeaving();
    navigation.goBack();
  });

  return (
    <OnlineScreen
      title={t('settings.time')}
      isScrollable
      contentStyle={styles.content}
      footer={
        <Button
          label={t('common.save')}
          disabled={!isLoading && (!formState.isDirty || isRangeEmpty)}
          isBusy={isLoading}
          onPress={handleSave}
        />
      }
    >
      <TimeZoneSelect
        value={timeZoneField.value}
        homeCountry={profile.homeCountry}
        onChange={timeZoneField.onChange}
      />
      {differsFromDevice && (
        <Banner
          icon="phone-portrait"
          message={t('settings.deviceTimeZone', { city: getTimeZoneCity(deviceTimeZone) })}
          actionLabel={t('settings.updateTimeZone')}
          onAction={() => timeZoneField.onChange(deviceTimeZone)}
        />
      )}
      <ActiveHoursEditor
        value={hoursField.value}
        timeZone={timeZoneField.value}
        error={isRangeEmpty ? t('settings.emptyHours') : null}
        onChange={hoursField.onChange}
      />
    </OnlineScreen>
  );
};

export default TimeSettingsScreen;

const styles = StyleSheet.create({
  content: { gap: 18, paddingTop: 10 },
});
