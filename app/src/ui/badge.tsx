import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { layout, Row } from './stack';
import { Text } from './text';
import { radius, space, useColors } from './theme';

export function Badge({ label, icon }: { label: string; icon?: IconName }): ReactElement {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors().accentWash }]}>
      {icon && <Icon name={icon} size={13} color="accent" />}
      <Text variant="smallLabel" color="accent" style={layout.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.sm },
});
