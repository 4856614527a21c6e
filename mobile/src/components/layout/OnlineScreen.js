import { useTranslation } from 'react-i18next';

import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/** A titled stack screen whose actions are not queued offline, so its banner asks to connect. */
const OnlineScreen = ({ title, trailing, ...screenProps }) => {
  const { t } = useTranslation();

  return (
    <Screen
      header={<ScreenHeader title={title} trailing={trailing} />}
      offlineMessage={t('common.offlineConnect')}
      {...screenProps}
    />
  );
};

export default OnlineScreen;
