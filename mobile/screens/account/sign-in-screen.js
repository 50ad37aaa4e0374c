import { useState } from 'react';

import { CodeStep } from '../../components/account/code-step';
import { EmailStep } from '../../components/account/email-step';
import { NameStep } from '../../components/account/name-step';
import { useUser } from '../../hooks/use-session';
import { useReturnAfterSignIn } from '../../hooks/use-sign-in';

export const SignInScreen = () => {
  const user = useUser();
  const [request, setRequest] = useState({ email: '' });
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  useReturnAfterSignIn();

  // The name step stays on screen while the screen closes.
  const [isNewMember, setIsNewMember] = useState(false);
  if (user && !user.hasAcceptedRules && !isNewMember) setIsNewMember(true);

  if (user && isNewMember) return <NameStep user={user} />;
  if (isEnteringCode) {
    return (
      <CodeStep
        email={request.email}
        sentAt={request.sentAt}
        onResent={(sentAt) => setRequest({ ...request, sentAt })}
        onChangeEmail={() => setIsEnteringCode(false)}
      />
    );
  }
  return (
    <EmailStep
      initialEmail={request.email}
      onContinue={(nextRequest) => {
        setRequest(nextRequest);
        setIsEnteringCode(true);
      }}
    />
  );
};
