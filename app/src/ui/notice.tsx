import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, layout, Row } from './stack';
import { Text } from './text';
import { radius, space, useColors, type ColorName } from './theme';
import { useAnnouncement } from './use-announcement';

const TONES = {
  info: { icon: 'information-circle', ink: 'accent', ground: 'accentWash' },
  right: { icon: 'checkmark-circle', ink: 'right', ground: 'rightWash' },
  wrong: { icon: 'alert-circle', ink: 'wrong', ground: 'wrongWash' },
} satisfies Record<string, { icon: IconName; ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  message: string;
  /** What the screen reader says when the notice appears. It is the message unless given. */
  announcement?: string | null;
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon,
  message,
  announcement = message,
  children,
}: NoticeProps): ReactElement {
  const { ink, ground } = TONES[tone];
  useAnnouncement(announcement);
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: useColors()[ground] }]}>
      <Row gap="sm" style={styles.top}>
        <Icon name={icon ?? TONES[tone].icon} color={ink} />
        <Text variant="label" color={ink} style={layout.fill}>
          {message}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.md },
  top: { alignItems: 'flex-start' },
});
