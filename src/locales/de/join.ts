import type {Translation} from '../en';

export const join: Translation['join'] = {
  title: 'Code eingeben',
  open: 'Neue Person',
  heading: 'Eine Person mit Weste begleiten',
  introduction:
    'Fragen Sie die Person nach ihrem Code. Er steht in Vestline unter „Meine Helfer“.',
  code: 'Code der Person',
  codeHint: 'Groß oder klein, mit oder ohne Leerzeichen.',
  submit: 'Anfrage senden',
  enterAnother: 'Weiteren Code eingeben',
  pending: {
    title: 'Anfrage gesendet. Die Zusage steht noch aus.',
    message: 'Die Person kann sie unter „Meine Helfer“ annehmen.',
  },
  approved: {
    title: 'Sie begleiten jetzt {{name}}',
    message: 'Bei einem Sturz werden Sie alarmiert.',
  },
  declined: {
    title: 'Ihre Anfrage wurde abgelehnt',
    message: 'Sprechen Sie mit der Person, bevor Sie noch einmal fragen.',
  },
  requests: {
    title: 'Warten auf Zusage',
    explanation: 'Den Namen der Person sehen Sie nach ihrer Zusage.',
    sent: 'Gesendet: {{age}}',
    withdraw: 'Zurückziehen',
  },
};
