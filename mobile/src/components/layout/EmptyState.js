import { ScrollView, StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import useIsCompactLayout from './hooks/useIsCompactLayout';
import IconIllustration from './IconIllustration';

/**
 * A centered picture, explanation and action. `children` are further actions.
 * `Illustration` replaces the picture of `icon`, and receives its `size`.
 */
const EmptyState = ({
  icon,
  tone,
  Illustration = IconIllustration,
  title,
  message,
  actionLabel,
  onAction,
  isBusy,
  children,
}) => {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <Illustration icon={icon} tone={tone} size={isCompact ? 120 : 192} />
      <View style={styles.section}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textMuted" isCentered>
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.section}>
        {onAction && (
          <Button
            label={actionLabel}
            variant={tone === 'premium' ? 'premium' : 'primary'}
            isBusy={isBusy}
            onPress={() => onAction()}
          />
        )}
        {children}
      </View>
    </ScrollView>
  );
};

export default EmptyState;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.gutter,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.md,
    },
    section: { width: '100%', maxWidth: 310, gap: spacing.sm },
  });
