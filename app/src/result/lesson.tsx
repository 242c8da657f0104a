import type { Explanation } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { plainTextOf } from '../rich-text/plain-text';
import { RichText } from '../rich-text/rich-text';
import { Notice } from '../ui/notice';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';
import { radius, useColors } from '../ui/theme';
import { FinalAnswer } from './final-answer';
import { Material } from './material';

/** An explanation as it is read: while it is written, on a Result, in a book, and in a review sitting. */
export function Lesson({ explanation }: { explanation: Explanation | null }): ReactElement {
  const { t } = useTranslation();
  if (!explanation) return <BlankLines />;

  const { id, title, subject, level, mode, highPrecision, bodyMarkdown, verdict, status } = explanation;
  const traits = [
    subject,
    mode !== 'explain' && t(`modes.${mode}`),
    t(`levels.${level}`),
    highPrecision && t('capture.highPrecision'),
  ];

  return (
    <Column key={id} gap="lg">
      <Column gap="xs">
        <Text variant="smallLabel" color="accent">
          {traits.filter(Boolean).join(' · ')}
        </Text>
        <Text role="heading" variant="title">
          {plainTextOf(title) || t('history.untitled')}
        </Text>
      </Column>
      <Material explanation={explanation} />
      {verdict && <Notice tone={verdict} message={t(`result.verdicts.${verdict}`)} />}
      {bodyMarkdown === '' ? (
        <BlankLines />
      ) : (
        <RichText markdown={bodyMarkdown} streaming={status === 'pending'} />
      )}
      <FinalAnswer explanation={explanation} />
    </Column>
  );
}

const LINE_WIDTHS: DimensionValue[] = ['55%', '100%', '92%', '97%', '70%'];

/** Where the words are about to appear. */
function BlankLines(): ReactElement {
  const line = { height: 14, borderRadius: radius.sm, backgroundColor: useColors().well };
  return (
    <Column aria-hidden gap="md">
      {LINE_WIDTHS.map((width) => (
        <View key={String(width)} style={[line, { width }]} />
      ))}
    </Column>
  );
}
