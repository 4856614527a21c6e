import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Chip from '../../layout/Chip';

const LikeChip = ({ isPriority }) => {
  const { t } = useTranslation();

  return isPriority ? (
    <Chip variant="premium" icon="star" label={t('feed.priorityLike')} style={styles.chip} />
  ) : (
    <Chip variant="primary" icon="heart" label={t('profile.likesYou')} style={styles.chip} />
  );
};

export default LikeChip;

const styles = StyleSheet.create({
  chip: { minHeight: 24, alignSelf: 'flex-start', paddingVertical: 3 },
});
