import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutContext, useAccount } from '../account/use-account';
import { useMe } from '../account/use-me';
import { Button } from '../ui/button';
import { ProblemNotice } from '../ui/problem-notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useConfirm } from '../ui/use-confirm';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { api, outbox, runs } = useAccount();
  const wipePhone = use(SignOutContext);
  const confirm = useConfirm();
  const deletion = useMutation({ mutationFn: () => api.deleteMe(), onSuccess: wipePhone });

  async function signOut(): Promise<void> {
    const hasUnsentWork =
      runs.unsent().length > 0 || outbox.unsent().some(({ write }) => write.kind !== 'setTimeZone');
    const question = { title: t('settings.unsentTitle'), message: t('settings.unsentMessage') };
    if (hasUnsentWork && !(await confirm({ ...question, confirmLabel: t('settings.signOut') }))) return;
    // Signing out works offline too: the token is then only forgotten, and lapses by itself.
    api.endSession().catch(noop);
    await wipePhone();
  }

  async function deleteRecords(): Promise<void> {
    const question = { title: t('settings.deleteTitle'), message: t('settings.deleteMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.delete') })) deletion.mutate();
  }

  return (
    <Section title={t('settings.account')}>
      <Text color="inkSoft">{useMe().data?.email}</Text>
      <Button kind="secondary" icon="log-out-outline" label={t('settings.signOut')} onPress={signOut} />
      <ProblemNotice error={deletion.error} />
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('settings.delete')}
        busy={deletion.isPending}
        onPress={deleteRecords}
      />
    </Section>
  );
}
