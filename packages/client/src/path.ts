/** A template for paths, in which an id stays one segment whatever it holds. */
export function path(fixed: TemplateStringsArray, ...ids: string[]): string {
  return String.raw(fixed, ...ids.map(encodeURIComponent));
}
