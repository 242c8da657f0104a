import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, useColors, type ColorName, type TextVariant } from '../ui/theme';
import { Blocks } from './blocks';
import { LetteringProvider } from './lettering';
import { parseRichText } from './parse';
import { splitSections } from './sections';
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
          <Section key={index} markdown={section} continues={index > 0} />
        ))}
      </View>
    </LetteringProvider>
  );
}

interface SectionProps {
  markdown: string;
  continues: boolean;
}

const Section = memo(function Section({ markdown, continues }: SectionProps): ReactElement {
  return <Blocks blocks={parseRichText(markdown)} continues={continues} />;
});

const styles = StyleSheet.create({ sections: { flexShrink: 1, gap: space.md } });
