import { MultiSelect } from '@mantine/core';
import { audienceOfKey } from '@parish/contract';
import type { Audiences, MessageForm } from '@parish/editing';
import { type Control, useController } from 'react-hook-form';
import { ErrorText } from '../../ui/error-text';

interface Props {
  control: Control<MessageForm>;
  audiences: Audiences;
}

export function FurtherAudiences({ control, audiences }: Props) {
  const { field } = useController({ control, name: 'alsoTo' });
  const { query, offeredKeys, furtherKeys, nameOf, isOneGone } = audiences;

  if (query.isSuccess && offeredKeys.length === 0) return null;
  if (query.isLoadingError) return <ErrorText error={query.error} />;

  return (
    <MultiSelect
      size="md"
      label="Also to"
      description="Optional. Someone who is in several gets one copy."
      data={offeredKeys.map((key) => ({ value: key, label: nameOf(key) ?? 'Unavailable' }))}
      value={query.data ? furtherKeys : []}
      disabled={!query.data}
      onChange={(keys) => field.onChange(keys.map(audienceOfKey))}
      error={isOneGone && 'One of these is archived, or is not yours to write to. Take it off.'}
      searchable
      nothingFoundMessage="No parish or group of yours has that name"
    />
  );
}
