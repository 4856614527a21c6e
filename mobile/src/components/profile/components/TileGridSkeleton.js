import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../../theme';
import Skeleton from '../../layout/Skeleton';
import SkeletonGroup from '../../layout/SkeletonGroup';

const ROW_COUNT = 3;

const TileGridSkeleton = ({ tileHeight }) => {
  const { radii } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton height={tileHeight} radius={radii.card} style={styles.tile} />
          <Skeleton height={tileHeight} radius={radii.card} style={styles.tile} />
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
    tile: { flex: 1 },
  });
