import { Button, Text } from '@mantine/core';
import { Code, Email, TypedPhone } from '@parish/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useServices } from '../../data/services';
import { ErrorText } from '../../ui/error-text';
import { TextField } from '../../ui/fields';
import { Form } from '../../ui/form';
import { StandalonePage } from '../../ui/standalone-page';
import { useSchemaForm } from '../../ui/use-schema-form';
import { useSignIn } from './use-sign-in';

const ways = {
  email: {
    schema: z.object({ address: Email }),
    field: { label: 'Email', type: 'email', autoComplete: 'email' },
    promise: 'We will email you a code.',
    ask: 'Email me a code',
    check: 'Check your email',
    otherWay: 'Use a phone number instead',
  },
  phone: {
    schema: z.object({ address: TypedPhone }),
    field: { label: 'Mobile number', type: 'tel', autoComplete: 'tel' },
    promise: 'We will text you a code.',
    ask: 'Text me a code',
    check: 'Check your texts',
    otherWay: 'Use email instead',
  },
};
type Way = keyof typeof ways;

const CodeForm = z.object({ code: Code });

export function SignInPage() {
  const { api } = useServices();
  const channels = useQuery({ queryKey: ['channels'], queryFn: api.getChannels });
  const [way, setWay] = useState<Way>('email');

  return (
    <AddressStep key={way} way={way}>
      {channels.data?.sms && (
        <Button variant="subtle" onClick={() => setWay(way === 'email' ? 'phone' : 'email')}>
          {ways[way].otherWay}
        </Button>
      )}
    </AddressStep>
  );
}

function AddressStep({ way, children }: { way: Way; children: ReactNode }) {
  const { api } = useServices();
  const { schema, field, promise, ask } = ways[way];
  const { control, handleSubmit } = useSchemaForm(schema, { address: '' });
  const request = useMutation({
    mutationFn: (address: string) => api.requestCode({ [way]: address }),
  });
  const submit = handleSubmit(({ address }) => request.mutate(address));

  if (request.isSuccess) {
    return (
      <CodeStep {...request.data} way={way} address={request.variables} onBack={request.reset} />
    );
  }

  return (
    <StandalonePage title="Sign in">
      <Text c="dimmed">{promise} There is no password to remember.</Text>
      <Form onSubmit={submit}>
        <TextField control={control} name="address" {...field} autoFocus />
        <ErrorText error={request.error} />
        <Button type="submit" loading={request.isPending}>
          {ask}
        </Button>
        {children}
      </Form>
    </StandalonePage>
  );
}

interface CodeStepProps {
  challengeId: string;
  way: Way;
  address: string;
  onBack: () => void;
}

function CodeStep({ challengeId, way, address, onBack }: CodeStepProps) {
  const { control, handleSubmit } = useSchemaForm(CodeForm, { code: '' });
  const signIn = useSignIn();
  const submit = handleSubmit(({ code }) => signIn.mutate({ challengeId, code }));

  return (
    <StandalonePage title={ways[way].check}>
      <Text c="dimmed">We sent a six-digit code to {address}.</Text>
      <Form onSubmit={submit}>
        <TextField
          control={control}
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <ErrorText error={signIn.error} />
        <Button type="submit" loading={signIn.isPending}>
          Sign in
        </Button>
        <Button variant="subtle" onClick={onBack}>
          Get a new code
        </Button>
      </Form>
    </StandalonePage>
  );
}
