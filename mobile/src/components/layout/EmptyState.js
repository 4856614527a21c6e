import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import useIsCompactLayout from './hooks/useIsCompactLayout';
import IconIllustration from './IconIllustration';

const MAX_CONTENT_WIDTH = 310;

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
  const { spacing } = useTheme();
  // The width is the same whether or not the parent has a gutter.
  const width = Math.min(MAX_CONTENT_WIDTH, useWindowDimensions().width - 2 * spacing.gutter);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <Illustration icon={icon} tone={tone} size={isCompact ? 120 : 192} />
      <View style={[styles.section, { width }]}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textMuted" isCentered>
            {message}
          </AppText>
        )}
      </View>
      <View style={[styles.section, { width }]}>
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
      paddingVertical: spacing.md,
    },
    section: { maxWidth: '100%', gap: spacing.sm },
  });
