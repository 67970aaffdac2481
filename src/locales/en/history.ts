export const history = {
  title: 'History',
  typeFilter: 'Type of event',
  allTypes: 'All events',
  allWearers: 'All wearers',
  showOlder: 'Show older events',
  events: {
    fall: 'Fall',
    sos: 'Help request',
    test: 'Test alert',
    low_battery: 'Low battery',
    fault: 'Vest fault',
    cartridge: 'Cartridge ready',
    disconnected: 'Vest offline',
    armed: 'Armed',
    disarmed: 'Disarmed',
  },
  severities: {warning: 'Warning', critical: 'Critical'},
  alertStates: {
    countdown: 'Counting down',
    cancelled: 'Cancelled',
    sent: 'Waiting for an answer',
    acknowledged: 'Acknowledged',
    resolved: 'Resolved',
  },
  empty: {
    title: 'No events yet',
    message: 'Falls, faults and other vest events will appear here.',
  },
  noMatch: {
    title: 'No events match',
    message: 'Change the filter to see others.',
  },
};
