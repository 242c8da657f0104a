import type { ReactElement } from 'react';
import { Icon, type IconName } from '../ui/icon';
import type { ColorName } from '../ui/theme';

export const SIGNS = ['due', 'read', 'memorized'] as const;
export type Sign = (typeof SIGNS)[number];

// Each has a shape of its own, so that colour never carries the meaning alone.
const LOOKS: Record<Sign, { name: IconName; color: ColorName }> = {
  due: { name: 'ellipse', color: 'accent' },
  read: { name: 'ellipse-outline', color: 'ink' },
  memorized: { name: 'star', color: 'right' },
};

export function DaySign({ sign, size }: { sign: Sign; size: number }): ReactElement {
  return <Icon {...LOOKS[sign]} size={size} />;
}
