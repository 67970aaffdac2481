export const settings = {
  title: 'Settings',
  account: 'Your account',
  profile: 'Profile',
  profileSaved: 'Your profile has been saved',
  language: 'Language',
  deviceLanguage: 'Same as the phone',
  data: 'Your data',
  export: 'Export all my data',
  version: 'Vestline {{version}}',
  signedInAs: {
    wearer: 'Signed in as a wearer with {{email}}',
    guardian: 'Signed in as a guardian with {{email}}',
  },
  notifications: {
    title: 'Notifications',
    muteFaults: 'Vest faults',
    muteLowBattery: 'Low battery',
    falls: 'Falls and requests for help cannot be muted.',
  },
  emergencyNote: {
    title: 'Emergency note',
    introduction:
      'What should someone know when they come to help? For example your address, door code or medication.',
    label: 'Your note',
    visibility: 'Your guardians can read this only during an alert.',
    saved: 'Your note has been saved',
  },
  password: {
    change: 'Change password',
    warning:
      'Other phones that use this account will be signed out. They get no alerts until they sign in again.',
    changed: 'Your password has been changed',
  },
  email: {
    title: 'Confirm e-mail',
    introduction: 'We will send a code to {{email}}',
    enterCode: 'Enter the code that we sent to {{email}}',
    codeSent: 'A code is on its way',
    submit: 'Confirm',
  },
  signOut: {
    label: 'Sign out',
    question: 'Sign out of Vestline?',
    wearer: 'This phone will send no alerts until you sign in again.',
    guardian: 'This phone will no longer sound when someone falls.',
    armed: 'Your vest is armed, but nobody will be alerted if you fall.',
    queued_one:
      '{{count}} event has not been sent yet. It will wait until you sign in again.',
    queued_other:
      '{{count}} events have not been sent yet. They will wait until you sign in again.',
    confirm: 'Yes, sign out',
  },
  delete: {
    label: 'Delete account',
    question: 'Delete your account?',
    wearer:
      'All your data will be erased, and your guardians will no longer be alerted. This cannot be undone.',
    guardian:
      'All your data will be erased, and you will no longer be alerted when someone falls. This cannot be undone.',
    confirm: 'Yes, delete everything',
  },
};
