/**
 * Returns what the recipient of `message` reads. A call message has no `translation`.
 * @param {import('../../../api/generated/schema').ChatMessage} message
 */
export const getMessageText = (t, message, translation) =>
  translation
    ? (translation.translatedText ?? translation.originalText)
    : t(`calls.events.${message.kind}`);
