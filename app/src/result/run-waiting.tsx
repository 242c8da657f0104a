import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../account/use-account';
import { isBadPhoto, needsPremium } from '../api/api-problem';
import { Thumbnails } from '../capture/thumbnails';
import { useDevice, useIsOnline } from '../device/use-device';
import { useStack } from '../navigation/routes';
import { GoPremiumButton } from '../premium/go-premium-button';
import { plainTextOf } from '../rich-text/plain-text';
import type { Run } from '../runs/run';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';
import { useConfirm } from '../ui/use-confirm';

/** A run that is safe on the phone but not sent, and why. */
export function RunWaiting({ runId }: { runId: string }): ReactElement {
  const { t } = useTranslation();
  const { runs } = useAccount();
  const navigation = useStack();
  const confirm = useConfirm();
  const { run, heldBy = null } = useStore(runs.progress, (progress) => progress[runId]) ?? {};
  const reason = useIsOnline() ? heldBy : null;
  const title = reason ? t('run.waiting') : t('run.willSend');
  useAnnouncement(title);

  async function discard(): Promise<void> {
    const question = { title: t('discard.title'), message: t('discard.message') };
    if (!(await confirm({ ...question, confirmLabel: t('discard.confirm') }))) return;
    navigation.goBack();
    await runs.cancel(runId);
  }

  return (
    <Screen footer={<Button kind="secondary" label={t('common.done')} onPress={navigation.goBack} />}>
      <EmptyState
        icon="cloud-upload"
        title={title}
        message={reason ? t(`problems.${reason}`) : t('run.willSendHint')}
      >
        {reason === 'no_runs_left' && (
          <Button label={t('run.getMore')} onPress={() => navigation.navigate('Quota')} />
        )}
        {needsPremium(reason) && <GoPremiumButton onPress={() => navigation.navigate('Paywall')} />}
        {reason && !isBadPhoto(reason) && (
          <Button kind="secondary" label={t('common.tryAgain')} onPress={() => runs.resume(runId)} />
        )}
        {run && <WhatWaits run={run} />}
        <Button kind="danger" icon="trash-outline" label={t('discard.confirm')} onPress={discard} />
      </EmptyState>
    </Screen>
  );
}

function WhatWaits({ run: { title, submission } }: { run: Run }): ReactElement | null {
  const { photoFiles } = useDevice();
  if (!submission) return null;

  const { request, photoIds } = submission;
  const photos = photoIds.map((id) => ({ id, uri: photoFiles.keptUri(id) }));
  const text = 'typedText' in request ? request.typedText : plainTextOf(title);
  return (
    <>
      {photos.length > 0 && <Thumbnails photos={photos} />}
      {text !== '' && (
        <Card>
          <Text selectable>{text}</Text>
        </Card>
      )}
    </>
  );
}
