import {
  Entitlement,
  Explanation,
  FollowUp,
  HistoryPage,
  Me,
  Offers,
  Quiz,
  Quota,
  ReadingProgress,
  SyncPage,
  UploadUrl,
  type HistoryQuery,
  type MonitoringEvent,
  type NewFollowUp,
  type Offer,
  type PhotoSlot,
  type Plan,
  type ReadingRequest,
  type RunRequest,
} from '@homework/core';
import type { Send } from './http';
import { sendWrite, type Write } from './writes';

/** The calls of a signed-in learner. Each `waitFor` call is held until there is news, 10 s at most. */
export class Api {
  constructor(private readonly send: Send) {}

  async getMe(): Promise<Me> {
    return Me.parse(await this.send('GET', '/me'));
  }

  async deleteMe(): Promise<void> {
    await this.send('DELETE', '/me');
  }

  async endSession(): Promise<void> {
    await this.send('DELETE', '/auth/session');
  }

  async getQuota(): Promise<Quota> {
    return Quota.parse(await this.send('GET', '/quota'));
  }

  async write(write: Write): Promise<void> {
    await sendWrite(this.send, write);
  }

  async getChanges(after: number): Promise<SyncPage> {
    return SyncPage.parse(await this.send('GET', '/sync', { params: { after } }));
  }

  async uploadPhoto(slot: PhotoSlot, bytes: ArrayBuffer): Promise<void> {
    const { url } = UploadUrl.parse(await this.send('POST', '/upload-url', { data: slot }));
    await this.send('PUT', url, { data: bytes, headers: { 'Content-Type': 'application/octet-stream' } });
  }

  async removePhoto({ captureId, index }: PhotoSlot): Promise<void> {
    await this.send('DELETE', `/captures/${captureId}/photos/${index}`);
  }

  async waitForReading(data: ReadingRequest, signal?: AbortSignal): Promise<ReadingProgress> {
    return ReadingProgress.parse(await this.send('POST', '/readings', { data, signal }));
  }

  async startRun(data: RunRequest, signal?: AbortSignal): Promise<Explanation> {
    return Explanation.parse(await this.send('POST', '/explain', { data, signal }));
  }

  async waitForExplanation(id: string, after?: number, signal?: AbortSignal): Promise<Explanation> {
    return Explanation.parse(await this.send('GET', `/explanations/${id}`, { params: { after }, signal }));
  }

  async searchHistory(params: HistoryQuery, signal?: AbortSignal): Promise<HistoryPage> {
    return HistoryPage.parse(await this.send('GET', '/explanations', { params, signal }));
  }

  async askFollowUp(data: NewFollowUp): Promise<FollowUp> {
    return FollowUp.parse(await this.send('POST', '/followup', { data }));
  }

  async waitForFollowUp(id: string, after?: number, signal?: AbortSignal): Promise<FollowUp> {
    return FollowUp.parse(await this.send('GET', `/followups/${id}`, { params: { after }, signal }));
  }

  async openQuiz(explanationId: string, signal?: AbortSignal): Promise<Quiz> {
    return Quiz.parse(await this.send('POST', '/quiz', { data: { explanationId }, signal }));
  }

  async waitForQuiz(explanationId: string, after: number, signal?: AbortSignal): Promise<Quiz> {
    const url = `/explanations/${explanationId}/quiz`;
    return Quiz.parse(await this.send('GET', url, { params: { after }, signal }));
  }

  async getOffers(): Promise<Offer[]> {
    return Offers.parse(await this.send('GET', '/subscription/offers')).offers;
  }

  async purchase(plan: Plan): Promise<Entitlement> {
    return Entitlement.parse(await this.send('POST', '/subscription/purchase', { data: { plan } }));
  }

  async restorePurchases(): Promise<Entitlement> {
    return Entitlement.parse(await this.send('POST', '/subscription/restore', { data: {} }));
  }

  async takeAdTicket(id: string): Promise<void> {
    await this.send('POST', '/ads/tickets', { data: { id } });
  }

  async sendEvent(data: MonitoringEvent): Promise<void> {
    await this.send('POST', '/events', { data, 'axios-retry': { retries: 0 } });
  }
}
