export const limits = {
  favoriteParishes: 10,
  searchMinLength: 2,
  searchMaxLength: 100,
  searchResults: 25,
  eventRangeDays: 400,
  readingsRangeDays: 31,
} as const;
