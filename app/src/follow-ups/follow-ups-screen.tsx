import { clipToCharacters, TEXT_LIMITS } from '@homework/core';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsPremium, useLimits } from '../account/use-me';
import { useIsOnline } from '../device/use-device';
import type { ScreenProps } from '../navigation/routes';
import { useDiscardQuestion } from '../navigation/use-discard-question';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Footer } from '../ui/footer';
import { IconButton } from '../ui/icon-button';
import { LimitedField } from '../ui/limited-field';
import { Notice } from '../ui/notice';
import { layout } from '../ui/stack';
import { Text } from '../ui/text';
import { space } from '../ui/theme';
import { Turn } from './turn';
import { useThread } from './use-thread';

const STARTERS = ['why', 'simpler', 'example'] as const;

export function FollowUpsScreen({ route, navigation }: ScreenProps<'FollowUps'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  // A growing answer is followed until the learner scrolls, so that it never pulls away what they are reading.
  const followsEnd = useRef(true);
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const limit = useLimits().followUps;
  const { followUps, draft, setDraft, ask, isAnswering, askProblem, watch } = useThread(
    route.params.explanationId,
  );
  const question = clipToCharacters(draft, TEXT_LIMITS.followUpQuestion).trim();
  const isFull = followUps.length >= limit;
  useDiscardQuestion(question !== '' && !isFull);

  function showEnd(): void {
    if (followUps.length > 0 && followsEnd.current) scroller.current?.scrollToEnd();
  }

  function send(): void {
    followsEnd.current = true;
    if (isFull && !isPremium) navigation.navigate('Upgrade', { reason: 'followUps' });
    else ask(question);
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      behavior="padding"
      style={layout.fill}
    >
      <Text variant="smallLabel" color="inkSoft" centered>
        {t('followUps.used', { used: followUps.length, limit })}
      </Text>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => (followsEnd.current = false)}
        onContentSizeChange={showEnd}
        // The keyboard makes the thread's window smaller.
        onLayout={showEnd}
        contentContainerStyle={{ padding: space.lg, gap: space.xl }}
      >
        {followUps.length === 0 && (
          <EmptyState icon="chatbubble" title={t('followUps.empty')} message={t('followUps.emptyHint')}>
            {STARTERS.map((starter) => t(`followUps.starters.${starter}`)).map((label) => (
              <Button key={label} kind="secondary" label={label} onPress={() => setDraft(label)} />
            ))}
          </EmptyState>
        )}
        {followUps.map((followUp) => (
          <Turn key={followUp.id} followUp={followUp} />
        ))}
        {watch.problem && (
          <Notice tone="wrong" message={t(`problems.${watch.problem}`)}>
            <Button label={t('common.tryAgain')} onPress={watch.tryAgain} />
          </Notice>
        )}
      </ScrollView>
      <Footer>
        {!isOnline && <Notice icon="cloud-offline-outline" message={t('followUps.offline')} />}
        <LimitedField
          multiline
          label={t('followUps.field')}
          limit={TEXT_LIMITS.followUpQuestion}
          value={draft}
          onChangeText={setDraft}
          error={askProblem && t(`problems.${askProblem}`)}
          action={
            <IconButton
              icon="send"
              label={t('followUps.send')}
              disabled={question === '' || isAnswering || !isOnline}
              onPress={send}
            />
          }
        />
      </Footer>
    </KeyboardAvoidingView>
  );
}
