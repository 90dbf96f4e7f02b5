import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Checks a reply against the contract, and drops any field that the contract does not list. */
export const serializeOutput: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);

  return (reply: unknown) => JSON.stringify(compiled.parse(reply));
};
