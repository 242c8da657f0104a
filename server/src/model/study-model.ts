import type { Language, Level, Mode, Problem, Question, Verdict } from '@homework/core';

/** The model was down, overloaded, cut off, looping or malformed. The learner sees "Busy". */
export class ModelFailure extends Error {}

export interface ModelCall {
  /** Selects the larger model. It never falls back to the smaller one. */
  highPrecision: boolean;
  /** Aborting stops the model's work and rejects the call. */
  signal: AbortSignal;
}

export interface Reading {
  /** The page as written, in Markdown. Lines in the learner's own hand are quoted with `>`. */
  text: string;
  hasFigure: boolean;
}

export interface LessonRequest {
  /** What was read from the photos, or the learner's edit of it. Empty for a typed question. */
  pageText: string;
  /** The typed question, or the note beside the photos. */
  note: string;
  /** On a page of several problems, the one to work in full. */
  problem: Problem | null;
  /** JPEGs of the photos that hold a diagram, graph or map. */
  figures: Buffer[];
  /** For another angle: the bodies of the explanations already tried, oldest first. */
  alreadyTried: string[];
  mode: Mode;
  level: Level;
  language: Language;
}

/** The part of a lesson that may be shown while it is written. It never holds the final answer. */
export interface LessonDraft {
  title: string;
  subject: string;
  bodyMarkdown: string;
}

export interface Lesson extends LessonDraft {
  answerMarkdown: string | null;
  verdict: Verdict | null;
}

/** A finished explanation, as follow-ups and quizzes see it. */
export interface TaughtLesson {
  /** What the learner asked about: the page or its chosen problem, and the note. */
  material: string;
  bodyMarkdown: string;
  answerMarkdown: string | null;
  level: Level;
  language: Language;
}

export interface FollowUpRequest {
  lesson: TaughtLesson;
  thread: { question: string; answerMarkdown: string }[];
  question: string;
}

export type BlindQuestion = Pick<Question, 'kind' | 'prompt' | 'options'>;
export type DraftQuestion = BlindQuestion & Pick<Question, 'correctIndex' | 'modelAnswer' | 'reason'>;

export interface QuestionsRequest {
  lesson: TaughtLesson;
  /** One entry for each question wanted. */
  kinds: Question['kind'][];
  /** Prompts that were already kept or rejected. */
  avoid: string[];
}

export interface GradeRequest {
  prompt: string;
  modelAnswer: string;
  answer: string;
  language: Language;
}

export interface Grade {
  correct: boolean;
  feedback: string;
}

/** Every method resolves with a whole, storable reply or rejects with `ModelFailure`. */
export interface StudyModel {
  /** Reads one upright JPEG. */
  recognize(photo: Buffer, call: ModelCall): Promise<Reading>;
  /** `onDraft` gets all that is written so far, each time it grows. */
  explain(request: LessonRequest, call: ModelCall, onDraft: (draft: LessonDraft) => void): Promise<Lesson>;
  /** Solves afresh and gives the final answer alone, or null where there is no single one. */
  solve(request: LessonRequest, call: ModelCall): Promise<string | null>;
  followUp(request: FollowUpRequest, call: ModelCall, onDraft: (markdown: string) => void): Promise<string>;
  quiz(request: QuestionsRequest, call: ModelCall): Promise<{ questions: DraftQuestion[] }>;
  /** Answers without the key, in order. For multiple choice, an answer is the chosen option's text. */
  answerBlind(
    request: { lesson: TaughtLesson; questions: BlindQuestion[] },
    call: ModelCall,
  ): Promise<string[]>;
  grade(request: GradeRequest, call: ModelCall): Promise<Grade>;
}
