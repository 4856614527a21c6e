import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import catalog from '../../../api/generated/catalog.json';
import { useCreateReportMutation } from '../../../api/safetyApi';
import { useConfirm } from '../../../context/DialogContext';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useStyles } from '../../../theme';
import Button from '../../layout/Button';
import FieldError from '../../layout/FieldError';
import useConfirmDiscard from '../../layout/hooks/useConfirmDiscard';
import OptionRow from '../../layout/OptionRow';
import Sheet from '../../layout/Sheet';
import TextField from '../../layout/TextField';
import useFormField from '../../profileForm/hooks/useFormField';
import { MAX_NOTE_LENGTH, reportSchema } from '../utils/reportSchema';

const REASON_ICONS = {
  fake_profile: 'person-remove-outline',
  harassment: 'sad-outline',
  scam: 'cash-outline',
  inappropriate_photo: 'eye-off-outline',
  underage: 'school-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

/** `name` is absent for an ended match. `onFinish` receives whether the report was sent. */
const ReportSheet = ({ userId, name, context, isVisible, onFinish }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const [createReport, { isLoading, isSuccess, error }] = useCreateReportMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { reason: '', note: '' },
    resolver: yupResolver(reportSchema),
  });
  const reasonField = useFormField(control, 'reason');
  const noteField = useFormField(control, 'note');
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // Above the keyboard there is room for the note and one reason only.
  const visibleReasons = catalog.enums.ReportReason.filter(
    (reason) => !isKeyboardVisible || reason === reasonField.value,
  );

  const handleSend = handleSubmit(async ({ reason, note }) => {
    const result = await createReport({ reportedId: userId, context, reason, note: note || null });
    if (result.error) return;
    onFinish(true);
    confirm({
      icon: 'shield-checkmark',
      title: t('safety.reportedTitle'),
      message: t('safety.reportedMessage'),
      confirmLabel: t('common.done'),
      isNotice: true,
    });
  }, Keyboard.dismiss);

  const handleSelectReason = (reason) => {
    Keyboard.dismiss();
    reasonField.onChange(reason);
  };

  const handleClose = async () => {
    if (isLoading || isSuccess) return;
    if (noteField.value.trim() === '' || (await confirmDiscard())) onFinish(false);
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={name ? t('safety.reportTitle', { name }) : t('safety.report')}
      subtitle={t('safety.reportSubtitle')}
      onClose={handleClose}
      footer={
        <>
          <FieldError message={reasonField.error} />
          {error && <FieldError message={getErrorMessage(error)} />}
          <Button
            label={t('safety.sendReport')}
            isBusy={isLoading || isSuccess}
            onPress={handleSend}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={t('safety.reason')} style={styles.reasons}>
        {visibleReasons.map((reason) => (
          <OptionRow
            key={reason}
            icon={REASON_ICONS[reason]}
            title={t(`catalog.reportReasons.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => handleSelectReason(reason)}
            style={styles.reason}
          />
        ))}
      </View>
      <TextField
        label={t('safety.note')}
        placeholder={t('safety.notePlaceholder')}
        multiline
        maxCodePoints={MAX_NOTE_LENGTH}
        value={noteField.value}
        onChangeText={noteField.onChange}
      />
    </Sheet>
  );
};

export default ReportSheet;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    reasons: { marginHorizontal: -spacing.gutter },
    reason: { paddingHorizontal: spacing.gutter },
  });
