import { ApiError } from '@parish/client';
import { type Contact, ContactEdit } from '@parish/contract/office';
import { useState } from 'react';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { TextField } from '../../ui/fields';
import { FormDialog } from '../../ui/form-dialog';
import { toast } from '../../ui/toast';
import { useVersionedForm } from '../../ui/use-versioned-form';
import { refreshContacts } from './refresh-contacts';

const blank = { name: '', email: '', phone: '', version: 1 };

/** Corrects the contact or, without one, adds one. */
export function ContactDialog({ contact, onClose }: { contact?: Contact; onClose: () => void }) {
  const { api, queryClient, newId } = useServices();
  const { parish } = useGrant();
  const [id] = useState(() => contact?.id ?? newId());

  const { control, setError, ...form } = useVersionedForm(ContactEdit, {
    initial: contact ?? blank,
    save: (edit) => send(edit).catch(showBesideField),
    loadLatest: () => api.getContact(parish.id, id),
    onSaved: async () => {
      await refreshContacts(queryClient);
      toast(contact ? 'Saved' : 'Added to the contacts');
      onClose();
    },
  });

  function send(edit: ContactEdit) {
    return contact
      ? api.editContact(parish.id, id, edit)
      : api.addContact(parish.id, { ...edit, id });
  }

  /** The server's message about one field begins "The email" or "The phone". */
  function showBesideField(error: unknown): undefined {
    if (!(error instanceof ApiError)) throw error;

    const [, field, ...words] = error.message.split(' ');
    if (field !== 'email' && field !== 'phone') throw error;

    setError(field, { message: words.join(' ') }, { shouldFocus: true });
  }

  return (
    <FormDialog title={contact ? 'Edit the contact' : 'New contact'} {...form} onClose={onClose}>
      <TextField control={control} name="name" label="Name" autoComplete="off" data-autofocus />
      <TextField
        control={control}
        name="email"
        label="Email"
        type="email"
        autoComplete="off"
        description={
          contact?.unsubscribed && 'They unsubscribed. A new address does not undo that.'
        }
      />
      <TextField
        control={control}
        name="phone"
        label="Mobile number"
        type="tel"
        autoComplete="off"
        description="Texts begin only when they agree themselves, such as by texting your keyword."
      />
    </FormDialog>
  );
}
