import { SIGN_IN_CODE, SignInCode, type Session } from '@homework/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInApi } from '../api/sign-in-api';
import { useDevice } from '../device/use-device';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Column, layout, Row } from '../ui/stack';
import { TextField } from '../ui/text-field';
import { signInError } from './sign-in-error';

interface CodeStepProps {
  api: SignInApi;
  email: string;
  onSignedIn(session: Session): Promise<void>;
  onCancel(): void;
}

export function CodeStep({ api, email, onSignedIn, onCancel }: CodeStepProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { locale } = useDevice();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);
  const learner = { email, language: i18n.language };
  const showError = (failure: Error): void => setError(signInError(t, failure));

  const signIn = useMutation({
    mutationFn: async (code: string) =>
      onSignedIn(await api.createSession({ ...learner, code, timeZone: locale.timeZone() })),
    onError: showError,
  });
  const resend = useMutation({
    mutationFn: () => api.requestCode(learner),
    onMutate: () => setError(null),
    onError: showError,
  });

  function submit(): void {
    const code = SignInCode.safeParse(typed);
    setError(code.success ? null : t('signIn.malformedCode'));
    if (code.success) signIn.mutate(code.data);
  }

  const sent = { email, minutes: SIGN_IN_CODE.validMinutes };
  return (
    <Column gap="md">
      <Notice icon="mail" message={resend.isSuccess ? t('signIn.sentAgain', sent) : t('signIn.sent', sent)} />
      <TextField
        label={t('signIn.code')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button label={t('signIn.submit')} busy={signIn.isPending} onPress={submit} />
      <Row wrap style={layout.spread}>
        <Button kind="plain" label={t('signIn.resend')} busy={resend.isPending} onPress={resend.mutate} />
        <Button kind="plain" label={t('signIn.changeEmail')} onPress={onCancel} />
      </Row>
    </Column>
  );
}
