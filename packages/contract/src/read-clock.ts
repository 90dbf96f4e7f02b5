const namedTimes = new Map([
  ['noon', '12:00'],
  ['12noon', '12:00'],
  ['mediodia', '12:00'],
  ['midnight', '00:00'],
  ['12midnight', '00:00'],
  ['medianoche', '00:00'],
]);

const clock = /^(\d{1,2})(?::([0-5]\d))?(?::00)?(?:([ap])m?)?$/;

const byTwentyFourHours = /^(0\d|1[3-9]|2[0-3]):\d\d(:00)?$/;

/** "17:30" or "07:00" shows that a file's "7:00" is in the morning, unless it also has "5:30 PM". */
export function keepsToTwentyFourHours(texts: string[]): boolean {
  return (
    texts.some((text) => byTwentyFourHours.test(text)) && !texts.some((text) => /\d ?p/i.test(text))
  );
}

/** "5:30 PM" gives 17:30. Without AM or PM, an hour that could be either gives nothing. */
export function readClock(text: string, hasTwentyFourHours: boolean): string | undefined {
  const bare = text
    .toLowerCase()
    .replace(/(?<=\d)\.(?=\d)/, ':')
    .replace(/[\s.]/g, '');

  const [, digits, minutes = '00', half] = clock.exec(bare) ?? [];
  if (digits === undefined) return namedTimes.get(bare);

  const hour = hourOf(Number(digits), half, hasTwentyFourHours || byTwentyFourHours.test(text));
  return hour === undefined ? undefined : `${String(hour).padStart(2, '0')}:${minutes}`;
}

function hourOf(hour: number, half: string | undefined, hasTwentyFourHours: boolean) {
  if (hour > 23) return undefined;
  if (hour > 12) return half === 'a' ? undefined : hour;
  if (half) return (hour % 12) + (half === 'p' ? 12 : 0);

  // A bare 9:00 to 12:59 is read as daytime. An earlier hour could be morning or evening.
  return hasTwentyFourHours || hour >= 9 ? hour : undefined;
}
