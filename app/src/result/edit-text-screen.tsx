import { clipToCharacters, TEXT_LIMITS } from '@homework/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimits } from '../account/use-me';
import type { ScreenProps } from '../navigation/routes';
import { useDiscardQuestion } from '../navigation/use-discard-question';
import { useStartRun } from '../runs/use-start-run';
import { Button } from '../ui/button';
import { LimitedField } from '../ui/limited-field';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

export function EditTextScreen({ route, navigation }: ScreenProps<'EditText'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(route.params.text);
  const { typedCharacters } = useLimits();
  const limit = route.params.isRecognized ? TEXT_LIMITS.editedText : typedCharacters;
  const editedText = clipToCharacters(typed, limit).trim();
  const { start, isStarting } = useStartRun((result) => navigation.replace('Result', result));
  useDiscardQuestion(typed !== route.params.text);

  function rerun(): void {
    void start({
      request: { sourceExplanationId: route.params.explanationId, editedText },
      title: editedText,
    });
  }

  return (
    <Screen
      footer={
        <Button label={t('editText.submit')} disabled={editedText === ''} busy={isStarting} onPress={rerun} />
      }
    >
      <Text color="inkSoft">{t('editText.hint')}</Text>
      <LimitedField
        multiline
        label={t('editText.field')}
        limit={limit}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        style={{ minHeight: 220, maxHeight: 280 }}
      />
    </Screen>
  );
}
