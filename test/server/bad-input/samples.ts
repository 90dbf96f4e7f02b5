// What a schema cannot tell about a good request. A new route needs a line here only if its
// "accepts a good request" test fails.
import { randomUUID } from 'node:crypto';
import { fishFry, icalendar, sundayMass } from '../../support/icalendar';
import { csv, xlsx } from '../../support/spreadsheets';
import { bold, media, paragraph, picture, wordDocument } from '../../support/word-document';
import { newEmail } from '../accounts/codes';
import { feedUrl, sunday } from './scene';

const leftOut = undefined;
const idOf = (thing) => async (scene) => (await scene[thing]()).id;
const sheetOf = ({ caller, parish }) => caller.api.getDaySheet(parish.id, sunday);
const proofOf = (proof) => ({
  challengeId: async (scene) => (await scene[proof]()).challengeId,
  code: async (scene) => (await scene[proof]()).code,
});

/** By a field's name, or by its whole path. A function is given the scene. */
const usual = {
  'params.id': ({ parish }) => parish.id,
  'querystring.parishIds': ({ parish }) => parish.id,
  'querystring.alsoTo': ({ parish }) => parish.id,
  'body.parishIds.0': ({ parish }) => parish.id,
  parishId: ({ parish }) => parish.id,
  artworkId: idOf('artwork'),
  churchId: idOf('church'),
  contactId: idOf('contact'),
  coverArtId: idOf('artwork'),
  groupId: idOf('group'),
  intentionId: idOf('waitingIntention'),
  keptId: idOf('otherParish'),
  otherId: idOf('otherParish'),
  messageId: idOf('message'),
  draftId: idOf('messageDraft'),
  draftVersion: 0,
  sendAt: `${sunday}T09:00`,
  publishAt: `${sunday}T09:00`,
  'body.flyer.0': idOf('upload'),
  userId: idOf('colleague'),
  imageId: async (scene) => (await scene.artwork()).picture.id,
  imageUrl: async (scene) => (await scene.artwork()).imageUrl,
  bulletinId: idOf('draft'),
  photoId: null,
  cursor: leftOut,
  version: 1,
  start: `${sunday}T09:00`,
  originalStart: `${sunday}T09:00`,
  end: `${sunday}T10:00`,
  after: `${sunday}T09:00:00Z`,
  rrule: 'FREQ=WEEKLY',
  season: '12-01/02-28',
  language: 'en',
  email: newEmail,
  phone: leftOut,
  website: 'https://example.org',
  givingUrl: 'https://example.org',
  livestreamUrl: 'https://example.org',
  sickCallPhone: '217-555-0142',
  'body.photo.id': idOf('upload'),
  'body.region': 'IL',
  postalCode: '62704',
  zip: '62704',
  timezone: 'America/Chicago',
  lat: 39.77,
  lng: -89.68,
  place: leftOut,
  occasion: leftOut,
  citation: 'Jn 1:29-34',
  width: 160,
  dryRun: false,
  titles: leftOut,
  leaveGroups: true,
  removeEvents: true,
  removeMissing: true,
  token: () => `ExponentPushToken[${randomUUID()}]`,
};

const regularTimes = {
  start: '09:00',
  end: '10:00',
  version: async ({ caller, parish }) => (await caller.api.getSchedule(parish.id)).version,
};

/** For the routes whose name holds these words. Later lines win. `file` is the body of an upload. */
const particular = {
  '/art/:id': { 'params.id': idOf('artwork'), season: 'lent' },
  '/bulletins/:id': { 'params.id': idOf('bulletin') },
  'PUT /v1/bulletins/:id': { 'params.id': idOf('draft') },
  'DELETE /v1/bulletins/:id': { 'params.id': idOf('draft') },
  '/bulletins/:id/publish': { 'params.id': idOf('draft'), email: true },
  '/bulletins/:id/copies': { 'params.id': idOf('draft'), email: true },
  '/churches/:id': { 'params.id': idOf('church') },
  '/parishes/:id/claims': { phone: '217-555-0142', 'params.id': idOf('otherParish') },
  '/claims/:id': { 'params.id': idOf('claim') },
  '/parishes/:id/contacts': { phone: '217-555-0142' },
  '/favorites/:id/channels': { email: true },
  'GET /v1/devotionals/:date': { date: '2027-01-03' },
  'PUT /v1/publisher/devotionals': { version: async (scene) => (await scene.devotional()).version },
  '/events/:id': { 'params.id': idOf('event') },
  '/followed-calendars': { url: feedUrl },
  '/followed-calendars/:id': { 'params.id': idOf('feed') },
  '/groups/:id': { 'params.id': idOf('group') },
  '/held-events/:id': { 'params.id': idOf('heldEvent') },
  '/images/:id': { 'params.id': usual.imageId },
  '/images/:imageId': { imageId: idOf('upload') },
  '/free-masses': { from: `${sunday}T00:00` },
  '/waiting-intentions': { eventId: idOf('event') },
  '/occurrences/:originalStart/intention': { 'body.replaces.0': '' },
  '/memberships/:id': { 'params.id': idOf('group'), email: true },
  '/memberships/:id/channels': { 'params.id': idOf('joinedGroup') },
  '/members/:userId/request': { userId: idOf('asker') },
  '/merge': { 'params.id': idOf('otherParish') },
  '/messages/:id': { 'params.id': idOf('message') },
  '/saints/:id': { 'params.id': 'monica_of_hippo', version: 0 },
  'prayers/:id': { 'params.id': idOf('prayer') },
  'POST /v1/publisher/prayers': { id: leftOut },
  // Near the calendar's end, a sheet is short.
  '/devotionals/template': { from: '2040-12-31' },
  '/licensed-text/lacking': { from: '2040-12-31' },
  'PUT /v1/publisher/licensed-text': { replaces: null },
  'POST /v1/auth/sessions': proofOf('signInProof'),
  'POST /v1/me/addresses': proofOf('addressProof'),
  '/delete-account': { address: newEmail, ...proofOf('deletionProof') },
  'PUT /v1/parishes/:id/schedule': regularTimes,
  '/schedule/affected-dates': regularTimes,
  'PUT /v1/parishes/:id/special-days': {
    date: sunday,
    'body.closedDates.0': sunday,
    'body.added.0.id': () => randomUUID(),
    version: async (scene) => {
      await scene.event();

      return (await sheetOf(scene)).version;
    },
    eventId: async (scene) => (await sheetOf(scene)).times[0].occurrence.eventId,
  },
  'PUT /v1/parishes/:id/short-address': { shortName: () => `st${randomUUID()}` },
  '/:shortName': {
    shortName: (scene) => scene.shortName(),
    by: 'email',
    agreesToTexts: 'yes',
    switchesLanguage: () => undefined,
    'body.groupId': () => [],
  },
  '/join/:formId': {
    formId: idOf('joinForm'),
    code: async (scene) => (await scene.joinForm()).code,
    key: async (scene) => (await scene.joinForm()).finish(),
  },
  '/twilio/': { MessageStatus: 'failed', ErrorCode: '21610', Body: 'STOP', OptOutType: 'STOP' },
  '/mail-reports/ses': { Type: 'Notification', Message: '{}' },
  '/mail-reports/postmark': {
    Type: 'HardBounce',
    Email: ({ caller }) => caller.email,
    reference: idOf('message'),
    BouncedAt: `${sunday}T09:00:00Z`,
    DeliveredAt: leftOut,
  },
  '/m/': { 'params.id': (scene) => scene.messageToken() },
  '/choices/': {
    userId: ({ caller }) => caller.id,
    signature: (scene) => scene.choicesSignature(),
  },
  '/unsubscribe/': { userId: ({ caller }) => caller.id, signature: (scene) => scene.signature() },

  'POST /v1/parishes/:id/images': { file: (scene) => scene.photo() },
  'POST /v1/parishes/:id/flyers': { file: (scene) => scene.photo() },
  'POST /v1/publisher/images': { file: (scene) => scene.photo() },
  '/events/import': { file: icalendar(sundayMass, fishFry) },
  '/schedule/import': { file: 'Sat 4pm; Sun 8, 10:30 (Spanish)' },
  '/contacts/import': {
    file: () => xlsx([['Email'], [newEmail()]]),
    corrections: JSON.stringify([{ index: 0, readAs: 'email' }]),
    ask: false,
  },
  'POST /v1/parishes/import': {
    file: csv('Name,Street,City,State,ZIP', 'St. Ann,1 Elm Street,Springfield,IL,62704'),
  },
  '/times/import': { file: ({ parish }) => csv('Parish ID,Day,Time', `${parish.id},Sun,9:00 AM`) },
  '/devotionals/import': {
    file: csv('Date,Scripture,Citation,Reflection', `${sunday},Be still.,Ps 46:11,Rest.`),
  },
  '/licensed-text/import': {
    file: csv('citation,language,text,translation,copyright', 'Mt 3:13-17,en,Words,Ours,© Us'),
  },
  '/bulletins/import': {
    file: async (scene) =>
      wordDocument(
        [bold('Parish news'), paragraph('All are welcome.'), picture('hall.jpeg')],
        [media('hall.jpeg', await scene.photo())],
      ),
  },
};

export function samplesFor(route) {
  const matching = Object.keys(particular).filter((words) => route.name.includes(words));

  return Object.assign({}, usual, ...matching.map((words) => particular[words]));
}
