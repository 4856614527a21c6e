/**
 * Returns the props of each ChatRow, newest first. Every prop is a primitive or an object from the
 * store, so a row renders again only when its own content changes.
 *
 * @param {import('../../../api/generated/schema').ChatMessage[]} messages
 * @param {object[]} unsentEntries Outbox entries, which follow every stored message.
 */
export const buildChatRows = (messages, unsentEntries) => {
  const latestMessageByCallId = new Map(
    messages.map((message) => [message.callProposalId, message]),
  );
  const rows = [
    ...messages.map((message) => ({
      id: message.id,
      createdAt: message.createdAt,
      message,
      hasCallCard:
        message.kind !== 'text' && latestMessageByCallId.get(message.callProposalId) === message,
    })),
    ...unsentEntries.map((entry) => ({ id: entry.id, createdAt: entry.createdAt, entry })),
  ];
  return rows
    .map((row, index) => ({
      ...row,
      previousCreatedAt: rows[index - 1]?.createdAt,
      isNewest: index === rows.length - 1,
    }))
    .reverse();
};
