export const staffReports = {
  progress: {
    held: 'Held for your answer',
    waiting: 'Waiting for the provider',
    sending: 'Sending',
    stopped: 'Stopped',
    sent: 'Sent',
    missedSome: 'Sent, but it missed some',
    missedMost: 'Mostly not sent',
    missedAll: 'Not sent',
  },
  sent_one: '{{count, number}} copy sent',
  sent_other: '{{count, number}} copies sent',
  toGo: '{{total, number}} to go',
  missed: '{{total, number}} missed',
  heldFor: {
    late: 'It could not go out in time, and may be out of date. Is it still worth sending?',
    dead_addresses:
      'Many of the addresses so far do not exist. Mailing an old list can put your later messages in people’s spam folders.',
  },
  waitingFor: {
    push: 'Notifications will go by themselves once their provider takes them again.',
    email: 'Emails will go by themselves once the email provider takes them again.',
    sms: 'Texts will go by themselves once the text provider takes them again.',
  },
  alsoTo: 'Also to: {{names}}',
  seeOffice: 'The web office shows whom it missed and why.',
  stop: 'Stop',
  stopQuestion: 'Stop this message?',
  drop: 'Drop it',
  dropQuestion: 'Drop this message?',
  stopsHere: 'No more copies will go, and it cannot be started again. It stays in the app’s inbox.',
  stopsEverywhere:
    'No more copies will go, here or at the other parishes that you work for. It cannot be started again, and stays in the app’s inbox.',
  sendNoMore: 'Send no more',
  release: 'Send to the rest',
  allowance: {
    too_many_contacts:
      'This cannot be sent. {{parish}} may email {{allowed, number}} different people in {{days}} days.',
    no_texts:
      '{{parish}} has used its allowance of texts, so this goes only by email and to the app.',
    last_texts: 'Everyone gets this one, but the next message from {{parish}} may not go by text.',
  },
  askPublisher: 'Ask the publisher to raise the allowance.',
  askNamedPublisher: 'Ask the publisher ({{publisher}}) to raise the allowance.',
};
