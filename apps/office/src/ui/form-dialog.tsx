import { Button, Group, Modal } from '@mantine/core';
import { useEffect, useState, type ComponentProps } from 'react';
import { ErrorText } from './error-text';
import { Form } from './form';
import { mayDiscardWork, useUnsavedWork } from './unsaved-work';

interface FormDialogProps extends ComponentProps<typeof Form> {
  title: string;
  submitLabel?: string;
  hasWork: boolean;
  isSaving: boolean;
  error: Error | string | null;
  onClose: () => void;
}

/** A short form over the page. It is open while it is mounted. */
export function FormDialog({
  title,
  submitLabel = 'Save',
  hasWork,
  isSaving,
  error,
  onSubmit,
  onClose,
  children,
}: FormDialogProps) {
  useUnsavedWork(hasWork);
  useFocusReturn();

  async function close() {
    if (await mayDiscardWork(hasWork)) onClose();
  }

  return (
    <Modal opened title={title} size="lg" closeOnEscape={!hasWork} onClose={() => void close()}>
      <Form onSubmit={onSubmit}>
        {children}
        <ErrorText error={error} />
        <Group justify="flex-end" gap="sm">
          <Button variant="default" onClick={() => void close()}>
            Cancel
          </Button>
          <Button type="submit" loading={isSaving}>
            {submitLabel}
          </Button>
        </Group>
      </Form>
    </Modal>
  );
}

/** Mantine hands the focus back only from a dialog that stays mounted. */
function useFocusReturn() {
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, [opener]);
}
