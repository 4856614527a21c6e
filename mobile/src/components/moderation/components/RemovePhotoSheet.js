import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../layout/Button';
import Sheet from '../../layout/Sheet';
import ThumbnailGrid from './ThumbnailGrid';

const RemovePhotoSheet = ({ photos, isVisible, onClose, onRemove }) => {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(null);

  const handleRemove = () => {
    onClose();
    onRemove(photos[selectedIndex].id);
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('moderation.choosePhoto')}
      onClose={onClose}
      footer={
        <Button
          label={t('profileForm.remove')}
          variant="danger"
          disabled={selectedIndex === null}
          onPress={handleRemove}
        />
      }
    >
      <ThumbnailGrid photos={photos} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
    </Sheet>
  );
};

export default RemovePhotoSheet;
