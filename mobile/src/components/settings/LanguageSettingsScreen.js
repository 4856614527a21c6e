import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useChangeLanguage from '../../i18n/useChangeLanguage';
import useAccount from '../../state/hooks/useAccount';
import { useStyles } from '../../theme';
import AppText from '../layout/AppText';
import Card from '../layout/Card';
import OnlineScreen from '../layout/OnlineScreen';
import LanguageList from '../profileForm/components/LanguageList';

const LanguageSettingsScreen = () => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { language } = useAccount();
  const changeLanguage = useChangeLanguage();

  return (
    <OnlineScreen hasInput title={t('settings.language')} contentStyle={styles.content}>
      <AppText variant="small" color="textMuted">
        {t('settings.languageHint')}
      </AppText>
      <Card style={styles.card}>
        <LanguageList value={language} onChange={changeLanguage} />
      </Card>
    </OnlineScreen>
  );
};

export default LanguageSettingsScreen;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
    card: { flex: 1, paddingBottom: 0, overflow: 'hidden' },
  });
