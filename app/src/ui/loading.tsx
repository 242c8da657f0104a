import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column, layout } from './stack';
import { Text } from './text';
import { space, useColors } from './theme';

export function Loading({ label }: { label: string }): ReactElement {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      gap="md"
      style={[layout.center, { padding: space.xxl }]}
    >
      <ActivityIndicator aria-hidden size="large" color={useColors().accent} />
      <Text color="inkSoft" centered>
        {label}
      </Text>
    </Column>
  );
}
