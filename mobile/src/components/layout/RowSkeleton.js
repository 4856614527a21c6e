import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import Card from './Card';
import Skeleton from './Skeleton';

/** The placeholder of a list row with an avatar and two lines of text. */
const RowSkeleton = () => {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.row}>
      <Skeleton width={52} height={52} radius={26} />
      <View style={styles.lines}>
        <Skeleton width="45%" height={16} />
        <Skeleton width="80%" height={12} />
      </View>
    </Card>
  );
};

export default RowSkeleton;

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: 14,
      borderRadius: radii.row,
    },
    lines: { flex: 1, gap: 10 },
  });
