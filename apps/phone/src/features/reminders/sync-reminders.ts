import { reminderDatesOf } from '@parish/liturgy/novenas';
import { AppState } from 'react-native';
import type { Services } from '../../services';
import { fetchNeededQueries, watchNeededQueries } from './needed-queries';
import { reconcile } from './reconcile';
import { refreshWithoutScreens } from './refresh-without-screens';

// Lets the screen render first, and debounces a burst of changes.
const debounceMs = 100;

/**
 * Keeps the phone's schedule equal to the plan: at launch, on return, in the background, and when
 * anything that the plan depends on changes. Returns a stop function.
 */
export function syncReminders(services: Services) {
  const { device, currentTime, reminderChoices, i18n } = services;
  const queries = watchNeededQueries(services, schedule);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRound = Promise.resolve();
  let wasExact: boolean | undefined;

  function schedule() {
    clearTimeout(timer);
    timer = setTimeout(run, debounceMs);
  }

  function run() {
    queries.update();

    lastRound = lastRound.then(round).catch((error: unknown) => device.reportError(error));
  }

  // An Android alarm stays as exact as it was when set, and is still listed after a forced stop
  // has cancelled it. So all are set afresh at launch, and when that permission changes.
  async function round() {
    const isExact = await device.reminders.isExact();

    await reconcile(services, { afresh: isExact !== wasExact });
    wasExact = isExact;

    await device.backgroundTask.setEnabled(wantsReminders(services));
  }

  // While the app is in memory the task uses its queries, so that its screens learn the same times.
  device.backgroundTask.define(async () => {
    await fetchNeededQueries(services);
    run();
    await lastRound;
  });

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') schedule();
  });
  i18n.on('languageChanged', schedule);

  const stops = [
    () => appState.remove(),
    () => i18n.off('languageChanged', schedule),
    () => queries.stop(),
    () => device.backgroundTask.define(() => refreshWithoutScreens(device)),
    reminderChoices.subscribe(schedule),
    services.novenas.store.subscribe(schedule),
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

function wantsReminders({ reminderChoices, novenas, currentTime, pushPermission }: Services) {
  const { holyDays, readings, events } = reminderChoices.getState();
  const { today } = currentTime.getState();
  const { begun } = novenas.store.getState();
  const hasNovena = begun.some(
    (novena) => novena.reminderTime !== null && reminderDatesOf(novena, today).length > 0,
  );

  return (
    pushPermission.store.getState().isAllowed &&
    (holyDays || readings || hasNovena || events.length > 0)
  );
}
