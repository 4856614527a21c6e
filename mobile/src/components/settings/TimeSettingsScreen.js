import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdateAccountMutation } from '../../api/accountApi';
import useAccount from '../../state/hooks/useAccount';
import useServerNow from '../../state/hooks/useServerNow';
import {
  getDeviceTimeZone,
  getTimeDifferenceMinutes,
  getTimeZoneCity,
  MINUTE_MS,
} from '../../utils/timeZones';
import Banner from '../layout/Banner';
import Button from '../layout/Button';
import useRequestFeedback from '../layout/hooks/useRequestFeedback';
import useUnsavedChangesGuard from '../layout/hooks/useUnsavedChangesGuard';
import OnlineScreen from '../layout/OnlineScreen';
import TimeZoneSelect from '../profileForm/components/TimeZoneSelect';
import ActiveHoursEditor from './components/ActiveHoursEditor';

const TimeSettingsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeHours, profile, timeZone } = useAccount();
  const now = useServerNow(MINUTE_MS);
  const awaitRequest = useRequestFeedback();
  const [updateAccount, { isLoading }] = useUpdateAccountMutation();
  const { control, formState, handleSubmit } = useForm({ values: { activeHours, timeZone } });
  const { field: zoneField } = useController({ control, name: 'timeZone' });
  const { field: hoursField } = useController({ control, name: 'activeHours' });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  const deviceTimeZone = getDeviceTimeZone();
  const differsFromDevice = getTimeDifferenceMinutes(zoneField.value, deviceTimeZone, now) !== 0;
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
        value={zoneField.value}
        homeCountry={profile.homeCountry}
        onChange={zoneField.onChange}
      />
      {differsFromDevice && (
        <Banner
          icon="phone-portrait"
          message={t('settings.deviceTimeZone', { city: getTimeZoneCity(deviceTimeZone) })}
          actionLabel={t('settings.updateTimeZone')}
          onAction={() => zoneField.onChange(deviceTimeZone)}
        />
      )}
      <ActiveHoursEditor
        value={hoursField.value}
        timeZone={zoneField.value}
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
