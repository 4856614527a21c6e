import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Skeleton from './Skeleton';

/** One "Loading" element for screen readers, holding `children` and `rowCount` plain rows. */
const SkeletonGroup = ({ rowCount = 0, rowHeight = 76, style, children }) => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style]}
    >
      {children}
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </View>
  );
};

export default SkeletonGroup;

const styles = StyleSheet.create({
  group: { gap: 12, overflow: 'hidden' },
});
