/** @returns {import('../../../api/generated/schema').TranslationRetryRequest} */
export const buildMessageSubject = (message) => ({ subjectType: 'message', subjectId: message.id });
