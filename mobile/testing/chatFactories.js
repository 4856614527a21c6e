import { buildAccount, buildPublicProfile, buildTranslatedText } from './factories';

export const CONVERSATION_ID = 'match-1';
export const ACCOUNT_ID = buildAccount().id;
export const PARTNER_ID = buildPublicProfile().userId;

/**
 * An incoming message, whose text is "Original <sequence>", translated as "Translation <sequence>".
 * @returns {import('../src/api/generated/schema').ChatMessage}
 */
export const buildMessage = ({ sequence = 1, text, ...overrides } = {}) => ({
  id: `message-${sequence}`,
  conversationId: CONVERSATION_ID,
  sequence,
  senderId: PARTNER_ID,
  kind: 'text',
  text: overrides.callProposal
    ? null
    : buildTranslatedText({
        originalText: `Original ${sequence}`,
        translatedText: `Translation ${sequence}`,
        sourceHash: `hash-${sequence}`,
        ...text,
      }),
  callProposalId: overrides.callProposal?.id ?? null,
  callProposal: null,
  scamWarning: false,
  createdAt: new Date().toISOString(),
  ...overrides,
});

/** @returns {import('../src/api/generated/schema').Call} */
export const buildCall = (overrides) => ({
  id: 'call-1',
  conversationId: CONVERSATION_ID,
  proposerId: PARTNER_ID,
  startsAt: new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString(),
  state: 'proposed',
  ...overrides,
});

/** @returns {import('../src/api/generated/schema').MatchSummary} */
export const buildMatch = ({ id = CONVERSATION_ID, ...overrides } = {}) => ({
  id,
  conversationId: id,
  profile: buildPublicProfile(),
  lastMessage: null,
  unreadCount: 0,
  createdAt: '2026-01-01T12:00:00Z',
  ...overrides,
});

/** @returns {import('../src/api/generated/schema').MatchesPage} */
export const buildMatchesPage = (items, overrides) => ({
  items,
  nextCursor: null,
  totalUnreadCount: items.reduce((total, { unreadCount }) => total + unreadCount, 0),
  upcomingCalls: [],
  ...overrides,
});
