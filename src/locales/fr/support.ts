import type {Translation} from '../en';

export const support: Translation['support'] = {
  title: 'Assistance',
  heading: 'Une question ?',
  introduction:
    'Lisez les réponses ci-dessous ou écrivez-nous. En cas d’urgence, appelez le {{number}}.',
  contact: 'Nous écrire',
  subject: 'Objet',
  message: 'Message',
  vestSerial: 'Numéro de série du gilet (facultatif)',
  submit: 'Envoyer le message',
  sent: 'Votre message est envoyé',
  tickets: 'Vos messages',
  noTickets: 'Vos messages s’afficheront ici, avec nos réponses.',
  answer: 'Notre réponse',
  statuses: {open: 'En cours', answered: 'Réponse reçue', closed: 'Terminé'},
};
