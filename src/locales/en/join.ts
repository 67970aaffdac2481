export const join = {
  title: 'Join by code',
  open: 'Join',
  heading: 'Follow a wearer',
  introduction:
    'Ask them for their code. They find it in Vestline, under My network.',
  code: 'Wearer’s code',
  codeHint: 'Capitals and spaces do not matter.',
  submit: 'Send request',
  enterAnother: 'Enter another code',
  pending: {
    title: 'Request sent, waiting for approval.',
    message: 'The wearer can approve it under My network.',
  },
  approved: {
    title: 'You now follow {{name}}',
    message: 'You will be alerted if they fall.',
  },
  declined: {
    title: 'Your request was not approved',
    message: 'Talk to the wearer before you ask again.',
  },
  requests: {
    title: 'Waiting for approval',
    explanation: 'You will see the wearer’s name once they approve.',
    sent: 'Sent {{age}}',
    withdraw: 'Withdraw',
  },
};
