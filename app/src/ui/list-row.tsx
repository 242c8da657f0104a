import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column, layout } from './stack';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { space, useColors, type ColorName } from './theme';

interface ListRowProps extends Omit<TappableProps, 'label' | 'children'> {
  title: string;
  detail?: string;
  /** Said after the title and detail, for what the row shows only as an icon. */
  spokenExtra?: string;
  color?: ColorName;
  leading?: ReactNode;
  /** A chevron, unless given. */
  trailing?: ReactNode;
}

/** One ruled line of the notebook. */
export function ListRow(props: ListRowProps): ReactElement {
  const { title, detail, spokenExtra, color, leading, trailing = CHEVRON, ...tappable } = props;
  const label = [title, detail, spokenExtra].filter(Boolean).join(', ');
  return (
    <Tappable label={label} style={[layout.row, styles.row, { borderColor: useColors().rule }]} {...tappable}>
      {leading}
      <Column fill>
        <Text numberOfLines={3} color={color} style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="inkSoft">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Tappable>
  );
}

const CHEVRON = <Icon name="chevron-forward" size={18} color="outline" />;

const styles = StyleSheet.create({
  row: { gap: space.md, minHeight: 56, paddingVertical: space.md, borderBottomWidth: 1 },
  title: { lineHeight: 23 },
});
