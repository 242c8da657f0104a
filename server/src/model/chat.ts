import OpenAI, { APIError } from 'openai';
import { z } from 'zod';
import type { ModelSettings } from './model-settings';
import { imagePart } from './photos';
import type { Prompt } from './prompts/prompt';
import { endsInLoop, LoopingReply } from './replies/loops';
import { hasUnopenedReasoning, storable, withoutReasoning } from './replies/reply-text';
import { ModelFailure } from './study-model';

/** Resolves with a whole reply, free of reasoning. `onText` gets all of it that has arrived so far. */
export type Chat = (prompt: Prompt, signal: AbortSignal, onText?: (text: string) => void) => Promise<string>;

type ChatRequest = OpenAI.ChatCompletionCreateParamsStreaming & { chat_template_kwargs: object };

async function requestFor(prompt: Prompt, model: string, photoPixels: number): Promise<ChatRequest> {
  const { instructions, turns = [], photos = [], text, replyShape } = prompt;
  const images = await Promise.all(photos.map((photo) => imagePart(photo, photoPixels)));
  return {
    model,
    stream: true,
    messages: [
      { role: 'system', content: instructions },
      ...turns,
      { role: 'user', content: images.length > 0 ? [...images, { type: 'text', text }] : text },
    ],
    max_tokens: prompt.replyTokens,
    temperature: prompt.temperature,
    frequency_penalty: prompt.frequencyPenalty,
    response_format: replyShape && {
      type: 'json_schema',
      json_schema: { name: 'reply', schema: { ...z.toJSONSchema(replyShape), $schema: undefined } },
    },
    // Some servers read only the first way to turn thinking off, and some only the second.
    reasoning_effort: 'none',
    chat_template_kwargs: { enable_thinking: false },
  };
}

// A server's own message may quote the prompt, so only its status is kept.
function asFailure(error: unknown): ModelFailure {
  if (error instanceof ModelFailure) return error;
  if (error instanceof APIError && error.status)
    return new ModelFailure(`The model server answered ${error.status}`);
  return new ModelFailure('The model server was unreachable or broke off');
}

/** Gives the reply piece by piece, and throws unless it ends properly and in time. */
async function* streamReply(
  client: OpenAI,
  request: ChatRequest,
  settings: ModelSettings,
  signal: AbortSignal,
): AsyncGenerator<string> {
  const tooSlow = new AbortController();
  const failAfter = (seconds: number, message: string): NodeJS.Timeout =>
    setTimeout(() => tooSlow.abort(new ModelFailure(message)), seconds * 1000);
  const wholeReply = failAfter(settings.MODEL_REPLY_SECONDS, 'The model did not finish in time');
  let nextWord = failAfter(settings.MODEL_FIRST_WORD_SECONDS, 'The model did not start in time');
  const stopped = AbortSignal.any([signal, tooSlow.signal]);

  try {
    let isWhole = false;
    for await (const { choices } of await client.chat.completions.create(request, { signal: stopped })) {
      const [choice] = choices;
      isWhole ||= choice?.finish_reason === 'stop';
      if (!choice?.delta.content) continue;
      clearTimeout(nextWord);
      nextWord = failAfter(settings.MODEL_SILENCE_SECONDS, 'The model fell silent');
      yield choice.delta.content;
    }
    if (!isWhole) throw new ModelFailure('The reply was cut off');
  } catch (error) {
    stopped.throwIfAborted();
    throw asFailure(error);
  } finally {
    clearTimeout(wholeReply);
    clearTimeout(nextWord);
  }
}

export function createChat(url: string, model: string, settings: ModelSettings): Chat {
  const client = new OpenAI({
    baseURL: url,
    apiKey: settings.MODEL_API_KEY,
    timeout: Math.ceil(settings.MODEL_REPLY_SECONDS) * 1000,
    maxRetries: 0,
    logLevel: 'off',
  });
  // Reasoning with no opening tag looks like a reply, so the last reply tells whether to wait for a closing one.
  let expectsReasoning = false;

  return async (prompt, signal, onText) => {
    const request = await requestFor(prompt, model, settings.MODEL_PHOTO_PIXELS);
    let written = '';
    for await (const piece of streamReply(client, request, settings, signal)) {
      written += piece;
      if (endsInLoop(written)) throw new LoopingReply('The model repeated itself');
      if (!expectsReasoning || hasUnopenedReasoning(written)) onText?.(storable(withoutReasoning(written)));
    }
    if (!prompt.replyShape) expectsReasoning = hasUnopenedReasoning(written);

    const reply = storable(withoutReasoning(written)).trim();
    if (reply === '') throw new ModelFailure('The reply was empty');
    return reply;
  };
}
