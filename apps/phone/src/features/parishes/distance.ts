const kmInMile = 1.609344;

/** Tenths matter only for what is close by. */
export function milesOf(km: number) {
  const miles = km / kmInMile;

  return miles.toFixed(miles < 10 ? 1 : 0);
}
