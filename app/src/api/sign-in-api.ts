import { Session, type CodeRequest, type SessionRequest } from '@homework/core';
import type { Send } from './http';

/** The two calls that need no token. */
export class SignInApi {
  constructor(private readonly send: Send) {}

  async requestCode(data: CodeRequest): Promise<void> {
    await this.send('POST', '/auth/code', { data });
  }

  async createSession(data: SessionRequest): Promise<Session> {
    return Session.parse(await this.send('POST', '/auth/session', { data }));
  }
}
