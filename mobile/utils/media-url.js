/** @param {'full' | 'thumbnail'} size */
export const getMediaUrl = (apiUrl, key, size = 'full') =>
  `${apiUrl}/media/${key}${size === 'full' ? '' : `?size=${size}`}`;
