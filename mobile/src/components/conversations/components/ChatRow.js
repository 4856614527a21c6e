import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAccount } from '../../../api/accountApi';
import { getDayOffset } from '../../../utils/timeZones';
import IconCaption from '../../layout/IconCaption';
import CallCard from './CallCard';
import DaySeparator from './DaySeparator';
import TextMessage from './TextMessage';
import UnsentMessage from './UnsentMessage';

/** A stored `message` or an outbox `entry`. Only the latest message of a call shows its card. */
const ChatRow = ({
  message,
  entry,
  createdAt,
  previousCreatedAt,
  hasCallCard,
  isNewest,
  profile,
  onSelect,
}) => {
  const { t } = useTranslation();
  const timeZone = useSelector((state) => selectAccount(state)?.timeZone);
  const startsDay = !previousCreatedAt || getDayOffset(createdAt, previousCreatedAt, timeZone) > 0;

  const renderContent = () => {
    if (entry) return <UnsentMessage entry={entry} onSelect={onSelect} />;
    if (hasCallCard) return <CallCard call={message.callProposal} profile={profile} />;
    if (message.kind !== 'text') {
      const label = t(`calls.events.${message.kind}`);
      return <IconCaption icon="calendar-outline" label={label} style={styles.callEvent} />;
    }
    return (
      <TextMessage
        message={message}
        profile={profile}
        timeZone={timeZone}
        isNewest={isNewest}
        onSelect={onSelect}
      />
    );
  };

  return (
    <View style={styles.row}>
      {startsDay && <DaySeparator instant={createdAt} timeZone={timeZone} />}
      {renderContent()}
    </View>
  );
};

export default memo(ChatRow);

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  callEvent: { alignSelf: 'center', paddingVertical: 2 },
});
