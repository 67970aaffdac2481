export const support = {
  title: 'Support',
  heading: 'How can we help?',
  introduction:
    'Read the answers below, or write to us. In an emergency, call {{number}}.',
  contact: 'Contact us',
  subject: 'Subject',
  message: 'Message',
  vestSerial: 'Vest serial number (optional)',
  submit: 'Send message',
  sent: 'Your message has been sent',
  tickets: 'Your messages',
  noTickets: 'Messages that you send us appear here, with our answers.',
  answer: 'Our answer',
  statuses: {open: 'Open', answered: 'Answered', closed: 'Closed'},
};
