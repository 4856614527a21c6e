import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useIsRightToLeft from '../../../i18n/useIsRightToLeft';
import { useStyles } from '../../../theme';
import IconButton from '../../layout/IconButton';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import { SWIPE_ACTIONS } from '../utils/swipeActions';

const DIAMETERS = { primary: 68, secondary: 56 };
const COMPACT_DIAMETERS = { primary: 54, secondary: 46 };

/** The three round buttons. `onSwipe` receives 'pass', 'like' or 'priorityLike'. */
const SwipeButtons = ({ onSwipe }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const diameters = isCompact ? COMPACT_DIAMETERS : DIAMETERS;
  // A pass is a swipe to the left in every language, so its button stays on that side.
  const flexDirection = useIsRightToLeft() ? 'row-reverse' : 'row';

  return (
    <View style={[styles.row, isCompact && styles.compactRow, { flexDirection }]}>
      {Object.entries(SWIPE_ACTIONS).map(([action, { icon, color }]) => {
        const isPrimary = action === 'like';
        const diameter = isPrimary ? diameters.primary : diameters.secondary;

        return (
          <IconButton
            key={action}
            icon={icon}
            label={t(`feed.${action}`)}
            color={isPrimary ? 'onFill' : color}
            size={Math.round(diameter * 0.48)}
            onPress={() => onSwipe(action)}
            style={[
              styles.button,
              isPrimary && styles.primary,
              { width: diameter, height: diameter },
            ]}
          />
        );
      })}
    </View>
  );
};

export default SwipeButtons;

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 26,
      paddingVertical: spacing.md,
      pointerEvents: 'box-none',
    },
    compactRow: { paddingVertical: spacing.sm },
    // In dark mode a shadow does not separate a button from a card that scrolls behind it.
    button: {
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.divider,
      ...shadows.actionButton,
    },
    primary: { borderWidth: 0, backgroundColor: colors.accent, ...shadows.accentButton },
  });
