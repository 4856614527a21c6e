import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../layout/AppText';
import Icon from '../../layout/Icon';

const BenefitList = ({ benefits, isOnGradient = false }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkmark-circle" size={18} color={isOnGradient ? 'onFill' : 'premiumText'} />
          <AppText variant="small" color={isOnGradient ? 'onFill' : 'text'} style={styles.text}>
            {t(`store.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default BenefitList;

const styles = StyleSheet.create({
  list: { maxWidth: '100%', gap: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flexShrink: 1 },
});
