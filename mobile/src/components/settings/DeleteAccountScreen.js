import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useDeleteAccountMutation, useUpdateAccountMutation } from '../../api/accountApi';
import { useConfirm } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../i18n/errorMessages';
import useAccount from '../../state/hooks/useAccount';
import { clearSession } from '../../state/sessionThunks';
import AppText from '../layout/AppText';
import Button from '../layout/Button';
import FieldError from '../layout/FieldError';
import useIsCompactLayout from '../layout/hooks/useIsCompactLayout';
import useRequestFeedback from '../layout/hooks/useRequestFeedback';
import IconIllustration from '../layout/IconIllustration';
import ListRow from '../layout/ListRow';
import OnlineScreen from '../layout/OnlineScreen';
import RowGroup from '../layout/RowGroup';

const CONSEQUENCE_ICONS = {
  deleteHidden: 'eye-off-outline',
  deleteErased: 'trash-outline',
  deletePurchases: 'card-outline',
};

const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const awaitRequest = useRequestFeedback();
  const isCompact = useIsCompactLayout();
  const { paused } = useAccount();
  const [updateAccount, { isLoading: isPausing }] = useUpdateAccountMutation();
  const [deleteAccount, { isLoading: isDeleting, error }] = useDeleteAccountMutation();

  const handlePause = async () => {
    if (await awaitRequest(updateAccount({ paused: true }))) navigation.popToTop();
  };

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      icon: 'trash',
      title: t('settings.deleteTitle'),
      message: t('settings.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || (await deleteAccount()).error) return;
    showToast(t('settings.deleted'), { tone: 'success' });
    await dispatch(clearSession());
  };

  return (
    <OnlineScreen title={t('settings.deleteAccount')} isScrollable>
      <View style={styles.explanation}>
        {!isCompact && <IconIllustration icon="cloudy-night" size={148} />}
        <AppText role="heading" variant="display" isCentered>
          {t('settings.deleteHeading')}
        </AppText>
        <RowGroup>
          {Object.entries(CONSEQUENCE_ICONS).map(([key, icon]) => (
            <ListRow key={key} icon={icon} title={t(`settings.${key}`)} titleVariant="body" />
          ))}
        </RowGroup>
      </View>
      {error && <FieldError message={getErrorMessage(error)} />}
      {!paused && (
        <Button
          label={t('settings.pauseInstead')}
          variant="tinted"
          isBusy={isPausing}
          disabled={isDeleting}
          onPress={handlePause}
        />
      )}
      <Button
        label={t('settings.deleteAccount')}
        variant="danger"
        isBusy={isDeleting}
        onPress={handleDelete}
      />
    </OnlineScreen>
  );
};

export default DeleteAccountScreen;

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingBottom: 8 },
});
