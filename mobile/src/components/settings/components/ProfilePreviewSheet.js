import { useTranslation } from 'react-i18next';

import Sheet from '../../layout/Sheet';
import DraftProfileCard from '../../profileForm/components/DraftProfileCard';

const ProfilePreviewSheet = ({ control, isVisible, onClose }) => {
  const { t } = useTranslation();

  return (
    <Sheet
      isVisible={isVisible}
      title={t('settings.preview')}
      subtitle={t('settings.previewHint')}
      isFullHeight
      onClose={onClose}
    >
      <DraftProfileCard control={control} />
    </Sheet>
  );
};

export default ProfilePreviewSheet;
