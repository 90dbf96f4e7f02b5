import { Anchor, Button, Table, Tabs } from '@mantine/core';
import type { EditablePrayer } from '@parish/contract';
import { languages, type Language } from '@parish/liturgy/vocabulary';
import { Link } from 'react-router';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { languageNames } from '../language-names';
import { RemovedPrayers, RestoreButton } from './removed-prayers';
import { usePrayers, type Library } from './use-prayers';

export function PrayersPage() {
  return (
    <Page
      title="Prayers"
      description="The library that everyone prays from, in English and Spanish."
      actions={
        <Button component={Link} to="new">
          Add a prayer
        </Button>
      }
    >
      <QueryState query={usePrayers()}>
        {(library) => (
          <Tabs defaultValue="present" keepMounted={false}>
            <Tabs.List mb="md">
              <Tabs.Tab value="present">In the app</Tabs.Tab>
              <Tabs.Tab value="removed">Removed ({library.removed.length})</Tabs.Tab>
            </Tabs.List>
            <Tabs.Panel value="present">
              <PrayerTable library={library} />
            </Tabs.Panel>
            <Tabs.Panel value="removed">
              <RemovedPrayers prayers={library.removed} />
            </Tabs.Panel>
          </Tabs>
        )}
      </QueryState>
    </Page>
  );
}

function PrayerTable({ library }: { library: Library }) {
  const spanishOnly = library.es.filter((prayer) => !library.en.some(({ id }) => id === prayer.id));

  return (
    <Table layout="fixed">
      <Table.Thead>
        <Table.Tr>
          {languages.map((language) => (
            <Table.Th key={language}>{languageNames[language]}</Table.Th>
          ))}
          <Table.Th>Painting</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {[...library.en, ...spanishOnly].map((prayer) => (
          <Table.Tr key={prayer.id}>
            {languages.map((language) => (
              <Table.Td key={language}>
                <PrayerLink prayer={prayer} language={language} library={library} />
              </Table.Td>
            ))}
            <Table.Td c="dimmed">{prayer.artwork?.title ?? 'None'}</Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

function PrayerLink({
  prayer,
  language,
  library,
}: {
  prayer: EditablePrayer;
  language: Language;
  library: Library;
}) {
  const to = `${prayer.id}/${language}`;
  const version = library[language].find(({ id }) => id === prayer.id);

  if (version)
    return (
      <Anchor component={Link} to={to} lang={language} underline="hover">
        {version.title}
      </Anchor>
    );

  const removed = library.removed.find(
    (each) => each.id === prayer.id && each.language === language,
  );
  if (removed) return <RestoreButton prayer={removed} />;

  return (
    <Anchor component={Link} to={to} c="dimmed" aria-label={`Add a translation of ${prayer.title}`}>
      Add a translation
    </Anchor>
  );
}
