import type { ModelSettings } from '../model-settings';

// Instructions, tags and the chat template's own tokens, for as many as twenty turns.
const FIXED_TOKENS = 1200;
const CUT_MARK = ' […]';

// Errs high, since no tokenizer is at hand: a digit or sign is a token, and a Chinese character up to two.
function tokensOfCharacter(character: string): number {
  return /[a-z ]/i.test(character) ? 1 / 3 : Math.max(1, Buffer.byteLength(character) - 1.5);
}

export function estimateTokens(text: string): number {
  let tokens = 0;
  for (const character of text) tokens += tokensOfCharacter(character);
  return Math.ceil(tokens);
}

/** The tokens that are left for material, once the instructions and the reply have theirs. */
export function roomFor(replyTokens: number, settings: ModelSettings): number {
  return settings.MODEL_CONTEXT_TOKENS - FIXED_TOKENS - replyTokens;
}

function clipped(text: string, mostTokens: number): string {
  if (estimateTokens(text) <= mostTokens) return text;
  let start = '';
  let tokens = estimateTokens(CUT_MARK);
  for (const character of text) {
    tokens += tokensOfCharacter(character);
    if (tokens > mostTokens) break;
    start += character;
  }
  return start === '' ? '' : start + CUT_MARK;
}

/** Fits texts into `room` tokens. Short ones stay whole, and the longest share what is left equally. */
export function fitTexts(texts: string[], room: number): string[] {
  const sizes = texts.map(estimateTokens).sort((a, b) => a - b);
  let left = room;
  for (const [index, size] of sizes.entries()) {
    const share = Math.floor(left / (sizes.length - index));
    if (size > share) return texts.map((text) => clipped(text, share));
    left -= size;
  }
  return texts;
}
