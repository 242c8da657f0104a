import type { ReactElement } from 'react';
import { usePullToRefresh } from '../account/use-pull-to-refresh';
import { useIsOnline } from '../device/use-device';
import { useStack } from '../navigation/routes';
import { useQuota } from '../quota/use-quota';
import { Screen } from '../ui/screen';
import { Column } from '../ui/stack';
import { CaptureButton } from './capture-button';
import { Recent } from './recent';
import { TodayCards } from './today-cards';
import { TypedQuestion } from './typed-question';

export function HomeScreen(): ReactElement {
  const navigation = useStack();
  const isOnline = useIsOnline();
  const quota = useQuota();

  // With no run left, the learner hears so before taking a photo. Closing the sheet leaves Capture open.
  function openCapture(): void {
    navigation.navigate('Capture');
    if (isOnline && quota?.runsLeft === 0) navigation.navigate('Quota');
  }

  return (
    <Screen refreshControl={usePullToRefresh()}>
      <Column gap="md">
        <TodayCards />
        <CaptureButton onPress={openCapture} />
      </Column>
      <TypedQuestion />
      <Recent />
    </Screen>
  );
}
