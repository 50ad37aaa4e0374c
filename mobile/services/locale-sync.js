import { updateProfile } from './account-service';

/** Keeps the account's `locale`, in which the server writes a moderator's reasons, equal to the interface language. */
export const startLocaleSync = ({ apiClient, stores }) => {
  let lastSync = Promise.resolve();

  const sendLocale = async () => {
    const { user, setUser } = stores.session.getState();
    const { language } = stores.settings.getState();
    if (!user || user.locale === language || stores.connection.getState().isOffline) return;
    setUser(await updateProfile(apiClient, { locale: language }));
  };

  // One request at a time, so that the last choice wins. The next sync repeats one that failed.
  const requestSync = () => {
    lastSync = lastSync.then(sendLocale).catch(() => {});
  };

  const unsubscribeFunctions = [
    stores.settings.subscribe((current, previous) => current.language !== previous.language && requestSync()),
    stores.session.subscribe((current, previous) => current.token !== previous.token && requestSync()),
    stores.connection.subscribe(requestSync),
  ];
  requestSync();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
};
