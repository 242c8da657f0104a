import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../ui/theme';
import { codeStyle, LetteringProvider, Letters, useLettering } from './lettering';
import { Paragraph } from './paragraph';
import { Sideways } from './sideways';
import { Table } from './table';
import type { Block, ListItem } from './tree';

interface BlocksProps {
  blocks: Block[];
  /** Whether other blocks stand above these. */
  continues?: boolean;
}

/** Blocks as siblings, so that the view around them sets the gaps. */
export function Blocks({ blocks, continues = false }: BlocksProps): ReactElement[] {
  return blocks.map((block, index) => (
    <BlockView key={index} block={block} isFirst={index === 0 && !continues} />
  ));
}

interface BlockViewProps {
  block: Block;
  isFirst: boolean;
}

const BlockView = memo(function BlockView({ block, isFirst }: BlockViewProps): ReactElement {
  const colors = useColors();
  const lettering = useLettering();
  switch (block.type) {
    case 'paragraph':
      return <Paragraph inlines={block.children} />;
    case 'heading':
      return (
        <View style={!isFirst && styles.laterHeading}>
          <LetteringProvider variant={block.level === 1 ? 'title' : block.level <= 3 ? 'heading' : 'label'}>
            <Paragraph inlines={block.children} role="header" />
          </LetteringProvider>
        </View>
      );
    case 'list':
      return (
        <View style={styles.stack}>
          {block.items.map((item, index) => (
            <Item key={index} item={item} />
          ))}
        </View>
      );
    case 'quote':
      return (
        <View style={[styles.stack, styles.quote, { borderColor: colors.accent }]}>
          <Blocks blocks={block.children} />
        </View>
      );
    case 'table':
      return <Table table={block} />;
    case 'code':
      return (
        <Sideways
          style={[styles.codeFrame, { backgroundColor: colors.well }]}
          contentContainerStyle={styles.code}
        >
          <Letters style={[codeStyle(lettering), { color: colors.ink }]}>{block.text}</Letters>
        </Sideways>
      );
    case 'rule':
      return <View role="separator" style={[styles.rule, { backgroundColor: colors.rule }]} />;
  }
}, isEqual);

function Item({ item: { number, children } }: { item: ListItem }): ReactElement {
  const { fontSize } = useLettering();
  return (
    <View style={styles.item}>
      <Letters aria-hidden={number === null} style={[styles.marker, { minWidth: fontSize }]}>
        {number ?? '•'}
      </Letters>
      <View style={[styles.stack, styles.itemBody]}>
        <Blocks blocks={children} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  laterHeading: { marginTop: space.md },
  quote: { borderLeftWidth: 3, paddingLeft: space.md },
  codeFrame: { borderRadius: radius.sm },
  code: { padding: space.md },
  rule: { height: 1, marginVertical: space.xs },
  item: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  marker: { flexShrink: 0, textAlign: 'center', fontWeight: '600', fontVariant: ['tabular-nums'] },
  itemBody: { flexGrow: 1, flexShrink: 1 },
});
