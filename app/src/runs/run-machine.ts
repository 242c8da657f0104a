import type { Explanation } from '@homework/core';
import { noop } from 'es-toolkit';
import { assign, fromCallback, setup, type SnapshotFrom } from 'xstate';
import { isPassing } from '../api/api-problem';
import { followRun, type RunNews } from './follow-run';
import type { Run, RunContext, RunProgress } from './run';
import { submitRun, type SubmitOutcome, type SubmitParts } from './submit-run';

type RunEvent = SubmitOutcome | RunNews | { type: 'resume' } | { type: 'cancel' };

interface RunInput {
  run: Run;
  parts: SubmitParts;
}

const RESEND_AFTER_MS = 20_000;

/** Takes one run from Submit to its end. `Runs` provides the actions that reach outside it. */
export const runMachine = setup({
  types: { input: {} as RunInput, context: {} as RunContext & RunInput, events: {} as RunEvent },
  actors: {
    submit: fromCallback<RunEvent, RunInput>(({ input: { run, parts }, sendBack }) => {
      const controller = new AbortController();
      if (run.submission) void submitRun(parts, run.submission, controller.signal).then(sendBack);
      return () => controller.abort();
    }),
    follow: fromCallback<RunEvent, RunContext & RunInput>(({ input, sendBack }) => {
      const controller = new AbortController();
      void followRun(input.parts.api, input, sendBack, controller.signal);
      return () => controller.abort();
    }),
  },
  guards: {
    wasAccepted: ({ context }) => context.run.submission === null,
    wentUnanswered: ({ context }) => context.run.wentUnanswered,
    canSend: ({ context }) => context.heldBy === null && context.parts.device.network.getState().isOnline,
    holdMayPass: ({ context }) => context.heldBy !== null && isPassing(context.heldBy),
    isBeingExplained: ({ context }) => context.explanation?.step === 'explaining',
    hasStatus: ({ context }, status: Explanation['status']) => context.explanation?.status === status,
  },
  actions: {
    release: assign({ heldBy: null }),
    onAccepted: noop,
    onUnanswered: noop,
    onFailed: noop,
  },
}).createMachine({
  context: ({ input }) => ({ ...input, explanation: null, heldBy: null }),
  initial: 'pending',
  on: { cancel: '.cancelled', deleted: '.cancelled' },
  states: {
    pending: {
      always: [
        { guard: 'wasAccepted', target: 'accepted' },
        { guard: 'wentUnanswered', target: 'failed' },
        { guard: 'canSend', target: 'uploading' },
      ],
      on: { resume: { actions: 'release' } },
      after: { [RESEND_AFTER_MS]: { guard: 'holdMayPass', actions: 'release' } },
    },
    uploading: {
      invoke: { src: 'submit', input: ({ context }) => context },
      on: {
        accepted: {
          target: 'accepted',
          actions: [assign(({ event }) => ({ explanation: event.explanation })), 'onAccepted'],
        },
        held: { target: 'pending', actions: assign(({ event }) => ({ heldBy: event.reason })) },
        unanswered: { target: 'failed', actions: ['onUnanswered', 'onFailed'] },
      },
    },
    accepted: {
      invoke: { src: 'follow', input: ({ context }) => context },
      on: { progressed: { actions: assign(({ event }) => ({ explanation: event.explanation })) } },
      always: [
        { guard: { type: 'hasStatus', params: 'done' }, target: 'done' },
        { guard: { type: 'hasStatus', params: 'failed' }, target: 'failed', actions: 'onFailed' },
        { guard: { type: 'hasStatus', params: 'cancelled' }, target: 'cancelled' },
      ],
      initial: 'ocr',
      states: {
        ocr: { always: { guard: 'isBeingExplained', target: 'explaining' } },
        explaining: {},
      },
    },
    done: { type: 'final' },
    failed: { type: 'final' },
    cancelled: { type: 'final' },
  },
});

export function progressOf({ value, context }: SnapshotFrom<typeof runMachine>): RunProgress {
  const { run, explanation, heldBy } = context;
  return { run, explanation, heldBy, stage: typeof value === 'string' ? value : value.accepted };
}
