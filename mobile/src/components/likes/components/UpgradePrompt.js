import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import AppText from '../../layout/AppText';
import Button from '../../layout/Button';
import Card from '../../layout/Card';

const UpgradePrompt = ({ onUpgrade }) => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <AppText role="heading" variant={isCompact ? 'header' : 'title'} isCentered>
        {t('likes.upgradeTitle')}
      </AppText>
      {!isCompact && (
        <AppText variant="small" color="textMuted" isCentered>
          {t('likes.upgradeMessage')}
        </AppText>
      )}
      <Button
        variant="premium"
        label={t('store.getPlan', { plan: t('catalog.tiers.plus') })}
        onPress={onUpgrade}
        style={styles.button}
      />
    </Card>
  );
};

export default UpgradePrompt;

const styles = StyleSheet.create({
  card: { gap: 4 },
  compactCard: { padding: 12 },
  button: { marginTop: 8 },
});
