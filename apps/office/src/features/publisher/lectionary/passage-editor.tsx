import { LicensedWording, type CoveredPassage, type Licence } from '@parish/contract/office';
import { isClash } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../data/services';
import { TextAreaField, TextField } from '../../../ui/fields';
import { FormDialog } from '../../../ui/form-dialog';
import { toast } from '../../../ui/toast';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { useReader } from './use-coverage';

interface PassageEditorProps {
  passage: CoveredPassage;
  usualLicence: Licence | null;
  onClose: () => void;
}

const blank = { text: '', translation: '', copyright: '' };
const clashWords = 'Someone else has just changed this passage. Save again to replace their text.';

export function PassageEditor({ passage, usualLicence, onClose }: PassageEditorProps) {
  const { api, queryClient } = useServices();
  const { citation, use, wording: latest } = passage;
  const [opened] = useState(latest);
  const { language } = useReader();
  const { control, handleSubmit, formState } = useSchemaForm(
    LicensedWording,
    opened ?? { ...blank, ...usualLicence },
  );

  const saving = useMutation({
    mutationFn: api.savePassage,
    onSuccess: () => toast(`Saved ${citation}`),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['publisher'] }),
  });
  const hasClashed = isClash(saving.error);

  function save(wording: LicensedWording) {
    const replaces = (hasClashed ? latest : opened)?.text ?? null;

    saving.mutate({ ...wording, citation, use, language, replaces }, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title={citation}
      hasWork={formState.isDirty}
      isSaving={saving.isPending}
      error={hasClashed ? clashWords : saving.error}
      onSubmit={handleSubmit(save)}
      onClose={onClose}
    >
      <TextAreaField
        control={control}
        name="text"
        label="Text"
        description="Without verse numbers. It shows on every day that has this passage."
        minRows={8}
        maxRows={16}
        lang={language}
        data-autofocus
      />
      <TextField control={control} name="translation" label="Translation" />
      <TextAreaField
        control={control}
        name="copyright"
        label="Copyright line"
        description="All passages of a translation share it."
        minRows={2}
      />
    </FormDialog>
  );
}
