import type {Translation} from '../en';

export const terms: Translation['terms'] = {
  title: 'Conditions',
  heading: 'Conditions sur la vie privée et la position',
  version: 'Version {{version}}',
  sections: {
    purpose: {
      title: 'À quoi sert Vestline',
      body: 'Vestline alerte les aidants d’une personne équipée quand son gilet détecte une chute ou qu’elle appelle à l’aide. Vestline n’appelle pas les secours. Une alerte peut arriver en retard ou se perdre si un téléphone est éteint ou sans connexion. En cas d’urgence, appelez le {{number}}.',
    },
    data: {
      title: 'Ce qui est conservé',
      body: 'Votre nom, votre e-mail, votre numéro et vos réglages, les personnes liées à votre compte, vos réponses aux alertes et vos messages à l’assistance.\n\nPour une personne équipée, aussi l’état du gilet, les périodes où il est activé, les chutes et autres événements, les positions et la note d’urgence. Ces données peuvent renseigner sur votre santé. En acceptant, vous permettez leur usage pour informer vos aidants.\n\nLes positions et les périodes où le gilet est activé sont effacées après {{retentionDays}} jours. Le reste est conservé au plus tard jusqu’à la suppression de votre compte.',
    },
    location: {
      title: 'Votre position',
      body: 'La position d’une personne équipée est enregistrée tant qu’elle la partage, même si l’application n’est pas à l’écran. Rien n’est partagé avant que vous le décidiez.\n\nAprès une chute ou un appel à l’aide, votre position est relevée même sans partage. Tous vos aidants la voient, avec votre note d’urgence, jusqu’à la fin de l’alerte, ou au plus tard un jour après sa prise en charge.\n\nLa position d’un aidant n’est jamais enregistrée.',
    },
    access: {
      title: 'Qui voit vos données',
      body: 'Les aidants que la personne équipée a acceptés voient son nom, son numéro, son gilet et ses alertes. Chacun ne voit sa position et son activité que si elle l’autorise. Un aidant retiré perd aussitôt cet accès.\n\nLa personne équipée voit le nom et le numéro de ses aidants, dès leur demande. Sur une alerte, les aidants voient le nom des autres aidants.',
    },
    operator: {
      title: 'Qui en est responsable',
      body: 'L’organisme qui vous fournit Vestline gère le service et répond de vos données. Il peut toutes les lire, sauf votre mot de passe. Il peut transmettre les alertes, avec les noms, les numéros, la position et la note d’urgence, par son prestataire d’e-mail ou de messages. Un message déjà remis ne peut plus être effacé.\n\nToutes les données sont chiffrées entre l’application et le service. Les noms, e-mails, numéros, positions, notes et messages sont aussi conservés chiffrés.',
    },
    rights: {
      title: 'Vos droits',
      body: 'Dans les réglages, vous pouvez corriger votre profil, exporter toutes vos données ou retirer votre accord en supprimant votre compte. Pour le reste, écrivez à l’assistance. Vous pouvez aussi saisir votre autorité de protection des données.',
    },
  },
};
