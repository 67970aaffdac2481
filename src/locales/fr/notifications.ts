import type {Translation} from '../en';

export const notifications: Translation['notifications'] = {
  openApp: 'Ouvrir Vestline',
  wearerAlert: {
    fall: 'Chute détectée',
    sos: 'Vous avez appelé à l’aide',
    countdown:
      'Vos aidants seront alertés dans un instant, sauf si vous annulez.',
    sending:
      'Vestline essaie de joindre vos aidants. Touchez pour trouver de l’aide autrement.',
    sent: 'L’alerte est envoyée. En attente de la réponse d’un aidant.',
    noGuardian:
      'Vous n’avez pas d’aidant : personne n’est alerté. Touchez pour appeler le {{number}}.',
    acknowledgedTitle: 'L’aide arrive',
    acknowledged: 'Prise en charge par {{names}}',
    cancelAlert: 'Je vais bien',
    sendAlert: 'Alerter maintenant',
    silenceAlarm: 'Couper le son',
  },
  guardianAlert: {
    fall: '{{name}} a fait une chute',
    sos: '{{name}} a besoin d’aide',
    test: 'Alerte de test : {{name}}',
    withPosition: 'À {{time}}. Touchez pour voir où et répondre.',
    withoutPosition:
      'À {{time}}. Position indisponible. Touchez pour répondre.',
    harness: 'La personne est peut-être suspendue dans un harnais.',
    testBody: 'Ce n’est qu’un test. Touchez pour dire que vous l’avez reçu.',
    responding: 'Prise en charge par {{names}}',
    reminder:
      'Cette alerte est toujours en cours. Vérifiez que l’aide est arrivée.',
    positionTitle: 'Position trouvée pour {{name}}',
    positionBody: 'Touchez pour la voir sur la carte.',
    allClearTitle: 'Fin d’alerte pour {{name}}',
    helped: 'La personne a reçu de l’aide.',
    false_alarm: 'C’était une fausse alerte.',
  },
  vest: {
    batteryLowTitle: 'Votre gilet doit être chargé',
    batteryLow:
      'La batterie est faible : {{batteryPct}} %. Chargez-le aujourd’hui.',
    batteryCriticalTitle: 'Chargez votre gilet maintenant',
    batteryCritical: 'La batterie est presque vide : {{batteryPct}} %.',
    cartridgeTitle: 'Vérifiez la cartouche de l’airbag',
    cartridgeUsed: 'L’airbag s’est déclenché. Remplacez la cartouche.',
    cartridge:
      'L’airbag risque de ne pas se gonfler. Touchez pour voir quoi faire.',
    faultTitle: 'Votre gilet a une panne',
    fault: 'Il risque de ne pas vous protéger. Touchez pour voir quoi faire.',
    stoppedTitle: 'La protection s’est arrêtée',
    stopped:
      'Votre gilet ne répond plus depuis 5 minutes. Gardez-le près de ce téléphone et ouvrez Vestline.',
    disarmedTitle: 'Votre gilet n’est pas activé',
    disarmed: 'Enfilez-le et activez-le pour qu’il vous protège.',
  },
  wearer: {
    offlineTitle: '{{name}} est hors ligne',
    offline:
      'Une chute pourrait ne pas vous être signalée. Prenez de ses nouvelles.',
    stillOfflineTitle: '{{name}} est toujours hors ligne',
    stillOffline:
      'Dernier contact avec son gilet à {{time}}. Prenez de ses nouvelles.',
    faultTitle: 'Panne du gilet : {{name}}',
    fault:
      'Son gilet risque de ne pas fonctionner. Touchez pour voir pourquoi.',
    batteryTitle: 'Batterie du gilet faible : {{name}}',
    battery: 'Son gilet doit être chargé.',
  },
  link: {
    requestTitle: '{{name}} demande à rejoindre vos aidants',
    request: 'Touchez pour accepter ou refuser.',
    approvedTitle: '{{name}} a accepté votre demande',
    approved: 'Vous recevrez une alerte en cas de chute.',
  },
  ticket: {
    answeredTitle: 'L’assistance a répondu',
    answered: 'Touchez pour lire la réponse.',
  },
  outage: {
    title: 'Les alertes ne passent pas',
    body: 'Vestline n’a plus de connexion depuis 2 minutes. Vérifiez le Wi-Fi ou les données mobiles.',
  },
  signedOut: {
    title: 'La protection est coupée',
    body: 'Votre compte a été déconnecté : les alertes ne passent plus. Reconnectez-vous.',
  },
  service: {
    title: 'Vestline est en marche',
    wearer: 'En contact avec votre gilet et vos aidants.',
    guardian: 'À l’écoute des alertes.',
  },
};
