import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProposeCallMutation } from '../../../api/conversationsApi';
import { getErrorMessage } from '../../../i18n/errorMessages';
import useAccount from '../../../state/hooks/useAccount';
import { suggestCallSlots } from '../../../utils/timeOverlap';
import Banner from '../../layout/Banner';
import Button from '../../layout/Button';
import Chip from '../../layout/Chip';
import FieldError from '../../layout/FieldError';
import Sheet from '../../layout/Sheet';
import { convertPickerDateToInstant, getDefaultPickerDate } from '../utils/callTimes';
import CallSlotOption from './CallSlotOption';
import CustomCallTime from './CustomCallTime';

const SUGGESTION_COUNT = 5;

/** `openedAt` is the server's time when the sheet opened, so the suggestions do not move. */
const CallProposalSheet = ({ match, openedAt, isVisible, onProposed, onClose }) => {
  const { t } = useTranslation();
  const account = useAccount();
  const { conversationId, profile } = match;
  const [proposeCall, { error, isLoading, reset }] = useProposeCallMutation();
  const slots = useMemo(
    () => suggestCallSlots(account, profile, openedAt, SUGGESTION_COUNT),
    [account, profile, openedAt],
  );
  const hasSlots = slots.length > 0;
  const [isCustom, setIsCustom] = useState(!hasSlots);
  const [selectedSlot, setSelectedSlot] = useState(slots[0]);
  const [pickerDate, setPickerDate] = useState(() =>
    getDefaultPickerDate(openedAt, account.timeZone),
  );

  const startsAt = isCustom
    ? convertPickerDateToInstant(pickerDate, account.timeZone)
    : selectedSlot;
  const isPast = startsAt <= openedAt;
  const errorMessage = isPast ? t('errors.call_in_past') : error && getErrorMessage(error);

  const handlePickerChange = (date) => {
    reset();
    setPickerDate(date);
  };

  const handlePropose = async () => {
    const { data } = await proposeCall({
      conversationId,
      startsAt: new Date(startsAt).toISOString(),
    });
    if (data) onProposed();
  };

  const renderModeTab = (label, isCustomMode) => (
    <Chip
      role="tab"
      aria-selected={isCustom === isCustomMode}
      label={label}
      variant={isCustom === isCustomMode ? 'premiumTinted' : 'neutral'}
      isLarge
      onPress={() => setIsCustom(isCustomMode)}
    />
  );

  return (
    <Sheet
      title={t('calls.plan')}
      subtitle={t('calls.planHint')}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button
            label={t('calls.propose')}
            variant="premium"
            disabled={isPast}
            isBusy={isLoading}
            onPress={handlePropose}
          />
        </>
      }
    >
      {hasSlots ? (
        <View role="tablist" style={styles.tabs}>
          {renderModeTab(t('calls.suggestions'), false)}
          {renderModeTab(t('calls.otherTime'), true)}
        </View>
      ) : (
        <Banner icon="moon" message={t('calls.noOverlap')} />
      )}
      {isCustom ? (
        <CustomCallTime
          pickerDate={pickerDate}
          startsAt={startsAt}
          profile={profile}
          now={openedAt}
          onChange={handlePickerChange}
        />
      ) : (
        <View role="radiogroup" aria-label={t('calls.suggestions')} style={styles.slots}>
          {slots.map((slot) => (
            <CallSlotOption
              key={slot}
              startsAt={slot}
              profile={profile}
              now={openedAt}
              isSelected={slot === selectedSlot}
              onPress={() => setSelectedSlot(slot)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
};

export default CallProposalSheet;

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  slots: { gap: 8 },
});
