import { countBy, range } from 'es-toolkit';
import { RefusalBody, type RefusalCode } from '@homework/core';

/** A reply that was no success. Tests match it with `rejects.toMatchObject({ code })`. */
export class Refused extends Error {
  readonly status: number;
  readonly code: RefusalCode;

  constructor(status: number, { code, message }: RefusalBody) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** Takes a path or a whole URL. A buffer is sent as it is, and any other body as JSON. */
type Call = <Reply = unknown>(path: string, body?: unknown) => Promise<Reply>;

export type HttpClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Call>;

export function createHttpClient(baseUrl: string, token?: string): HttpClient {
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };

  const call =
    (method: string): Call =>
    async (path, content) => {
      const body = Buffer.isBuffer(content) ? new Uint8Array(content) : JSON.stringify(content);
      const response = await fetch(new URL(path, baseUrl), { method, headers, body });
      const reply = JSON.parse((await response.text()) || 'null');
      if (!response.ok) throw new Refused(response.status, RefusalBody.parse(reply));
      return reply;
    };

  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** `accepted`, or the code of the refusal. */
export async function outcomeOf(call: Promise<unknown>): Promise<'accepted' | RefusalCode> {
  try {
    await call;
    return 'accepted';
  } catch (error) {
    if (error instanceof Refused && error.status < 500) return error.code;
    throw error;
  }
}

/** Makes a call many times at once, and counts the outcomes. */
export async function race(
  times: number,
  call: (index: number) => Promise<unknown>,
): Promise<Record<string, number>> {
  const outcomes = await Promise.all(range(times).map((index) => outcomeOf(call(index))));
  return countBy(outcomes, (outcome) => outcome);
}
