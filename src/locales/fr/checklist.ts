import type {Translation} from '../en';

export const checklist: Translation['checklist'] = {
  title: 'Vérifications',
  open: 'Voir les vérifications',
  problemCount_one: '{{count}} point à régler',
  problemCount_other: '{{count}} points à régler',
  noProblems: 'Rien à régler',
  toDo: 'À faire',
  suggestions: 'Nos conseils',
  done: 'En ordre',
  status: {
    wearer: {
      protected: 'Protection active',
      pending: 'Vérification…',
      unprotected: 'Pas de protection',
    },
    guardian: {
      protected: 'Alertes actives',
      pending: 'Vérification…',
      unprotected: 'Vous risquez de manquer une alerte',
    },
  },
  passed: {
    bluetooth: 'Le Bluetooth est allumé',
    vest: 'Votre gilet est connecté et activé',
    guardians: 'Vous avez un aidant',
    server: 'Ce téléphone est connecté à Internet',
    notifications: 'L’alarme peut sonner',
    fullScreenAlarm: 'Les alertes s’affichent sur l’écran verrouillé',
    location: 'Les alertes peuvent indiquer votre position',
    batteryExemption: 'Vestline peut fonctionner en arrière-plan',
    email: 'Vous recevez aussi les alertes par e-mail',
    emergencyNote: 'Vous avez une note d’urgence',
    phone: 'Votre numéro est enregistré',
  },
  offlineSince:
    'Les alertes ne passent pas. Vérifiez le Wi-Fi ou les données mobiles. Dernière mise à jour {{age}}.',
  problems: {
    bluetoothDenied: {
      title: 'Le Bluetooth n’est pas autorisé',
      message: 'Vestline a besoin du Bluetooth pour joindre votre gilet.',
      fix: 'Autoriser le Bluetooth',
    },
    bluetoothOff: {
      title: 'Le Bluetooth est éteint',
      message: 'Sans lui, votre gilet ne peut pas joindre ce téléphone.',
      fix: 'Allumer le Bluetooth',
    },
    noVest: {
      title: 'Aucun gilet associé',
      message:
        'Associez votre gilet à ce téléphone pour qu’une chute donne l’alerte.',
      fix: 'Associer un gilet',
    },
    vestDisconnected: {
      title: 'Votre gilet n’est pas connecté',
      message: 'Vérifiez qu’il est allumé, chargé et près de ce téléphone.',
      fix: 'Reconnecter',
    },
    vestDisarmed: {
      title: 'Votre gilet n’est pas activé',
      message: 'Enfilez-le, puis activez-le.',
      fix: 'Activer mon gilet',
    },
    vestFault: {
      title: 'Votre gilet a une panne',
      message: 'Tant qu’elle dure, il risque de ne pas vous protéger.',
      fix: 'Voir quoi faire',
    },
    noGuardian: {
      title: 'Vous n’avez pas d’aidant',
      message: 'Personne ne sera alerté si vous tombez.',
      fix: 'Ajouter un aidant',
    },
    guardiansUnreachable: {
      title: 'Aucun aidant n’est joignable',
      message:
        'Une alerte risque de ne pas être vue. Demandez à un aidant d’ouvrir Vestline.',
      fix: 'Voir mes aidants',
    },
    offline: {
      title: 'Pas de connexion',
      message:
        'Les alertes ne passent pas. Vérifiez le Wi-Fi ou les données mobiles.',
      fix: 'Vérifier la connexion',
    },
    guardianAlarmDenied: {
      title: 'Les notifications sont coupées',
      message: 'Sans elles, ce téléphone ne sonne pas quand quelqu’un tombe.',
      fix: 'Autoriser les notifications',
    },
    wearerAlarmDenied: {
      title: 'Les notifications sont coupées',
      message:
        'Sans elles, l’alarme ne sonne pas après une chute, et rien ne vous signale un problème de gilet.',
      fix: 'Autoriser les notifications',
    },
    locationDenied: {
      title: 'La position n’est pas autorisée',
      message: 'Après une chute, vos aidants ne verront pas où vous êtes.',
      fix: 'Autoriser la position',
    },
    backgroundLocationDenied: {
      title: 'Une alerte peut partir sans position',
      message:
        'La position n’est autorisée que si l’application est ouverte. Choisissez « Toujours » pour qu’elle marche aussi avec le téléphone en poche.',
      fix: 'Toujours autoriser',
    },
    fullScreenAlarmDenied: {
      title: 'Pas d’alerte en plein écran',
      message:
        'Une alerte en plein écran allume le téléphone et se remarque mieux.',
      fix: 'Autoriser le plein écran',
    },
    batteryRestricted: {
      title: 'L’économie de batterie peut arrêter Vestline',
      message:
        'Laissez Vestline fonctionner en arrière-plan pour que les alertes passent quand le téléphone est verrouillé.',
      fix: 'Autoriser en arrière-plan',
    },
    emailUnconfirmed: {
      title: 'Votre e-mail n’est pas confirmé',
      message:
        'Les alertes sont aussi envoyées à une adresse e-mail confirmée. C’est important surtout sur un iPhone, où Vestline ne les reçoit que si l’application est à l’écran.',
      fix: 'Confirmer mon e-mail',
    },
    noEmergencyNote: {
      title: 'Facilitez l’arrivée de l’aide',
      message:
        'Une note d’urgence peut donner votre adresse, votre digicode et vos traitements.',
      fix: 'Écrire une note',
    },
    noPhone: {
      title: 'Restez joignable',
      message:
        'Pendant une alerte, un appel est le plus rapide pour savoir ce qui se passe.',
      fix: 'Ajouter mon numéro',
    },
  },
  powerManager: {
    message:
      'Certains téléphones ont une seconde économie de batterie, ajoutée par le fabricant. Si c’est le cas du vôtre, autorisez-y aussi Vestline.',
    open: 'Ouvrir l’économie de batterie',
  },
  forceQuit: {
    title: 'Laissez Vestline ouvert',
    message:
      'Vous pouvez verrouiller votre iPhone et utiliser d’autres applications. Mais ne fermez pas Vestline en le faisant glisser vers le haut : une chute ne donnerait plus l’alerte jusqu’à sa réouverture.',
  },
};
