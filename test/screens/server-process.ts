// The real server for one file of screen tests. It has a process of its own, as Jest's is dressed as a phone.
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { type ModelCall, ModelFailure, type StudyModel } from '../../server/src/model/study-model';
import { createCannedStudyModel } from '../support/canned-study-model';
import { pagePhoto } from '../support/page-images';
import { pdfPages } from '../support/pdf';
import { learnerAt, signIn } from '../support/test-learner';
import { startTestServer } from '../support/test-server';

const canned = createCannedStudyModel();
const server = await startTestServer();

let scripted: Partial<Record<keyof StudyModel, (reply: unknown, call: ModelCall) => unknown>> = {};
let modelCalls: { method: string; request: unknown; highPrecision: boolean }[] = [];
let release = Promise.withResolvers();

for (const [method, cannedMethod] of Object.entries(canned)) {
  server.model[method] = async (request, call, onDraft) => {
    modelCalls.push({ method, request, highPrecision: call.highPrecision });
    const reply = await cannedMethod(request, call, onDraft);
    return scripted[method] ? scripted[method](reply, call) : reply;
  };
}

const controls = {
  url: () => server.url,
  codeFor: server.mailer.codeFor,
  pagePhoto,
  pdfPages,
  stop: server.stop,

  async signIn(options?: Parameters<typeof signIn>[1]) {
    const { email, token, userId, ...methods } = await signIn(server, options);
    return { session: { email, token, userId }, methods: Object.keys(methods) };
  },
  asLearner: (session, method, args) => learnerAt(server.url, session)[method](...args),

  advanceClock: server.clock.advance,
  sweep: server.sweep,

  reset() {
    release.resolve(undefined);
    release = Promise.withResolvers();
    scripted = {};
    modelCalls = [];
    server.clock.set(new Date());
  },

  modelCalls: (method: keyof StudyModel) => modelCalls.filter((call) => call.method === method),
  modelReplies(method: keyof StudyModel, reply: unknown) {
    scripted[method] = () => reply;
  },
  modelFails(method: keyof StudyModel) {
    scripted[method] = () => Promise.reject(new ModelFailure('Down'));
  },
  /** The model streams its text, but does not finish until `modelRecovers`. */
  modelStalls(method: keyof StudyModel) {
    scripted[method] = async (reply, { signal }) => {
      await Promise.race([release.promise, once(signal, 'abort')]);
      signal.throwIfAborted();
      return reply;
    };
  },
  modelRecovers() {
    scripted = {};
    release.resolve(undefined);
  },

  async eventsOf(userId: string) {
    const events = await server.db.selectFrom('events').select('name').where('userId', '=', userId).execute();
    return events.map((event) => event.name);
  },
  async photoCountOf(userId: string) {
    const paths = await readdir(server.config.mediaDir, { recursive: true });
    return paths.filter((path) => path.startsWith(join('u', userId)) && path.endsWith('.jpg')).length;
  },
};

export type ServerControls = typeof controls;

process.on('message', async ({ id, control, args }) => {
  try {
    process.send?.({ id, result: await controls[control](...args) });
  } catch (error) {
    process.send?.({ id, error });
  }
});
process.on('disconnect', () => process.exit());
process.send?.('ready');
