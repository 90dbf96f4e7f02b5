import { Anchor, Button, CopyButton, Group, Text } from '@mantine/core';

interface PublicLinkProps {
  label: string;
  path: string;
  onCopy?: () => void;
}

/** An address on this server that anyone can open, ready to paste elsewhere. */
export function PublicLink({ label, path, onCopy }: PublicLinkProps) {
  const url = window.location.origin + path;

  return (
    <Group role="group" aria-label={label} justify="space-between" wrap="nowrap">
      <div>
        <Text fw={600}>{label}</Text>
        <Anchor href={url} target="_blank" size="sm" style={{ overflowWrap: 'anywhere' }}>
          {url}
        </Anchor>
      </div>
      <CopyButton value={url}>
        {({ copied, copy }) => (
          <Button
            variant="default"
            flex="none"
            onClick={() => {
              copy();
              onCopy?.();
            }}
          >
            {copied ? 'Copied' : 'Copy link'}
          </Button>
        )}
      </CopyButton>
    </Group>
  );
}
