import {
  Button,
  Group,
  Modal,
  SimpleGrid,
  Stack,
  Text,
  TextInput,
  UnstyledButton,
} from '@mantine/core';
import type { ArtKind, Artwork } from '@parish/contract';
import { useState } from 'react';
import { CroppedArt } from '../../../ui/cropped-art';
import { EmptyState } from '../../../ui/empty-state';
import { QueryState } from '../../../ui/query-state';
import { ArtCard } from './art-card';
import { kindNames } from './kind-names';
import { useArt } from './use-art';

interface ArtPickerProps {
  kind: ArtKind;
  value: string | null;
  onChange: (id: string | null) => void;
  /** What readers see while none is chosen. */
  fallback?: Artwork | null;
}

export function ArtPicker({ kind, value, onChange, fallback }: ArtPickerProps) {
  const library = useArt(kind);
  const [isOpen, setOpen] = useState(false);
  const shown = value === null ? fallback : library.data?.find(({ id }) => id === value);
  const noun = kindNames[kind];

  function choose(id: string) {
    onChange(id);
    setOpen(false);
  }

  return (
    <Stack gap="sm">
      {shown && <CroppedArt picture={shown.picture} width={320} aspectRatio={4 / 3} />}
      <Text c="dimmed" size="sm">
        {shown?.credit ?? `No ${noun} is chosen.`}
      </Text>
      <Group gap="sm">
        <Button variant="default" onClick={() => setOpen(true)}>
          Choose a {noun}
        </Button>
        {value !== null && shown && (
          <Button variant="subtle" onClick={() => onChange(null)}>
            Clear
          </Button>
        )}
      </Group>

      <Modal opened={isOpen} onClose={() => setOpen(false)} title={`Choose a ${noun}`} size="60rem">
        <QueryState query={library}>
          {(artworks) => <Choices artworks={artworks} onChoose={choose} />}
        </QueryState>
      </Modal>
    </Stack>
  );
}

function Choices({ artworks, onChoose }: { artworks: Artwork[]; onChoose: (id: string) => void }) {
  const [typed, setTyped] = useState('');
  const found = artworks.filter(({ title, artist, season, subject }) =>
    [title, artist, season, subject].join(' ').toLowerCase().includes(typed.trim().toLowerCase()),
  );

  return (
    <Stack>
      <TextInput
        type="search"
        label="Search by title, artist, season or subject"
        data-autofocus
        value={typed}
        onChange={(event) => setTyped(event.currentTarget.value)}
      />
      {found.length === 0 && (
        <EmptyState title="Nothing found">Add pictures under Art and photos.</EmptyState>
      )}
      <SimpleGrid cols={{ base: 2, sm: 4 }} style={{ alignItems: 'start' }}>
        {found.map((artwork) => (
          <UnstyledButton key={artwork.id} onClick={() => onChoose(artwork.id)}>
            <ArtCard artwork={artwork} />
          </UnstyledButton>
        ))}
      </SimpleGrid>
    </Stack>
  );
}
