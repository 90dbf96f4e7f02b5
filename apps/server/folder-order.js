/** Within each list, a folder may import only those before it. Lint checks this. */
export const serverFolders = {
  'src/features/bulletins': ['editions', 'word-import'],
  'src/features/directory': ['import', 'duplicates', 'claims', 'overview'],
};
