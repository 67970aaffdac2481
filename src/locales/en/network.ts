export const network = {
  title: 'My network',
  code: 'Your code',
  copy: 'Copy',
  copied: 'Code copied',
  share: 'Share',
  invitation:
    'Please be my guardian on Vestline, so that you are alerted if I fall. Create a guardian account in the app and enter my code: {{code}}',
  regenerate: {
    label: 'Regenerate code',
    question: 'Make a new code?',
    explanation:
      'Your current code will stop working. Your guardians stay as they are.',
    confirm: 'Yes, make a new code',
    done: 'You have a new code',
  },
  requests: 'Waiting for you',
  approve: 'Approve',
  decline: 'Decline',
  guardians: 'Guardians ({{activeCount}} of {{maxCount}})',
  canSeeLocation: 'Can see location',
  canSeeActivity: 'Can see activity',
  reachability: {app: 'Alerts on', email: 'E-mail only', none: 'Not reachable'},
  reachabilityAdvice:
    'Their phone would not sound right now. Ask them to open Vestline.',
  empty: {
    title: 'No guardians yet',
    message:
      'Give your code to someone you trust. They enter it in Vestline, and you approve them here.',
  },
  limit: {
    title: 'You have reached the limit of {{maxCount}} guardians',
    message: 'To approve someone else, remove a guardian first.',
  },
  sharingOff: {
    title: 'Location sharing is off',
    message:
      'Until you turn it on, guardians see your location only during an alert.',
    open: 'Open location sharing',
  },
  remove: {
    label: 'Remove guardian',
    question: 'Remove {{name}}?',
    explanation:
      'They will no longer be alerted if you fall, or see anything about you.',
    confirm: 'Yes, remove',
  },
  test: {
    introduction: 'Find out who an alert would reach right now.',
    label: 'Send a test alert',
    question: 'Send a test now?',
    explanation:
      'Your guardians’ phones will sound the alarm. They will see that it is only a test.',
    confirm: 'Yes, send the test',
  },
};
