import type {Translation} from '../en';

export const join: Translation['join'] = {
  title: 'Saisir un code',
  open: 'Ajouter',
  heading: 'Suivre une personne équipée',
  introduction:
    'Demandez-lui son code. Il se trouve dans Vestline, sous « Mon réseau ».',
  code: 'Code de la personne',
  codeHint: 'Les majuscules et les espaces ne comptent pas.',
  submit: 'Envoyer la demande',
  enterAnother: 'Saisir un autre code',
  pending: {
    title: 'Demande envoyée, en attente d’accord.',
    message: 'La personne peut l’accepter sous « Mon réseau ».',
  },
  approved: {
    title: 'Vous suivez maintenant {{name}}',
    message: 'Vous recevrez une alerte en cas de chute.',
  },
  declined: {
    title: 'Votre demande n’a pas été acceptée',
    message: 'Parlez-en avec la personne avant de redemander.',
  },
  requests: {
    title: 'En attente d’accord',
    explanation: 'Le nom de la personne s’affichera après son accord.',
    sent: 'Envoyée {{age}}',
    withdraw: 'Retirer',
  },
};
