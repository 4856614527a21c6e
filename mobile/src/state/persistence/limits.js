/**
 * Functions that bound each persisted cache. Android cannot read a stored value above 2 MB, and
 * refuses every write, the outbox's too, once all values together exceed 6 MB.
 */

const MAX_PAGE_COUNT = 2;
const MAX_CONVERSATION_COUNT = 20;
const MAX_MESSAGE_COUNT = 30;
const MAX_EXCLUDED_USER_COUNT = 500;

// These are lengths of JSON, in which a character takes at most 3 bytes when stored.
const MAX_CONVERSATIONS_LENGTH = 500_000;
const MAX_DRAFTS_LENGTH = 100_000;
const MAX_TRANSLATIONS_LENGTH = 100_000;

/** Returns an object of the `entries` that fit in `maxLength` of JSON. Later ones have priority. */
const keepLastEntries = (entries, maxLength) => {
  const keptEntries = [];
  let totalLength = 0;
  for (const entry of [...entries].reverse()) {
    const entryLength = JSON.stringify(entry).length;
    if (totalLength + entryLength > maxLength) continue;
    totalLength += entryLength;
    keptEntries.unshift(entry);
  }
  return Object.fromEntries(keptEntries);
};

const keepFirstPages = ({ pages, pageParams }) => ({
  pages: pages.slice(0, MAX_PAGE_COUNT),
  pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
});

// The cards that are not yet swiped are on the last pages. A refetch must start from the first
// page parameter.
const keepLastPages = ({ pages, pageParams }) =>
  keepFirstPages({ pages: pages.slice(-MAX_PAGE_COUNT), pageParams });

const DATA_TRIMMERS = {
  getAccount: (account) => account,
  getFeed: keepLastPages,
  getPicks: keepFirstPages,
  listLikes: keepFirstPages,
  listMatches: keepFirstPages,
};

/** A restored entry has no `fulfilledTimeStamp`, so RTK Query shows it and refetches it. */
export const trimQueries = (queries) =>
  Object.fromEntries(
    Object.entries(queries)
      .filter(([, { data, endpointName }]) => data && endpointName in DATA_TRIMMERS)
      .map(([cacheKey, { data, endpointName }]) => [
        cacheKey,
        { status: 'fulfilled', endpointName, data: DATA_TRIMMERS[endpointName](data) },
      ]),
  );

const getLastMessageTime = ([, { messages }]) => Date.parse(messages.at(-1).createdAt);

export const trimConversations = (conversationsById) =>
  keepLastEntries(
    Object.entries(conversationsById)
      .filter(([, { messages }]) => messages.length > 0)
      .sort((first, second) => getLastMessageTime(first) - getLastMessageTime(second))
      .slice(-MAX_CONVERSATION_COUNT)
      .map(([conversationId, { messages, readSequence }]) => [
        conversationId,
        { messages: messages.slice(-MAX_MESSAGE_COUNT), readSequence },
      ]),
    MAX_CONVERSATIONS_LENGTH,
  );

/** The keys of `draftsById` are in the order of their last edit. */
export const trimDrafts = (draftsById) =>
  keepLastEntries(Object.entries(draftsById), MAX_DRAFTS_LENGTH);

export const trimExcludedUserIds = (userIds) => userIds.slice(-MAX_EXCLUDED_USER_COUNT);

/** Any status but done can change while the app is closed. */
export const trimTranslations = (resultsByKey) =>
  keepLastEntries(
    Object.entries(resultsByKey).filter(([, { status }]) => status === 'done'),
    MAX_TRANSLATIONS_LENGTH,
  );
