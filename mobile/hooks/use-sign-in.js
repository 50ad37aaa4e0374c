import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiClient, useRuntime } from './use-runtime';
import { useUser } from './use-session';
import { requestSignInCode, verifySignInCode } from '../services/account-service';

/** `mutate` takes the email address. */
export const useRequestCode = () => {
  const client = useApiClient();
  return useMutation({ mutationFn: (email) => requestSignInCode(client, email) });
};

/** `mutate` takes the code, and starts the session if it is right. */
export const useVerifyCode = (email) => {
  const { apiClient, stores } = useRuntime();
  return useMutation({
    mutationFn: (code) => verifySignInCode(apiClient, email, code),
    onSuccess: (session) => stores.session.getState().startSession(session),
  });
};

/** Closes the screen and runs the pending action once the profile is complete. Leaving earlier drops the action. */
export const useReturnAfterSignIn = () => {
  const navigation = useNavigation();
  const { session } = useRuntime().stores;
  const isComplete = Boolean(useUser()?.hasAcceptedRules);

  useEffect(
    () => navigation.addListener('beforeRemove', () => session.getState().setPendingAction(null)),
    [navigation, session],
  );
  useEffect(() => {
    if (!isComplete) return;
    const { pendingAction } = session.getState();
    navigation.goBack();
    pendingAction?.();
  }, [isComplete, navigation, session]);
};
