import { Slider, Stack, Text } from '@mantine/core';
import { limits, type Picture } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { CroppedArt } from '../../../ui/cropped-art';
import { ErrorText } from '../../../ui/error-text';
import { FileDrop } from '../../../ui/file-drop';
import { UploadError } from '../../../ui/upload-error';

interface PictureFieldProps {
  picture: Picture | undefined;
  onUploaded: (picture: Picture) => void;
  onFocalChange: (axis: 'focalX' | 'focalY', value: number) => void;
  isMissing: boolean;
}

const axes = [
  { field: 'focalX', label: 'Keep in view, left to right' },
  { field: 'focalY', label: 'Keep in view, top to bottom' },
] as const;

export function PictureField({ picture, onUploaded, onFocalChange, isMissing }: PictureFieldProps) {
  const { api } = useServices();
  const upload = useMutation({
    mutationFn: (file: File) => api.uploadLibraryPicture(file),
    onSuccess: onUploaded,
  });

  return (
    <Stack>
      {picture && <CroppedArt picture={picture} width={480} aspectRatio={3 / 2} />}
      {picture &&
        axes.map(({ field, label }) => (
          <div key={field}>
            <Text size="sm">{label}</Text>
            <Slider
              thumbLabel={label}
              label={null}
              max={1}
              step={0.05}
              value={picture[field]}
              onChange={(value) => onFocalChange(field, value)}
            />
          </div>
        ))}

      <FileDrop
        kind={picture ? 'a replacement' : 'a picture'}
        extensions={['.jpg', '.jpeg', '.png', '.webp']}
        megabytes={limits.imageMegabytes}
        onFile={(file) => upload.mutate(file)}
        onRefused={upload.reset}
      />
      {upload.isPending && <Text role="status">Uploading…</Text>}
      <UploadError upload={upload} />
      {isMissing && !upload.isError && <ErrorText error="Choose a picture." />}
    </Stack>
  );
}
