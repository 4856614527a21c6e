import {
  ACCOUNT_ID,
  buildMatch,
  buildMatchesPage,
  buildMessage,
  CONVERSATION_ID,
  PARTNER_ID,
} from './chatFactories';
import { fakeServer } from './fakeServer';
import { fakeSocket } from './fakeSocket';

export const MESSAGES_ROUTE = `GET /conversations/${CONVERSATION_ID}/messages`;
export const READ_RECEIPT_ROUTE = `POST /conversations/${CONVERSATION_ID}/read`;

const buildMessagePage = (messages, { afterSequence, beforeSequence = Infinity, limit }) => {
  if (afterSequence !== undefined) {
    const laterMessages = messages.filter(({ sequence }) => sequence > afterSequence);
    const items = laterMessages.slice(0, limit);
    return { items, nextCursor: laterMessages.length > limit ? `${items.at(-1).sequence}` : null };
  }
  const earlierMessages = messages.filter(({ sequence }) => sequence < beforeSequence);
  const items = earlierMessages.slice(-limit);
  return { items, nextCursor: earlierMessages.length > limit ? `${items[0].sequence}` : null };
};

/** Makes the fake server and socket serve one match with `messageCount` incoming messages. */
export const serveConversation = (messageCount = 0) => {
  const messages = [];
  let readSequence = 0;

  /** Appends a message without an event, as if the app were disconnected. */
  const storeMessage = (overrides) => {
    messages.push(buildMessage({ sequence: messages.length + 1, ...overrides }));
    return messages.at(-1);
  };

  const acknowledgeMessage = ({ id, text, language }) => ({
    message:
      messages.find((message) => message.id === id) ??
      storeMessage({
        id,
        senderId: ACCOUNT_ID,
        text: {
          originalText: text,
          sourceLanguage: language,
          translatedText: `[ja] ${text}`,
          targetLanguage: 'ja',
        },
      }),
  });

  for (let index = 0; index < messageCount; index += 1) storeMessage();

  fakeSocket.acknowledge = acknowledgeMessage;
  fakeServer.respond(MESSAGES_ROUTE, ({ params }) => buildMessagePage(messages, params));
  fakeServer.respond(READ_RECEIPT_ROUTE, ({ body }) => {
    readSequence = body.sequence;
  });
  fakeServer.respond('GET /matches', () => {
    const unreadMessages = messages
      .slice(readSequence)
      .filter(({ senderId }) => senderId === PARTNER_ID);
    const lastMessage = messages.at(-1) ?? null;
    return buildMatchesPage([buildMatch({ lastMessage, unreadCount: unreadMessages.length })]);
  });

  return {
    messages,
    acknowledgeMessage,
    storeMessage,
    deliverMessage: (overrides) => fakeSocket.emit('message:new', storeMessage(overrides)),
  };
};
