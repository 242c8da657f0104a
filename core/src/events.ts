import { z } from 'zod';
import { Id } from './fields';

export const EventName = z.enum([
  'run_started',
  'run_failed',
  'ad_run_granted',
  'quiz_completed',
  'paywall_shown',
]);
export type EventName = z.infer<typeof EventName>;

/** Strict, so that no study content can ride along. */
export const MonitoringEvent = z.strictObject({ id: Id, name: EventName });
export type MonitoringEvent = z.infer<typeof MonitoringEvent>;
