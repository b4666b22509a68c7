export const orderHistory = {
  title: 'Commandes',
  active: 'En cours',
  past: 'Terminées',
  track: 'Suivre la commande',
  activeCount_one: '{{count}} commande en cours',
  activeCount_other: '{{count}} commandes en cours',
  signInPrompt: 'Suivez vos commandes et retrouvez vos reçus.',
  empty: {
    title: 'Aucune commande',
    message: 'Vous suivrez vos commandes ici, et vous y retrouverez vos reçus.',
    action: 'Voir les restaurants',
  },
  receipt: 'Reçu',
  statusHistory: 'Historique',
} as const;
