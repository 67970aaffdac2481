export const checklist = {
  title: 'Checklist',
  open: 'See the checklist',
  problemCount_one: '{{count}} thing to fix',
  problemCount_other: '{{count}} things to fix',
  noProblems: 'Nothing needs fixing',
  toDo: 'To do',
  suggestions: 'Worth adding',
  done: 'All set',
  status: {
    wearer: {
      protected: 'You are protected',
      pending: 'Checking…',
      unprotected: 'You are not protected',
    },
    guardian: {
      protected: 'Alerts are on',
      pending: 'Checking…',
      unprotected: 'You may miss alerts',
    },
  },
  passed: {
    bluetooth: 'Bluetooth is on',
    vest: 'Your vest is connected and armed',
    guardians: 'You have a guardian',
    server: 'This phone is online',
    notifications: 'The alarm can sound',
    fullScreenAlarm: 'Alerts show on the lock screen',
    location: 'Alerts can include your location',
    batteryExemption: 'Vestline can run in the background',
    email: 'Alerts also reach you by e-mail',
    emergencyNote: 'You have an emergency note',
    phone: 'Your phone number is saved',
  },
  offlineSince:
    'Alerts cannot get through. Check your Wi-Fi or mobile data. Last updated {{age}}.',
  problems: {
    bluetoothDenied: {
      title: 'Bluetooth is not allowed',
      message: 'Vestline needs Bluetooth to hear from your vest.',
      fix: 'Allow Bluetooth',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      message: 'Your vest cannot reach this phone until you turn it on.',
      fix: 'Turn on Bluetooth',
    },
    noVest: {
      title: 'No vest is paired',
      message: 'Pair your vest with this phone so that a fall raises an alert.',
      fix: 'Pair a vest',
    },
    vestDisconnected: {
      title: 'Your vest is not connected',
      message: 'Check that it is switched on, charged and near this phone.',
      fix: 'Reconnect',
    },
    vestDisarmed: {
      title: 'Your vest is not armed',
      message: 'Put it on, then arm it.',
      fix: 'Arm my vest',
    },
    vestFault: {
      title: 'Your vest has a fault',
      message: 'It may not protect you until this is put right.',
      fix: 'See what to do',
    },
    noGuardian: {
      title: 'You have no guardian',
      message: 'Nobody will be alerted if you fall.',
      fix: 'Add a guardian',
    },
    guardiansUnreachable: {
      title: 'No guardian can be reached',
      message: 'An alert may go unseen. Ask a guardian to open Vestline.',
      fix: 'See my guardians',
    },
    offline: {
      title: 'No connection',
      message: 'Alerts cannot get through. Check your Wi-Fi or mobile data.',
      fix: 'Check the connection',
    },
    guardianAlarmDenied: {
      title: 'Notifications are off',
      message: 'Without them, this phone stays silent when someone falls.',
      fix: 'Allow notifications',
    },
    wearerAlarmDenied: {
      title: 'Notifications are off',
      message:
        'Without them, no alarm sounds after a fall, and you are not told when your vest needs attention.',
      fix: 'Allow notifications',
    },
    locationDenied: {
      title: 'Location is not allowed',
      message: 'After a fall, your guardians will not see where you are.',
      fix: 'Allow location',
    },
    backgroundLocationDenied: {
      title: 'Alerts may lack a position',
      message:
        'Location is allowed only while using the app. Allow it all the time, so that it works with the phone in your pocket.',
      fix: 'Allow all the time',
    },
    fullScreenAlarmDenied: {
      title: 'Alerts cannot fill the lock screen',
      message: 'A full-screen alert wakes the display and is harder to miss.',
      fix: 'Allow full-screen alerts',
    },
    batteryRestricted: {
      title: 'Battery saving may stop Vestline',
      message:
        'Let it run in the background, so that alerts work while the phone is locked.',
      fix: 'Allow background use',
    },
    emailUnconfirmed: {
      title: 'Your e-mail is not confirmed',
      message:
        'Alerts are also sent to a confirmed e-mail address. This matters most on an iPhone, which cannot receive them in Vestline unless the app is on screen.',
      fix: 'Confirm my e-mail',
    },
    noEmergencyNote: {
      title: 'Help people get to you',
      message:
        'An emergency note can hold your address, door code and medication.',
      fix: 'Write a note',
    },
    noPhone: {
      title: 'Let people call you',
      message:
        'During an alert, a call is the quickest way to find out what is happening.',
      fix: 'Add my phone number',
    },
  },
  powerManager: {
    message:
      'Some phones have a second battery saver from their maker. If yours has one, let Vestline run there too.',
    open: 'Open the battery saver',
  },
  forceQuit: {
    title: 'Leave Vestline open',
    message:
      'You can lock your iPhone and use other apps. But do not swipe Vestline closed: a fall would raise no alert until you open it again.',
  },
};
