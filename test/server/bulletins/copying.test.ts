import { recordCutouts } from '@parish/server/features/bulletins/editions/cutouts';
import { describe, expect, test } from 'vitest';
import { startMessagingServer } from '../messages/messaging-server';

const { url, context, given, guest, worker, emailsTo } = await startMessagingServer();

const editionsOf = async (api, parish) => (await api.listStaffBulletins(parish.id)).bulletins;

/** Her edition has a PDF's page, with a photo that was cut from it. */
async function givenSecretaryOfTwo() {
  const [home, other] = [await given.parish(), await given.parish()];
  const { id: userId, api } = await given.staff(home, 'editor');
  const grant = { userId, parishId: other.id, role: 'editor' };
  await context.db.insertInto('grants').values(grant).execute();

  const [photo, page] = [await given.upload(home), await given.upload(home)];
  const original = await given.draftBulletin(home, {
    title: 'Epiphany',
    blocks: [
      { type: 'image', imageUrl: photo.url, page: 1 },
      { type: 'paragraph', text: 'Welcome.', page: 1 },
    ],
    pages: [{ number: 1, imageUrl: page.url, shownAs: 'text', setAside: [] }],
  });
  await recordCutouts(context.db, original);

  async function copy(fields = {}) {
    const { copies } = await api.copyBulletin(original.id, { parishIds: [other.id], ...fields });

    return { ...copies[0], ...(await api.getStaffBulletin(other.id, copies[0].id)) };
  }

  const retitle = (edition, title) => api.saveBulletin(edition.id, { ...edition, title });

  return { home, other, api, photo, original, copy, retitle };
}

test('a copy is a draft of the other parish', async () => {
  const { other, original, copy } = await givenSecretaryOfTwo();

  expect(await copy()).toMatchObject({
    parishId: other.id,
    status: 'draft',
    title: 'Epiphany',
    coverArtId: original.coverArtId,
    blocks: [{ type: 'image' }, { text: 'Welcome.', page: 1 }],
  });
});

test('a parish where she has no grant is not permitted, and no parish gets a copy', async () => {
  const { other, api, copy } = await givenSecretaryOfTwo();
  const parishIds = [other.id, (await given.parish()).id];

  await expect(copy({ parishIds })).rejects.toMatchObject({ message: 'Not permitted' });

  expect(await editionsOf(api, other)).toEqual([]);
});

test('nobody copies a colleague’s changes unseen', async () => {
  const { original, copy, retitle } = await givenSecretaryOfTwo();
  await retitle(original, 'Half written');

  await expect(copy({ version: 1 })).rejects.toMatchObject({ code: 'edited_meanwhile' });
});

test('a copy can be given a time to be published', async () => {
  const { copy } = await givenSecretaryOfTwo();
  const publishing = { publishAt: '2027-01-09T16:00', email: true };

  expect((await copy({ publishing })).schedule).toEqual(publishing);
});

describe('its pictures', () => {
  test('they still load once the first parish has taken its own down', async () => {
    const { home, api, photo, copy } = await givenSecretaryOfTwo();
    const { blocks, pages } = await copy();

    await api.takeDownPicture(home.id, photo.id);

    expect((await fetch(url + blocks[0].imageUrl)).status).toBe(200);
    expect((await fetch(url + pages[0].imageUrl)).status).toBe(200);
  });

  test('taking a copy’s photo down takes the page that it is on too', async () => {
    const { other, api, copy } = await givenSecretaryOfTwo();
    const { blocks, pages } = await copy();

    await api.takeDownPicture(other.id, blocks[0].picture.id);

    expect((await fetch(url + pages[0].imageUrl)).status).toBe(404);
  });

  test('library art stays the library’s', async () => {
    const { api, original, copy } = await givenSecretaryOfTwo();
    const blocks = [{ type: 'image', imageUrl: (await given.artwork()).imageUrl }];
    await api.saveBulletin(original.id, { ...original, blocks });

    expect((await copy()).blocks).toMatchObject(blocks);
  });
});

describe('copying again', () => {
  test('two requests at once publish one copy, and email it once', async () => {
    const { other, copy } = await givenSecretaryOfTwo();
    const member = await given.member(other);
    const publishing = { email: true };

    await Promise.all([copy({ publishing }), copy({ publishing })]);
    await worker.finish();

    expect((await guest.listBulletins(other.id)).bulletins).toHaveLength(1);
    expect(emailsTo(member.email)).toHaveLength(1);
  });

  test('a correction reaches a copy that nobody has edited', async () => {
    const { other, api, original, copy, retitle } = await givenSecretaryOfTwo();
    await copy({ publishing: {} });
    await retitle(original, 'Three Kings');

    await copy({ publishing: {} });

    expect(await editionsOf(api, other)).toMatchObject([{ title: 'Three Kings' }]);
  });

  test('a copy that has been edited is left alone', async () => {
    const { copy, retitle } = await givenSecretaryOfTwo();
    await retitle(await copy(), 'Our own');

    expect(await copy({ publishing: {} })).toMatchObject({
      wasLeftAlone: true,
      title: 'Our own',
      status: 'draft',
    });
  });

  test('copying as a draft leaves a published copy alone', async () => {
    const { original, copy, retitle } = await givenSecretaryOfTwo();
    await copy({ publishing: {} });
    await retitle(original, 'Half written');

    expect(await copy()).toMatchObject({ wasLeftAlone: true, title: 'Epiphany' });
  });

  test('a copy that is copied to its own parish is left alone', async () => {
    const { other, api, copy } = await givenSecretaryOfTwo();
    const { id } = await copy({ publishing: {} });

    const { copies } = await api.copyBulletin(id, { parishIds: [other.id], publishing: {} });

    expect(copies).toMatchObject([{ id, wasLeftAlone: true }]);
  });

  test('copying a copy back gives the first parish no second edition', async () => {
    const { home, api, original, copy } = await givenSecretaryOfTwo();

    await api.copyBulletin((await copy()).id, { parishIds: [home.id] });

    expect(await editionsOf(api, home)).toMatchObject([{ id: original.id }]);
  });
});
