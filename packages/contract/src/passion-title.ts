const passionTitle =
  /lord.?s passion|passion of (the|our) lord|(friday|passion) (liturgy|service)|veneration|pasi[oó]n del se[nñ]or|oficios/i;

/** Good Friday's liturgy is no Mass, so only its title tells it from that day's fish fry. */
export function isPassionTitle(title: string): boolean {
  return passionTitle.test(title);
}
