import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAccount } from '../account/use-account';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/stack';
import { Steps } from '../ui/steps';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { useAnnouncement } from '../ui/use-announcement';

const STAGES = ['uploading', 'ocr', 'explaining'] as const;

export function RunProgressBar({
  runId,
  stage,
}: {
  runId: string;
  stage: (typeof STAGES)[number];
}): ReactElement {
  const { t } = useTranslation();
  const { runs } = useAccount();
  const label = t(`run.stages.${stage}`);
  useAnnouncement(label);
  return (
    <Row gap="md">
      <ActivityIndicator aria-hidden color={useColors().accent} />
      <Column fill accessible role="progressbar" aria-label={label}>
        <Text variant="label">{label}</Text>
        <Steps filled={STAGES.indexOf(stage) + 1} total={STAGES.length} />
      </Column>
      <Button kind="plain" label={t('common.cancel')} onPress={() => runs.cancel(runId)} />
    </Row>
  );
}
