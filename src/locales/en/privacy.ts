export const privacy = {
  title: 'Privacy',
  heading: 'Who sees what',
  subtitle: 'This is what each guardian can see right now.',
  empty: 'You have no guardians, so nobody sees anything',
  basics: 'Sees your name, phone number, vest status and alerts',
  location: {
    visible: 'Sees where you are',
    hidden: 'Does not see where you are',
  },
  alertLocations: {
    visible: 'Sees where your past alerts happened',
    hidden: 'Does not see where your past alerts happened',
  },
  activity: {
    visible: 'Sees your activity, including cancelled falls',
    hidden: 'Does not see your activity or cancelled falls',
  },
  emergencyNote: {
    visible: 'Sees your emergency note, because an alert is open',
    hidden: 'Does not see your emergency note',
  },
  changePermissions: 'Change what a guardian sees',
};
