import { Button, Group, Input, Stack } from '@mantine/core';
import { limits } from '@parish/contract';
import { useFlyerField, type MessageForm } from '@parish/editing';
import type { Control } from 'react-hook-form';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { FileDrop } from '../../ui/file-drop';
import { ImportProgressBar } from '../../ui/import-progress-bar';
import { UploadError } from '../../ui/upload-error';
import { FlyerPages } from './flyer-pages';

export function FlyerField({ control }: { control: Control<MessageForm> }) {
  const { api } = useServices();
  const { parish } = useGrant();
  const { pageIds, upload, remove } = useFlyerField({
    api,
    parishId: parish.id,
    control,
    bytesOf: async (file: File) => new Uint8Array(await file.arrayBuffer()),
  });

  return (
    <Input.Wrapper
      size="md"
      label="Flyer"
      description={`Optional. A PDF can have up to ${limits.flyerPages} pages.`}
      labelElement="div"
      role="group"
      aria-label="Flyer"
    >
      <Stack gap="sm" mt={4}>
        {upload.isPending && <ImportProgressBar label={`Adding ${upload.variables.name}…`} />}
        {!upload.isPending && pageIds.length === 0 && (
          <FileDrop
            kind="a PDF or a picture"
            extensions={['.pdf', '.jpg', '.jpeg', '.png', '.webp', '.gif']}
            megabytes={limits.flyerMegabytes}
            onFile={upload.mutate}
            onRefused={upload.reset}
          />
        )}
        {pageIds.length > 0 && (
          <>
            <FlyerPages ids={pageIds} width={112} />
            <Group>
              <Button variant="default" onClick={remove}>
                Remove the flyer
              </Button>
            </Group>
          </>
        )}
        <UploadError upload={upload} />
      </Stack>
    </Input.Wrapper>
  );
}
