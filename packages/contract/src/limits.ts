export const limits = {
  favoriteParishes: 10,
  searchMinLength: 2,
  searchMaxLength: 100,
  searchResults: 25,
  eventRangeDays: 400,
  readingsRangeDays: 31,
  nameLength: 100,
  titleLength: 150,
  descriptionLength: 1_000,
  messageLength: 1_600,
} as const;
