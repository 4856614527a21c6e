import i18n from './index';

/**
 * Returns the localized text for a failed request. An unknown code gets a general text.
 * @param {Pick<import('../api/generated/schema').ErrorResponse, 'code'>} error
 */
export const getErrorMessage = (error) => i18n.t([`errors.${error?.code}`, 'errors.unknown']);
