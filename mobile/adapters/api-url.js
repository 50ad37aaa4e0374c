import Constants from 'expo-constants';

/** Returns the server's address, which app.config.js takes from SEFER_API_URL. */
export const getApiUrl = () => {
  const { apiUrl } = Constants.expoConfig.extra;
  if (typeof apiUrl !== 'string') throw new Error('SEFER_API_URL was not set when the app was bundled.');
  return apiUrl.replace(/\/+$/, '');
};
