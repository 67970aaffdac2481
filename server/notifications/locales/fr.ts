import type {EmailStrings} from './en';

export const fr: EmailStrings = {
  locale: 'fr-FR',
  alertSubjects: {
    fall: name => `${name} a fait une chute`,
    sos: name => `${name} a besoin d’aide`,
    test: name => `${name} a envoyé une alerte de test`,
  },
  testPrefix: '[Test] ',
  unansweredPrefix: 'Personne n’a encore répondu : ',
  positionPrefix: 'Position trouvée : ',
  time: time => `Heure : ${time}`,
  position: (coordinates, accuracyM) =>
    `Position : ${coordinates} (à ${accuracyM} m près)`,
  noPosition: 'Position indisponible',
  dropHeight: metres => `Hauteur de la chute : ${metres} m`,
  harnessRisk:
    'Cette personne est peut-être suspendue dans un harnais et doit être décrochée rapidement.',
  phone: phone => `Téléphone : ${phone}`,
  emergencyNote: 'Sa note d’urgence se trouve dans l’application.',
  alertAdvice: emergencyNumber =>
    `Ouvrez Vestline et prenez l’alerte en charge si vous lui apportez de l’aide. Si vous n’arrivez pas à joindre cette personne, appelez le ${emergencyNumber}.`,
  testAdvice: 'Ce n’est qu’un test. Personne n’a besoin d’aide.',
  testEnded: name => `L’alerte de test envoyée par ${name} est terminée`,
  allClear: name => `Fin d’alerte pour ${name}`,
  outcomes: {
    helped: 'Cette personne a reçu de l’aide.',
    false_alarm: 'C’était une fausse alerte.',
  },
  resolvedBy: name => `Alerte terminée par ${name}.`,
  offlineSubject: name => `${name} est hors ligne`,
  offlineAdvice: time =>
    `Le dernier contact avec son gilet date du ${time}. Une chute pourrait ne pas vous être signalée. Prenez de ses nouvelles.`,
  codeSubjects: {
    email_confirmation:
      'Votre code pour confirmer votre adresse e-mail sur Vestline',
    password_reset: 'Votre code pour réinitialiser votre mot de passe Vestline',
  },
  codeAdvice: minutes =>
    `Saisissez ce code dans l’application dans les ${minutes} minutes. Si vous ne l’avez pas demandé, ignorez ce message.`,
  ticketSubject: 'L’assistance Vestline vous a répondu',
  ticketAdvice: 'Ouvrez Assistance dans l’application pour lire la réponse.',
  channelTest: 'Vestline peut vous envoyer des e-mails',
};
