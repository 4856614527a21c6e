export { queueLike, queueMessage, queuePass } from './outboxActions';
export { selectAllowance, selectRefusedLike, selectUnsentMessages } from './outboxSelectors';
export {
  failedEntryDismissed as deleteFailedMessage,
  failedEntryDismissed as dismissRefusedLike,
  failedEntryRetried as retryFailedMessage,
} from './outboxSlice';
