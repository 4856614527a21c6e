import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

/** React Native reads the layout direction only at startup. */
const reloadWithDirection = async (isRightToLeft) => {
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
  await reloadAppAsync('Layout direction changed');
};

const layoutDirection = { isRightToLeft: I18nManager.isRTL, reloadWithDirection };

export default layoutDirection;
