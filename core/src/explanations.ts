import { z } from 'zod';
import { Id, Instant, learnerText } from './fields';
import { Language } from './languages';
import { TEXT_LIMITS } from './limits';

export const Level = z.enum(['simple', 'standard', 'detailed']);
export type Level = z.infer<typeof Level>;

/** Explain the page, check the learner's own attempt, or coach a parent who helps a child. */
export const Mode = z.enum(['explain', 'check', 'coach']);
export type Mode = z.infer<typeof Mode>;

/** One problem of a page that holds several. `label` is its number as printed, such as `4` or `b`. */
export const Problem = z.object({ label: z.string(), text: z.string() });
export type Problem = z.infer<typeof Problem>;

/** High-Precision's second solution, made without sight of the first. */
export const SecondOpinion = z.object({ agrees: z.boolean(), answerMarkdown: z.string() });
export type SecondOpinion = z.infer<typeof SecondOpinion>;

export const Verdict = z.enum(['right', 'wrong']);
export type Verdict = z.infer<typeof Verdict>;

/** What lists show of an explanation. */
export const ExplanationSummary = z.object({
  id: Id,
  parentExplanationId: Id.nullable(),
  status: z.enum(['pending', 'done', 'failed', 'cancelled']),
  failureReason: z.enum(['unreadable', 'busy']).nullable(),
  mode: Mode,
  level: Level,
  subject: z.string(),
  title: z.string(),
  bookmarked: z.boolean(),
  createdAt: Instant,
});
export type ExplanationSummary = z.infer<typeof ExplanationSummary>;

export const Explanation = ExplanationSummary.extend({
  version: z.int(),
  /** Null for a run that was cancelled before its submit arrived. */
  captureId: Id.nullable(),
  /** What a pending run is busy with. */
  step: z.enum(['ocr', 'explaining']),
  highPrecision: z.boolean(),
  language: Language,
  typedText: z.string(),
  ocrText: z.string(),
  /** Empty unless the page holds several. `problemIndex` names the one that is worked in full. */
  problems: z.array(Problem),
  problemIndex: z.int().nullable(),
  bodyMarkdown: z.string(),
  /** Null until the run is done, and where the material has no final answer. */
  answerMarkdown: z.string().nullable(),
  /** What "Check my work" made of the attempt. */
  verdict: Verdict.nullable(),
  secondOpinion: SecondOpinion.nullable(),
});
export type Explanation = z.infer<typeof Explanation>;

/** In every edit, `at` is when the learner made it. Left out, it is when the server receives it. */
export const ExplanationEdit = z.object({ bookmarked: z.boolean(), at: Instant.optional() });
export type ExplanationEdit = z.infer<typeof ExplanationEdit>;

export const HistoryQuery = z.object({
  q: learnerText(TEXT_LIMITS.search).optional(),
  bookmarked: z.stringbool().optional(),
  /** The `next` of the page before. */
  before: z.string().max(100).optional(),
});
export type HistoryQuery = z.infer<typeof HistoryQuery>;

export const HistoryPage = z.object({ items: z.array(ExplanationSummary), next: z.string().nullable() });
export type HistoryPage = z.infer<typeof HistoryPage>;

export function belongsInHistory({ status, failureReason }: ExplanationSummary): boolean {
  return status !== 'cancelled' && failureReason !== 'unreadable';
}
