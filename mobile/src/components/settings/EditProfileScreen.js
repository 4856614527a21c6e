import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSaveProfileMutation } from '../../api/accountApi';
import useAccount from '../../state/hooks/useAccount';
import AppText from '../layout/AppText';
import Button from '../layout/Button';
import useRequestFeedback from '../layout/hooks/useRequestFeedback';
import useUnsavedChangesGuard from '../layout/hooks/useUnsavedChangesGuard';
import IconButton from '../layout/IconButton';
import OnlineScreen from '../layout/OnlineScreen';
import SectionLabel from '../layout/SectionLabel';
import PhotoGrid from '../profileForm/components/PhotoGrid';
import { applyServerErrors, profileSchema } from '../profileForm/utils/profileSchema';
import ProfileFields, { PROFILE_FIELD_NAMES } from './components/ProfileFields';
import ProfilePreviewSheet from './components/ProfilePreviewSheet';
import useBadgeWarning from './hooks/useBadgeWarning';

const EditProfileScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language, profile } = useAccount();
  const awaitRequest = useRequestFeedback();
  const confirmPhotoChange = useBadgeWarning();
  const [saveProfile, { isLoading }] = useSaveProfileMutation();
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);
  const scrollViewRef = useRef(null);
  const fieldOffsetsRef = useRef(new Map());
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: Object.fromEntries(PROFILE_FIELD_NAMES.map((name) => [name, profile[name]])),
    resolver: yupResolver(profileSchema),
  });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  const scrollToFirstField = (invalidNames) => {
    const firstName = PROFILE_FIELD_NAMES.find((name) => invalidNames.includes(name));
    if (firstName) scrollViewRef.current?.scrollTo({ y: fieldOffsetsRef.current.get(firstName) });
  };

  const submitProfile = async (values) => {
    const result = await saveProfile({ ...values, language });
    if (await awaitRequest(result, t('settings.saved'))) {
      allowLeaving();
      navigation.goBack();
    } else {
      scrollToFirstField(applyServerErrors(result.error, setError));
    }
  };

  const handleSave = () =>
    handleSubmit(submitProfile, (errors) => scrollToFirstField(Object.keys(errors)))();

  const handlePreview = () => {
    Keyboard.dismiss();
    setIsPreviewVisible(true);
  };

  return (
    <OnlineScreen
      ref={scrollViewRef}
      title={t('settings.editProfile')}
      isScrollable
      trailing={
        <IconButton icon="eye-outline" label={t('settings.preview')} onPress={handlePreview} />
      }
      footer={
        <Button
          label={t(formState.isDirty ? 'common.save' : 'common.done')}
          isBusy={isLoading}
          onPress={formState.isDirty ? handleSave : () => navigation.goBack()}
        />
      }
    >
      <SectionLabel
        trailing={
          <AppText variant="caption" color="textMuted">
            {t('settings.photosHint')}
          </AppText>
        }
      >
        {t('settings.photos')}
      </SectionLabel>
      <PhotoGrid confirmChange={confirmPhotoChange} />
      <ProfileFields
        control={control}
        onFieldLayout={(name, offset) => fieldOffsetsRef.current.set(name, offset)}
      />
      <ProfilePreviewSheet
        control={control}
        isVisible={isPreviewVisible}
        onClose={() => setIsPreviewVisible(false)}
      />
    </OnlineScreen>
  );
};

export default EditProfileScreen;
