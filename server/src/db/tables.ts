import type {
  EventName,
  Explanation,
  Language,
  Level,
  LocalDate,
  MarkKind,
  Mode,
  Plan,
  Problem,
  Question,
  SecondOpinion,
  Verdict,
} from '@homework/core';
import type { ColumnType, Generated, Selectable } from 'kysely';

// The driver would send an array as a PostgreSQL array, so these are written as JSON text.
type JsonArray<Item> = ColumnType<Item[], string | undefined, string>;

/** For each field that was ever edited, the time of its winning edit in epoch milliseconds. */
export type EditTimes = Partial<Record<string, number>>;

type WorkStatus = 'pending' | 'done' | 'failed';

/** The counter of a day's quota that a run was charged to. */
export type Allowance = 'freeRunsUsed' | 'adRunsUsed' | 'premiumRunsUsed';

interface Owned {
  id: string;
  userId: string;
}

interface Users {
  id: Generated<string>;
  email: string;
  displayLanguage: Language;
  defaultLevel: Generated<Level>;
  reminderTime: string | null;
  timeZone: string;
  editTimes: Generated<EditTimes>;
  premiumPlan: Plan | null;
  premiumExpiresAt: Date | null;
  createdAt: Date;
}

interface DailyQuotas extends Record<Allowance | 'adRunsEarned', Generated<number>> {
  userId: string;
  date: LocalDate;
}

interface Photos {
  userId: string;
  captureId: string;
  index: number;
  digest: string;
  hasInk: boolean;
  usedByRun: Generated<boolean>;
  createdAt: Date;
}

interface Readings extends Owned {
  captureId: string;
  digest: string;
  highPrecision: boolean;
  status: WorkStatus;
  text: Generated<string>;
  hasFigure: Generated<boolean>;
  version: Generated<number>;
  createdAt: Date;
}

interface Explanations extends Owned {
  serial: Generated<number>;
  origin: Generated<'capture' | 'angle' | 'edit' | 'problem'>;
  parentExplanationId: string | null;
  captureId: string | null;
  imageCount: Generated<number>;
  /** The places in the capture of the photos that hold a figure. */
  figureIndexes: Generated<number[]>;
  typedText: Generated<string>;
  ocrText: Generated<string>;
  problems: JsonArray<Problem>;
  problemIndex: number | null;
  mode: Generated<Mode>;
  level: Level;
  language: Language;
  highPrecision: Generated<boolean>;
  status: Explanation['status'];
  step: Generated<Explanation['step']>;
  failureReason: Explanation['failureReason'];
  chargedDate: LocalDate | null;
  chargedAllowance: Allowance | null;
  subject: Generated<string>;
  title: Generated<string>;
  bodyMarkdown: Generated<string>;
  answerMarkdown: string | null;
  verdict: Verdict | null;
  secondOpinion: SecondOpinion | null;
  bookmarked: Generated<boolean>;
  editTimes: Generated<EditTimes>;
  version: Generated<number>;
  createdAt: Date;
}

interface FollowUps extends Owned {
  serial: Generated<number>;
  explanationId: string;
  question: string;
  answerMarkdown: Generated<string>;
  status: WorkStatus;
  version: Generated<number>;
  createdAt: Date;
}

/** A quiz has the id of its explanation. */
interface Quizzes extends Owned {
  status: WorkStatus;
  /** False while the quiz is only being prepared ahead. */
  requested: boolean;
  questions: JsonArray<Question>;
  score: number | null;
  completedAt: Date | null;
  version: Generated<number>;
  createdAt: Date;
}

interface Books extends Owned {
  serial: Generated<number>;
  title: string;
  examDate: LocalDate | null;
  pageOrder: Generated<string[]>;
  editTimes: Generated<EditTimes>;
  createdAt: Date;
}

interface Changes {
  userId: string;
  /** Sync lists no page or capture. Their rows only keep a late write from bringing one back. */
  kind: 'explanation' | 'thread' | 'quiz' | 'book' | 'page' | 'mark' | 'capture';
  recordId: string;
  revision: Generated<number>;
  deleted: Generated<boolean>;
}

interface SignInCodes {
  serial: Generated<number>;
  addressHash: string;
  codeHash: string;
  wrongTries: Generated<number>;
  expiresAt: Date;
}

export interface Tables {
  users: Users;
  sessions: Owned & { expiresAt: Date };
  signInCodes: SignInCodes;
  rateLimits: { subject: string; action: string; uses: number; expiresAt: Date };
  dailyQuotas: DailyQuotas;
  adTickets: Owned & { redeemed: Generated<boolean>; createdAt: Date };
  photos: Photos;
  readings: Readings;
  explanations: Explanations;
  searchEntries: Owned & { serial: number; text: string; keys: number[] };
  followUps: FollowUps;
  quizzes: Quizzes;
  books: Books;
  bookPages: Owned & {
    serial: Generated<number>;
    bookId: string;
    explanationId: string;
    titleSnapshot: string;
  };
  marks: Owned & { explanationId: string; kind: MarkKind; at: string; localDate: LocalDate };
  changes: Changes;
  events: Owned & { name: EventName; createdAt: Date };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
