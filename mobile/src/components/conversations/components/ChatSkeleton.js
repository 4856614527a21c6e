import { StyleSheet } from 'react-native';

import Skeleton from '../../layout/Skeleton';
import SkeletonGroup from '../../layout/SkeletonGroup';

const ChatSkeleton = () => (
  <SkeletonGroup style={styles.group}>
    <Skeleton width="64%" height={62} />
    <Skeleton width="48%" height={42} style={styles.own} />
    <Skeleton width="72%" height={84} />
    <Skeleton width="58%" height={42} style={styles.own} />
  </SkeletonGroup>
);

export default ChatSkeleton;

const styles = StyleSheet.create({
  group: { flex: 1, justifyContent: 'flex-end', padding: 16 },
  own: { alignSelf: 'flex-end' },
});
