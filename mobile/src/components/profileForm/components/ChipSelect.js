import { StyleSheet, View } from 'react-native';

import toggleItem from '../../../utils/toggleItem';
import Chip from '../../layout/Chip';

/**
 * A multiple choice of at most `maxCount` string `options`. With `unselectedIcon`, a chip keeps
 * its width when selected, so that its neighbors do not move.
 */
const ChipSelect = ({
  options,
  value,
  onChange,
  getLabel,
  maxCount = options.length,
  unselectedVariant = 'neutral',
  unselectedIcon,
}) => (
  <View style={styles.chips}>
    {options.map((option) => {
      const isSelected = value.includes(option);
      return (
        <Chip
          key={option}
          role="checkbox"
          aria-checked={isSelected}
          label={getLabel(option)}
          icon={isSelected ? 'checkmark' : unselectedIcon}
          variant={isSelected ? 'primary' : unselectedVariant}
          isLarge
          disabled={!isSelected && value.length >= maxCount}
          onPress={() => onChange(toggleItem(value, option))}
        />
      );
    })}
  </View>
);

export default ChipSelect;

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
