import { Email } from '@homework/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInApi } from '../api/sign-in-api';
import { Button } from '../ui/button';
import { Column } from '../ui/stack';
import { TextField } from '../ui/text-field';
import { signInError } from './sign-in-error';

interface EmailStepProps {
  api: SignInApi;
  initialEmail: string;
  onSent(email: string): void;
}

export function EmailStep({ api, initialEmail, onSent }: EmailStepProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [typed, setTyped] = useState(initialEmail);
  const [isMalformed, setIsMalformed] = useState(false);
  const request = useMutation({
    mutationFn: (email: string) => api.requestCode({ email, language: i18n.language }),
    onSuccess: (_reply, email) => onSent(email),
  });

  function submit(): void {
    const email = Email.safeParse(typed);
    setIsMalformed(!email.success);
    if (email.success) request.mutate(email.data);
  }

  return (
    <Column gap="md">
      <TextField
        label={t('signIn.email')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={isMalformed ? t('signIn.malformedEmail') : signInError(t, request.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button icon="mail-outline" label={t('signIn.sendCode')} busy={request.isPending} onPress={submit} />
    </Column>
  );
}
