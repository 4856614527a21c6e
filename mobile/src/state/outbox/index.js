export { queueLike, queueMessage, queuePass } from './outboxActions';
export { selectAllowance, selectRefusedLike, selectUnsentMessages } from './outboxSelectors';
export {
  removeEntry as deleteFailedMessage,
  removeEntry as dismissRefusedLike,
  retryFailedEntry as retryFailedMessage,
} from './outboxSlice';
