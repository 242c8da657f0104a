import { clipToCharacters } from '@homework/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimits, useSettings } from '../account/use-me';
import { useDevice } from '../device/use-device';
import { useStack } from '../navigation/routes';
import { useStartRun } from '../runs/use-start-run';
import { Button } from '../ui/button';
import { LimitedField } from '../ui/limited-field';
import { Column, layout, Row } from '../ui/stack';

export function TypedQuestion(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const { newId } = useDevice();
  const { typedCharacters } = useLimits();
  const { defaultLevel } = useSettings();
  const [typed, setTyped] = useState('');
  const question = clipToCharacters(typed, typedCharacters).trim();

  const { start, isStarting } = useStartRun((result) => {
    setTyped('');
    navigation.navigate('Result', result);
  });

  function submit(): void {
    const capture = { captureId: newId(), imageCount: 0, typedText: question };
    void start({
      title: question,
      request: { ...capture, level: defaultLevel, mode: 'explain', highPrecision: false },
    });
  }

  function openOptions(): void {
    setTyped('');
    navigation.navigate('Capture', { note: question });
  }

  return (
    <Column gap="sm">
      <LimitedField
        multiline
        label={t('home.type')}
        placeholder={t('home.typeHint')}
        limit={typedCharacters}
        value={typed}
        onChangeText={setTyped}
      />
      {question !== '' && (
        <Row wrap gap="sm">
          <Button
            kind="secondary"
            icon="options-outline"
            label={t('home.options')}
            onPress={openOptions}
            style={layout.share}
          />
          <Button label={t('capture.submit')} busy={isStarting} onPress={submit} style={layout.share} />
        </Row>
      )}
    </Column>
  );
}
