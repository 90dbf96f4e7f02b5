import { Button, FileButton, Group, Image } from '@mantine/core';
import { limits } from '@parish/contract';
import { photoUploadKey } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { UploadError } from '../../ui/upload-error';
import type { BlockProps } from './block-props';
import { LimitedText } from './limited-text';

export function PhotoFields({ block, isNew, onChange }: BlockProps) {
  const { api } = useServices();
  const { parish } = useGrant();
  const forgetChoice = useRef<() => void>(null);

  const upload = useMutation({
    mutationKey: photoUploadKey,
    mutationFn: async (file: File) =>
      api.uploadImage(parish.id, new Uint8Array(await file.arrayBuffer())),
    onSuccess: (picture) => onChange({ picture, imageUrl: picture.url }),
    // Otherwise the same file could not be chosen for a second try.
    onSettled: () => forgetChoice.current?.(),
  });

  return (
    <>
      <Group>
        {block.picture && <Image src={api.pictureUrl(block.picture, 320)} alt="" w={160} h={106} />}
        <FileButton
          resetRef={forgetChoice}
          accept="image/jpeg,image/png,image/webp,image/gif"
          onChange={(file) => file && upload.mutate(file)}
        >
          {(button) => (
            <Button variant="default" autoFocus={isNew} loading={upload.isPending} {...button}>
              {block.picture ? 'Change the photo' : 'Choose a photo'}
            </Button>
          )}
        </FileButton>
      </Group>
      <UploadError upload={upload} />
      <LimitedText
        label="Description, for people who cannot see it"
        minRows={1}
        value={block.description}
        limit={limits.descriptionLength}
        onChange={(description) => onChange({ description })}
      />
    </>
  );
}
