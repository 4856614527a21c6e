import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../i18n/errorMessages';
import ActionSheet from '../../layout/ActionSheet';
import Banner from '../../layout/Banner';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import usePhotoEditor, { MAX_PHOTO_COUNT } from '../hooks/usePhotoEditor';
import { AddPhotoTile, SavedPhotoTile, UploadingPhotoTile } from './PhotoTiles';

const allowChange = async () => true;

/**
 * Edits the member's photos, saving each change at once. `confirmChange` is awaited before a photo
 * is added, replaced or removed, and cancels the change by resolving to false.
 */
const PhotoGrid = ({ confirmChange = allowChange }) => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const editor = usePhotoEditor(confirmChange);
  const { photos, isPicking, queuedFiles, uploadError } = editor;
  const [menu, setMenu] = useState({ isVisible: false, index: 0, photoId: null });
  const usedSlotCount = photos.length + queuedFiles.length;
  const isAddingPhotos = isPicking || queuedFiles.length > 0;
  const failure = uploadError ?? photos.find(({ moderation }) => moderation === 'rejected');

  const menuActions = [
    menu.index > 0 && {
      label: t('profileForm.makeMainPhoto'),
      icon: 'star-outline',
      onPress: () => editor.makeMainPhoto(menu.photoId),
    },
    photos.length < MAX_PHOTO_COUNT && {
      label: t('profileForm.replace'),
      icon: 'images-outline',
      onPress: () => editor.replacePhoto(menu.photoId),
    },
    {
      label: t('profileForm.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => editor.removePhoto(menu.photoId),
    },
  ].filter(Boolean);

  const renderTile = (index) => {
    const photo = photos[index];
    if (photo) {
      return (
        <SavedPhotoTile
          photo={photo}
          index={index}
          isBusy={isAddingPhotos}
          onPress={() => setMenu({ isVisible: true, index, photoId: photo.id })}
          onRemove={() => editor.removePhoto(photo.id)}
        />
      );
    }
    if (index < usedSlotCount) {
      const progress = index === photos.length ? editor.uploadProgress : 0;
      return (
        <UploadingPhotoTile uri={queuedFiles[index - photos.length].uri} progress={progress} />
      );
    }
    return (
      <AddPhotoTile
        hasFailed={Boolean(uploadError) && index === usedSlotCount}
        isBusy={isPicking && index === usedSlotCount}
        disabled={isAddingPhotos}
        onPress={editor.addPhotos}
      />
    );
  };

  return (
    <View style={[styles.container, isCompact && styles.bannerFirst]}>
      <View style={styles.grid}>
        {Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => (
          <View key={index} style={styles.slot}>
            {renderTile(index)}
          </View>
        ))}
      </View>
      {failure && (
        <Banner
          tone="error"
          title={t('profileForm.photoFailedTitle')}
          message={
            failure.rejectReason
              ? t(`catalog.photoRejectReasons.${failure.rejectReason}`)
              : getErrorMessage(failure)
          }
        />
      )}
      <ActionSheet
        isVisible={menu.isVisible}
        title={t('profileForm.photoNumber', { number: menu.index + 1 })}
        actions={menuActions}
        onClose={() => setMenu({ ...menu, isVisible: false })}
      />
    </View>
  );
};

export default PhotoGrid;

const styles = StyleSheet.create({
  container: { gap: 18 },
  // Under the grid, the banner would be outside a short screen.
  bannerFirst: { flexDirection: 'column-reverse' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  slot: { width: '33.33%', aspectRatio: 0.76, padding: 5 },
});
