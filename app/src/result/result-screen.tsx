import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../ui/screen';
import { useAnnouncement } from '../ui/use-announcement';
import { BookmarkButton } from './bookmark-button';
import { KeepActions } from './keep-actions';
import { Lesson } from './lesson';
import { OtherAngles } from './other-angles';
import { OtherProblems } from './other-problems';
import { RunEnding } from './run-ending';
import { RunProgressBar } from './run-progress';
import { RunWaiting } from './run-waiting';
import { StudyActions } from './study-actions';
import { useExplanation } from './use-explanation';

export function ResultScreen({ route, navigation }: ScreenProps<'Result'>): ReactElement | null {
  const { t } = useTranslation();
  const { explanationId } = route.params;
  const { stage, explanation } = useExplanation(explanationId);
  const done = stage === 'done' ? explanation : null;
  const isDone = done !== null;

  useAnnouncement(isDone ? t('run.ready') : null);

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => isDone && <BookmarkButton explanationId={explanationId} /> });
  }, [navigation, isDone, explanationId]);

  if (stage === 'loading') return null;
  if (stage === 'pending') return <RunWaiting runId={explanationId} />;
  if (stage === 'failed' || stage === 'cancelled' || stage === 'gone') {
    return <RunEnding runId={explanationId} stage={stage} explanation={explanation} />;
  }

  // One Screen from the first word to the last, so that the learner's place is kept when the run ends.
  const footer =
    stage === 'done' ? (
      <StudyActions explanationId={explanationId} />
    ) : (
      <RunProgressBar runId={explanationId} stage={stage} />
    );
  return (
    <Screen footer={footer}>
      <Lesson explanation={explanation} />
      {done && (
        <>
          <OtherProblems explanation={done} />
          <OtherAngles explanation={done} />
          <KeepActions explanationId={explanationId} />
        </>
      )}
    </Screen>
  );
}
