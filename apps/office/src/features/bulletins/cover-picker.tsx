import { Button, Group, Modal, SimpleGrid, Text, UnstyledButton } from '@mantine/core';
import type { Artwork } from '@parish/contract';
import { artForSeason } from '@parish/editing';
import type { Season } from '@parish/liturgy/vocabulary';
import { useState } from 'react';
import { CroppedArt } from '../../ui/cropped-art';
import { EmptyState } from '../../ui/empty-state';
import { QueryState } from '../../ui/query-state';
import classes from './editor.module.css';
import { useCovers } from './queries';

interface CoverPickerProps {
  cover: Artwork | undefined;
  season: Season;
  onPick: (coverArtId: string) => void;
}

export function CoverPicker({ cover, season, onPick }: CoverPickerProps) {
  const library = useCovers();
  const [isOpen, setIsOpen] = useState(false);

  function pick(id: string) {
    onPick(id);
    setIsOpen(false);
  }

  return (
    <Group gap="sm">
      <Button variant="default" onClick={() => setIsOpen(true)}>
        {cover ? 'Change the cover' : 'Choose a cover'}
      </Button>
      {cover && <Text c="dimmed">{cover.title}</Text>}

      <Modal title="Choose a cover" size="60rem" opened={isOpen} onClose={() => setIsOpen(false)}>
        <QueryState query={library}>
          {({ artworks }) => (
            <Gallery artworks={artworks} cover={cover} season={season} onPick={pick} />
          )}
        </QueryState>
      </Modal>
    </Group>
  );
}

function Gallery({ artworks, cover, season, onPick }: CoverPickerProps & { artworks: Artwork[] }) {
  if (artworks.length === 0) {
    return <EmptyState title="The art library is empty">Ask the publisher to load it.</EmptyState>;
  }

  return (
    <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="xs">
      {artForSeason(artworks, season).map((artwork) => (
        <UnstyledButton
          key={artwork.id}
          className={classes.cover}
          aria-pressed={artwork.id === cover?.id}
          onClick={() => onPick(artwork.id)}
        >
          <CroppedArt picture={artwork.picture} width={220} aspectRatio={1} />
          <Text span fw={600} mt={4}>
            {artwork.title}
          </Text>
          <Text span size="sm" c="dimmed">
            {artwork.artist}
          </Text>
          {artwork.season === season && (
            <Text span size="sm" fw={600} c="var(--accent)">
              Suits the season
            </Text>
          )}
        </UnstyledButton>
      ))}
    </SimpleGrid>
  );
}
