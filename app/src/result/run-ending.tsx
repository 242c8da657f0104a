import type { Explanation } from '@homework/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useDevice } from '../device/use-device';
import { useStack } from '../navigation/routes';
import { retryRun } from '../runs/retry-run';
import { Button } from '../ui/button';
import { Captioned } from '../ui/captioned';
import { Card } from '../ui/card';
import { EmptyState, type EmptyStateProps } from '../ui/empty-state';
import { ProblemNotice } from '../ui/problem-notice';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';
import { DeleteButton } from './delete-button';

interface RunEndingProps {
  runId: string;
  stage: 'failed' | 'cancelled' | 'gone';
  explanation: Explanation | null;
}

/** A run that ended with nothing to read, and what to do next. */
export function RunEnding({ runId, stage, explanation }: RunEndingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();

  if (stage !== 'failed') {
    return (
      <Ending icon="close" title={t(`run.${stage}`)} message={t(`run.${stage}Hint`)}>
        <Button kind="secondary" label={t('common.close')} onPress={navigation.goBack} />
      </Ending>
    );
  }
  if (explanation?.failureReason === 'unreadable') return <Unreadable explanation={explanation} />;
  return <Failed runId={runId} wasAnswered={explanation !== null} />;
}

function Unreadable({ explanation }: { explanation: Explanation }): ReactElement {
  const { id, ocrText, typedText, mode, level, highPrecision } = explanation;
  const { t } = useTranslation();
  const navigation = useStack();
  return (
    <Ending icon="scan" title={t('run.unreadableTitle')} message={t('run.unreadable')}>
      <Text variant="small" color="inkSoft" centered>
        {t('run.notCharged')}
      </Text>
      <Button
        icon="camera-outline"
        label={t('run.retake')}
        onPress={() => navigation.replace('Capture', { note: typedText, mode, level, highPrecision })}
      />
      {ocrText !== '' && (
        <Card>
          <Captioned caption={t('result.recognized')} markdown={ocrText} />
          <Button
            kind="secondary"
            label={t('run.editInstead')}
            onPress={() =>
              navigation.replace('EditText', { explanationId: id, text: ocrText, isRecognized: true })
            }
          />
        </Card>
      )}
    </Ending>
  );
}

function Failed({ runId, wasAnswered }: { runId: string; wasAnswered: boolean }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const device = useDevice();
  const navigation = useStack();
  const retry = useMutation({
    mutationFn: () => retryRun(account, device, runId),
    onSuccess: (explanationId) => navigation.setParams({ explanationId }),
  });
  const words = wasAnswered
    ? { title: t('problems.busy'), message: t('run.notCharged') }
    : { title: t('run.unanswered'), message: t('run.unansweredHint') };
  return (
    <Ending icon="hourglass" {...words}>
      <ProblemNotice error={retry.error} />
      <Button icon="refresh" label={t('run.retry')} busy={retry.isPending} onPress={retry.mutate} />
      <DeleteButton explanationId={runId} />
    </Ending>
  );
}

function Ending(props: EmptyStateProps): ReactElement {
  useAnnouncement(`${props.title}. ${props.message}`);
  return (
    <Screen>
      <EmptyState {...props} />
    </Screen>
  );
}
