import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

const SearchField = ({ label, value, onChangeText }) => {
  const { t } = useTranslation();

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      role="searchbox"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            variant="plain"
            color="textMuted"
            size={20}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
};

export default SearchField;

const styles = StyleSheet.create({
  clearButton: { marginEnd: -12 },
});
