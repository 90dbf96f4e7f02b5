export const staff = {
  title: 'Staff Console',
  staffOnly: 'This is for the staff of a parish. Ask your parish’s admin to appoint you.',
  roles: {
    admin: 'You are an admin',
    editor: 'You are an editor',
    leader: 'You are a group leader',
  },
  offline: 'Editing needs a connection. Drafts are kept on this phone.',
  discard: 'Discard',
  discardDraft: 'Discard draft',
  discardTitle: 'Discard this draft?',
  composeDetail: 'To the whole parish or to one group',
  leaderComposeDetail: 'To a group that you lead. The parish’s staff see it too.',
  sentByLeader: 'Sent by {{name}}, group leader',
  sentDetail: 'What is waiting to go, and how the rest went',
  groupsDetail: 'Create, edit and approve requests',
};
