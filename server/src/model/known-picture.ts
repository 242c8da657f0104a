import { aborted } from 'node:util';
import sharp from 'sharp';
import type { Chat } from './chat';
import { knownPicturePrompt } from './prompts/reading';
import { ModelFailure } from './study-model';

export const KNOWN_NUMBER = '742';

// The digits are strokes, since a server may have no fonts.
const PICTURE = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="256">
  <rect width="320" height="256" fill="white"/>
  <g fill="none" stroke="black" stroke-width="10" stroke-linejoin="round">
    <path d="M60 92 H112 L78 172"/>
    <path d="M172 172 V92 L130 148 H188"/>
    <path d="M206 112 C208 84 254 84 253 114 C252 132 224 146 206 167 H260"/>
  </g>
</svg>`;

async function readKnownPicture(chat: Chat): Promise<void> {
  const picture = await sharp(Buffer.from(PICTURE)).jpeg().toBuffer();
  // Several learners may be waiting for this one call, so none of them can cancel it.
  const reply = await chat(knownPicturePrompt(picture), new AbortController().signal);
  if (!reply.replace(/\s/g, '').includes(KNOWN_NUMBER)) {
    throw new ModelFailure(
      'The model misread a known picture. Is it a vision model, with its projector loaded?',
    );
  }
}

/** A model that cannot see may invent a page, so this chat sends no photo until it has read a known picture. */
export function withKnownPictureCheck(chat: Chat): Chat {
  let check: Promise<void> | undefined;

  return async (prompt, signal, onText) => {
    if (prompt.photos?.length) {
      check ??= readKnownPicture(chat).catch((error: unknown) => {
        check = undefined;
        throw error;
      });
      await Promise.race([check, aborted(signal, prompt)]);
      signal.throwIfAborted();
    }
    return chat(prompt, signal, onText);
  };
}
