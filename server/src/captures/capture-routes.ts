import { PhotoSlot, PhotoSlotParams, ReadingProgress, ReadingRequest, UploadUrl } from '@homework/core';
import type { FastifyError } from 'fastify';
import type { Context } from '../context';
import { type Api, NO_CONTENT } from '../http/api';
import { limitRate } from '../rate-limits/rate-limits';
import { findPhotos, removePhotos, storePhoto } from './photos';
import { photoTooLarge, preparePhoto, UPLOAD_LIMITS } from './prepare-photo';
import { readEarly } from './read-early';

const PHOTO_PATH = '/captures/:captureId/photos/:index';
const photoCall = { schema: { params: PhotoSlotParams, response: NO_CONTENT } };

async function uploadRoute(api: Api): Promise<void> {
  const bodyLimit = UPLOAD_LIMITS.megabytes * 1024 * 1024;
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit }, (_request, bytes, done) =>
    done(null, bytes),
  );
  api.addHook('onRequest', async ({ caller, raw }) => {
    // The bytes alone say what the file is.
    delete raw.headers['content-type'];
    await caller.write((tx) => limitRate(tx, 'uploads'));
  });
  api.setErrorHandler((error: FastifyError, _request, reply) => {
    if (error.code !== 'FST_ERR_CTP_BODY_TOO_LARGE') throw error;
    // Hanging up on a phone that is still sending would look like bad signal, and it would try for ever.
    reply.removeHeader('connection');
    throw photoTooLarge();
  });

  api.put(PHOTO_PATH, photoCall, async ({ caller, params, body }, reply) => {
    const photo = await preparePhoto(Buffer.isBuffer(body) ? body : Buffer.alloc(0));
    await caller.write((tx) => storePhoto(tx, params, photo));
    return reply.code(204).send();
  });
}

export function captureRoutes(api: Api, { config, notices }: Context): void {
  api.post('/upload-url', { schema: { body: PhotoSlot, response: { 200: UploadUrl } } }, async (request) => {
    const { captureId, index } = request.body;
    await findPhotos(request.caller, captureId);
    const base = config.publicUrl ?? `${request.protocol}://${request.host}`;
    return { url: `${base}/captures/${captureId}/photos/${index}` };
  });

  api.register(uploadRoute);

  api.delete(PHOTO_PATH, photoCall, async ({ caller, params }, reply) => {
    await caller.write((tx) =>
      removePhotos(tx, params.captureId, (photo) => photo.index === params.index && !photo.usedByRun),
    );
    return reply.code(204).send();
  });

  api.post(
    '/readings',
    { schema: { body: ReadingRequest, response: { 200: ReadingProgress } } },
    ({ caller, body }) => readEarly(notices, caller, body),
  );
}
