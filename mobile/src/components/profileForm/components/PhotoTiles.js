import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import AppText from '../../layout/AppText';
import Icon from '../../layout/Icon';
import Photo from '../../layout/Photo';

const MODERATION_TAG_KEYS = {
  pending: 'profileForm.photoPending',
  rejected: 'profileForm.photoRejected',
};

/** @param {{photo: import('../../../api/generated/schema').OwnPhoto}} props */
export const SavedPhotoTile = ({ photo, index, isBusy, onPress, onRemove }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const tagKey = MODERATION_TAG_KEYS[photo.moderation] ?? (index === 0 && 'profileForm.mainPhoto');

  return (
    <View style={styles.tile}>
      <AppPressable
        aria-label={t('profileForm.photoNumber', { number: index + 1 })}
        isBusy={isBusy}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        <Photo
          url={photo.thumbnailUrl}
          requiresAuthorization={photo.moderation !== 'approved'}
          style={StyleSheet.absoluteFill}
        />
      </AppPressable>
      {tagKey && (
        <View style={[styles.tag, photo.moderation === 'rejected' && styles.rejectedTag]}>
          <AppText variant="captionStrong" color="onFill" maxFontSizeMultiplier={1.3}>
            {t(tagKey)}
          </AppText>
        </View>
      )}
      <AppPressable
        aria-label={t('profileForm.removePhotoNumber', { number: index + 1 })}
        isBusy={isBusy}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeCircle}>
          <Icon name="close" size={16} color="onFill" />
        </View>
      </AppPressable>
    </View>
  );
};

/** `progress` runs from 0 to 1. */
export const UploadingPhotoTile = ({ uri, progress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('profileForm.uploadingPhoto')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.tile}
    >
      <Photo url={uri} style={StyleSheet.absoluteFill} />
      <View style={[styles.centered, styles.uploadOverlay]}>
        <ActivityIndicator aria-hidden color={colors.onFill} />
        <View style={styles.progressTrack}>
          <View style={[styles.progressFill, { width: `${percentage}%` }]} />
        </View>
      </View>
    </View>
  );
};

export const AddPhotoTile = ({ hasFailed, isBusy, ...pressableProps }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const indicator = isBusy ? (
    <ActivityIndicator aria-hidden color={colors.accentIcon} />
  ) : (
    <Icon name="add-circle" size={32} color="accentIcon" />
  );

  return (
    <AppPressable
      aria-label={t('profileForm.addPhoto')}
      isBusy={isBusy}
      style={[styles.tile, styles.centered, styles.emptyTile, hasFailed && styles.failedTile]}
      {...pressableProps}
    >
      {hasFailed ? (
        <>
          <Icon name="alert-circle" size={28} color="danger" />
          <AppText variant="chip" color="danger" isCentered maxFontSizeMultiplier={1.3}>
            {t('profileForm.photoNotAdded')}
          </AppText>
        </>
      ) : (
        indicator
      )}
    </AppPressable>
  );
};

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    tile: { flex: 1, borderRadius: radii.row, overflow: 'hidden' },
    centered: { alignItems: 'center', justifyContent: 'center', padding: spacing.xs },
    emptyTile: {
      gap: 2,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.accentBorder,
      backgroundColor: colors.surface,
    },
    failedTile: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.danger },
    tag: {
      position: 'absolute',
      bottom: 6,
      start: 6,
      maxWidth: '88%',
      paddingHorizontal: 9,
      paddingVertical: 3,
      borderRadius: 12,
      backgroundColor: colors.photoOverlay,
      pointerEvents: 'none',
    },
    rejectedTag: { backgroundColor: colors.dangerFill },
    removeButton: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignSelf: 'flex-end',
      alignItems: 'flex-end',
      padding: 6,
    },
    removeCircle: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.photoOverlay,
    },
    uploadOverlay: { flex: 1, gap: spacing.md, backgroundColor: colors.photoOverlay },
    progressTrack: {
      width: '70%',
      borderRadius: radii.full,
      overflow: 'hidden',
      backgroundColor: colors.onFillSubtle,
    },
    progressFill: { height: 4, backgroundColor: colors.onFill },
  });
