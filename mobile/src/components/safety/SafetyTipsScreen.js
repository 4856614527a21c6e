import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import Button from '../layout/Button';
import useOpenLink from '../layout/hooks/useOpenLink';
import IconIllustration from '../layout/IconIllustration';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';

const TIPS = [
  { key: 'money', icon: 'cash', tone: 'warning' },
  { key: 'privacy', icon: 'lock-closed', tone: 'premium' },
  { key: 'video', icon: 'videocam', tone: 'accent' },
  { key: 'travel', icon: 'airplane', tone: 'success' },
];

const SafetyTipsScreen = () => {
  const { t } = useTranslation();
  const { links } = useServices();
  const openLink = useOpenLink();

  return (
    <Screen isScrollable header={<ScreenHeader title={t('safety.tips')} />}>
      <IconIllustration icon="shield-checkmark" size={132} />
      {TIPS.map(({ key, icon, tone }) => (
        <RowGroup key={key}>
          <ListRow
            accessible
            leading={<IconIllustration icon={icon} tone={tone} size={56} />}
            title={t(`safety.${key}TipTitle`)}
            subtitle={t(`safety.${key}TipMessage`)}
          />
        </RowGroup>
      ))}
      <Button
        role="link"
        label={t('safety.moreTips')}
        icon="open-outline"
        variant="tinted"
        onPress={() => openLink(links.safetyUrl)}
      />
    </Screen>
  );
};

export default SafetyTipsScreen;
