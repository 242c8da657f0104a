import { isEqual } from 'es-toolkit';
import { memo, useState, type ReactElement } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { space } from '../ui/theme';
import { FormulaRow } from './formula';
import { useLettering } from './lettering';
import { lineHeightFor } from './line-metrics';
import { splitRows } from './rows';
import { TextRow, type TextRowProps } from './text-row';
import type { FormulaNode } from './tree';
import { typeset } from './typeset';

// Every line of a text is as tall as its tallest, so a matrix would spread a whole paragraph out.
const TALLEST_LINE_IN_EMS = 3;

export const Paragraph = memo(function Paragraph(props: TextRowProps): ReactElement {
  const hasFormulas = props.inlines.some((inline) => inline.type === 'formula');
  return hasFormulas ? <ParagraphWithFormulas {...props} /> : <TextRow {...props} />;
}, isEqual);

function ParagraphWithFormulas({ inlines, ...textProps }: TextRowProps): ReactElement {
  const lettering = useLettering();
  const [width, setWidth] = useState(Dimensions.get('window').width);

  const standsAlone = (formula: FormulaNode): boolean => {
    const drawing = typeset(formula);
    if (formula.display || !drawing) return formula.display;
    const isTooWide = drawing.width * lettering.fontSize > width + 1;
    return isTooWide || lineHeightFor(drawing, lettering) > TALLEST_LINE_IN_EMS * lettering.fontSize;
  };

  return (
    <View style={styles.rows} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {splitRows(inlines, standsAlone).map((row, index) =>
        row.type === 'text' ? (
          <TextRow key={index} inlines={row.inlines} {...textProps} />
        ) : (
          <FormulaRow key={index} formula={row.formula} punctuation={row.punctuation} width={width} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.xs } });
