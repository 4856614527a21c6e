import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';
import LightStatusBar from './LightStatusBar';
import StarryBackground from './StarryBackground';

/** A screen on the brand gradient, with centered content that scrolls when it overflows. */
const GradientScreen = ({ header, footer, children }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <StarryBackground style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <LightStatusBar />
      {header}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </StarryBackground>
  );
};

export default GradientScreen;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.gutter },
    footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  });
