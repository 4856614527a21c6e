import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../layout/AppText';
import IconIllustration from '../../layout/IconIllustration';

const NoSearchResults = () => {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <IconIllustration icon="search" size={72} />
      <AppText variant="small" color="textMuted" isCentered>
        {t('common.noResults')}
      </AppText>
    </View>
  );
};

export default NoSearchResults;

const styles = StyleSheet.create({
  container: { gap: 8, padding: 16 },
});
