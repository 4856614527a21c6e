import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import catalog from '../../../api/generated/catalog.json';
import { getCountryLabel, getCountryName, searchCountries } from '../../../i18n/displayNames';
import { useStyles } from '../../../theme';
import toggleItem from '../../../utils/toggleItem';
import Button from '../../layout/Button';
import Chip from '../../layout/Chip';
import FieldError from '../../layout/FieldError';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import OptionRow from '../../layout/OptionRow';
import SearchField from '../../layout/SearchField';
import SectionLabel from '../../layout/SectionLabel';
import CountryFlag from '../../profileForm/components/CountryFlag';
import NoSearchResults from '../../profileForm/components/NoSearchResults';
import useFormField from '../../profileForm/hooks/useFormField';

const COUNTRY_COUNT = catalog.countries.length;
const MAX_CHIP_COUNT = 12;

const SelectedCountries = ({ countries, onRemove }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {countries.length === 0 || countries.length > MAX_CHIP_COUNT ? (
        <Chip
          icon="earth"
          variant="tinted"
          label={t('preferences.selected', { selected: countries.length, total: COUNTRY_COUNT })}
        />
      ) : (
        countries.map((country) => (
          <Chip
            key={country}
            label={getCountryLabel(country)}
            aria-label={t('preferences.removeCountry', { country: getCountryName(country) })}
            trailingIcon="close"
            variant="tinted"
            onPress={() => onRemove(country)}
          />
        ))
      )}
    </ScrollView>
  );
};

const CountryRow = memo(function CountryRow({ country, isSelected, onToggle }) {
  const styles = useStyles(createStyles);

  return (
    <OptionRow
      role="checkbox"
      title={getCountryName(country)}
      titleVariant="body"
      leading={<CountryFlag country={country} />}
      isSelected={isSelected}
      onPress={() => onToggle(country)}
      style={styles.row}
    />
  );
});

/** `getValues` is the form's. It keeps the toggle handler stable, so a toggle renders one row. */
const CountryMultiSelect = ({ control, getValues }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { value, onChange, error } = useFormField(control, 'countries');
  const isCompact = useIsCompactLayout();
  const [query, setQuery] = useState('');
  const matchingCountries = searchCountries(query);
  const isAllSelected = value.length === COUNTRY_COUNT;

  const handleToggle = useCallback(
    (country) => onChange(toggleItem(getValues('countries'), country)),
    [getValues, onChange],
  );

  return (
    <View>
      <SectionLabel
        trailing={
          <Button
            label={
              isAllSelected
                ? t('preferences.clearAll')
                : t('preferences.selectAll', { total: COUNTRY_COUNT })
            }
            variant="text"
            isCompact
            onPress={() => onChange(isAllSelected ? [] : catalog.countries)}
            style={styles.selectAllButton}
          />
        }
      >
        {t('preferences.countries')}
      </SectionLabel>
      <SearchField label={t('profileForm.searchCountries')} value={query} onChangeText={setQuery} />
      <SelectedCountries countries={value} onRemove={handleToggle} />
      <FieldError message={error} />
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={isCompact ? styles.shortList : styles.list}
      >
        {matchingCountries.map((country) => (
          <CountryRow
            key={country}
            country={country}
            isSelected={value.includes(country)}
            onToggle={handleToggle}
          />
        ))}
        {matchingCountries.length === 0 && <NoSearchResults />}
      </ScrollView>
    </View>
  );
};

// Its rows need not render again when another field of the form changes.
export default memo(CountryMultiSelect);

const createStyles = ({ radii, sizes, spacing }) =>
  StyleSheet.create({
    selectAllButton: { flexShrink: 1, paddingHorizontal: 0 },
    chips: { minHeight: 48, alignItems: 'center', gap: 6, paddingTop: spacing.xs },
    // Half a row shows that the list scrolls.
    list: { height: sizes.touchTarget * 4.5 },
    shortList: { height: sizes.touchTarget * 3.5 },
    row: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: 0,
      paddingVertical: spacing.xs,
      borderRadius: radii.input,
    },
  });
