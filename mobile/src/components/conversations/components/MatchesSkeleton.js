import { StyleSheet, View } from 'react-native';

import RowSkeleton from '../../layout/RowSkeleton';
import Skeleton from '../../layout/Skeleton';
import SkeletonGroup from '../../layout/SkeletonGroup';

const MatchesSkeleton = () => (
  <SkeletonGroup style={styles.group}>
    <View style={styles.avatars}>
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} width={72} height={72} radius={36} />
      ))}
    </View>
    {Array.from({ length: 5 }, (_, index) => (
      <RowSkeleton key={index} />
    ))}
  </SkeletonGroup>
);

export default MatchesSkeleton;

const styles = StyleSheet.create({
  group: { flex: 1, paddingHorizontal: 20 },
  avatars: { flexDirection: 'row', gap: 16, paddingVertical: 20 },
});
