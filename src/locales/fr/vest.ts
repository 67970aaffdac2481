import type {Translation} from '../en';

export const vest: Translation['vest'] = {
  title: 'Gilet',
  armed: 'Gilet activé',
  battery: 'Batterie',
  batteryPct: '{{batteryPct}} %',
  cartridge: 'Cartouche',
  model: 'Modèle',
  serial: 'Numéro de série',
  firmware: 'Logiciel',
  lastSync: 'Dernier contact',
  faults: 'Pannes',
  noFaults: 'Aucune',
  reconnecting: 'Connexion à votre gilet. Gardez-le près de ce téléphone.',
  commandFailed:
    'Le gilet n’a pas répondu. Gardez-le près de ce téléphone et réessayez.',
  connections: {
    connected: 'Connecté',
    disconnected: 'Non connecté',
    unpaired: 'Non associé',
  },
  cartridges: {
    ok: 'Prête',
    used: 'Utilisée',
    missing: 'Absente',
    expired: 'Périmée',
    unknown: 'Inconnue',
  },
  problems: {
    cartridge_used: {
      name: 'Cartouche utilisée',
      advice: 'L’airbag s’est déclenché. Remplacez la cartouche.',
    },
    cartridge_missing: {
      name: 'Cartouche absente',
      advice:
        'Sans cartouche, l’airbag ne peut pas se gonfler. Installez-en une.',
    },
    cartridge_expired: {
      name: 'Cartouche périmée',
      advice: 'La cartouche est périmée. Remplacez-la.',
    },
    cartridge_unknown: {
      name: 'Cartouche non reconnue',
      advice:
        'La cartouche n’est pas reconnue. Vérifiez qu’elle est bien en place.',
    },
    fault_sensor: {
      name: 'Panne de capteur',
      advice:
        'Un capteur est en panne : une chute peut ne pas être détectée. Contactez l’assistance.',
    },
    fault_inflator: {
      name: 'Panne du gonfleur',
      advice: 'L’airbag risque de ne pas se gonfler. Contactez l’assistance.',
    },
    fault_battery: {
      name: 'Panne de batterie',
      advice:
        'La batterie est en panne : le gilet peut s’éteindre. Contactez l’assistance.',
    },
    fault_memory: {
      name: 'Panne de mémoire',
      advice:
        'La mémoire du gilet est en panne : une chute peut ne pas être signalée. Contactez l’assistance.',
    },
    fault_other: {
      name: 'Panne du gilet',
      advice:
        'Le gilet signale une panne et risque de ne pas fonctionner. Contactez l’assistance.',
    },
    battery_critical: {
      name: 'Batterie presque vide',
      advice: 'La batterie est presque vide. Chargez le gilet maintenant.',
    },
    battery_low: {
      name: 'Batterie faible',
      advice: 'La batterie est faible. Chargez le gilet aujourd’hui.',
    },
  },
  forget: {
    label: 'Oublier le gilet',
    question: 'Oublier ce gilet ?',
    explanation:
      'Une chute ne donnera plus l’alerte tant qu’aucun gilet n’est associé.',
    confirm: 'Oui, l’oublier',
  },
};
