export const guardianAlert = {
  respond: 'Tap to respond',
  otherAlerts_one: 'And {{count}} more alert',
  otherAlerts_other: 'And {{count}} more alerts',
  testNotice: 'This is only a test. Nobody needs help.',
  harness: 'Every minute counts. Call {{number}} now.',
  harnessWithHeight:
    'The vest measured a drop of {{height}} m. Every minute counts. Call {{number}} now.',
  noPosition: 'It will appear here if their phone finds it.',
  responders: 'Who is responding',
  pastResponders: 'Who responded',
  noResponse: 'Nobody has responded yet',
  acknowledge: 'Acknowledge',
  acknowledgeCaption: 'I am getting help to them',
  testCaption: 'The test reached me',
  acknowledged:
    'You have said that you are getting help. Resolve the alert once they are safe.',
  openWearer: 'More about {{name}}',
  outcomes: {
    helped: 'All clear: help has arrived',
    false_alarm: 'All clear: it was a false alarm',
    unknown: 'This alert is closed',
    test: 'The test has ended',
  },
  resolved: 'Resolved · {{time}}',
  resolvedBy: 'Resolved by {{name}} · {{time}}',
};
