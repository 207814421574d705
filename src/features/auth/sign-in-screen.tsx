import { useState, type ReactElement } from 'react';

import { useSession, useSessionActions } from '@/session/use-session';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactElement {
  const session = useSession();
  const actions = useSessionActions();
  const [previousEmail, setPreviousEmail] = useState('');
  const pendingSignIn = session.status === 'signed_out' ? session.pendingSignIn : null;

  if (!pendingSignIn) return <EmailStep defaultEmail={previousEmail} />;
  return (
    <CodeStep
      {...pendingSignIn}
      onChangeEmail={() => {
        setPreviousEmail(pendingSignIn.email);
        void actions.cancelSignIn();
      }}
    />
  );
}
