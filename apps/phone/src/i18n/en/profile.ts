export const profile = {
  title: 'Profile',
  guest: 'Sign in to join groups and get your parish’s messages.',
  contact: 'How to reach you',
  notAdded: 'Not added',
  verified: 'Verified',
  name: {
    label: 'Your name',
    hint: 'As your parish knows you',
    save: 'Save name',
    saved: 'Name saved',
    unsaved: 'Leave without saving your name?',
    discard: 'Discard',
  },
  email: {
    title: 'Email',
    why: 'Add an email address to sign in with it and to get messages by email.',
    remove: 'Remove this email',
  },
  phone: {
    title: 'Phone',
    why: 'Add a mobile number to sign in with it. Parishes text you only if you turn that on.',
    remove: 'Remove this number',
  },
  changeAddress: 'To change it, enter the new one. This one stays until the new one is verified.',
  changeEffects: {
    member: 'If you change or remove it, your other devices will be signed out.',
    staff:
      'If you change or remove it, your other devices will be signed out, and your parish’s admins will see the address that takes its place.',
  },
  removeAddress: {
    question: 'Remove {{address}}?',
    detail: 'You will no longer sign in with it or get messages there.',
  },
  fold: {
    question: 'Combine your two accounts?',
    detail:
      'You once signed in with this, which made a second account. Its favorites, stars and groups will move into this one, and it will be closed.',
    confirm: 'Combine',
  },
  favorites: 'Favorite parishes',
  edit: 'Edit',
  moveUp: 'Move {{name}} up',
  moveDown: 'Move {{name}} down',
  remove: 'Remove',
  removeNamed: 'Remove {{name}}',
  language: { title: 'Language', ofPhone: 'Same as the phone' },
  delivery: {
    title: 'Parish messages',
    detail:
      'Messages to the whole parish are always in your inbox. Choose how else they reach you.',
    guest: 'Sign in to get this parish’s messages.',
    parish: 'Times and contact details',
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    detail:
      'Your favorites, groups and messages leave this phone. They stay in your account. Any unsent drafts are erased.',
    unsent:
      'Your latest changes to favorites or stars have not reached your account yet. They would be lost, with any unsent drafts.',
  },
  signOutElsewhere: {
    action: 'Sign out everywhere else',
    question: 'Sign out everywhere else?',
    detail:
      'Every other phone and computer is signed out of your account, and gets no more of its notifications. You stay signed in here.',
    done: 'Signed out everywhere else',
  },
  delete: {
    action: 'Delete my account',
    question: 'Delete your account?',
    detail:
      'Your name, email, phone, favorites, stars, groups and inbox are erased at once. Anything you wrote as staff stays, under the parish’s name. This cannot be undone.',
    confirm: 'Delete',
    done: 'Account deleted',
  },
  onlyAdmin: {
    title: 'You are the only admin',
    detail:
      'Deleting your account would leave no admin at:\n\n{{parishes}}\n\nFirst appoint another admin, under Staff in the web office. Afterwards, only the app’s publisher can.',
    confirm: 'Continue anyway',
  },
  privacy: 'Privacy',
  privacyDetail: 'What is stored about you, and who sees it',
};
