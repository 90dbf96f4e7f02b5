import type { Client } from '@parish/client';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useController, type Control } from 'react-hook-form';
import type { MessageForm } from './message-form';

const flyerUploadKey = ['flyer-upload'];

interface Options<Choice> {
  api: Client;
  parishId: string;
  control: Control<MessageForm>;
  /** Resolves to undefined if nothing is chosen after all. */
  bytesOf: (choice: Choice) => Promise<Uint8Array<ArrayBuffer> | undefined>;
}

/** A new flyer replaces the one before it. If it is refused, the one before it stays. */
export function useFlyerField<Choice = void>({ api, parishId, control, bytesOf }: Options<Choice>) {
  const { field } = useController({ control, name: 'flyer' });

  const upload = useMutation({
    mutationKey: flyerUploadKey,
    async mutationFn(choice: Choice) {
      const bytes = await bytesOf(choice);
      if (!bytes) return;

      const { pages } = await api.uploadFlyer(parishId, bytes);
      field.onChange(pages.map(({ id }) => id));
    },
  });

  function remove() {
    upload.reset();
    field.onChange([]);
  }

  return { pageIds: field.value, upload, remove };
}

/** Meanwhile a message must not be sent or saved, since it would lack its flyer. */
export function useIsUploadingFlyer(): boolean {
  return useIsMutating({ mutationKey: flyerUploadKey }) > 0;
}
