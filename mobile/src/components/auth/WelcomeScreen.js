import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';
import AppText from '../layout/AppText';
import Button from '../layout/Button';
import useIsCompactLayout from '../layout/hooks/useIsCompactLayout';
import LegalLinks from '../layout/LegalLinks';
import LightStatusBar from '../layout/LightStatusBar';
import OfflineBanner from '../layout/OfflineBanner';
import StarryBackground from '../layout/StarryBackground';
import AppleSignIn from './components/AppleSignIn';
import LanguageSwitch from './components/LanguageSwitch';
import WelcomeIllustration from './components/WelcomeIllustration';

const WelcomeScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const insets = useSafeAreaInsets();

  return (
    <StarryBackground style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <LightStatusBar />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <LanguageSwitch style={styles.languageSwitch} />
        <OfflineBanner message={t('common.offlineConnect')} />
        <WelcomeIllustration />
        <View style={styles.introduction}>
          <AppText
            role="heading"
            variant={isCompact ? 'display' : 'hero'}
            color="onFill"
            isCentered
          >
            {t('common.appName')}
          </AppText>
          <AppText variant={isCompact ? 'body' : 'lead'} color="onFill" isCentered>
            {t('auth.tagline')}
          </AppText>
        </View>
        <View style={styles.actions}>
          <Button
            label={t('auth.continueWithPhone')}
            icon="call"
            variant="onGradient"
            labelColor="textOnWhite"
            onPress={() => navigation.navigate('Phone')}
          />
          <AppleSignIn />
          <AppText variant="caption" color="onFill" isCentered>
            {t('auth.consent')}
          </AppText>
        </View>
        <LegalLinks color="onFill" style={styles.legalLinks} />
      </ScrollView>
    </StarryBackground>
  );
};

export default WelcomeScreen;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
    languageSwitch: { alignSelf: 'flex-end' },
    introduction: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xl },
    actions: { gap: spacing.md },
    legalLinks: { marginTop: -spacing.sm },
  });
