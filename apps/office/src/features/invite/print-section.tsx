import { Button, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { createPortal, flushSync } from 'react-dom';
import { Section } from '../../ui/section';
import { Card, type CardProps } from './card';
import classes from './sheet.module.css';

type SheetKind = 'cards' | 'poster';

export function PrintSection(card: CardProps) {
  const [printed, setPrinted] = useState<SheetKind>('cards');

  function print(kind: SheetKind) {
    // The browser prints the page as it stands at the call.
    flushSync(() => setPrinted(kind));
    window.print();
  }

  return (
    <Section title="To print">
      <Text>Both fit US Letter paper, and need only black ink. Cut the cards along the marks.</Text>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xl" maw="46rem">
        <Stack gap="sm">
          <Sheet kind="cards" {...card} />
          <Button onClick={() => print('cards')}>Print pew cards</Button>
        </Stack>
        <Stack gap="sm">
          <Sheet kind="poster" {...card} />
          <Button onClick={() => print('poster')}>Print the poster</Button>
        </Stack>
      </SimpleGrid>

      {createPortal(
        <div className={classes.printed}>
          <Sheet kind={printed} {...card} />
        </div>,
        document.body,
      )}
    </Section>
  );
}

function Sheet({ kind, ...card }: CardProps & { kind: SheetKind }) {
  if (kind === 'poster') {
    return (
      <div role="img" aria-label="The poster" className={classes.sheet}>
        <Card {...card} />
      </div>
    );
  }

  return (
    <div role="img" aria-label="Four pew cards" className={classes.sheet} data-quartered>
      <Card {...card} />
      <Card {...card} />
      <Card {...card} />
      <Card {...card} />
      <svg viewBox="0 0 850 1100" className={classes.cutMarks}>
        <path d="M425 0v60M425 530v40M425 1040v60M0 550h60M405 550h40M790 550h60" />
      </svg>
    </div>
  );
}
