export const wearerAlert = {
  countdown: {
    titles: {fall: 'Fall detected', sos: 'Getting help', test: 'Test alert'},
    recipients_one: 'Your guardian will be alerted in',
    recipients_other: 'Your {{count}} guardians will be alerted in',
    unknownRecipients: 'Your guardians will be alerted in',
    noGuardian: 'You have no guardian, so nobody will be alerted.',
    offline: 'No connection. The alert may not get through.',
    seconds_one: 'second',
    seconds_other: 'seconds',
    announcement_one: '{{count}} second left to cancel.',
    announcement_other: '{{count}} seconds left to cancel.',
  },
  cancel: {
    label: "I'm OK – cancel",
    question: 'Cancel the alert?',
    explanation: 'Do this only if you do not need help.',
    confirm: 'Yes, I am OK',
  },
  stages: {
    countdown: {
      title: 'About to send',
      message: 'Your guardians will be alerted in a moment.',
    },
    sending: {
      title: 'Sending the alert',
      title_test: 'Sending the test',
      message: 'This takes a moment.',
    },
    unconfirmed: {
      title: 'Not sent yet',
      message:
        'There is no connection. Vestline keeps trying. Call or send an SMS now.',
      message_test:
        'There is no connection. The test will be sent when it returns.',
    },
    sent: {
      title: 'Alert sent',
      title_test: 'Test sent',
      message: 'Waiting for a guardian to answer.',
    },
    noGuardian: {
      title: 'Nobody was alerted',
      message: 'You have no guardian. Call for help now.',
      message_test: 'You have no guardian to send the test to.',
    },
    unanswered: {
      title: 'Nobody has answered yet',
      message: 'Vestline keeps alerting your guardians. Call for help now.',
      message_test: 'Ask your guardians whether the test reached them.',
    },
    acknowledged: {
      title: 'Help is on the way',
      title_test: 'The test worked',
      message: 'Acknowledged by {{names}}',
    },
    cancelling: {
      title: 'Cancelling the alert',
      message: 'Until this is confirmed, your guardians may still be alerted.',
    },
    cancelled: {
      title: 'Alert cancelled',
      message: 'Nobody was alerted.',
    },
    resolving: {
      title: 'Closing the alert',
      title_test: 'Ending the test',
      message: 'Your guardians will be told as soon as this phone is online.',
    },
    resolved: {
      title: 'Alert resolved',
      title_test: 'Test ended',
      message: 'The alert is closed for you and your guardians.',
      message_test: 'You can send another from My network at any time.',
    },
  },
  guardians: 'Your guardians',
  delivery: {
    sending: 'Sending',
    delivered: 'Delivered',
    acknowledged: 'Acknowledged',
  },
  callGuardian: 'Call {{name}}',
  sms: {
    label: 'Send an SMS',
    fall: 'Vestline: {{name}} fell and needs help. Time: {{time}}. Location: {{location}}',
    sos: 'Vestline: {{name}} needs help. Time: {{time}}. Location: {{location}}',
    test: 'Vestline: this is only a test from {{name}}.',
    unknownName: 'the sender',
    unknownLocation: 'unavailable',
    failed: 'This device cannot send an SMS. Call for help instead.',
  },
};
