import MultiSlider from '@ptomasroos/react-native-multi-slider';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import catalog from '../../../api/generated/catalog.json';
import { useStyles } from '../../../theme';
import AppText from '../../layout/AppText';
import useLayoutSize from '../../layout/hooks/useLayoutSize';
import SectionLabel from '../../layout/SectionLabel';
import useFormField from '../../profileForm/hooks/useFormField';

const { minimum: MIN_AGE, maximum: MAX_AGE } = catalog.limits.FeedPreferences.ageMin;
const THUMB_SIZE = 26;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// The slider creates its thumbs itself and passes no custom props to them.
const AgeRangeContext = createContext(null);

const AgeThumb = ({ label, value, min, max, onChange }) => {
  const styles = useStyles(createStyles);

  const handleAccessibilityAction = ({ nativeEvent }) => {
    const age = value + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (age >= min && age <= max) onChange(age);
  };

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={String(value)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.thumbTarget}
    >
      <View style={styles.thumb} />
    </View>
  );
};

const MinAgeThumb = () => {
  const { t } = useTranslation();
  const { ageMin, ageMax, onChange } = useContext(AgeRangeContext);

  return (
    <AgeThumb
      label={t('preferences.ageMin')}
      value={ageMin}
      min={MIN_AGE}
      max={ageMax}
      onChange={(age) => onChange([age, ageMax])}
    />
  );
};

const MaxAgeThumb = () => {
  const { t } = useTranslation();
  const { ageMin, ageMax, onChange } = useContext(AgeRangeContext);

  return (
    <AgeThumb
      label={t('preferences.ageMax')}
      value={ageMax}
      min={ageMin}
      max={MAX_AGE}
      onChange={(age) => onChange([ageMin, age])}
    />
  );
};

/** `onDragChange(isDragging)` lets the screen suspend scrolling while a thumb moves. */
const AgeRangeField = ({ control, onDragChange }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [{ width }, handleLayout] = useLayoutSize();
  const { value, onChange } = useFormField(control, 'ageRange');
  const [ageMin, ageMax] = value;

  return (
    <AgeRangeContext value={{ ageMin, ageMax, onChange }}>
      <SectionLabel trailing={<AppText variant="button">{`${ageMin} – ${ageMax}`}</AppText>}>
        {t('preferences.age')}
      </SectionLabel>
      <View testID="age-slider" onLayout={handleLayout} style={styles.slider}>
        {width > 0 && (
          <MultiSlider
            values={value}
            min={MIN_AGE}
            max={MAX_AGE}
            sliderLength={width - THUMB_SIZE}
            onValuesChange={onChange}
            onValuesChangeStart={() => onDragChange(true)}
            onValuesChangeFinish={() => onDragChange(false)}
            isMarkersSeparated
            customMarkerLeft={MinAgeThumb}
            customMarkerRight={MaxAgeThumb}
            markerOffsetY={2}
            containerStyle={styles.trackContainer}
            trackStyle={styles.track}
            selectedStyle={styles.selectedTrack}
          />
        )}
      </View>
    </AgeRangeContext>
  );
};

export default AgeRangeField;

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    slider: { height: sizes.touchTarget },
    trackContainer: { height: sizes.touchTarget, alignItems: 'center' },
    track: { height: 4, borderRadius: 2, backgroundColor: colors.skeleton },
    selectedTrack: { backgroundColor: colors.accent },
    thumbTarget: {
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
