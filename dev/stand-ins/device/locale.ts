export function createStandInLocale(initialTags: string[], timeZone: string) {
  let languageTags = initialTags;

  return {
    languageTags: () => languageTags,
    timeZone: () => timeZone,

    setLanguageTags(tags: string[]) {
      languageTags = tags;
    },
  };
}
