import type { ReactElement, ReactNode } from 'react';
import type { IconName } from './icon';
import { NotebookPicture } from './notebook-picture';
import { Column } from './stack';
import { Text } from './text';
import { space } from './theme';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={{ paddingVertical: space.xl }}>
      <NotebookPicture icon={icon} />
      <Column gap="xs" style={{ paddingHorizontal: space.md }}>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        <Text color="inkSoft" centered>
          {message}
        </Text>
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Column>
  );
}
