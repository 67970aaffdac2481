export const terms = {
  title: 'Terms',
  heading: 'Privacy and location terms',
  version: 'Version {{version}}',
  sections: {
    purpose: {
      title: 'What Vestline is for',
      body: 'Vestline alerts a wearer’s guardians when the vest detects a fall or the wearer asks for help. It does not call the emergency services, and an alert can be late or lost when a phone is off or has no connection. In an emergency, call {{number}}.',
    },
    data: {
      title: 'What is stored',
      body: 'Your name, e-mail address, phone number and settings, who you are linked to, your responses to alerts and your messages to support.\n\nFor a wearer, also the state of the vest, when it was armed, falls and other events, locations and the emergency note. These can reveal something about your health. By agreeing, you allow them to be used to keep your guardians informed.\n\nLocations and the periods with the vest armed are deleted after {{retentionDays}} days. The rest is kept until you delete your account, at the latest.',
    },
    location: {
      title: 'Your location',
      body: 'A wearer’s location is recorded while location sharing is on, even when the app is not open. Sharing is off until you turn it on.\n\nAfter a fall or a request for help, your location is taken even with sharing off. All your guardians see it, and your emergency note, until the alert is closed or for at most a day after it is acknowledged.\n\nA guardian’s location is never recorded.',
    },
    access: {
      title: 'Who can see it',
      body: 'Guardians whom the wearer has approved see the wearer’s name, phone number, vest and alerts. Each one sees location and activity only if the wearer allows it, and a removed guardian loses access at once.\n\nA wearer sees a guardian’s name and phone number from the moment of the request. Guardians see each other’s names on an alert.',
    },
    operator: {
      title: 'Who looks after it',
      body: 'The organisation that provides Vestline to you runs the service and is responsible for your data. It can read all of it except your password. It may deliver alerts, with names, phone numbers, the location and the emergency note, through its own e-mail or messaging provider. A message that was delivered cannot be erased.\n\nAll data is encrypted between the app and the service. Names, e-mail addresses, phone numbers, locations, notes and messages are also stored encrypted.',
    },
    rights: {
      title: 'Your rights',
      body: 'In Settings you can correct your profile, export all your data, or withdraw your agreement by deleting your account. For anything else, write to us from Support. You can also complain to your data protection authority.',
    },
  },
};
