import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDeletePhotoMutation,
  useReorderPhotosMutation,
  useUploadPhotoMutation,
} from '../../../api/accountApi';
import catalog from '../../../api/generated/catalog.json';
import { useConfirm } from '../../../context/DialogContext';
import { useServices } from '../../../context/ServicesContext';
import useAccount from '../../../state/hooks/useAccount';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';

export const MAX_PHOTO_COUNT = catalog.limits.PhotoOrderRequest.photoIds.maxItems;

/** The upload mutation, with one state for all callers. */
export const usePhotoUpload = () => useUploadPhotoMutation({ fixedCacheKey: 'photoUpload' });

/** The member's photos and their edits. `confirmChange` can veto a change to the set of photos. */
const usePhotoEditor = (confirmChange) => {
  const { t } = useTranslation();
  const { createUploadFile, photoPicker } = useServices();
  const { photos } = useAccount();
  const confirm = useConfirm();
  const awaitRequest = useRequestFeedback();
  const [uploadPhoto] = usePhotoUpload();
  const [deletePhoto] = useDeletePhotoMutation();
  const [reorderPhotos] = useReorderPhotosMutation();
  const [isPicking, setIsPicking] = useState(false);
  const [queuedFiles, setQueuedFiles] = useState([]);
  const [uploadProgress, setUploadProgress] = useState(0);
  const [uploadError, setUploadError] = useState(null);
  const photoIds = photos.map(({ id }) => id);

  /** Uploads in the order of selection, and resolves to the photos that the server accepted. */
  const pickAndUpload = async (maxCount) => {
    const uploadedPhotos = [];
    setUploadError(null);
    setIsPicking(true);
    try {
      const files = await photoPicker.pickPhotos(maxCount).finally(() => setIsPicking(false));
      for (const [index, pickedFile] of files.entries()) {
        setQueuedFiles(files.slice(index));
        setUploadProgress(0);
        const file = await createUploadFile(pickedFile);
        const { data, error } = await uploadPhoto({ file, onProgress: setUploadProgress });
        if (error) setUploadError(error);
        else uploadedPhotos.push(data);
      }
    } catch {
      setUploadError({ code: 'photo_unreadable' });
    }
    setQueuedFiles([]);
    return uploadedPhotos;
  };

  const addPhotos = async () => {
    if (await confirmChange()) await pickAndUpload(MAX_PHOTO_COUNT - photos.length);
  };

  /** Needs a free slot, because the old photo stays until the new one has been accepted. */
  const replacePhoto = async (photoId) => {
    if (!(await confirmChange())) return;
    const [newPhoto] = await pickAndUpload(1);
    if (newPhoto && (await awaitRequest(deletePhoto({ photoId })))) {
      const orderedIds = photoIds.map((id) => (id === photoId ? newPhoto.id : id));
      await awaitRequest(reorderPhotos({ photoIds: orderedIds }));
    }
  };

  const removePhoto = async (photoId) => {
    const isConfirmed = await confirm({
      icon: 'trash',
      title: t('profileForm.removePhotoTitle'),
      confirmLabel: t('profileForm.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await confirmChange())) await awaitRequest(deletePhoto({ photoId }));
  };

  const makeMainPhoto = (photoId) =>
    awaitRequest(
      reorderPhotos({ photoIds: [photoId, ...photoIds.filter((id) => id !== photoId)] }),
    );

  return {
    photos,
    isPicking,
    queuedFiles,
    uploadProgress,
    uploadError,
    addPhotos,
    replacePhoto,
    removePhoto,
    makeMainPhoto,
  };
};

export default usePhotoEditor;
