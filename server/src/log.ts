import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';
import { ModelFailure } from './model/study-model';

// The messages of database, mail and HTTP errors echo the values that they were given, so they stay out.
function describeError(error: unknown): object {
  const { code, status, stack, cause }: Record<string, unknown> = Object(error);
  return {
    type: error?.constructor?.name,
    message: error instanceof ModelFailure ? error.message : undefined,
    code,
    status,
    frames: String(stack).match(/(?<=^ {4}at ).*:\d+:\d+\)?$/gm),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

// The route's pattern stands for the URL, whose query may hold what a learner searched for.
function describeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** JSON lines that hold no study content, email address or network address. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError, req: describeRequest } }, destination);
}
