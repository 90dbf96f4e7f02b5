import { Alert, Button, Group } from '@mantine/core';
import { ParishEmail } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { ErrorText } from '../../ui/error-text';
import { TextField } from '../../ui/fields';
import { Form } from '../../ui/form';
import { toast } from '../../ui/toast';
import { useSchemaForm } from '../../ui/use-schema-form';

export const emailField = {
  label: 'Email for replies',
  description: 'Anyone can see it, so give the office’s and not your own.',
  type: 'email',
};

/** For an admin of a parish that has no email. It is a form, so it cannot go inside another. */
export function EmailPrompt({ parishId }: { parishId: string }) {
  const { api, queryClient } = useServices();
  const { control, handleSubmit } = useSchemaForm(ParishEmail, { email: '' });

  const saving = useMutation({
    mutationFn: (email: ParishEmail) => api.setParishEmail(parishId, email),
    onSuccess(_parish, { email }) {
      toast(`Replies now go to ${email}`);
      return queryClient.invalidateQueries();
    },
  });

  return (
    <Alert role="group" color="yellow" title="People cannot reply to your emails yet">
      <Form onSubmit={handleSubmit((email) => saving.mutate(email))}>
        <TextField control={control} name="email" {...emailField} />
        <ErrorText error={saving.error} />
        <Group>
          <Button type="submit" variant="default" loading={saving.isPending}>
            Use this address
          </Button>
        </Group>
      </Form>
    </Alert>
  );
}
