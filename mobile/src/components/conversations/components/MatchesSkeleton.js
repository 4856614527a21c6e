import { StyleSheet, View } from 'react-native';

import Skeleton from '../../layout/Skeleton';
import SkeletonGroup from '../../layout/SkeletonGroup';

const MatchesSkeleton = () => (
  <SkeletonGroup rowCount={5} rowHeight={80} style={styles.group}>
    <View style={styles.avatars}>
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} width={72} height={72} radius={36} />
      ))}
    </View>
  </SkeletonGroup>
);

export default MatchesSkeleton;

const styles = StyleSheet.create({
  group: { flex: 1, paddingHorizontal: 20 },
  avatars: { flexDirection: 'row', gap: 16, paddingVertical: 20 },
});
