import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { space } from '../ui/theme';
import { codeStyle, Letters, useLettering } from './lettering';
import { baselineRise } from './line-metrics';
import { readableFormula } from './readable-formula';
import { Sideways } from './sideways';
import type { FormulaNode } from './tree';
import { typeset, type Drawing } from './typeset';

// A formula that fits at this share of its size is easier to read whole than by scrolling.
const LEAST_SHRINK = 0.75;

interface PictureProps {
  tex: string;
  drawing: Drawing;
  em: number;
}

const Picture = memo(function Picture({ tex, drawing, em }: PictureProps): ReactElement {
  const { color } = useLettering();
  return (
    <View
      accessible
      role="img"
      aria-label={readableFormula(tex)}
      style={{ width: drawing.width * em, height: drawing.height * em }}
    >
      {/* react-native-svg cuts a size in points down to a whole number. */}
      <SvgXml xml={drawing.svg} width="100%" height="100%" color={color} />
    </View>
  );
});

function Source({ tex }: { tex: string }): ReactElement {
  return <Letters style={codeStyle(useLettering())}>{tex}</Letters>;
}

interface InlineFormulaProps {
  tex: string;
  lineHeight: number;
}

/** A formula inside text. A flat view keeps its place without moving the baseline, and it hangs from that. */
export const InlineFormula = memo(function InlineFormula({
  tex,
  lineHeight,
}: InlineFormulaProps): ReactElement {
  const lettering = useLettering();
  const drawing = typeset({ tex, display: false });
  if (!drawing) return <Source tex={tex} />;

  const em = lettering.fontSize;
  const bottom = baselineRise(lettering, lineHeight) - drawing.depth * em;
  return (
    <View style={{ width: drawing.width * em, height: 1 }}>
      <View style={[styles.hanging, { bottom }]}>
        <Picture tex={tex} drawing={drawing} em={em} />
      </View>
    </View>
  );
});

interface FormulaRowProps {
  formula: FormulaNode;
  punctuation: string;
  width: number;
}

/** A formula on a line of its own. */
export function FormulaRow({ formula, punctuation, width }: FormulaRowProps): ReactElement {
  const { fontSize } = useLettering();
  const drawing = typeset(formula);
  if (!drawing) return <Source tex={formula.tex + punctuation} />;

  const punctuationWidth = punctuation.length * fontSize;
  const em = fontSize * scaleToFit(drawing.width * fontSize, width - punctuationWidth);
  return (
    <Sideways contentContainerStyle={[styles.row, formula.display && styles.centred]}>
      <Picture tex={formula.tex} drawing={drawing} em={em} />
      {punctuation !== '' && (
        <Letters aria-hidden style={{ width: punctuationWidth }}>
          {punctuation}
        </Letters>
      )}
    </Sideways>
  );
}

function scaleToFit(width: number, room: number): number {
  // A chat bubble takes its width from the formula, so shrinking for a rounding error would never end.
  const fits = width <= room + 1;
  return fits || room / width < LEAST_SHRINK ? 1 : room / width;
}

const styles = StyleSheet.create({
  hanging: { position: 'absolute', left: 0 },
  row: { alignItems: 'center', paddingVertical: space.xs },
  centred: { justifyContent: 'center' },
});
