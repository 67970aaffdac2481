import type {Translation} from '../en';

export const faq: Translation['faq'] = {
  device: {
    title: 'Le gilet',
    entries: {
      connection: {
        question: 'Pourquoi mon gilet ne se connecte pas ?',
        answer:
          'Vérifiez que le gilet est allumé, chargé et près du téléphone, et que le Bluetooth est allumé. Vestline se reconnecte tout seul. Sinon, ouvrez « Gilet » et touchez « Reconnecter ». En dernier recours, oubliez le gilet et associez-le de nouveau.',
      },
      battery: {
        question: 'Quand faut-il charger le gilet ?',
        answer:
          'L’accueil indique le niveau de la batterie. Vestline vous prévient sous {{lowBatteryPct}} %, puis à {{criticalBatteryPct}} %. Pour charger le gilet, suivez sa notice.',
      },
      cartridge: {
        question: 'Que faire si l’airbag s’est déclenché ?',
        answer:
          'Avant de compter de nouveau sur le gilet, suivez sa notice ou faites-le vérifier par son fournisseur. Le message rouge disparaît quand le gilet signale que sa cartouche est prête.',
      },
    },
  },
  use: {
    title: 'Au quotidien',
    entries: {
      guardians: {
        question: 'Comment ajouter un aidant ?',
        answer:
          'Ouvrez « Mon réseau » et partagez votre code. Votre aidant crée son propre compte et saisit ce code, puis vous acceptez sa demande. Vous pouvez avoir jusqu’à {{maxGuardianCount}} aidants.',
      },
      phone: {
        question: 'Dois-je garder mon téléphone sur moi ?',
        answer:
          'Oui. Le gilet signale la chute au téléphone, et le téléphone envoie l’alerte. Gardez-le sur vous, chargé et connecté à Internet. Vous pouvez le verrouiller, mais ne fermez pas Vestline en le faisant glisser. Sur un iPhone, une chute ne donnerait plus l’alerte jusqu’à sa réouverture.',
      },
      night: {
        question: 'Que faire quand j’enlève le gilet ?',
        answer:
          'Sur l’accueil, coupez « Gilet activé ». Sinon, dès que le gilet ne répond plus, vos aidants apprennent que vous êtes hors ligne. Activez-le de nouveau quand vous le remettez.',
      },
      location: {
        question: 'Qui peut voir où je suis ?',
        answer:
          'Seulement les aidants que vous autorisez, et seulement si vous partagez votre position. Pendant une alerte, tous vos aidants voient où vous êtes. Dans les réglages, « Vie privée » montre ce que chacun voit.',
      },
    },
  },
  safety: {
    title: 'Sécurité',
    entries: {
      fall: {
        question: 'Que se passe-t-il si je tombe ?',
        answer:
          'Quand le gilet signale une chute, votre téléphone sonne et compte {{countdownSeconds}} secondes. Si vous n’annulez pas, vos aidants sont alertés, puis relancés jusqu’à ce que l’un d’eux réponde. Votre écran montre qui a répondu.',
      },
      emergency: {
        question: 'Vestline appelle-t-il les secours ?',
        answer:
          'Non. Vestline alerte seulement vos aidants. Si quelqu’un est blessé ou en danger, appelez le {{number}}.',
      },
      missedFall: {
        question: 'Et si le gilet ne détecte pas une chute ?',
        answer:
          'Aucun gilet ne détecte à coup sûr toutes les chutes. Sur l’accueil, touchez « J’ai besoin d’aide ». Cela marche aussi sans gilet.',
      },
      offline: {
        question: 'Et s’il n’y a pas de connexion Internet ?',
        answer:
          'Vestline garde l’alerte et l’envoie au retour de la connexion. En attendant, il vous propose un SMS déjà écrit pour vos aidants et un bouton pour appeler le {{number}}.',
      },
      test: {
        question: 'Comment savoir si les alertes arrivent ?',
        answer:
          'La personne équipée peut envoyer une alerte de test depuis « Mon réseau ». Les aidants doivent faire les vérifications de l’accueil et confirmer leur e-mail, surtout sur un iPhone, où Vestline ne reçoit les alertes que si l’application est à l’écran.',
      },
    },
  },
};
