import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useChangeLanguage from '../../../i18n/useChangeLanguage';
import Card from '../../layout/Card';
import LanguageList from '../../profileForm/components/LanguageList';

const LanguageStep = () => {
  const { i18n } = useTranslation();
  const changeLanguage = useChangeLanguage();

  return (
    <Card style={styles.card}>
      <LanguageList value={i18n.language} onChange={changeLanguage} />
    </Card>
  );
};

export default LanguageStep;

const styles = StyleSheet.create({
  card: { flex: 1, marginBottom: 8, padding: 14, paddingBottom: 6 },
});
