import MarkdownIt, { type StateBlock, type StateCore, type Token } from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';

// Six lists or twelve quotes, one inside the other. Deeper ones would leave a phone no room for their text.
const MAX_NESTING = 12;
const ADDRESS = /^(?:[a-z]{3,}:|www\.|[/#])|\.[a-z]{2,4}$/i;

// On a worksheet an indent is not code, a line under a sum makes no heading, and `[1]: x` is not a link.
const markdownIt = new MarkdownIt({ html: false })
  .disable(['code', 'lheading', 'reference', 'autolink'])
  .use(cjkFriendly);
markdownIt.block.ruler.before('table', 'too_deep', readTooDeepAsText);
markdownIt.core.ruler.after('block', 'keep_indents', keepIndents);
// A link shows only its text, so `[x+1](x-2)` must not count as one.
markdownIt.validateLink = (target) => ADDRESS.test(target);

export function tokenize(markdown: string): Token[] {
  return markdownIt.parse(markdown, {});
}

/** markdown-it's own limit on nesting would drop the text. */
function readTooDeepAsText(state: StateBlock, line: number): boolean {
  if (state.level < MAX_NESTING) return false;
  state.push('paragraph_open', 'p', 1);
  const inline = state.push('inline', '', 0);
  inline.content = state.getLines(line, line + 1, state.blkIndent, false).trim();
  inline.children = [];
  state.push('paragraph_close', 'p', -1);
  state.line = line + 1;
  return true;
}

/** Markdown strips the spaces that start a line, unless they are written as entities. */
function keepIndents({ src, tokens }: StateCore): void {
  const lines = src.split('\n');
  tokens.forEach((token, index) => {
    if (tokens[index - 1]?.type !== 'paragraph_open') return;
    const isOutermost = token.level === 1;
    const content = isOutermost && token.map ? lines.slice(...token.map).join('\n') : token.content;
    token.content = content
      .trimEnd()
      .replace(/^[ \t]+/gm, (indent) => indent.replaceAll('\t', '    ').replaceAll(' ', '&#32;'));
  });
}
