import { accountApi } from '../../../api/accountApi';
import { selectDeviceState, updateDeviceState } from '../../../state/deviceSlice';

/** Asks for permission if necessary, and sends a new push token to the server. */
export const registerPush =
  () =>
  async (dispatch, getState, { services: { push } }) => {
    dispatch(updateDeviceState({ wasPushRequested: true }));
    const pushToken = await push.register();
    dispatch(updateDeviceState({ pushPermission: await push.getPermission() }));
    if (!pushToken || pushToken === selectDeviceState(getState()).savedPushToken) return;

    const { error } = await dispatch(accountApi.endpoints.updateAccount.initiate({ pushToken }));
    if (!error) dispatch(updateDeviceState({ savedPushToken: pushToken }));
  };

/** Follows changes made in the system's settings. It never shows the permission prompt. */
export const refreshPushRegistration =
  () =>
  async (dispatch, getState, { services: { push } }) => {
    const pushPermission = await push.getPermission();
    dispatch(updateDeviceState({ pushPermission }));
    if (pushPermission === 'granted') await dispatch(registerPush());
  };
