import type { ReactElement } from 'react';
import { Segmented, type SegmentedProps } from './segmented';
import { Column } from './stack';
import { Text } from './text';

/** A segmented control with its label above, and a line below on what the chosen option means. */
export function Choice<Value>({
  hint,
  ...segmented
}: SegmentedProps<Value> & { hint: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="smallLabel">{segmented.label}</Text>
      <Segmented {...segmented} />
      <Text variant="small" color="inkSoft">
        {hint}
      </Text>
    </Column>
  );
}
