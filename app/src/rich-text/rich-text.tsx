import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, useColors, type ColorName, type TextVariant } from '../ui/theme';
import { Blocks } from './blocks';
import { LetteringProvider } from './lettering';
import { parseRichText } from './parse';
import { splitSections, type Section } from './sections';
import { visibleMarkdown } from './visible-markdown';

export { warmUpFormulas } from './typeset';

interface RichTextProps {
  markdown: string;
  /** Whether more text is still to come. */
  streaming?: boolean;
  variant?: TextVariant;
  color?: ColorName;
}

/** Markdown with formulas. It has no outer margins, so it also fits in a button or a chat bubble. */
export function RichText({
  markdown,
  streaming = false,
  variant = 'body',
  color = 'ink',
}: RichTextProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const sections = useMemo(() => splitSections(visibleMarkdown(markdown, streaming)), [markdown, streaming]);
  return (
    <LetteringProvider variant={variant} color={colors[color]} fontScale={fontScale}>
      <View style={styles.sections}>
        {sections.map((section, index) => (
          <SectionView key={index} {...section} />
        ))}
      </View>
    </LetteringProvider>
  );
}

const SectionView = memo(function SectionView({ markdown, follows }: Section): ReactElement {
  return (
    <View style={[styles.section, follows === 'block' && styles.spaced]}>
      <Blocks blocks={parseRichText(markdown)} continues={follows !== 'nothing'} />
    </View>
  );
});

const styles = StyleSheet.create({
  sections: { flexShrink: 1 },
  section: { gap: space.md },
  spaced: { marginTop: space.md },
});
