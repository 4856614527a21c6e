import MultiSlider from '@ptomasroos/react-native-multi-slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../../i18n';
import { useStyles } from '../../../theme';
import AppText from '../../layout/AppText';
import useLayoutSize from '../../layout/hooks/useLayoutSize';
import SectionLabel from '../../layout/SectionLabel';
import useFormField from '../../profileForm/hooks/useFormField';
import { MAX_AGE, MIN_AGE } from '../../profileForm/utils/profileSchema';
import AgeThumb, { AgeRangeContext, THUMB_SIZE } from './AgeThumb';

const MinAgeThumb = () => <AgeThumb index={0} />;
const MaxAgeThumb = () => <AgeThumb index={1} />;

/** `onDragChange(isDragging)` lets the screen suspend scrolling while a thumb moves. */
const AgeRangeField = ({ control, onDragChange }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [{ width }, handleLayout] = useLayoutSize();
  const { value, onChange } = useFormField(control, 'ageRange');
  const [ageMin, ageMax] = value;

  return (
    <AgeRangeContext value={{ ageRange: value, onChange }}>
      <SectionLabel
        trailing={
          <AppText variant="button">{`${formatNumber(ageMin)} – ${formatNumber(ageMax)}`}</AppText>
        }
      >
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

const createStyles = ({ colors, sizes }) =>
  StyleSheet.create({
    slider: { height: sizes.touchTarget },
    trackContainer: { height: sizes.touchTarget, alignItems: 'center' },
    track: { height: 4, borderRadius: 2, backgroundColor: colors.skeleton },
    selectedTrack: { backgroundColor: colors.accent },
  });
