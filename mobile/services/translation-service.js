/**
 * @param {import('../types/api').components['schemas']['TranslationRequest']} request
 * @returns {Promise<import('../types/api').components['schemas']['Translation']>}
 */
export const translatePost = (client, request) => client.post('/translate', request);
