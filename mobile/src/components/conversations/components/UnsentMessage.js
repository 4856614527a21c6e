import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useConfirm } from '../../../context/DialogContext';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { deleteFailedMessage, retryFailedMessage } from '../../../state/outbox';
import Button from '../../layout/Button';
import useAnnouncement from '../../layout/hooks/useAnnouncement';
import IconCaption from '../../layout/IconCaption';
import Bubble from './Bubble';

/** A message entry of the outbox. It is sending, or has failed if it has an `error`. */
const UnsentMessage = ({ entry, onSelect }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { id, body, createdAt, error } = entry;
  useAnnouncement(error && t('chat.notSent'));

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      icon: 'trash',
      title: t('chat.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(deleteFailedMessage(id));
  };

  return (
    <View style={styles.message}>
      <Bubble
        text={body.text}
        label={t('chat.messageFrom', { name: t('chat.you'), text: body.text })}
        isOwn
        onLongPress={() => onSelect({ text: body.text, createdAt })}
      />
      {error ? (
        <IconCaption
          icon="alert-circle"
          label={error.code === 'network' ? t('chat.notSent') : getErrorMessage(error)}
          color="danger"
          isStrong
          style={styles.reason}
        />
      ) : (
        <IconCaption icon="time-outline" label={t('chat.sending')} />
      )}
      {error && (
        <View style={styles.actions}>
          <Button
            label={t('common.delete')}
            variant="text"
            labelColor="textMuted"
            isCompact
            onPress={handleDelete}
          />
          <Button
            label={t('common.retry')}
            variant="tinted"
            isCompact
            onPress={() => dispatch(retryFailedMessage(id))}
          />
        </View>
      )}
    </View>
  );
};

export default UnsentMessage;

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', gap: 4 },
  reason: { maxWidth: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
