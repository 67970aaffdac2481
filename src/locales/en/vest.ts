export const vest = {
  title: 'Vest',
  armed: 'Vest armed',
  battery: 'Battery',
  batteryPct: '{{batteryPct}}%',
  cartridge: 'Cartridge',
  model: 'Model',
  serial: 'Serial number',
  firmware: 'Firmware',
  lastSync: 'Last sync',
  faults: 'Faults',
  noFaults: 'None',
  reconnecting: 'Connecting to your vest. Keep it close to this phone.',
  commandFailed:
    'The vest did not answer. Keep it close to this phone and try again.',
  connections: {
    connected: 'Connected',
    disconnected: 'Not connected',
    unpaired: 'Not paired',
  },
  cartridges: {
    ok: 'Ready',
    used: 'Used',
    missing: 'Missing',
    expired: 'Expired',
    unknown: 'Unknown',
  },
  problems: {
    cartridge_used: {
      name: 'Cartridge used',
      advice: 'The airbag has fired. Replace the cartridge.',
    },
    cartridge_missing: {
      name: 'Cartridge missing',
      advice: 'The airbag has no cartridge and cannot inflate. Fit one.',
    },
    cartridge_expired: {
      name: 'Cartridge expired',
      advice: 'The cartridge has expired. Replace it.',
    },
    cartridge_unknown: {
      name: 'Cartridge not recognised',
      advice:
        'The cartridge is not recognised. Check that it is fitted properly.',
    },
    fault_sensor: {
      name: 'Sensor fault',
      advice: 'A sensor is faulty, so a fall may be missed. Contact support.',
    },
    fault_inflator: {
      name: 'Inflator fault',
      advice: 'The airbag may not inflate. Contact support.',
    },
    fault_battery: {
      name: 'Battery fault',
      advice:
        'The battery is faulty, so the vest may switch off. Contact support.',
    },
    fault_memory: {
      name: 'Memory fault',
      advice:
        'The vest’s memory is faulty, so a fall may go unreported. Contact support.',
    },
    fault_other: {
      name: 'Vest fault',
      advice: 'The vest reports a fault and may not work. Contact support.',
    },
    battery_critical: {
      name: 'Battery almost empty',
      advice: 'The battery is almost empty. Charge the vest now.',
    },
    battery_low: {
      name: 'Low battery',
      advice: 'The battery is low. Charge the vest today.',
    },
  },
  forget: {
    label: 'Forget vest',
    question: 'Forget this vest?',
    explanation: 'A fall will not raise an alert until you pair a vest again.',
    confirm: 'Yes, forget it',
  },
};
