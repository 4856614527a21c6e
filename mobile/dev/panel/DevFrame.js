import { useEffect, useState } from 'react';
import {
  DevSettings,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppText from '../../src/components/layout/AppText';
import Chip from '../../src/components/layout/Chip';
import Sheet from '../../src/components/layout/Sheet';
import useIsRightToLeft from '../../src/i18n/useIsRightToLeft';
import { selectSessionStatus } from '../../src/state/sessionSlice';
import { useStyles } from '../../src/theme';
import DevPanel from './DevPanel';

export const WIDE_WINDOW_WIDTH = 820;
export const PANEL_WIDTH = 410;

/** Shows the dev panel beside the app in a wide browser window, and in a sheet otherwise. */
const DevFrame = ({ children }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const direction = useIsRightToLeft() ? 'rtl' : 'ltr';
  const isSignedOut = useSelector(selectSessionStatus) === 'signedOut';
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH && Platform.OS === 'web';
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'web') DevSettings.addMenuItem('Dev panel', () => setIsSheetVisible(true));
  }, []);

  const handleClose = () => setIsSheetVisible(false);

  return (
    <View style={styles.fill}>
      <View dir={direction} style={styles.app}>
        {children}
        <Sheet isVisible={isSheetVisible} title="Dev panel" onClose={handleClose}>
          <DevPanel onSignIn={handleClose} />
        </Sheet>
      </View>
      {isWide && (
        <View role="complementary" dir="ltr" style={styles.sidebar}>
          <ScrollView style={styles.sidebarCard} contentContainerStyle={styles.sidebarContent}>
            <AppText variant="title">Dev panel</AppText>
            <DevPanel />
          </ScrollView>
        </View>
      )}
      {!isWide && isSignedOut && (
        <Chip
          label="Dev"
          aria-label="Dev panel"
          icon="construct"
          variant="overlay"
          onPress={() => setIsSheetVisible(true)}
          style={[styles.openButton, { top: insets.top + 12 }]}
        />
      )}
    </View>
  );
};

export default DevFrame;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    app: { flex: 1, overflow: 'hidden' },
    sidebar: {
      position: 'absolute',
      left: '100%',
      width: PANEL_WIDTH,
      height: '100%',
      padding: spacing.xl,
    },
    sidebarCard: { borderRadius: radii.card, backgroundColor: colors.surface },
    sidebarContent: { gap: spacing.md, padding: spacing.gutter },
    openButton: { position: 'absolute', alignSelf: 'center' },
  });
