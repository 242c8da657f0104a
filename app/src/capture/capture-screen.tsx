import { clipToCharacters, Mode } from '@homework/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimits, useSettings } from '../account/use-me';
import { isBadPhoto, problemKindOf } from '../api/api-problem';
import type { ScreenProps } from '../navigation/routes';
import { useDiscardQuestion } from '../navigation/use-discard-question';
import { useStartRun } from '../runs/use-start-run';
import { Button } from '../ui/button';
import { Choice } from '../ui/choice';
import { LimitedField } from '../ui/limited-field';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Column } from '../ui/stack';
import { HighPrecisionRow } from './high-precision-row';
import { LevelChoice } from './level-choice';
import { PhotoTray } from './photo-tray';
import { useEarlyReading } from './use-early-reading';
import { usePhotos } from './use-photos';

export function CaptureScreen({ route, navigation }: ScreenProps<'Capture'>): ReactElement {
  const { t } = useTranslation();
  const limits = useLimits();
  const { defaultLevel } = useSettings();
  const [mode, setMode] = useState(route.params?.mode ?? 'explain');
  const [level, setLevel] = useState(route.params?.level ?? defaultLevel);
  const [wantsHighPrecision, setWantsHighPrecision] = useState(route.params?.highPrecision ?? false);
  const [note, setNote] = useState(route.params?.note ?? '');
  const highPrecision = wantsHighPrecision && limits.highPrecision;
  const typedText = clipToCharacters(note, limits.typedCharacters).trim();

  const capture = usePhotos();
  const { captureId, photos } = capture;
  const reading = useEarlyReading(capture, highPrecision);
  const problem = problemKindOf(reading.error);
  const hasBadPhoto = isBadPhoto(problem);
  const hasContent = photos.length > 0 || typedText !== '';
  useDiscardQuestion(hasContent);

  const { start, isStarting } = useStartRun((result) => {
    capture.handOver();
    navigation.replace('Result', result);
  });

  function submit(): void {
    // Premium may have ended since the photos were taken.
    if (photos.length > limits.photos) return navigation.navigate('Upgrade', { reason: 'photos' });
    const request = { captureId, imageCount: photos.length, typedText, level, mode, highPrecision };
    void start({ request, title: typedText, photos });
  }

  return (
    <Screen
      footer={
        <Button
          label={t('capture.submit')}
          disabled={!hasContent || hasBadPhoto}
          busy={isStarting}
          onPress={submit}
        />
      }
    >
      <Column gap="lg">
        <PhotoTray capture={capture} />
        {(hasBadPhoto || reading.status === 'unreadable') && (
          <Notice tone="wrong" message={hasBadPhoto ? t(`problems.${problem}`) : t('run.unreadable')}>
            <Button icon="camera-outline" label={t('run.retake')} onPress={capture.removeAll} />
          </Notice>
        )}
        <Choice
          label={t('capture.mode')}
          options={Mode.options.map((value) => ({ value, label: t(`modes.${value}`) }))}
          hint={t(`modeHints.${mode}`)}
          value={mode}
          onChange={setMode}
        />
        <LevelChoice label={t('capture.level')} value={level} onChange={setLevel} />
        <Column>
          <LimitedField
            multiline
            label={photos.length > 0 ? t('capture.note') : t('capture.question')}
            placeholder={t(`noteHints.${mode}`)}
            limit={limits.typedCharacters}
            value={note}
            onChangeText={setNote}
          />
          <HighPrecisionRow isOn={highPrecision} onChange={setWantsHighPrecision} />
        </Column>
      </Column>
    </Screen>
  );
}
