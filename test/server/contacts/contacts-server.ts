import { randomUUID } from 'node:crypto';
import { newEmail } from '../accounts/codes';
import { startListsServer } from '../choices/lists-server';

export function newContact(details = {}) {
  return { id: randomUUID(), name: 'Ana Ruiz', email: newEmail(), phone: null, ...details };
}

/** A lists server whose offices also keep their contacts through the API. */
export async function startContactsServer(environment = {}) {
  const server = await startListsServer(environment);

  async function givenOffice() {
    const office = await server.givenOffice();
    const { api, parish } = office;

    return {
      ...office,
      add: (details?) => api.addContact(parish.id, newContact(details)),
      edit: (contact, change) => api.editContact(parish.id, contact.id, { ...contact, ...change }),
      list: async (query?) => (await api.listContacts(parish.id, query)).contacts,
      reach: () => api.getReachHistory(parish.id),
    };
  }

  return { ...server, givenOffice };
}
