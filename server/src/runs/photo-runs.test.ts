import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { failNextCall, holdNextCall } from '../../../test/support/held-model-calls';
import { outcomeOf } from '../../../test/support/http-client';
import { blankPhoto, drawPage, pagePhoto } from '../../../test/support/page-images';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();
const WORKSHEET = 'Work these out.\n\n1. What is 12 + 9?\n2. What is 40 - 17?\n3. What is 6 x 8?';

let learner, explain, recognize;
beforeEach(async () => {
  learner = await signIn(server, { premium: true });
  explain = vi.spyOn(server.model, 'explain');
  recognize = vi.spyOn(server.model, 'recognize');
});

const lastRequest = () => explain.mock.lastCall[0];

/** Uploads a photo for each reading. The model tells them apart by their width. */
async function photosReadAs(...readings) {
  recognize.mockImplementation(async (jpeg) => {
    const { width } = await sharp(jpeg).metadata();
    return { hasFigure: false, ...readings[width - 600] };
  });
  return learner.upload(
    await Promise.all(
      readings.map((_, index) =>
        drawPage({ width: 600 + index })
          .jpeg()
          .toBuffer(),
      ),
    ),
  );
}

test('three photos are explained together, in their order', async () => {
  await learner.explain(
    await photosReadAs({ text: 'Page one' }, { text: 'Page two' }, { text: 'Page three' }),
  );
  expect(explain).toHaveBeenCalledOnce();
  expect(lastRequest().pageText).toBe('Page one\n\n---\n\nPage two\n\n---\n\nPage three');
});

test('three photos are read side by side', async () => {
  const nextCalls = range(3).map(() => holdNextCall(server.model, 'recognize'));
  const { id } = await learner.submit(
    await learner.upload(await Promise.all(['One', 'Two', 'Three'].map(pagePhoto))),
  );
  for (const call of await Promise.all(nextCalls)) call.finish();
  expect(await learner.settled(id)).toMatchObject({ status: 'done' });
});

test('a blank photo is unreadable, with no model call and no charge', async () => {
  const run = await learner.explain(await learner.upload([await blankPhoto()]));
  expect(run).toMatchObject({ status: 'failed', failureReason: 'unreadable' });
  expect(recognize).not.toHaveBeenCalled();
  expect(await learner.runsLeft()).toBe(200);
});

test('nine characters are unreadable, and are kept for editing', async () => {
  const run = await learner.explain(await photosReadAs({ text: '14y-1=139' }));
  expect(run).toMatchObject({ failureReason: 'unreadable', ocrText: '14y-1=139' });
});

test('ten characters over two photos are readable', async () => {
  expect(await learner.explain(await photosReadAs({ text: 'a+b=9' }, { text: 'a-b=1' }))).toMatchObject({
    status: 'done',
  });
});

test('the model sees only the photos that hold a figure', async () => {
  await learner.explain(
    await photosReadAs({ text: 'Read the graph.' }, { text: 'Speed by time', hasFigure: true }),
  );
  const figures = await Promise.all(lastRequest().figures.map((jpeg) => sharp(jpeg).metadata()));
  expect(figures).toMatchObject([{ width: 601 }]);
});

describe('on a page of several problems', () => {
  let capture;
  beforeEach(async () => {
    capture = await photosReadAs({ text: WORKSHEET });
  });

  test.each([
    ['', '1'],
    ['I am stuck on number 3', '3'],
  ])('the note %j gets problem %s worked', async (typedText, label) => {
    await learner.explain({ ...capture, typedText });
    expect(lastRequest().problem.label).toBe(label);
  });

  test('"Check my work" takes the page whole', async () => {
    expect(await learner.explain({ ...capture, mode: 'check' })).toMatchObject({
      problems: [],
      problemIndex: null,
    });
  });

  test('another problem costs a run and no new reading', async () => {
    const source = await learner.explain(capture);
    await learner.explain({ sourceExplanationId: source.id, problemIndex: 1 });
    expect(lastRequest().problem.label).toBe('2');
    expect(recognize).toHaveBeenCalledOnce();
    expect(await learner.runsLeft()).toBe(198);
  });

  test('a problem that the page lacks is refused', async () => {
    const source = await learner.explain(capture);
    expect(await outcomeOf(learner.submit({ sourceExplanationId: source.id, problemIndex: 3 }))).toBe(
      'invalid_request',
    );
  });

  test('editing the text stays on the problem that was picked', async () => {
    const source = await learner.explain(capture);
    const picked = await learner.explain({ sourceExplanationId: source.id, problemIndex: 1 });
    await learner.explain({ sourceExplanationId: picked.id, editedText: WORKSHEET.replace('17', '11') });
    expect(lastRequest().problem.text).toBe('What is 40 - 11?');
  });
});

describe('edited text', () => {
  test('runs however short it is, with no new reading', async () => {
    const unreadable = await learner.explain(await photosReadAs({ text: '5y=l5' }));
    const edited = await learner.explain({ sourceExplanationId: unreadable.id, editedText: '5y=15' });
    expect(edited).toMatchObject({ status: 'done', ocrText: '5y=15' });
    expect(recognize).toHaveBeenCalledOnce();
  });

  test('leaves the original as it was', async () => {
    const original = await learner.explain(await photosReadAs({ text: 'Name the longest rivor.' }));
    await learner.explain({ sourceExplanationId: original.id, editedText: 'Name the longest river.' });
    expect(await learner.get(`/explanations/${original.id}`)).toEqual(original);
  });
});

describe('Retry', () => {
  test.each(['recognize', 'explain'])(
    'takes the place of a run that failed at %s, for one charge',
    async (step) => {
      const capture = await photosReadAs({ text: 'Label the diagram.', hasFigure: true });
      failNextCall(server.model, step);
      const failed = await learner.explain({ ...capture, level: 'detailed' });
      const { id } = await learner.explain({ failedExplanationId: failed.id });

      expect((await learner.get('/explanations')).items).toMatchObject([
        { id, status: 'done', level: 'detailed' },
      ]);
      expect(await learner.runsLeft()).toBe(199);
    },
  );

  test('can be repeated, though the failed run is gone', async () => {
    failNextCall(server.model, 'explain');
    const request = { id: randomUUID(), failedExplanationId: (await learner.explain()).id };
    expect(await learner.explain(request)).toEqual(await learner.explain(request));
  });

  test('never takes the place of a finished run', async () => {
    const { id } = await learner.explain();
    expect(await outcomeOf(learner.submit({ failedExplanationId: id }))).toBe('invalid_request');
  });
});
