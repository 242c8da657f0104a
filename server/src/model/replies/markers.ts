export type Marker = 'method' | 'title' | 'subject' | 'verdict' | 'answer';

/** A marker and all the text up to the next one. Text before the first marker has none. */
export interface Section {
  marker: Marker | null;
  /** The marker as the model wrote it, such as `**Final answer:**`. */
  label: string;
  text: string;
}

// Models are asked for the English word, but translate it along with the lesson.
const WORDS: [Marker, string][] = [
  ['method', 'method|método|méthode|methode|方法|방법'],
  ['title', 'title|título|titre|titel|タイトル|제목|标题'],
  ['subject', 'subject|asignatura|materia|matière|fach|matéria|disciplina|教科|科目|과목|学科'],
  ['verdict', 'verdict|veredicto|veredito|urteil|判定|판정'],
  ['answer', 'answer|answers|final answer|final answers|correct answer'],
  ['answer', 'respuesta|respuesta final|réponse|réponse finale|resposta|resposta final'],
  ['answer', 'antwort|endgültige antwort|endergebnis|答え|最終的な答え|답|정답|최종 답|答案|最终答案'],
];
const MARKER_OF = new Map(WORDS.flatMap(([marker, words]) => words.split('|').map((word) => [word, marker])));

const WORD = `(${[...MARKER_OF.keys()].join('|')})`;
const LINE_OPENING = '^[ #>*_[【✅-]{0,12}(?:(?:step )?\\d+[.):][ *]{1,4})?';
const COLON = '[*_\\]】]* ?[:：](?:[*_]+(?=\\s|$))?';

const LABEL = new RegExp(
  [`${LINE_OPENING}${WORD}(?:${COLON}|[ *_\\]】]*$)`, `(?<=[.!?$|] |[。！？])\\**${WORD}${COLON}`].join('|'),
  'gimu',
);
const OPENING = new RegExp(LINE_OPENING, 'iu');
// In capitals, a marker counts wherever it stands.
const CAPITALS_WITHIN_LINE =
  /(?<=[\p{L}\p{N},;)"]) (?<!FINAL |CORRECT )(?=\**(?:TITLE|SUBJECT|VERDICT|(?:FINAL |CORRECT )?ANSWER)\**[:：])/gu;

// A model that is shown material in tags may reply in tags.
const MARKER_TAG = /^<(method|title(?=>$)|subject|verdict|answer)>([^]*?)(?:<\/\1>|(?![^]))/gm;

export function sectionsOf(reply: string): Section[] {
  const text = reply
    .replace(MARKER_TAG, (_, word: string, inside: string) => `${word.toUpperCase()}: ${inside}`)
    .replace(CAPITALS_WITHIN_LINE, '\n');
  const labels = [...text.matchAll(LABEL)];
  const marked = labels.map((match, index): Section => {
    const [label, ...words] = match;
    return {
      marker: MARKER_OF.get(words.join('').toLowerCase()) ?? null,
      label,
      text: text.slice(match.index + label.length, labels[index + 1]?.index),
    };
  });
  return [{ marker: null, label: '', text: text.slice(0, labels[0]?.index) }, ...marked];
}

function couldBecomeMarker(ending: string): boolean {
  const start = ending
    .replace(OPENING, '')
    .replace(/[ *_\]】]+$/, '')
    .toLowerCase();
  return [...MARKER_OF.keys()].some((word) => word.startsWith(start));
}

/** Holds back the end of a growing reply while the next word could still turn it into a marker. */
export function withoutHalfMarker(reply: string): string {
  const line = reply.slice(reply.lastIndexOf('\n') + 1);
  const sentence = line.split(/(?<=[.!?$|] |[。！？])/).at(-1) ?? '';
  const capitals = /(?<= )\**[A-Z][A-Z *]{0,20}$/.exec(line)?.[0] ?? '';
  const half = [line, sentence, capitals].find(couldBecomeMarker) ?? '';
  return reply.slice(0, reply.length - half.length);
}
