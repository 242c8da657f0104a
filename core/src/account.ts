import { z } from 'zod';
import { Level } from './explanations';
import { Id, Instant } from './fields';
import { Language } from './languages';
import { isTimeZone } from './local-date';
import { Entitlement } from './premium';

export const TimeZone = z.string().trim().max(64).refine(isTimeZone, 'Not an IANA time zone');

export const Settings = z.object({
  displayLanguage: Language,
  defaultLevel: Level,
  /** `HH:MM` on the learner's clock, or null when reminders are off. */
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }).nullable(),
  timeZone: TimeZone,
});
export type Settings = z.infer<typeof Settings>;

export const SettingsEdit = Settings.partial().extend({ at: Instant.optional() });
export type SettingsEdit = z.infer<typeof SettingsEdit>;

export const Me = z.object({
  id: Id,
  email: z.string(),
  createdAt: Instant,
  ...Settings.shape,
  ...Entitlement.shape,
});
export type Me = z.infer<typeof Me>;
