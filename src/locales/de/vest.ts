import type {Translation} from '../en';

export const vest: Translation['vest'] = {
  title: 'Weste',
  armed: 'Weste aktiviert',
  battery: 'Akku',
  batteryPct: '{{batteryPct}} %',
  cartridge: 'Kartusche',
  model: 'Modell',
  serial: 'Serien-Nr.',
  firmware: 'Software',
  lastSync: 'Letzter Kontakt',
  faults: 'Störungen',
  noFaults: 'Keine',
  reconnecting: 'Ihre Weste wird verbunden. Halten Sie sie nah am Handy.',
  commandFailed:
    'Die Weste hat nicht geantwortet. Halten Sie sie nah am Handy und versuchen Sie es noch einmal.',
  connections: {
    connected: 'Verbunden',
    disconnected: 'Getrennt',
    unpaired: 'Nicht gekoppelt',
  },
  cartridges: {
    ok: 'Bereit',
    used: 'Leer',
    missing: 'Fehlt',
    expired: 'Zu alt',
    unknown: 'Nicht erkannt',
  },
  problems: {
    cartridge_used: {
      name: 'Kartusche leer',
      advice: 'Der Airbag hat ausgelöst. Tauschen Sie die Kartusche.',
    },
    cartridge_missing: {
      name: 'Kartusche fehlt',
      advice:
        'Ohne Kartusche bläst sich der Airbag nicht auf. Setzen Sie eine ein.',
    },
    cartridge_expired: {
      name: 'Kartusche zu alt',
      advice: 'Die Kartusche ist zu alt. Tauschen Sie sie aus.',
    },
    cartridge_unknown: {
      name: 'Kartusche nicht erkannt',
      advice:
        'Die Kartusche wird nicht erkannt. Prüfen Sie, ob sie richtig sitzt.',
    },
    fault_sensor: {
      name: 'Sensor gestört',
      advice:
        'Ein Sensor ist gestört. Ein Sturz kann unbemerkt bleiben. Wenden Sie sich an den Service.',
    },
    fault_inflator: {
      name: 'Auslöser gestört',
      advice:
        'Der Airbag bläst sich vielleicht nicht auf. Wenden Sie sich an den Service.',
    },
    fault_battery: {
      name: 'Akku gestört',
      advice:
        'Der Akku ist gestört. Die Weste kann ausgehen. Wenden Sie sich an den Service.',
    },
    fault_memory: {
      name: 'Speicher gestört',
      advice:
        'Der Speicher der Weste ist gestört. Ein Sturz wird vielleicht nicht gemeldet. Wenden Sie sich an den Service.',
    },
    fault_other: {
      name: 'Störung der Weste',
      advice:
        'Die Weste meldet eine Störung und schützt vielleicht nicht. Wenden Sie sich an den Service.',
    },
    battery_critical: {
      name: 'Akku fast leer',
      advice: 'Der Akku ist fast leer. Laden Sie die Weste jetzt.',
    },
    battery_low: {
      name: 'Akku schwach',
      advice: 'Der Akku ist schwach. Laden Sie die Weste heute.',
    },
  },
  forget: {
    label: 'Weste entfernen',
    question: 'Diese Weste entfernen?',
    explanation:
      'Ein Sturz löst keinen Alarm aus, bis Sie wieder eine Weste koppeln.',
    confirm: 'Ja, entfernen',
  },
};
