import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatNumber } from '../../../i18n';
import { selectAllowance } from '../../../state/outbox';
import { useStyles } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import AppText from '../../layout/AppText';
import Icon from '../../layout/Icon';
import useBoostCountdown from '../../store/hooks/useBoostCountdown';

const INFINITY_SIGN = '∞';

const BalanceTile = ({ icon, iconColor, label, value, accessibleValue = value, onPress }) => {
  const styles = useStyles(createStyles);

  return (
    <AppPressable aria-label={`${label}, ${accessibleValue}`} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={22} color={iconColor} />
      <AppText variant="title" maxFontSizeMultiplier={1.4} style={styles.value}>
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {label}
      </AppText>
    </AppPressable>
  );
};

const BalanceTiles = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { boostBalance, likesRemaining, priorityLikeBalance } = useSelector(selectAllowance);
  const boost = useBoostCountdown();
  const hasUnlimitedLikes = likesRemaining === null;

  return (
    <View style={styles.tiles}>
      <BalanceTile
        icon="heart"
        iconColor="accentIcon"
        label={t('settings.likesLeft')}
        value={hasUnlimitedLikes ? INFINITY_SIGN : formatNumber(likesRemaining)}
        accessibleValue={hasUnlimitedLikes ? t('catalog.tiers.unlimited') : undefined}
        onPress={() =>
          navigation.navigate('Store', likesRemaining === 0 ? { reason: 'likes' } : {})
        }
      />
      <BalanceTile
        icon="flash"
        iconColor="premiumText"
        label={t(boost.isActive ? 'boost.activeTitle' : 'store.packs.boosts')}
        value={boost.isActive ? boost.countdownText : formatNumber(boostBalance)}
        onPress={() => navigation.navigate('Boost')}
      />
      <BalanceTile
        icon="star"
        iconColor="premiumText"
        label={t('store.packs.priorityLikes')}
        value={formatNumber(priorityLikeBalance)}
        onPress={() => navigation.navigate('Store')}
      />
    </View>
  );
};

export default BalanceTiles;

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', gap: 10 },
    tile: {
      flex: 1,
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radii.row,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    value: { fontVariant: ['tabular-nums'] },
  });
