import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../layout/Card';
import SectionLabel from '../../layout/SectionLabel';
import InterestChips from './InterestChips';

const InterestsCard = ({ interests }) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <SectionLabel>{t('profile.interests')}</SectionLabel>
      <InterestChips interests={interests} />
    </Card>
  );
};

export default InterestsCard;

const styles = StyleSheet.create({
  card: { gap: 10 },
});
