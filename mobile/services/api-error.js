/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  /**
   * @param {number} status
   * @param {Partial<import('../types/api').components['schemas']['Error']>} [body]
   */
  constructor(status, body) {
    super(`Request failed with status ${status} and code ${body?.code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = body?.code;
    /** The server's message, in the language of the request. */
    this.userMessage = body?.message;
    this.fields = body?.fields ?? {};
    this.isOffline = status === 0;
    /** The server's own refusal has a code. A proxy's error page has none, and says nothing about the request. */
    this.isRefusal = Boolean(this.code) && status >= 400 && status < 500;
  }
}

/** Returns the sentence that a user sees for any error. */
export const getErrorMessage = (error, t) =>
  error.isOffline ? t('common.offline.title') : (error.userMessage ?? t('common.error.message'));

/** A rejection handler for a deletion, whose retry gets 404 if the first response was lost. */
export const ignoreNotFound = (error) => {
  if (error.status !== 404) throw error;
};
