import { chooseFile } from '../support/by-keyboard';
import { expect, seriousFindings, test } from '../support/office-test';

const pages = [
  { path: 'devotionals/2028-08-06', shows: 'Save devotional' },
  { path: 'saints', shows: 'Next kept' },
  { path: 'saints/monica_of_hippo', shows: 'Save text' },
  { path: 'prayers', shows: 'Act of Hope' },
  { path: 'prayers/act-of-hope/es', shows: 'In English' },
  { path: 'art', shows: 'Fra Angelico' },
  { path: 'lectionary', shows: 'Text is lacking' },
  { path: 'lectionary/2028-01-10', shows: 'Lacking' },
  { path: 'parishes', shows: 'Closed' },
  { path: 'parishes/:parish', shows: 'Add the street' },
];

const imports = [
  {
    path: 'devotionals/import',
    file: 'Date,Scripture,Citation,Reflection\n2/3/2033,Be still.,Ps 46:11,Rest.',
  },
  { path: 'parishes/import', file: 'Name,City,State,ZIP\nSt. Ita,Waco,TX,76701\nSt. Odo,,TX,' },
  {
    path: 'lectionary/import',
    file: 'Citation;Language;Text;Translation;Copyright\nJn 1:1-18;es;Palabras;Prueba;© Prueba',
  },
];

test.describe('axe finds nothing serious in', () => {
  for (const { path, shows } of pages) {
    test(path, async ({ given, signedInPage }) => {
      const publisher = await given.publisher();
      const parish = await given.parish({ name: 'All Saints', street: '' });
      await publisher.api.setParishClosed(parish.id, true);
      await given.artwork();

      const page = await signedInPage(
        publisher,
        `/publisher/${path.replace(':parish', parish.id)}`,
      );
      await page.getByText(shows).first().waitFor();

      expect(await seriousFindings(page)).toEqual([]);
    });
  }

  for (const { path, file } of imports) {
    test(`the report of ${path}`, async ({ given, signedInPage }) => {
      const page = await signedInPage(await given.publisher(), `/publisher/${path}`);

      await chooseFile(page, 'rows.csv', file);
      await page.getByRole('button', { name: 'Import', exact: true }).click();
      await page.getByText('Imported rows.csv').waitFor();

      expect(await seriousFindings(page)).toEqual([]);
    });
  }

  test('a planner with a written day and a warning', async ({ given, page, signedInPage }) => {
    await given.devotional('2028-02-02');
    await page.clock.setFixedTime('2028-02-02T12:00');

    await signedInPage(await given.publisher(), '/publisher/devotionals');
    await page.getByRole('alert').waitFor();
    await page.getByRole('table').waitFor();

    expect(await seriousFindings(page)).toEqual([]);
  });

  test('a painting with a mistake', async ({ given, signedInPage }) => {
    const { id } = await given.artwork();
    const page = await signedInPage(await given.publisher(), `/publisher/art/paintings/${id}`);

    await page.getByLabel('Credit').clear();
    await page.getByRole('button', { name: 'Save painting' }).click();
    await page.getByText('Credit must not be empty').waitFor();

    expect(await seriousFindings(page)).toEqual([]);
  });
});
