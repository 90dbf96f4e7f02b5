import { csv } from '../../support/spreadsheets';

export const header = 'ID,Name,Street,City,State,ZIP,Latitude,Longitude';

/** What the tests of a directory's import do as its publisher. */
export function directoryOf(api) {
  return {
    send: (...rows) => api.importDirectory(csv(header, ...rows)),

    allParishes: async () => {
      const { parishes } = await api.listDirectory();
      return Promise.all(parishes.map(({ id }) => api.getParishDetails(id)));
    },
  };
}
