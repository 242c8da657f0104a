import type { ReactElement, ReactNode } from 'react';
import { Column, layout, Row } from './stack';
import { Text } from './text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row wrap style={layout.spread}>
        <Text role="heading" variant="heading" style={layout.shrink}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
