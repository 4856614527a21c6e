import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../layout/Card';
import SectionLabel from '../../layout/SectionLabel';
import TranslatedText from '../../translation/TranslatedText';
import IntentChips from './IntentChips';

/** @param {{profile: import('../../../api/generated/schema').PublicProfile}} props */
const DistanceCard = ({ profile }) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <SectionLabel>{t('profile.handlingDistance')}</SectionLabel>
      <TranslatedText
        value={profile.distanceText}
        subject={{ subjectType: 'profile', subjectId: profile.userId }}
        textStyle={styles.text}
      />
      <IntentChips profile={profile} />
    </Card>
  );
};

export default DistanceCard;

const styles = StyleSheet.create({
  card: { gap: 10 },
  text: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
});
