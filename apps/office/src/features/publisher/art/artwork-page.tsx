import { Select, SimpleGrid, Stack } from '@mantine/core';
import type { ArtKind, Artwork, Picture } from '@parish/contract';
import { ArtworkEdit } from '@parish/contract/office';
import { seasons, type Season } from '@parish/liturgy/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useParams } from 'react-router';
import { api } from '../../../data/api';
import { TextAreaField, TextField } from '../../../ui/fields';
import { Form } from '../../../ui/form';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { useUnsavedWork } from '../../../ui/unsaved-work';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { EditorActions } from '../editor-actions';
import { useReturnTo } from '../use-return-to';
import { kindNames } from './kind-names';
import { PictureField } from './picture-field';
import { useArt } from './use-art';

const seasonNames: Record<Season, string> = {
  advent: 'Advent',
  christmas: 'Christmas',
  lent: 'Lent',
  triduum: 'Triduum',
  easter: 'Easter',
  ordinary: 'Ordinary Time',
};

export function ArtworkPage({ kind }: { kind: ArtKind }) {
  const { artworkId } = useParams();

  return (
    <QueryState query={useArt(kind)}>
      {(artworks) => (
        <ArtworkEditor
          key={artworkId}
          kind={kind}
          saved={artworks.find(({ id }) => id === artworkId)}
        />
      )}
    </QueryState>
  );
}

function ArtworkEditor({ kind, saved }: { kind: ArtKind; saved: Artwork | undefined }) {
  const noun = kindNames[kind];
  const [id] = useState(() => saved?.id ?? crypto.randomUUID());
  const [picture, setPicture] = useState(saved?.picture);

  const { control, handleSubmit, setValue, formState } = useSchemaForm(ArtworkEdit, {
    kind,
    title: saved?.title ?? '',
    artist: saved?.artist ?? '',
    credit: saved?.credit ?? '',
    season: seasons.find((season) => season === saved?.season) ?? null,
    subject: saved?.subject ?? '',
    imageId: saved?.picture.id,
    focalX: saved?.picture.focalX,
    focalY: saved?.picture.focalY,
  });
  useUnsavedWork(Object.keys(formState.dirtyFields).length > 0);

  const finish = useReturnTo('/publisher/art');
  const saving = useMutation({
    mutationFn: (edit: ArtworkEdit) => api.saveArtwork(id, edit),
    onSuccess: () => finish(`Saved the ${noun}`),
  });
  const removal = useMutation({
    mutationFn: () => api.removeArtwork(id),
    onSuccess: () => finish(`Removed the ${noun}`),
  });

  function changePicture(changed: Picture) {
    setPicture(changed);
    setValue('imageId', changed.id, { shouldDirty: true, shouldValidate: true });
    setValue('focalX', changed.focalX, { shouldDirty: true });
    setValue('focalY', changed.focalY, { shouldDirty: true });
  }

  return (
    <Page title={saved?.title ?? `Add a ${noun}`} back={{ to: '../..', label: 'Art and photos' }}>
      <Form onSubmit={handleSubmit((edit) => saving.mutate(edit))}>
        <SimpleGrid cols={{ base: 1, md: 2 }} spacing="xl">
          <PictureField
            picture={picture}
            onChange={changePicture}
            isMissing={Boolean(formState.errors.imageId)}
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
              saving={saving}
              removal={saved && removal}
              consequence="Prayers and devotionals that show it will no longer do so."
            />
          </Stack>
        </SimpleGrid>
      </Form>
    </Page>
  );
}
