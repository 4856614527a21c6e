import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import Icon from '../../layout/Icon';
import Photo from '../../layout/Photo';

/** Rows of three photos. With `selectedIndex` (null for none), the photos are radio buttons. */
const ThumbnailGrid = ({ photos, selectedIndex, onSelect }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isRadioGroup = selectedIndex !== undefined;

  return (
    <View style={styles.grid}>
      {photos.map(({ thumbnailUrl }, index) => (
        <AppPressable
          key={thumbnailUrl}
          {...(isRadioGroup && { role: 'radio', 'aria-checked': index === selectedIndex })}
          aria-label={t('profileForm.photoNumber', { number: index + 1 })}
          onPress={() => onSelect(index)}
          style={styles.cell}
        >
          <View style={styles.tile}>
            <Photo url={thumbnailUrl} requiresAuthorization style={StyleSheet.absoluteFill} />
            {index === selectedIndex && (
              <View style={styles.selection}>
                <Icon name="checkmark-circle" size={34} color="onFill" />
              </View>
            )}
          </View>
        </AppPressable>
      ))}
    </View>
  );
};

export default ThumbnailGrid;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '33.33%', aspectRatio: 0.89, padding: spacing.xs },
    tile: { flex: 1, borderRadius: radii.input, overflow: 'hidden' },
    selection: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.backdrop,
    },
  });
