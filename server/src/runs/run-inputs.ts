import type { CaptureRun, EditedTextRun, OtherProblemRun, RunRequest } from '@homework/core';
import { pick } from 'es-toolkit';
import type { LearnerTransaction, Scope } from '../account/with-learner';
import { requireWithinPlan } from '../captures/plan-limits';
import {
  type ExplanationRow,
  findExplanation,
  findFinishedExplanation,
} from '../explanations/find-explanation';
import { Refusal } from '../refusal';
import { materialFrom } from './material';

const INPUTS = [
  'origin',
  'parentExplanationId',
  'captureId',
  'imageCount',
  'figureIndexes',
  'typedText',
  'ocrText',
  'problems',
  'problemIndex',
  'mode',
  'level',
  'highPrecision',
  'step',
] as const;

/** What a run starts from. */
export type RunInputs = Pick<ExplanationRow, (typeof INPUTS)[number]>;

function ofCapture(capture: CaptureRun): RunInputs {
  const step = capture.imageCount > 0 ? 'ocr' : 'explaining';
  const unread = { ocrText: '', problems: [], problemIndex: null, figureIndexes: [] };
  return { ...capture, ...unread, origin: 'capture', parentExplanationId: null, step };
}

async function ofAnotherAngle(scope: Scope, parentExplanationId: string): Promise<RunInputs> {
  const parent = await findFinishedExplanation(scope, parentExplanationId);
  return { ...parent, origin: 'angle', parentExplanationId };
}

async function ofEditedText(scope: Scope, request: EditedTextRun): Promise<RunInputs> {
  const source = await findExplanation(scope, request.sourceExplanationId);
  // Without photos there is no recognized text, so the edit is a typed question like any other.
  if (source.imageCount === 0) {
    return { ...source, typedText: request.editedText, origin: 'capture', parentExplanationId: null };
  }

  const material = materialFrom(request.editedText, source);
  // Mending a word must not lead away from the problem that the learner picked.
  const hasSameProblems = material.problems.length === source.problems.length;
  const problemIndex = hasSameProblems ? source.problemIndex : material.problemIndex;
  return {
    ...source,
    ...material,
    problemIndex,
    origin: 'edit',
    parentExplanationId: null,
    step: 'explaining',
  };
}

async function ofOtherProblem(scope: Scope, request: OtherProblemRun): Promise<RunInputs> {
  const { sourceExplanationId, problemIndex } = request;
  const source = await findExplanation(scope, sourceExplanationId);
  if (problemIndex >= source.problems.length) {
    throw new Refusal('invalid_request', 'problemIndex: The page has no such problem');
  }
  return { ...source, problemIndex, origin: 'problem', parentExplanationId: null };
}

async function ofRetry(scope: Scope, failedExplanationId: string): Promise<RunInputs> {
  const failed = await findExplanation(scope, failedExplanationId);
  // The phone cancels a run whose submit went unanswered, and shows it as failed.
  const wasCancelled = failed.status === 'cancelled' && failed.captureId !== null;
  if (failed.status !== 'failed' && !wasCancelled)
    throw new Refusal('invalid_request', 'failedExplanationId: This run has not failed');
  return failed;
}

async function askedFor(scope: Scope, request: RunRequest): Promise<RunInputs> {
  if ('captureId' in request) return ofCapture(request);
  if ('parentExplanationId' in request) return ofAnotherAngle(scope, request.parentExplanationId);
  if ('editedText' in request) return ofEditedText(scope, request);
  if ('problemIndex' in request) return ofOtherProblem(scope, request);
  return ofRetry(scope, request.failedExplanationId);
}

/**
 * A capture must fit today's plan. Material that was accepted earlier stays usable after premium has ended,
 * and new runs on it are then ordinary ones.
 */
export async function inputsOf(tx: LearnerTransaction, request: RunRequest): Promise<RunInputs> {
  const inputs = pick(await askedFor(tx, request), INPUTS);
  if (inputs.origin === 'capture') requireWithinPlan(inputs, tx.limits);
  return { ...inputs, highPrecision: inputs.highPrecision && tx.limits.highPrecision };
}
