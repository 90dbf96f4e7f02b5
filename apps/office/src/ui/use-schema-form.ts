import { zodResolver } from '@hookform/resolvers/zod';
import { plainMessage } from '@parish/contract/office';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

/** A form that is checked by one of the contract's schemas, in the server's own words. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, {
      error: (issue) => (isBlank(issue.input) ? 'must not be empty' : plainMessage(issue)),
    }),
    defaultValues,
  });
}

function isBlank(input: unknown): boolean {
  return input === '' || input === null;
}
