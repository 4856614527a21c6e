import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../theme';
import Card from '../../layout/Card';
import Skeleton from '../../layout/Skeleton';
import SkeletonGroup from '../../layout/SkeletonGroup';
import { deckStyles } from './SwipeDeck';

const BUTTON_DIAMETERS = [56, 68, 56];

const FeedSkeleton = () => {
  const { radii } = useTheme();

  return (
    <SkeletonGroup style={deckStyles.deck}>
      <Card style={styles.card}>
        <Skeleton radius={0} style={styles.photo} />
        <View style={styles.details}>
          <Skeleton width="70%" height={28} />
          <Skeleton height={14} />
          <Skeleton width="85%" height={14} />
          <Skeleton width="55%" height={28} />
        </View>
      </Card>
      <View style={styles.buttons}>
        {BUTTON_DIAMETERS.map((diameter, index) => (
          <Skeleton key={index} width={diameter} height={diameter} radius={radii.full} />
        ))}
      </View>
    </SkeletonGroup>
  );
};

export default FeedSkeleton;

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  photo: { flex: 1 },
  details: { gap: 12, padding: 18 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 26,
    paddingBottom: 12,
  },
});
