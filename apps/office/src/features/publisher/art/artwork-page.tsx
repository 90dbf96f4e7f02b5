import { Select, SimpleGrid, Stack } from '@mantine/core';
import type { ArtKind, Picture } from '@parish/contract';
import { ArtworkEdit, editOfArtwork, type EditableArtwork } from '@parish/contract/office';
import { seasons, type Season } from '@parish/liturgy/vocabulary';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useParams } from 'react-router';
import { useServices } from '../../../data/services';
import { TextAreaField, TextField } from '../../../ui/fields';
import { Form } from '../../../ui/form';
import { Page } from '../../../ui/page';
import { PictureField } from '../../../ui/picture-field';
import { QueryState } from '../../../ui/query-state';
import { useUnsavedWork } from '../../../ui/unsaved-work';
import { useVersionedForm } from '../../../ui/use-versioned-form';
import { EditorActions } from '../editor-actions';
import { useReturnTo } from '../use-return-to';
import { kindNames } from './kind-names';

const seasonNames: Record<Season, string> = {
  advent: 'Advent',
  christmas: 'Christmas',
  lent: 'Lent',
  triduum: 'Triduum',
  easter: 'Easter',
  ordinary: 'Ordinary Time',
};

const blank = { title: '', artist: '', credit: '', season: null, subject: '', version: 0 };

export function NewArtworkPage({ kind }: { kind: ArtKind }) {
  return <ArtworkEditor key={kind} kind={kind} />;
}

export function ArtworkPage() {
  const { api } = useServices();
  const { artworkId = '' } = useParams();
  const query = useQuery({
    queryKey: ['artwork', artworkId],
    queryFn: () => api.getArtwork(artworkId),
    // The form must start from the latest version, never from a remembered one.
    gcTime: 0,
  });

  return (
    <QueryState query={query}>
      {(saved) => <ArtworkEditor key={saved.id} kind={saved.kind} saved={saved} />}
    </QueryState>
  );
}

function ArtworkEditor({ kind, saved }: { kind: ArtKind; saved?: EditableArtwork }) {
  const { api } = useServices();
  const noun = kindNames[kind];
  const finish = useReturnTo('/publisher/art');
  const [id] = useState(() => saved?.id ?? crypto.randomUUID());

  // The form holds only a picture's id, which may be the saved one's, an upload's or a colleague's.
  const [pictures, setPictures] = useState(saved ? [saved.picture] : []);
  const remember = (picture: Picture) => setPictures((known) => [...known, picture]);

  const { control, setValue, hasWork, isSaving, error, onSubmit } = useVersionedForm(ArtworkEdit, {
    initial: saved ? editOfArtwork(saved) : { ...blank, kind },
    save: async (edit) => editOfArtwork(await api.saveArtwork(id, edit)),
    loadLatest: async () => {
      const latest = await api.getArtwork(id);

      remember(latest.picture);
      return editOfArtwork(latest);
    },
    onSaved: () => finish(`Saved the ${noun}`),
  });
  useUnsavedWork(hasWork);

  const { errors } = useFormState({ control });
  const [imageId, focalX, focalY] = useWatch({ control, name: ['imageId', 'focalX', 'focalY'] });
  const picture = pictures.find((known) => known.id === imageId);

  const removal = useMutation({
    mutationFn: () => api.removeArtwork(id),
    onSuccess: () => finish(`Removed the ${noun}`),
  });

  function takeUpload(uploaded: Picture) {
    remember(uploaded);
    setValue('imageId', uploaded.id, { shouldDirty: true, shouldValidate: true });
    setValue('focalX', uploaded.focalX, { shouldDirty: true });
    setValue('focalY', uploaded.focalY, { shouldDirty: true });
  }

  return (
    <Page title={saved?.title ?? `Add a ${noun}`} back={{ to: '../..', label: 'Art and photos' }}>
      <Form onSubmit={onSubmit}>
        <SimpleGrid cols={{ base: 1, md: 2 }} spacing="xl">
          <PictureField
            aspectRatio={3 / 2}
            send={(file) => api.uploadLibraryPicture(file)}
            picture={picture && { ...picture, focalX, focalY }}
            onUploaded={takeUpload}
            onFocalChange={(axis, value) => setValue(axis, value, { shouldDirty: true })}
            isMissing={Boolean(errors.imageId)}
          />

          <Stack>
            <TextField control={control} name="title" label="Title" />
            <TextField
              control={control}
              name="artist"
              label={kind === 'art' ? 'Artist' : 'Photographer'}
            />
            <TextAreaField
              control={control}
              name="credit"
              label="Credit"
              description="The whole line to print under it, with its licence."
              minRows={2}
            />
            <Controller
              control={control}
              name="season"
              render={({ field }) => (
                <Select
                  label="Season"
                  placeholder="Any season"
                  data={seasons.map((value) => ({ value, label: seasonNames[value] }))}
                  {...field}
                />
              )}
            />
            <TextField
              control={control}
              name="subject"
              label="Subject"
              description="Optional words to find it by, such as Annunciation; Hail Mary."
            />
            <EditorActions
              noun={noun}
              saving={{ isPending: isSaving, error }}
              removal={saved && removal}
              consequence="Prayers and devotionals that show it will no longer do so."
            />
          </Stack>
        </SimpleGrid>
      </Form>
    </Page>
  );
}
