// Each writes a date or a wall time as it stands, wherever the browser is.

export const monthName = wallClock({ month: 'long', year: 'numeric' });
export const weekdayName = wallClock({ weekday: 'short' });
export const dayName = wallClock({ weekday: 'long', month: 'long', day: 'numeric' });
export const shortDay = wallClock({ weekday: 'short', month: 'short', day: 'numeric' });
export const shortDate = wallClock({ month: 'short', day: 'numeric' });
export const fullDate = wallClock({ dateStyle: 'full' });
export const clockTime = wallClock({ timeStyle: 'short' });

function wallClock(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });

  return (time: string) => {
    const asUtc = new Date(`${time.slice(0, 10)}T${time.slice(11, 16) || '00:00'}Z`);

    // A date field takes a year of five digits, and the formatter would throw at it.
    return Number.isNaN(asUtc.getTime()) ? time : format.format(asUtc);
  };
}
