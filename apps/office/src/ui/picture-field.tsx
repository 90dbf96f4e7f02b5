import { Slider, Stack, Text } from '@mantine/core';
import { limits, type Picture } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { CroppedArt } from './cropped-art';
import { ErrorText } from './error-text';
import { FileDrop } from './file-drop';
import { UploadError } from './upload-error';

interface PictureFieldProps {
  picture: Pick<Picture, 'url' | 'focalX' | 'focalY'> | undefined;
  aspectRatio: number;
  send: (file: File) => Promise<Picture>;
  onUploaded: (picture: Picture) => void;
  onFocalChange: (axis: 'focalX' | 'focalY', value: number) => void;
  isMissing?: boolean;
}

const axes = [
  { field: 'focalX', label: 'Keep in view, left to right' },
  { field: 'focalY', label: 'Keep in view, top to bottom' },
] as const;

export function PictureField({
  picture,
  aspectRatio,
  send,
  onUploaded,
  onFocalChange,
  isMissing,
}: PictureFieldProps) {
  const upload = useMutation({ mutationFn: send, onSuccess: onUploaded });

  return (
    <Stack>
      {picture && <CroppedArt picture={picture} width={480} aspectRatio={aspectRatio} />}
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
