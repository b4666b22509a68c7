export const myRestaurant = {
  notice: {
    pending: 'Votre demande est en cours de vérification.',
    rejected: 'Demande refusée\u00A0: {{reason}}',
    suspended:
      'Restaurant suspendu. Terminez les commandes en cours\u00A0; vous n’en recevez plus de nouvelles.',
    reason: 'Motif\u00A0: {{reason}}',
    autoClosed: 'Fermé automatiquement\u00A0: deux commandes sont restées sans réponse.',
    paused: 'En pause jusqu’à {{time}}.',
    outsideHours: 'Hors horaires\u00A0: vous ne recevez pas de commandes.',
    nextOpening: 'Prochaine ouverture\u00A0: {{time}}.',
  },
  actions: {
    resubmit: 'Corriger',
    reopen: 'Rouvrir',
    resume: 'Reprendre',
  },
  checklist: {
    title: 'Avant d’ouvrir',
    progress: '{{done}} sur {{total}}',
    done: 'Terminé',
    verification: {
      title: 'Vérification par Houma',
      hint: 'Suivez votre demande',
    },
    menu: {
      title: 'Composer le menu',
      hint: 'Ajoutez au moins un plat',
    },
    hours: {
      title: 'Indiquer les horaires',
      hint: 'Vos jours et heures d’ouverture',
    },
  },
  validation: {
    name: 'Saisissez un nom.',
    maxAmount: '{{amount}} au maximum.',
    prepMinutes: 'Entre {{min}} et {{max}} minutes.',
  },
} as const;
