export const privacyPath = '/privacy';
export const termsPath = '/terms';

export function parishPagePath(id: string): string {
  return `/parishes/${encodeURIComponent(id)}`;
}

/** The one page that another site may frame. */
export function embeddedTimesPath(id: string): string {
  return `/embed/parishes/${encodeURIComponent(id)}`;
}

export function bulletinPagePath(id: string): string {
  return `/bulletins/${encodeURIComponent(id)}`;
}

export const messageLinkTokenLength = 12;

/** Short, since it counts towards a text's length. */
export function messageLinkPath(token: string): string {
  return `/m/${token}`;
}

/** Outside the paths that the app claims, so that a link to it reaches a calendar. */
export function parishFeedPath(id: string): string {
  return `/v1/parishes/${encodeURIComponent(id)}/calendar.ics`;
}

/** Given an `https` address, Apple's Calendar would copy the events once instead of subscribing. */
export function appleCalendarLink(feedUrl: string): string {
  return feedUrl.replace(/^https?:/, 'webcal:');
}

export function googleCalendarLink(feedUrl: string): string {
  const feed = encodeURIComponent(appleCalendarLink(feedUrl));

  return `https://calendar.google.com/calendar/render?cid=${feed}`;
}
