export const alert = {
  titles: {
    fall: 'Fall alert',
    sos: 'Help request',
    test: 'Test alert',
    unknown: 'Alert',
  },
  open: 'Open the alert',
  unavailable: 'This alert is no longer available',
  stopSound: 'Stop the sound',
  callEmergency: 'Call {{number}}',
  callFailed:
    'This device could not start the call. Dial {{phone}} on a phone.',
  endTest: 'End the test',
  keepOpen: 'Keep it open',
  resolve: {
    label: 'Resolve the alert',
    question: 'How did it end?',
    explanation:
      'This closes the alert for everyone and hides the position and the emergency note. Do it only when no more help is needed.',
    helped: 'Help has arrived',
    false_alarm: 'It was a false alarm',
  },
};
