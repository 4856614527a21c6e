import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';
import useLayoutSize from './hooks/useLayoutSize';
import OfflineBanner from './OfflineBanner';

// Leaves room for the error message and counter under a focused field.
const FOCUSED_FIELD_MARGIN = 56;

/**
 * A screen's frame: safe areas, `header`, the offline banner, the content and a `footer` that
 * stays above the keyboard. `isPadded={false}` removes the gutter, for a list that has its own.
 * A screen that is not scrollable makes room for the keyboard only with `hasInput`.
 */
const Screen = ({
  header,
  footer,
  isScrollable = false,
  isPadded = true,
  hasInput = false,
  offlineMessage,
  contentStyle,
  children,
  ...scrollViewProps
}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const frameStyle = [styles.screen, { paddingBottom: bottomInset }];

  const headerArea = (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {header}
      <OfflineBanner message={offlineMessage} style={styles.offlineBanner} />
    </View>
  );
  const footerArea = footer && (
    <View onLayout={handleFooterLayout} style={styles.footer}>
      {footer}
    </View>
  );

  if (isScrollable) {
    return (
      <View style={frameStyle}>
        {headerArea}
        <KeyboardAwareScrollView
          bottomOffset={footerSize.height + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, isPadded && styles.padded, contentStyle]}
          {...scrollViewProps}
        >
          {children}
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: bottomInset }}>{footerArea}</KeyboardStickyView>
      </View>
    );
  }
  return (
    <View style={frameStyle}>
      <KeyboardAvoidingView behavior="padding" enabled={hasInput} style={styles.fill}>
        {headerArea}
        <View style={[styles.fill, isPadded && styles.padded, contentStyle]}>{children}</View>
        {footerArea}
      </KeyboardAvoidingView>
    </View>
  );
};

export default Screen;

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
    fill: { flex: 1 },
    header: { zIndex: 1 },
    padded: { paddingHorizontal: spacing.gutter },
    scrollContent: {
      flexGrow: 1,
      gap: spacing.md,
      paddingTop: spacing.xs,
      paddingBottom: spacing.xl,
    },
    offlineBanner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.lg,
      backgroundColor: colors.screenBackground,
    },
  });
