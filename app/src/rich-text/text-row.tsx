import type { ReactElement, ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
import { useColors } from '../ui/theme';
import { InlineFormula } from './formula';
import { codeStyle, Letters, useLettering } from './lettering';
import { lineHeightFor } from './line-metrics';
import { textOfInlines } from './plain-text';
import type { Inline, TableCell, TextMark, TextNode } from './tree';
import { typeset } from './typeset';

export interface TextRowProps {
  inlines: Inline[];
  align?: TableCell['align'];
  role?: 'header';
}

/** Running text with the formulas that fit in its lines. */
export function TextRow({ inlines, align, role }: TextRowProps): ReactElement {
  const lettering = useLettering();
  const drawings = inlines.flatMap((inline) => (inline.type === 'formula' && typeset(inline)) || []);
  const lineHeight = drawings.reduce(
    (tallest, drawing) => Math.max(tallest, lineHeightFor(drawing, lettering)),
    lettering.lineHeight,
  );
  // Screen readers pass over the views inside a text, which would leave holes in the sentence.
  const label = drawings.length > 0 ? textOfInlines(inlines) : undefined;

  return (
    <Letters accessibilityRole={role} aria-label={label} style={{ lineHeight, textAlign: align }}>
      {inlines.map((inline, index): ReactNode => {
        if (inline.type === 'formula')
          return <InlineFormula key={index} tex={inline.tex} lineHeight={lineHeight} />;
        return inline.marks.length > 0 ? <MarkedText key={index} {...inline} /> : inline.text;
      })}
    </Letters>
  );
}

function MarkedText({ text, marks }: TextNode): ReactElement {
  const lettering = useLettering();
  const colors = useColors();
  const styles: Record<TextMark, TextStyle> = {
    // The title typeface has one weight, and Android swaps it for the system's if asked for another.
    bold: lettering.fontFamily ? {} : { fontWeight: '700' },
    italic: lettering.fontFamily ? {} : { fontStyle: 'italic' },
    struck: { textDecorationLine: 'line-through' },
    code: { ...codeStyle(lettering), color: colors.ink, backgroundColor: colors.well },
  };
  return <Text style={marks.map((mark) => styles[mark])}>{text}</Text>;
}
