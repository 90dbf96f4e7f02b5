export const later = {
  date: 'Date',
  time: 'Time',
  parishClock: 'By the parish’s clock, which now shows {{time}}',
};

export const messageDrafts = {
  listTitle: 'Drafts and scheduled',
  sentHeading: 'Sent',
  edit: 'Edit message',
  untitled: 'No title yet',
  andMore: '{{audience}} and {{more}} more',
  draft: 'Draft',
  onlyHere: 'Unsaved changes to a draft that was sent or deleted',
  scheduledFor: 'Scheduled: {{when}}',
  goesAsSaved: 'If you change it, preview and schedule it again.',
  didNotGo: 'Did not go: {{when}}',
  sendLater: 'Send later',
  schedule: 'Schedule: {{when}}',
  save: 'Save draft',
  cancelSending: 'Cancel sending',
  delete: 'Delete message',
  deleteTitle: 'Delete this message?',
  deleteDetail: 'It will go to nobody, and your colleagues will no longer see it.',
  sendInDoubt:
    'No answer came, but the message may have gone through. Check your signal and try again: nobody gets it twice.',
  sendTest: 'Send me a test',
  testSent: 'A test went to you alone: {{channels}}.',
  testFailed: 'The test could not go by: {{channels}}.',
  testUnreachable: 'Your account has no address or phone that a test can reach.',
  aColleague: 'A colleague',
  clashed:
    '{{name}} changed this message while you had it open. Your changes are kept, with theirs added. Check the message, then try again.',
  theirWords: 'Where you both wrote, they had:',
  surprises: {
    sentOtherwise:
      'This message went out before your last changes. Press Send again to send this version as a second message.',
    alreadySent: 'This message has already gone out. What is here is now a new message.',
    gone: 'A colleague has deleted this draft. What is here is now a new message.',
  },
  finished: {
    sent: 'Message sent',
    scheduled: 'Message scheduled',
    saved: 'Draft saved',
    cancelled: 'It will not be sent, and is a draft again',
    deleted: 'Message deleted',
  },
};
