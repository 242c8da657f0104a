import { maxBy } from 'es-toolkit';
import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../refusal';

/** A union's own error says only "Invalid input". The option that shares most fields tells what is wrong. */
function closestOption(schema: z.ZodType, input: unknown): z.ZodType | undefined {
  if (!(schema instanceof z.ZodUnion)) return undefined;
  const options = schema.options.filter((option) => option instanceof z.ZodObject);
  return maxBy(options, ({ shape }) => Object.keys(shape).filter((field) => field in Object(input)).length);
}

const MOST_ISSUES_NAMED = 5;

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const result = schema.safeParse(input);
    if (result.success) return { value: result.data };

    const { issues } = closestOption(schema, input)?.safeParse(input).error ?? result.error;
    const causes = issues
      .slice(0, MOST_ISSUES_NAMED)
      .map(({ path, message }) => `${path.join('.') || httpPart}: ${message}`);
    return { error: new Refusal('invalid_request', causes.join('; ')) };
  };
