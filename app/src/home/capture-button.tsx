import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/icon';
import { layout } from '../ui/stack';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { radius, space, useColors } from '../ui/theme';

/** The app's main action, framed like a viewfinder. */
export function CaptureButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Tappable
      label={t('home.capture')}
      accessibilityHint={t('home.captureHint')}
      onPress={onPress}
      style={[layout.center, styles.button, { backgroundColor: colors.accent }]}
    >
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.corner, corner, { borderColor: colors.onAccent }]} />
      ))}
      <Icon name="camera" size={40} color="onAccent" />
      <Text variant="title" color="onAccent" centered>
        {t('home.capture')}
      </Text>
      <Text variant="small" color="onAccent" centered>
        {t('home.captureHint')}
      </Text>
    </Tappable>
  );
}

const top = { top: space.md, borderTopWidth: 2 };
const bottom = { bottom: space.md, borderBottomWidth: 2 };
const left = { left: space.md, borderLeftWidth: 2 };
const right = { right: space.md, borderRightWidth: 2 };

const CORNERS = [
  { ...top, ...left, borderTopLeftRadius: radius.sm },
  { ...top, ...right, borderTopRightRadius: radius.sm },
  { ...bottom, ...left, borderBottomLeftRadius: radius.sm },
  { ...bottom, ...right, borderBottomRightRadius: radius.sm },
];

const styles = StyleSheet.create({
  button: { minHeight: 156, padding: space.xl, borderRadius: radius.lg },
  corner: { position: 'absolute', width: 20, height: 20, opacity: 0.6 },
});
