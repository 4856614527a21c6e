import { StyleSheet } from 'react-native';

import Card from '../../layout/Card';
import LikeChip from '../../likes/components/LikeChip';
import LikeComment from '../../likes/components/LikeComment';

/** @param {{like: import('../../../api/generated/schema').IncomingLike}} props */
const IncomingLikeCard = ({ like, onReported }) => {
  const chip = <LikeChip isPriority={like.priority} />;
  if (!like.comment) return chip;

  return (
    <Card style={styles.card}>
      {chip}
      <LikeComment like={like} onReported={onReported} />
    </Card>
  );
};

export default IncomingLikeCard;

const styles = StyleSheet.create({
  card: { gap: 10 },
});
