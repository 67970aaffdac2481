import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  title: 'Réglages',
  account: 'Votre compte',
  profile: 'Profil',
  profileSaved: 'Votre profil est enregistré',
  language: 'Langue',
  deviceLanguage: 'Celle du téléphone',
  data: 'Vos données',
  export: 'Exporter toutes mes données',
  version: 'Vestline {{version}}',
  signedInAs: {
    wearer: 'Compte de personne équipée : {{email}}',
    guardian: 'Compte aidant : {{email}}',
  },
  notifications: {
    title: 'Notifications',
    muteFaults: 'Pannes du gilet',
    muteLowBattery: 'Batterie faible',
    falls:
      'Les chutes et les appels à l’aide ne peuvent pas être mis en sourdine.',
  },
  emergencyNote: {
    title: 'Note d’urgence',
    introduction:
      'Que doit savoir la personne qui vient vous aider ? Par exemple votre adresse, votre digicode ou vos traitements.',
    label: 'Votre note',
    visibility: 'Vos aidants ne peuvent la lire que pendant une alerte.',
    saved: 'Votre note est enregistrée',
  },
  password: {
    change: 'Changer le mot de passe',
    warning:
      'Les autres téléphones de ce compte seront déconnectés. Ils ne recevront plus d’alerte avant de se reconnecter.',
    changed: 'Votre mot de passe a été changé',
  },
  email: {
    title: 'Confirmer l’e-mail',
    introduction: 'Nous allons envoyer un code à {{email}}',
    enterCode: 'Saisissez le code envoyé à {{email}}',
    codeSent: 'Un code est en route',
    submit: 'Confirmer',
  },
  signOut: {
    label: 'Se déconnecter',
    question: 'Vous déconnecter de Vestline ?',
    wearer:
      'Ce téléphone n’enverra plus d’alerte avant votre prochaine connexion.',
    guardian: 'Ce téléphone ne sonnera plus quand quelqu’un tombe.',
    armed:
      'Votre gilet est activé, mais personne ne sera alerté si vous tombez.',
    queued_one:
      '{{count}} événement n’est pas encore envoyé. Il attendra votre prochaine connexion.',
    queued_other:
      '{{count}} événements ne sont pas encore envoyés. Ils attendront votre prochaine connexion.',
    confirm: 'Oui, me déconnecter',
  },
  delete: {
    label: 'Supprimer le compte',
    question: 'Supprimer votre compte ?',
    wearer:
      'Toutes vos données seront effacées et vos aidants ne seront plus alertés. C’est définitif.',
    guardian:
      'Toutes vos données seront effacées et vous ne recevrez plus d’alerte quand quelqu’un tombe. C’est définitif.',
    confirm: 'Oui, tout supprimer',
  },
};
