export const roleWords = {
  admin: {
    name: 'Admin',
    meaning: 'An admin does all that an editor does, and keeps the staff, contacts and details.',
  },
  editor: {
    name: 'Editor',
    meaning: 'An editor publishes bulletins, keeps events and groups, and sends messages.',
  },
};
