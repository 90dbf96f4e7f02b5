// What Android's and iOS's own HTTP libraries call themselves.
const phoneLibraries = /okhttp|CFNetwork/;

/**
 * The default of `begunEarlier`. The 0.1.0 app joins the months that it fetches, so it would list
 * twice what runs across a month's end. It is known by being an app that leaves the parameter out.
 */
export function wantsBegunEarlier(userAgent = ''): boolean {
  return !phoneLibraries.test(userAgent);
}
