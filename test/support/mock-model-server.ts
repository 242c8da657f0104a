import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { CANNED_REPLIES } from './canned-replies';

/** `other` is a request that did not come from the adapter, such as a benchmark's baseline. */
export type CallKind = (typeof CANNED_REPLIES)[number]['kind'] | 'other';

const Part = z.looseObject({
  text: z.string().optional(),
  image_url: z.object({ url: z.string() }).optional(),
});
const ChatBody = z.looseObject({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.union([z.string(), z.array(Part)]) })),
});

export interface MockRequest {
  kind: CallKind;
  body: z.infer<typeof ChatBody>;
  /** The text of all messages, in order. */
  prompt: string;
  images: Buffer[];
  /** `disconnected` means that the connection closed before the reply had ended. */
  state: 'open' | 'answered' | 'disconnected';
}

export interface MockReply {
  /** A string is sent word by word, and an array piece by piece. Left out, it is a sound reply. */
  text?: string | string[];
  /** Sent first, in the field that servers keep for reasoning. */
  reasoning?: string;
  /** Sent after the text, over and over, until the caller hangs up or 4,000 rounds have passed. */
  loop?: string;
  /** `stop` is a proper end, `length` the token cap, and `silent` an end with no finish reason. */
  end?: 'stop' | 'length' | 'silent' | 'hang' | 'reset' | 'error-frame' | 'garbage';
  /** Refuses with this HTTP status instead. */
  status?: number;
  firstWordMs?: number;
  wordMs?: number;
}

type Behaviour = (request: MockRequest) => MockReply | Promise<MockReply>;

export interface MockModelServer {
  /** Ends in `/v1`. */
  url: string;
  /** The four required model settings. The models are named `standard` and `precise`. */
  env: Record<'MODEL_URL' | 'MODEL_NAME' | 'PRECISE_MODEL_URL' | 'PRECISE_MODEL_NAME', string>;
  /** Oldest first. A long run may empty it to save memory. */
  requests: MockRequest[];
  requestsOf(kind: CallKind): MockRequest[];
  /** Scripts the next calls of one kind, a reply each. */
  next(kind: CallKind, ...replies: (string | MockReply)[]): void;
  /** Decides every call that `next` does not. Without an argument, replies are sound again. */
  always(behaviour?: Behaviour): void;
  close(): Promise<void>;
}

const MOST_LOOP_ROUNDS = 4000;

function requestFrom(body: MockRequest['body']): MockRequest {
  const parts = body.messages.flatMap(({ content }): z.infer<typeof Part>[] =>
    typeof content === 'string' ? [{ text: content }] : content,
  );
  const prompt = parts.flatMap((part) => part.text ?? []).join('\n\n');
  const images = parts
    .flatMap((part) => part.image_url?.url ?? [])
    .map((url) => Buffer.from(url.replace(/^data:.*?,/, ''), 'base64'));
  const kind = CANNED_REPLIES.find(({ rules }) => prompt.startsWith(rules))?.kind ?? 'other';
  return { kind, body, prompt, images, state: 'open' };
}

function piecesOf(reply: MockReply, { kind, prompt }: MockRequest): string[] {
  const text =
    reply.text ?? CANNED_REPLIES.find((canned) => canned.kind === kind)?.replyTo(prompt) ?? 'A sample reply.';
  return typeof text === 'string' ? text.split(/(?<=\S)(?=\s)/) : text;
}

async function send(reply: MockReply, request: MockRequest, response: ServerResponse): Promise<void> {
  const { status, loop, firstWordMs = 0, wordMs = 0, end = loop ? 'length' : 'stop' } = reply;
  // Real servers may quote the prompt in an error.
  const failure = JSON.stringify({ error: { code: status ?? 500, message: `Failed on: ${request.prompt}` } });
  if (status) {
    response.writeHead(status, { 'content-type': 'application/json' }).end(failure);
    return;
  }

  const frame = (data: string): boolean => response.write(`data: ${data}\n\n`);
  const chunk = (delta: object, finish: string | null = null): boolean =>
    frame(JSON.stringify({ choices: [{ index: 0, delta, finish_reason: finish }] }));

  response.writeHead(200, { 'content-type': 'text/event-stream' }).write(': ping\n\n');
  chunk({ role: 'assistant', content: null, reasoning_content: reply.reasoning });
  // Each word has its own due time, so that late timers do not add up.
  const start = performance.now() + firstWordMs;
  for (const [index, content] of piecesOf(reply, request).entries()) {
    const wait = start + index * wordMs - performance.now();
    if (wait > 0) await sleep(wait, undefined, { ref: false });
    if (response.destroyed) return;
    chunk({ content });
  }
  for (let round = 0; loop && round < MOST_LOOP_ROUNDS && !response.destroyed; round += 1) {
    chunk({ content: loop });
    await sleep(wordMs);
  }

  if (end === 'hang') return;
  if (end === 'reset') return response.socket?.destroySoon();
  if (end === 'stop' || end === 'length') chunk({}, end);
  if (end === 'error-frame') frame(failure);
  if (end === 'garbage') frame('<html>Bad gateway');
  frame(JSON.stringify({ choices: [] }));
  response.end('data: [DONE]\n\n');
}

/** An OpenAI-compatible chat server on loopback. It always streams. */
export async function startMockModelServer(): Promise<MockModelServer> {
  const requests: MockRequest[] = [];
  const scripts = new Map<CallKind, MockReply[]>();
  let behaviour: Behaviour | undefined;

  const server = createServer(async (incoming, response) => {
    const body = ChatBody.safeParse(await json(incoming).catch(() => null));
    if (!body.success) {
      response.writeHead(400).end();
      return;
    }
    const request = requestFrom(body.data);
    requests.push(request);
    response.on('close', () => {
      request.state = response.writableEnded ? 'answered' : 'disconnected';
    });
    await send(scripts.get(request.kind)?.shift() ?? (await behaviour?.(request)) ?? {}, request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

  return {
    url,
    env: { MODEL_URL: url, MODEL_NAME: 'standard', PRECISE_MODEL_URL: url, PRECISE_MODEL_NAME: 'precise' },
    requests,
    requestsOf: (kind) => requests.filter((request) => request.kind === kind),
    next(kind, ...replies) {
      const scripted = replies.map((reply) => (typeof reply === 'string' ? { text: reply } : reply));
      scripts.set(kind, [...(scripts.get(kind) ?? []), ...scripted]);
    },
    always(newBehaviour) {
      behaviour = newBehaviour;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
