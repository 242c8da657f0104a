import type { Explanation } from '@homework/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStack } from '../navigation/routes';
import { RichText } from '../rich-text/rich-text';
import { Button } from '../ui/button';
import { useSheetStyle } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column, layout } from '../ui/stack';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { space } from '../ui/theme';

/** What was asked: the text read from the photos with the learner's note, or the typed question. */
export function Material({ explanation }: { explanation: Explanation }): ReactElement | null {
  const { id, ocrText, typedText, status } = explanation;
  const { t } = useTranslation();
  const navigation = useStack();
  const sheet = useSheetStyle();
  const [isOpen, setIsOpen] = useState(false);
  const text = ocrText || typedText;
  const title = ocrText ? t('result.recognized') : t('result.yourQuestion');
  if (text === '') return null;

  return (
    <Column style={[sheet, styles.card]}>
      <Tappable
        label={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[layout.row, styles.head]}
      >
        <Icon name={ocrText ? 'scan-outline' : 'create-outline'} size={18} color="inkSoft" />
        <Text variant="smallLabel" style={layout.fill}>
          {title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="inkSoft" />
      </Tappable>
      {isOpen && (
        <Column gap="md" style={styles.body}>
          <RichText markdown={text} />
          {ocrText !== '' && typedText !== '' && (
            <Text color="inkSoft">{t('result.yourNote', { note: typedText })}</Text>
          )}
          {status === 'done' && (
            <Button
              kind="secondary"
              icon="pencil-outline"
              label={t('result.editAndRerun')}
              onPress={() =>
                navigation.push('EditText', { explanationId: id, text, isRecognized: ocrText !== '' })
              }
            />
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md },
  head: { gap: space.sm },
  body: { paddingBottom: space.md },
});
