export const en = {
  locale: 'en-GB',
  alertSubjects: {
    fall: (name: string) => `${name} has had a fall`,
    sos: (name: string) => `${name} needs help`,
    test: (name: string) => `${name} sent a test alert`,
  },
  testPrefix: '[Test] ',
  unansweredPrefix: 'Nobody has answered yet: ',
  positionPrefix: 'Location found: ',
  time: (time: string) => `Time: ${time}`,
  position: (coordinates: string, accuracyM: number) =>
    `Location: ${coordinates} (within ${accuracyM} m)`,
  noPosition: 'Location unavailable',
  dropHeight: (metres: string) => `Height of the fall: ${metres} m`,
  harnessRisk:
    'They may be hanging in a harness and need to be brought down quickly.',
  phone: (phone: string) => `Phone: ${phone}`,
  emergencyNote: 'Their emergency note is in the app.',
  alertAdvice: (emergencyNumber: string) =>
    `Open Vestline and acknowledge the alert if you are getting help to them. If you cannot reach them, call ${emergencyNumber}.`,
  testAdvice: 'This is only a test. Nobody needs help.',
  testEnded: (name: string) => `The test alert from ${name} has ended`,
  allClear: (name: string) => `All clear: the alert for ${name} is over`,
  outcomes: {
    helped: 'They have been helped.',
    false_alarm: 'It was a false alarm.',
  },
  resolvedBy: (name: string) => `Resolved by ${name}.`,
  offlineSubject: (name: string) => `${name} is offline`,
  offlineAdvice: (time: string) =>
    `Their vest was last seen on ${time}. You may not be alerted if they fall. Please check on them.`,
  codeSubjects: {
    email_confirmation: 'Your code to confirm your e-mail address for Vestline',
    password_reset: 'Your code to reset your Vestline password',
  },
  codeAdvice: (minutes: number) =>
    `Enter this code in the app within ${minutes} minutes. If you did not ask for it, ignore this message.`,
  ticketSubject: 'Vestline support has answered you',
  ticketAdvice: 'Open Support in the app to read the answer.',
  channelTest: 'Vestline can send you e-mail',
};

export type EmailStrings = typeof en;
