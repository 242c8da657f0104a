import type { ReactElement } from 'react';
import { RichText } from '../rich-text/rich-text';
import { Column } from './stack';
import { Text } from './text';

/** Rich text under a small caption, such as an answer. */
export function Captioned({ caption, markdown }: { caption: string; markdown: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="smallLabel" color="inkSoft">
        {caption}
      </Text>
      <RichText markdown={markdown} />
    </Column>
  );
}
