import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import { MAX_AGE, MIN_AGE } from '../../profileForm/utils/profileSchema';

export const THUMB_SIZE = 26;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const LABEL_KEYS = ['preferences.ageMin', 'preferences.ageMax'];

/** Holds `{ageRange, onChange}`, because the slider passes no custom props to its thumbs. */
export const AgeRangeContext = createContext(null);

/** The thumb for `ageRange[index]`, which a screen reader can adjust. */
const AgeThumb = ({ index }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { ageRange, onChange } = useContext(AgeRangeContext);

  const handleAccessibilityAction = ({ nativeEvent }) => {
    const changedRange = [...ageRange];
    changedRange[index] += nativeEvent.actionName === 'increment' ? 1 : -1;
    const [ageMin, ageMax] = changedRange;
    if (MIN_AGE <= ageMin && ageMin < ageMax && ageMax <= MAX_AGE) onChange(changedRange);
  };

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the trait that lets VoiceOver adjust the value.
      accessibilityRole="adjustable"
      aria-label={t(LABEL_KEYS[index])}
      aria-valuetext={String(ageRange[index])}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.touchTarget}
    >
      <View style={styles.thumb} />
    </View>
  );
};

export default AgeThumb;

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    touchTarget: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.full,
      borderWidth: 3,
      borderColor: colors.accent,
      backgroundColor: colors.onFill,
    },
  });
