import { Button, Text } from '@mantine/core';
import { Code, Email } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { useServices } from '../../data/services';
import { Doorway } from '../../ui/doorway';
import { ErrorText } from '../../ui/error-text';
import { TextField } from '../../ui/fields';
import { Form } from '../../ui/form';
import { useSchemaForm } from '../../ui/use-schema-form';
import { useSignIn } from './use-sign-in';

const EmailForm = z.object({ email: Email });
const CodeForm = z.object({ code: Code });

export function SignInPage() {
  const { api } = useServices();
  const { control, handleSubmit } = useSchemaForm(EmailForm, { email: '' });
  const request = useMutation({ mutationFn: (email: string) => api.requestCode({ email }) });
  const submit = handleSubmit(({ email }) => request.mutate(email));

  if (request.isSuccess) {
    return <CodeStep {...request.data} email={request.variables} onBack={request.reset} />;
  }

  return (
    <Doorway title="Sign in">
      <Text c="dimmed">We will email you a code. There is no password to remember.</Text>
      <Form onSubmit={submit}>
        <TextField
          control={control}
          name="email"
          label="Email"
          type="email"
          autoComplete="email"
          autoFocus
        />
        <ErrorText error={request.error} />
        <Button type="submit" loading={request.isPending}>
          Email me a code
        </Button>
      </Form>
    </Doorway>
  );
}

interface CodeStepProps {
  challengeId: string;
  email: string;
  onBack: () => void;
}

function CodeStep({ challengeId, email, onBack }: CodeStepProps) {
  const { control, handleSubmit } = useSchemaForm(CodeForm, { code: '' });
  const signIn = useSignIn();
  const submit = handleSubmit(({ code }) => signIn.mutate({ challengeId, code }));

  return (
    <Doorway title="Check your email">
      <Text c="dimmed">We sent a six-digit code to {email}.</Text>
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
    </Doorway>
  );
}
