import { Button, Group, Stack } from '@mantine/core';
import { imagePath } from '@parish/contract';
import type { ParishEdit } from '@parish/contract/office';
import { parishPhotoShape } from '@parish/presentation';
import { useController, type Control } from 'react-hook-form';
import { useServices } from '../../data/services';
import { PictureField } from '../../ui/picture-field';

interface PhotoFieldProps<Output> {
  control: Control<ParishEdit, unknown, Output>;
  parishId: string;
}

export function PhotoField<Output>({ control, parishId }: PhotoFieldProps<Output>) {
  const { api } = useServices();
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field;

  return (
    <Stack maw={480}>
      <PictureField
        picture={photo ? { ...photo, url: imagePath(photo.id) } : undefined}
        aspectRatio={parishPhotoShape}
        send={async (file) => api.uploadImage(parishId, new Uint8Array(await file.arrayBuffer()))}
        onUploaded={(picture) => onChange(picture)}
        onFocalChange={(axis, value) => onChange({ ...photo, [axis]: value })}
      />
      {photo && (
        <Group>
          <Button variant="default" onClick={() => onChange(null)}>
            Remove the photograph
          </Button>
        </Group>
      )}
    </Stack>
  );
}
