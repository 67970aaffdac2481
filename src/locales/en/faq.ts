export const faq = {
  device: {
    title: 'The device',
    entries: {
      connection: {
        question: 'Why is my vest not connecting?',
        answer:
          'Check that the vest is switched on, charged and close to the phone, and that Bluetooth is on. Vestline reconnects by itself. If it does not, open Vest and tap Reconnect. As a last step, forget the vest and pair it again.',
      },
      battery: {
        question: 'When should I charge the vest?',
        answer:
          'Home shows the battery level. Vestline warns you when it drops below {{lowBatteryPct}}%, and again at {{criticalBatteryPct}}%. To charge the vest, follow its manual.',
      },
      cartridge: {
        question: 'What do I do after the airbag has fired?',
        answer:
          'Before you rely on the vest again, follow its manual or ask its supplier to check it. The red warning goes away once the vest reports that its cartridge is ready.',
      },
    },
  },
  use: {
    title: 'Everyday use',
    entries: {
      guardians: {
        question: 'How do I add a guardian?',
        answer:
          'Open My network and share your code. Your guardian creates their own account and enters it, then you approve them. You can have up to {{maxGuardianCount}} guardians.',
      },
      phone: {
        question: 'Do I need to carry my phone?',
        answer:
          'Yes. The vest reports a fall to your phone, and the phone sends the alert. Keep it with you, charged and online. You can lock it, but do not swipe Vestline closed. On an iPhone, a fall would then raise no alert until you open it again.',
      },
      night: {
        question: 'What do I do when I take the vest off?',
        answer:
          'Turn off “Vest armed” on Home. Otherwise your guardians are told that you are offline when the vest stops answering. Arm it again when you put it on.',
      },
      location: {
        question: 'Who can see where I am?',
        answer:
          'Only the guardians you allow, and only while location sharing is on. During an alert, all your guardians see where you are. Privacy, in Settings, shows what each one can see.',
      },
    },
  },
  safety: {
    title: 'Safety',
    entries: {
      fall: {
        question: 'What happens when I fall?',
        answer:
          'When the vest reports a fall, your phone sounds an alarm and counts down for {{countdownSeconds}} seconds. If you do not cancel, your guardians are alerted, and alerted again until one of them answers. Your screen shows who has answered.',
      },
      emergency: {
        question: 'Does Vestline call the emergency services?',
        answer:
          'No. It alerts your guardians only. If someone is hurt or in danger, call {{number}}.',
      },
      missedFall: {
        question: 'What if the vest does not notice a fall?',
        answer:
          'No vest can be relied on to notice every fall. Tap “I need help” on Home. It works without a vest.',
      },
      offline: {
        question: 'What if there is no internet connection?',
        answer:
          'Vestline keeps the alert and sends it when the connection returns. Meanwhile it offers you a ready-written SMS for your guardians, and a button to call {{number}}.',
      },
      test: {
        question: 'How do I know that alerts get through?',
        answer:
          'A wearer can send a test alert from My network. Guardians should complete the checklist on Home and confirm their e-mail address, above all on an iPhone, which cannot receive alerts in Vestline unless the app is on screen.',
      },
    },
  },
};
