import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../ui/theme';
import { columnWidths } from './column-widths';
import { LetteringProvider, useLettering } from './lettering';
import { Paragraph } from './paragraph';
import { Sideways } from './sideways';
import type { TableCell, TableNode } from './tree';

export function Table({ table }: { table: TableNode }): ReactElement {
  const colors = useColors();
  const { fontSize } = useLettering();
  const columns = columnWidths(table).map(({ least, ideal }) => ({
    width: Math.ceil(least * fontSize) + 2 * space.md,
    flexGrow: ideal,
  }));

  const cellsOf = (row: TableCell[], role: 'columnheader' | 'cell'): ReactElement[] =>
    row.map(({ children, align }, column) => (
      <View key={column} role={role} style={[styles.cell, columns[column]]}>
        <Paragraph inlines={children} align={align} />
      </View>
    ));

  return (
    <Sideways style={[styles.frame, { borderColor: colors.rule }]}>
      <View role="table" style={{ flexGrow: 1, width: sumBy(columns, ({ width }) => width) }}>
        <View role="row" style={[styles.row, { backgroundColor: colors.well }]}>
          <LetteringProvider variant="smallLabel" color={colors.ink}>
            {cellsOf(table.head, 'columnheader')}
          </LetteringProvider>
        </View>
        {table.rows.map((row, index) => (
          <View key={index} role="row" style={[styles.row, styles.ruled, { borderColor: colors.rule }]}>
            {cellsOf(row, 'cell')}
          </View>
        ))}
      </View>
    </Sideways>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.sm },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1 },
  cell: { justifyContent: 'center', paddingHorizontal: space.md, paddingVertical: space.sm },
});
