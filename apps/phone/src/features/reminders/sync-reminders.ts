import { localeOf } from '@parish/presentation';
import { hashKey } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Reminder } from '../../device/reminder-schedule';
import { languageOf } from '../../i18n/app-language';
import type { Services } from '../../services';
import { phonesCalendar } from '../liturgy/phones-calendar';
import { isSpent } from './chosen-occurrences';
import { planReminders } from './plan-reminders';
import type { Situation } from './situation';
import { loadedMonths, watchMonths } from './watched-months';

// Lets the screen render first, and debounces a burst of changes.
const debounceMs = 100;

/**
 * Keeps the phone's schedule equal to the plan: at launch, on return, and when anything that the
 * plan depends on changes. Returns a stop function.
 */
export function syncReminders(services: Services) {
  const { device, currentTime, reminderChoices, i18n } = services;
  const months = watchMonths(services, schedule);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRound = Promise.resolve();
  let wasExact: boolean | undefined;

  function schedule() {
    clearTimeout(timer);
    timer = setTimeout(run, debounceMs);
  }

  function run() {
    forgetSpentChoices(services);
    months.update();

    lastRound = lastRound.then(round).catch((error: unknown) => device.reportError(error));
  }

  // An Android alarm stays as exact as it was when set, and is still listed after a forced stop
  // has cancelled it. So all are set afresh at launch, and when that permission changes.
  async function round() {
    const isExact = await device.reminders.isExact();

    await reconcile(services, { afresh: isExact !== wasExact });
    wasExact = isExact;
  }

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') schedule();
  });
  i18n.on('languageChanged', schedule);

  const stops = [
    () => appState.remove(),
    () => i18n.off('languageChanged', schedule),
    () => months.stop(),
    reminderChoices.subscribe(schedule),
    services.favorites.store.subscribe(schedule),
    services.pushPermission.store.subscribe(schedule),
    currentTime.subscribe((now, before) => {
      if (now.today !== before.today) schedule();
    }),
  ];
  schedule();

  return () => {
    for (const stop of stops) stop();
    clearTimeout(timer);
  };
}

async function reconcile(services: Services, { afresh }: { afresh: boolean }) {
  const { device, pushPermission, i18n } = services;
  const { isAllowed } = pushPermission.store.getState();

  const pending = await device.reminders.pending();
  const planned = isAllowed ? planReminders(situationOf(services, pending)) : [];

  // One that is overdue is about to show, and could not be set again.
  const standing = afresh
    ? pending.filter(({ at }) => at <= device.clock.now().getTime())
    : pending;
  const asScheduled = new Set(standing.map((reminder) => hashKey([reminder])));
  const newOrChanged = planned.filter((reminder) => !asScheduled.has(hashKey([reminder])));
  const unwanted = pending.filter(({ id }) => !planned.some((reminder) => reminder.id === id));

  // Removing comes first, so that the phone never holds more than one plan's worth.
  await Promise.all(unwanted.map(({ id }) => device.reminders.remove(id)));
  if (newOrChanged.length === 0) return;

  await device.reminders.openChannel(i18n.t('reminders.title'));
  await Promise.all(newOrChanged.map((reminder) => device.reminders.add(reminder)));
}

function situationOf(services: Services, pending: Reminder[]): Situation {
  const { device, reminderChoices, favorites, i18n } = services;
  const { parishes, selectedId } = favorites.store.getState();
  const language = languageOf(i18n);

  return {
    now: device.clock.now(),
    timeZone: device.locale.timeZone(),
    choices: reminderChoices.getState(),
    favorites: [
      ...parishes.filter(({ id }) => id === selectedId),
      ...parishes.filter(({ id }) => id !== selectedId),
    ],
    calendar: phonesCalendar(device.calendarSource, language),
    months: loadedMonths(services),
    pending,
    t: i18n.t,
    locale: localeOf(language),
  };
}

function forgetSpentChoices({ reminderChoices, currentTime }: Services) {
  const { events } = reminderChoices.getState();
  const kept = events.filter((choice) => !isSpent(choice, currentTime.getState().today));

  if (kept.length < events.length) reminderChoices.setState({ events: kept });
}
