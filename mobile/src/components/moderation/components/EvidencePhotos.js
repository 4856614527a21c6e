import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStyles } from '../../../theme';
import Photo from '../../layout/Photo';
import Sheet from '../../layout/Sheet';
import ThumbnailGrid from './ThumbnailGrid';

/** Thumbnails that open the uncropped photo. Each of `photos` has `url` and `thumbnailUrl`. */
const EvidencePhotos = ({ photos }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [viewer, setViewer] = useState({ isVisible: false, index: 0 });
  if (photos.length === 0) return null;

  const title = t('profileForm.photoNumber', { number: viewer.index + 1 });

  return (
    <>
      <ThumbnailGrid photos={photos} onSelect={(index) => setViewer({ isVisible: true, index })} />
      <Sheet
        isVisible={viewer.isVisible}
        title={title}
        onClose={() => setViewer({ ...viewer, isVisible: false })}
      >
        <Photo
          url={photos[viewer.index]?.url}
          label={title}
          requiresAuthorization
          contentFit="contain"
          contentPosition="center"
          style={styles.photo}
        />
      </Sheet>
    </>
  );
};

export default EvidencePhotos;

const createStyles = ({ radii }) =>
  StyleSheet.create({
    photo: { width: '100%', aspectRatio: 0.75, borderRadius: radii.row },
  });
