import { Button, Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { useRef, useState } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { ErrorText } from './error-text';

export interface FileDropProps {
  /** What to drop, such as "a CSV or Excel file". */
  kind: string;
  /** What the file chooser offers, such as ['.csv', '.xlsx']. The server validates the content. */
  extensions: string[];
  megabytes: number;
  onFile: (file: File) => void;
  /** Lets the caller clear what it says of an earlier file. */
  onRefused: () => void;
}

export function FileDrop({ kind, extensions, megabytes, onFile, onRefused }: FileDropProps) {
  const openChooser = useRef<() => void>(null);
  const [refusal, setRefusal] = useState<string>();

  function refuse(reason: string) {
    setRefusal(reason);
    onRefused();
  }

  function take([file]: File[]) {
    if (!file) return;

    if (file.size > megabytes * 1024 * 1024) {
      refuse(`${file.name} is larger than ${megabytes} MB.`);
    } else {
      setRefusal(undefined);
      onFile(file);
    }
  }

  return (
    <Stack gap="xs">
      <Dropzone
        openRef={openChooser}
        multiple={false}
        activateOnClick={false}
        activateOnKeyboard={false}
        enablePointerEvents
        useFsAccessApi={false}
        inputProps={{ accept: extensions.join(','), 'aria-label': 'File' }}
        onDrop={take}
        onReject={() => refuse('Drop one file at a time.')}
      >
        <Stack align="center" ta="center" gap="sm" py="sm">
          <IoDocumentTextOutline size={32} color="var(--accent)" aria-hidden />
          <Text>
            Drop {kind} here, up to {megabytes} MB
          </Text>
          <Button variant="default" onClick={() => openChooser.current?.()}>
            Choose a file
          </Button>
        </Stack>
      </Dropzone>
      <ErrorText error={refusal} />
    </Stack>
  );
}
