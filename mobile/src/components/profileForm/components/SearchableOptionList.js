import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import OptionRow from '../../layout/OptionRow';
import SearchField from '../../layout/SearchField';
import NoSearchResults from './NoSearchResults';

/**
 * A single choice among string options, for a card or sheet of fixed height.
 * `searchOptions(query)` returns the options, and `getRowProps(option)` an `OptionRow`'s props.
 * The option that was selected on opening stays first, so that rows do not move under the finger.
 */
const SearchableOptionList = ({ value, onChange, searchLabel, searchOptions, getRowProps }) => {
  const styles = useStyles(createStyles);
  const [query, setQuery] = useState('');
  const [initialValue] = useState(value);
  const matchingOptions = searchOptions(query);
  const options = matchingOptions.includes(initialValue)
    ? [...new Set([initialValue, ...matchingOptions])]
    : matchingOptions;

  return (
    <View style={styles.container}>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <FlatList
        data={options}
        keyExtractor={(option) => option}
        renderItem={({ item: option }) => (
          <OptionRow
            isSelected={option === value}
            onPress={() => onChange(option)}
            style={styles.row}
            {...getRowProps(option)}
          />
        )}
        ListEmptyComponent={NoSearchResults}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
};

export default SearchableOptionList;

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    container: { flex: 1, gap: spacing.xs },
    row: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm, borderRadius: radii.input },
  });
