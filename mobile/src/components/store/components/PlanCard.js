import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../theme';
import AppText from '../../layout/AppText';
import Button from '../../layout/Button';
import Card from '../../layout/Card';
import Chip from '../../layout/Chip';
import Logo from '../../layout/Logo';
import BenefitList from './BenefitList';

const PlanCard = ({ plan: { tier, benefits }, price, currentTier, purchaseProps }) => {
  const { t } = useTranslation();
  const { gradient } = useTheme();
  const isOnGradient = tier === 'unlimited';
  const color = isOnGradient ? 'onFill' : 'text';
  const planName = t(`catalog.tiers.${tier}`);
  const isOwned = currentTier === tier || currentTier === 'unlimited';

  return (
    <Card style={styles.card}>
      {isOnGradient && (
        <LinearGradient
          colors={gradient.slice(0, 3)}
          locations={[0, 0.62, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.titleRow}>
        {isOnGradient && <Logo size={24} isOnGradient />}
        <AppText role="heading" variant="title" color={color} style={styles.title}>
          {planName}
        </AppText>
        <View style={styles.price}>
          <AppText variant="header" color={color}>
            {price}
          </AppText>
          <AppText variant="small" color={isOnGradient ? 'onFillMuted' : 'textMuted'}>
            {t('store.perMonth')}
          </AppText>
        </View>
      </View>
      <BenefitList benefits={benefits} isOnGradient={isOnGradient} />
      {isOwned ? (
        <Chip
          variant={isOnGradient ? 'overlay' : 'success'}
          icon="checkmark"
          label={currentTier === tier ? t('store.activePlan') : t('store.includedInPlan')}
          style={styles.ownedChip}
        />
      ) : (
        <Button
          variant={isOnGradient ? 'onGradient' : 'premium'}
          labelColor={isOnGradient ? 'premiumOnWhite' : undefined}
          label={t('store.getPlan', { plan: planName })}
          style={styles.button}
          {...purchaseProps}
        />
      )}
    </Card>
  );
};

export default PlanCard;

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 15, overflow: 'hidden' },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexGrow: 1 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
  ownedChip: { alignSelf: 'flex-start', marginTop: 4 },
  button: { minHeight: 46, marginTop: 4 },
});
