import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStyles } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import AppText from '../../layout/AppText';
import Icon from '../../layout/Icon';
import IconButton from '../../layout/IconButton';
import useBoostCountdown from '../../store/hooks/useBoostCountdown';

/** The header's Boost button, which shows the countdown while a Boost runs. */
const BoostIndicator = ({ onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isActive, countdownText } = useBoostCountdown();

  if (!isActive) {
    return (
      <IconButton icon="flash" color="premiumText" label={t('boost.title')} onPress={onPress} />
    );
  }
  return (
    <AppPressable
      aria-label={t('boost.timeLeft', { time: countdownText })}
      onPress={onPress}
      style={styles.indicator}
    >
      <Icon name="flash" size={16} color="moon" />
      <AppText variant="smallStrong" color="onFill" maxFontSizeMultiplier={1.3} style={styles.time}>
        {countdownText}
      </AppText>
    </AppPressable>
  );
};

export default BoostIndicator;

const createStyles = ({ colors, radii, shadows, sizes, spacing }) =>
  StyleSheet.create({
    indicator: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 10,
      borderRadius: radii.input,
      backgroundColor: colors.premium,
      ...shadows.iconButton,
    },
    time: { fontVariant: ['tabular-nums'] },
  });
