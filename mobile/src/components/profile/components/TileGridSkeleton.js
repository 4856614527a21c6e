import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import Card from '../../layout/Card';
import Skeleton from '../../layout/Skeleton';
import SkeletonGroup from '../../layout/SkeletonGroup';

const ROW_COUNT = 3;

const TileGridSkeleton = ({ tileHeight }) => {
  const styles = useStyles(createStyles);
  const tile = (
    <Card style={[styles.tile, { height: tileHeight }]}>
      <Skeleton radius={0} style={styles.photo} />
      <View style={styles.lines}>
        <Skeleton width="70%" height={14} />
        <Skeleton width="45%" height={12} />
      </View>
    </Card>
  );

  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          {tile}
          {tile}
        </View>
      ))}
    </SkeletonGroup>
  );
};

export default TileGridSkeleton;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    grid: { flex: 1, paddingHorizontal: spacing.gutter, paddingTop: 6 },
    row: { flexDirection: 'row', gap: spacing.md },
    tile: { flex: 1, padding: 0, borderRadius: 20, overflow: 'hidden' },
    photo: { flex: 1 },
    lines: { gap: spacing.sm, padding: spacing.md },
  });
