import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../layout/AppText';
import VerifiedBadge from '../../layout/VerifiedBadge';

/**
 * Name, age and verified badge. Other props go to the text.
 * @param {{profile: import('../../../api/generated/schema').PublicProfile}} props
 */
const ProfileName = ({ profile: { name, age, verified }, variant, ...textProps }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <AppText variant={variant} style={styles.name} {...textProps}>
        {t('common.nameAndAge', { name, age })}
      </AppText>
      {verified && <VerifiedBadge size={variant === 'display' ? 24 : 18} />}
    </View>
  );
};

export default ProfileName;

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1, minWidth: 0 },
});
