import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { hasStatus } from '@/api/errors';
import { useApiMutation } from '@/api/use-api-mutation';
import { useErrorMessage } from '@/api/use-error-message';
import { useErrorToast } from '@/api/use-error-toast';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useNow } from '@/hooks/use-now';
import { useText } from '@/locales/use-text';
import { useSessionActions } from '@/session/use-session';

import { AuthFrame } from './auth-frame';
import { CodeField } from './code-field';
import { CODE_LENGTH, getResendDelaySeconds } from './sign-in-code';
import { SubmitButton } from './submit-button';

function CodeMessage({ email }: { email: string }): ReactElement {
  const [textBefore, textAfter] = useText().auth.code.message(email).split(email);
  return (
    <>
      {textBefore}
      <Text className="font-bold">{email}</Text>
      {textAfter}
    </>
  );
}

interface CodeStepProps {
  email: string;
  requestedAtMs: number;
  onChangeEmail: () => void;
}

export function CodeStep({ email, requestedAtMs, onChangeEmail }: CodeStepProps): ReactElement {
  const labels = useText().auth.code;
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const actions = useSessionActions();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const verifyCode = useApiMutation((_, enteredCode: string) => actions.verifyCode(enteredCode));
  const requestCode = useApiMutation(() => actions.requestCode(email));
  const delaySeconds = getResendDelaySeconds(requestedAtMs, useNow(1000));
  const canResend = delaySeconds === 0 || hasStatus(verifyCode.error, 401);

  const submitCode = (enteredCode: string): void => {
    if (enteredCode.length < CODE_LENGTH) return setCodeError(labels.incomplete);
    verifyCode.mutate(enteredCode, {
      onError: (error) => {
        if (!hasStatus(error, 401)) return showError(error);
        setCode('');
        setCodeError(getErrorMessage(error));
      },
    });
  };

  const changeCode = (enteredCode: string): void => {
    if (verifyCode.isPending || enteredCode === code) return;
    setCode(enteredCode);
    setCodeError(undefined);
    if (enteredCode.length === CODE_LENGTH) submitCode(enteredCode);
  };

  const resendCode = (): void =>
    requestCode.mutate(undefined, {
      onSuccess: () => {
        setCode('');
        setCodeError(undefined);
        verifyCode.reset();
        showToast('success', labels.resent);
      },
      onError: showError,
    });

  return (
    <AuthFrame title={labels.title} message={<CodeMessage email={email} />}>
      <CodeField label={labels.label} value={code} error={codeError} onChange={changeCode} />
      <SubmitButton label={labels.submit} request={verifyCode} onSubmit={() => submitCode(code)} />
      <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-4">
        {canResend ? (
          <Button variant="link" label={labels.resend} isLoading={requestCode.isPending} onPress={resendCode} />
        ) : (
          <Text variant="label" color="muted" className="font-normal">
            {labels.resendIn(`0:${String(delaySeconds).padStart(2, '0')}`)}
          </Text>
        )}
        <Button variant="link" label={labels.changeEmail} onPress={onChangeEmail} />
      </View>
    </AuthFrame>
  );
}
