export const location = {
  title: 'Location',
  sharingTitle: 'Location sharing',
  reason:
    'Let the guardians you choose see where you are. To keep this working while the app is not on screen, allow location all the time when your phone asks.',
  share: 'Share my location',
  lastFix: 'Last update',
  noFix: 'None yet',
  accuracy: 'Accuracy',
  accuracyValue: 'Within {{accuracyM}} m',
  viewers: 'Who can see it',
  nobody: 'Nobody',
  override: {
    title: 'During an alert',
    message:
      'If you fall or ask for help, all your guardians see where you are and can read your emergency note until the alert is closed, even with sharing off.',
  },
  locating: 'Finding your location…',
  found: 'Location found, within {{accuracyM}} m',
  unavailable: 'Location unavailable',
  mapLabel: 'Map showing the location of {{name}}',
  fixDetails: 'Within {{accuracyM}} m · {{time}}',
  copyCoordinates: 'Copy the coordinates',
  coordinatesCopied: 'Coordinates copied',
};
