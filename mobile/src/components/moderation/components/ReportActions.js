import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfirm } from '../../../context/DialogContext';
import { useStyles } from '../../../theme';
import Button from '../../layout/Button';
import { formatMemberName } from '../utils/memberNames';
import RemovePhotoSheet from './RemovePhotoSheet';

const ACTION_ICONS = { dismiss: 'checkmark-done', warn: 'warning', suspend: 'pause', ban: 'ban' };
const DESTRUCTIVE_ACTIONS = ['suspend', 'ban'];

/** Calls `onDecide({action, photoId})` once the moderator has confirmed an action on `report`. */
const ReportActions = ({ report, pendingAction, onDecide }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const confirm = useConfirm();
  const [isPhotoSheetVisible, setIsPhotoSheetVisible] = useState(false);

  const confirmAction = async (action) => {
    const name = formatMemberName(report.member, t);
    const isConfirmed = await confirm({
      icon: ACTION_ICONS[action],
      title: t(`moderation.confirmations.${action}.title`, { name }),
      message: t(`moderation.confirmations.${action}.message`),
      confirmLabel: t(`moderation.actions.${action}`),
      isDestructive: DESTRUCTIVE_ACTIONS.includes(action),
    });
    if (isConfirmed) onDecide({ action });
  };

  const renderButton = (action, buttonProps) => {
    const isDestructive = DESTRUCTIVE_ACTIONS.includes(action);
    return (
      <Button
        label={t(`moderation.actions.${action}`)}
        variant="neutral"
        isCompact={!isDestructive}
        isBusy={action === pendingAction}
        disabled={pendingAction !== null && action !== pendingAction}
        onPress={() => confirmAction(action)}
        style={isDestructive ? styles.destructiveButton : styles.compactButton}
        {...buttonProps}
      />
    );
  };

  return (
    <>
      <View style={styles.row}>
        {renderButton('dismiss')}
        {renderButton('warn')}
        {report.photos.length > 0 &&
          renderButton('remove_photo', { onPress: () => setIsPhotoSheetVisible(true) })}
      </View>
      <View style={styles.row}>
        {renderButton('suspend', { variant: 'tinted', labelColor: 'danger' })}
        {renderButton('ban', { variant: 'danger' })}
      </View>
      <RemovePhotoSheet
        photos={report.photos}
        isVisible={isPhotoSheetVisible}
        onClose={() => setIsPhotoSheetVisible(false)}
        onRemove={(photoId) => onDecide({ action: 'remove_photo', photoId })}
      />
    </>
  );
};

export default ReportActions;

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    compactButton: { flexGrow: 1, paddingHorizontal: spacing.md, borderRadius: radii.button },
    destructiveButton: { flexGrow: 1, minWidth: '48%' },
  });
