/** Functions that bound each persisted cache. Android cannot read a stored value above 2 MB. */

const MAX_PAGE_COUNT = 2;
const MAX_CONVERSATION_COUNT = 20;
const MAX_MESSAGE_COUNT = 30;
const MAX_EXCLUDED_USER_COUNT = 500;
const MAX_TRANSLATION_COUNT = 200;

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
  Object.fromEntries(
    Object.entries(conversationsById)
      .filter(([, { messages }]) => messages.length > 0)
      .sort((first, second) => getLastMessageTime(second) - getLastMessageTime(first))
      .slice(0, MAX_CONVERSATION_COUNT)
      .map(([conversationId, { messages, readSequence }]) => [
        conversationId,
        { messages: messages.slice(-MAX_MESSAGE_COUNT), readSequence },
      ]),
  );

export const trimExcludedUserIds = (userIds) => userIds.slice(-MAX_EXCLUDED_USER_COUNT);

/** Any status but done can change while the app is closed. */
export const trimTranslations = (resultsByKey) =>
  Object.fromEntries(
    Object.entries(resultsByKey)
      .filter(([, { status }]) => status === 'done')
      .slice(-MAX_TRANSLATION_COUNT),
  );
