export const staff = {
  title: 'Staff Console',
  staffOnly: 'This is for the staff of a parish. Ask your parish’s admin to appoint you.',
  roles: { admin: 'You are an admin', editor: 'You are an editor' },
  offline: 'Editing needs a connection. Drafts are kept on this phone.',
  discard: 'Discard',
  discardDraft: 'Discard draft',
  discardTitle: 'Discard this draft?',
  composeDetail: 'To the whole parish or to one group',
  sentDetail: 'How many were delivered and read',
  groupsDetail: 'Create, edit and approve requests',
};
