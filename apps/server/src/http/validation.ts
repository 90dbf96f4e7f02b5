import { plainMessage } from '@parish/contract/office';
import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../refusal';
import { describeField } from './field-names';

/** Parses one part of a request with its schema. A refusal names the fields that are wrong. */
export const validateRequest: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  const storable = schema.superRefine((value, check) => {
    const path = findUnstorableText(value, []);
    if (path) check.addIssue({ code: 'custom', path, message: 'has a character that is not text' });
  });

  return (input: unknown) => {
    const result = storable.safeParse(input, { error: plainMessage });
    if (result.success) return { value: result.data };

    const faults = result.error.issues.slice(0, 5).map(describeIssue);
    return { error: new Refusal('bad_input', faults.join('; ')) };
  };
};

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  return `${describeField(path)} ${message}`;
}

/** PostgreSQL fails on a NUL in any text, and on half of a surrogate pair in JSON. */
function findUnstorableText(value: unknown, path: PropertyKey[]): PropertyKey[] | undefined {
  if (typeof value === 'string') return /[\0\p{Surrogate}]/u.test(value) ? path : undefined;
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return undefined;

  for (const [key, child] of Object.entries(value)) {
    const found = findUnstorableText(child, [...path, Array.isArray(value) ? Number(key) : key]);
    if (found) return found;
  }
  return undefined;
}

/** Checks a reply against the contract, and drops any field that the contract does not list. */
export const serializeReply: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;

  return (reply: unknown) => {
    // Compiling every route's schema beforehand would slow the server's start.
    compiled ??= z.compile(schema);

    return JSON.stringify(compiled.parse(reply));
  };
};
