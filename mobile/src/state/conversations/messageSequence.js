/**
 * Functions over a conversation's messages, which ascend by `sequence`. The server numbers them
 * from 1 with no gaps, so a gap means that the app has missed a message.
 *
 * @typedef {import('../../api/generated/schema').ChatMessage} ChatMessage
 */

import { getTranslationKey, isTranslationFinal } from '../translationsSlice';

// A repeated ack or a slow page can still hold a pending copy of a completed translation.
const isOutdatedCopy = ({ text }, cachedMessage) =>
  cachedMessage?.text?.status === 'done' &&
  getTranslationKey(cachedMessage.text) === getTranslationKey(text);

/** @returns {ChatMessage[]} Each message of both lists once, in order. */
export const mergeMessages = (cachedMessages, receivedMessages) => {
  const messagesById = new Map(cachedMessages.map((message) => [message.id, message]));
  for (const message of receivedMessages) {
    if (!isOutdatedCopy(message, messagesById.get(message.id))) {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
};

/** @returns {ChatMessage[]} The messages before the first gap. */
export const getContiguousMessages = (messages) =>
  messages.filter(({ sequence }, index) => sequence === messages[0].sequence + index);

export const hasSequenceGap = (messages) =>
  getContiguousMessages(messages).length < messages.length;

export const hasOlderMessages = (messages) => messages[0]?.sequence > 1;

/**
 * Returns the sequence after which catch-up starts: the last contiguous one, or an earlier one if
 * a translation is unfinished or not in the language of `account`.
 */
export const getCatchUpSequence = (messages, account) => {
  const needsTranslation = ({ senderId, text }) =>
    text &&
    (!isTranslationFinal(text) ||
      (senderId !== account.id && text.targetLanguage !== account.language));

  const contiguousMessages = getContiguousMessages(messages);
  const staleMessage = contiguousMessages.find(needsTranslation);
  return staleMessage ? staleMessage.sequence - 1 : contiguousMessages.at(-1).sequence;
};
