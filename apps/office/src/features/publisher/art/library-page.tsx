import { Button, SimpleGrid, UnstyledButton } from '@mantine/core';
import type { ArtKind } from '@parish/contract';
import { Link } from 'react-router';
import { EmptyState } from '../../../ui/empty-state';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { Section } from '../../../ui/section';
import { ArtCard } from './art-card';
import { kindNames } from './kind-names';
import { useArt } from './use-art';

export function LibraryPage() {
  return (
    <Page
      title="Art and photos"
      description="Paintings cover bulletins and go with prayers. Photos go with devotionals."
      wide
      actions={
        <>
          <Button component={Link} to="photos/new" variant="default">
            Add a photo
          </Button>
          <Button component={Link} to="paintings/new">
            Add a painting
          </Button>
        </>
      }
    >
      <Section title="Paintings">
        <Shelf
          kind="art"
          whenEmpty="No parish can publish a bulletin until there is a cover to choose."
        />
      </Section>
      <Section title="Photos">
        <Shelf
          kind="photo"
          whenEmpty="Add one for each season, and every devotional has a picture."
        />
      </Section>
    </Page>
  );
}

function Shelf({ kind, whenEmpty }: { kind: ArtKind; whenEmpty: string }) {
  const library = useArt(kind);
  const plural = `${kindNames[kind]}s`;

  if (library.data?.length === 0)
    return <EmptyState title={`No ${plural} yet`}>{whenEmpty}</EmptyState>;

  return (
    <QueryState query={library}>
      {(artworks) => (
        <SimpleGrid cols={{ base: 2, md: 4, lg: 5 }}>
          {artworks.map((artwork) => (
            <UnstyledButton
              key={artwork.id}
              component={Link}
              to={`${plural}/${encodeURIComponent(artwork.id)}`}
            >
              <ArtCard artwork={artwork} />
            </UnstyledButton>
          ))}
        </SimpleGrid>
      )}
    </QueryState>
  );
}
