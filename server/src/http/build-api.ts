import swagger from '@fastify/swagger';
import { RefusalBody } from '@homework/core';
import { fastify, type FastifyBaseLogger } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Api } from './api';
import { replyToError } from './errors';
import { addRoutes } from './routes';
import { validateWithZod } from './validation';

// Time for the largest photo to arrive over a poor connection.
const REQUEST_TIMEOUT_MS = 120_000;

// HTTP clients name a content type even for a call that has no body.
function acceptEmptyBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}

async function describeWithOpenApi(api: Api): Promise<void> {
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, response: { ...Object(route.schema?.response), '4xx': RefusalBody } };
  });
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Homework Explanation', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
      security: [{ session: [] }],
    },
  });
}

export async function buildApi(context: Context): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const api = fastify({
    loggerInstance,
    trustProxy: context.config.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyToError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validateWithZod);
  // Replies pass through their schemas too, which drops every column that the contract does not name.
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(replyToError);
  api.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such call.');
  });
  api.addHook('onSend', async (_request, reply) => {
    // A phone's HTTP cache would otherwise keep a learner's records after sign-out.
    reply.header('cache-control', 'no-store');
    // A connection that was busy when the server began to stop would otherwise keep it waiting.
    if (context.notices.isClosed()) reply.header('connection', 'close');
  });
  acceptEmptyBodies(api);
  context.extendApi?.(api);
  await describeWithOpenApi(api);
  addRoutes(api, context);
  return api;
}
