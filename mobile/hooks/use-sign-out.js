import { useMutation } from '@tanstack/react-query';

import { useRuntime } from './use-runtime';
import { deleteAccount, revokeSession } from '../services/account-service';
import { signOut } from '../services/sign-out';

/** Returns a function that signs out without waiting for the server, so that it works offline too. */
export const useSignOut = () => {
  const runtime = useRuntime();
  const { mutate: revokeToken } = useMutation({
    mutationFn: (token) => revokeSession(runtime.apiClient, token),
    networkMode: 'online',
  });
  return () => {
    const { token } = runtime.stores.session.getState();
    if (token) revokeToken(token);
    return signOut(runtime);
  };
};

/** `mutate` takes whether to delete the user's posts too. */
export const useDeleteAccount = ({ onSuccess }) => {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (deletePosts) => deleteAccount(runtime.apiClient, deletePosts),
    onSuccess: () => {
      onSuccess();
      return signOut(runtime);
    },
  });
};
