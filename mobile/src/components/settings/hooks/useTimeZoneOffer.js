import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useConfirm } from '../../../context/DialogContext';
import { selectIsAppActive, selectIsSocketConnected } from '../../../state/connectionSlice';
import { selectDeviceState, updateDeviceState } from '../../../state/deviceSlice';
import { getTimeZoneCity } from '../../../i18n/displayNames';
import { getDeviceTimeZone } from '../../../utils/timeZones';
import useAccountSetting from './useAccountSetting';

const selectIsActiveAndOnline = (state) =>
  selectIsAppActive(state) && selectIsSocketConnected(state);

/** Offers to update the account's time zone, once for each change of the device's zone. */
const useTimeZoneOffer = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isActiveAndOnline = useSelector(selectIsActiveAndOnline);
  const { lastTimeZone } = useSelector(selectDeviceState);
  const [accountTimeZone, saveTimeZone] = useAccountSetting('timeZone');

  const offerChangedTimeZone = useEffectEvent(async () => {
    const deviceTimeZone = getDeviceTimeZone();
    if (deviceTimeZone === lastTimeZone) return;
    dispatch(updateDeviceState({ lastTimeZone: deviceTimeZone }));
    // The first observation is not a change: the member may have chosen another zone on purpose.
    if (lastTimeZone === null || deviceTimeZone === accountTimeZone) return;

    const isConfirmed = await confirm({
      icon: 'airplane',
      title: t('settings.timeZoneChangedTitle'),
      message: t('settings.timeZoneChangedMessage', { city: getTimeZoneCity(deviceTimeZone) }),
      confirmLabel: t('settings.updateTimeZone'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await saveTimeZone(deviceTimeZone);
  });

  useEffect(() => {
    if (isActiveAndOnline) offerChangedTimeZone();
  }, [isActiveAndOnline]);
};

export default useTimeZoneOffer;
