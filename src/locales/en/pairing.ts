export const pairing = {
  title: 'Vest pairing',
  reason: {
    title: 'Connect your vest',
    message:
      'Your vest tells this phone about a fall over Bluetooth. Your phone will now ask whether Vestline may use it.',
  },
  denied: {
    title: 'Vestline needs Bluetooth',
    message:
      'Without it, this phone cannot find your vest or hear about a fall. In the phone’s settings, allow Bluetooth or “Nearby devices”, then come back.',
  },
  searching: {
    title: 'Looking for your vest',
    message: 'Switch the vest on and keep it close to this phone.',
  },
  found: {
    title: 'Choose your vest',
    message: 'Tap the one with your vest’s serial number.',
  },
  notFound: {
    title: 'No vest found',
    message:
      'Check that the vest is switched on, charged and close to this phone.',
  },
  scanFailed: {
    title: 'The search did not work',
    message: 'Turn Bluetooth off and on again, then try once more.',
  },
  searchAgain: 'Search again',
  pairFailed: 'The vest did not connect. Keep it close and try again.',
  paired: 'Your vest is paired',
  activate: 'Activate',
  activateHint: 'Put the vest on, then activate it to arm it.',
  activated: 'Your vest is armed. Keep this phone with you.',
};
