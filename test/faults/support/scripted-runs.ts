import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { eventually } from '../../support/server-for-file';
import { cluster } from './servers';

const WORKSHEET = '1. Solve $2x + 3 = 11$.\n\n2. Solve $5y - 4 = 21$.';

// Replies go by the question in the prompt, so that work left over from another scenario cannot take them.
const repliesByQuestion = new Map();
cluster.model.always(({ kind, prompt }) => {
  if (kind === 'reading') return { text: WORKSHEET };
  const question = repliesByQuestion.keys().find((typedText) => prompt.includes(typedText));
  return kind === 'lesson' && question ? repliesByQuestion.get(question)() : {};
});

/** Submits a run. Each time that the model is asked to explain it, `reply` says what the model does. */
export async function submitScripted(learner, reply, fields?) {
  const typedText = `Why is it so? (${randomUUID()})`;
  repliesByQuestion.set(typedText, reply);
  const { id } = await learner.submit({ typedText, ...fields });
  const modelCalls = () =>
    cluster.model.requestsOf('lesson').filter(({ prompt }) => prompt.includes(typedText));
  return { id, typedText, modelCalls };
}

/** A run for which the model has been asked, and says nothing until `release` gives it a reply. */
export async function startHeldRun(learner, fields?) {
  const held = Promise.withResolvers();
  const run = await submitScripted(learner, () => held.promise, fields);
  await eventually(() => expect(run.modelCalls()).not.toEqual([]));
  return { ...run, release: (reply = {}) => held.resolve(reply) };
}

/** The model fails once, so a retry succeeds. */
export async function aFailedRun(learner) {
  const failures = [{ status: 503 }];
  const { id } = await submitScripted(learner, () => failures.pop());
  return learner.settled(id);
}

export function untilHungUp(modelCall) {
  return eventually(() => expect(modelCall.state).toBe('disconnected'));
}

/** Long-polls a run to its end as a phone does, and resolves to every state that the server sent. */
export async function statesSent(learner, id) {
  const states = [await learner.get(`/explanations/${id}`)];
  while (states.at(-1).status === 'pending') {
    states.push(await learner.get(`/explanations/${id}?after=${states.at(-1).version}`));
  }
  return states;
}
