import type {Translation} from '../en';

export const onboarding: Translation['onboarding'] = {
  tagline: 'Hilfe weiß, wo Sie sind',
  signIn: 'Anmelden',
  openSignUp: 'Konto anlegen',
  forgotPassword: 'Passwort vergessen?',
  signedOut: {
    requested: {
      title: 'Sie sind abgemeldet',
      message:
        'Dieses Handy sendet und empfängt keine Alarme, bis Sie sich anmelden.',
    },
    expired: {
      title: 'Sie wurden abgemeldet',
      message:
        'Ihre Anmeldung ist abgelaufen, oder Passwort oder Konto wurden auf einem anderen Handy geändert. Der Schutz ist aus, bis Sie sich neu anmelden.',
    },
    deleted: {
      title: 'Ihr Konto ist gelöscht',
      message: 'Ihre Daten wurden beim Dienst und auf diesem Handy gelöscht.',
    },
  },
  signUp: {
    title: 'Neues Konto',
    role: 'Wie nutzen Sie Vestline?',
    roleHint: 'Das lässt sich später nur mit einem neuen Konto ändern.',
    roleRequired: 'Wählen Sie „Person mit Weste“ oder „Helfer“.',
    readTerms: 'Bedingungen lesen',
    consent: 'Ich stimme den Bedingungen zu Datenschutz und Standort zu',
    submit: 'Mein Konto anlegen',
  },
  roles: {
    wearer: {
      label: 'Person mit Weste',
      description: 'Ich trage eine Airbag-Weste.',
    },
    guardian: {
      label: 'Helfer',
      description: 'Ich begleite eine Person mit Weste.',
    },
  },
  reset: {
    title: 'Passwort erneuern',
    introduction:
      'Geben Sie die E-Mail-Adresse Ihres Kontos ein. Sie erhalten dann einen Code.',
    email: {
      title: 'Sehen Sie in Ihre E-Mails',
      message:
        'Wenn es zu {{email}} ein Konto gibt, ist ein Code unterwegs. Sehen Sie auch im Spam-Ordner nach.',
    },
    operator: {
      title: 'Fragen Sie Ihren Anbieter nach einem Code',
      message:
        'Dieser Dienst sendet keine E-Mails. Ihr Vestline-Anbieter kann Ihnen einen Code für {{email}} geben.',
    },
    submit: 'Speichern und anmelden',
  },
};
