export const orderHistory = {
  title: 'Commandes',
  active: 'En cours',
  past: 'Terminées',
  track: 'Suivre la commande',
  line: '{{qty}}×\u00A0{{name}}',
  activeCount_one: '{{count}} commande en cours',
  activeCount_other: '{{count}} commandes en cours',
  signInPrompt: 'Suivez vos commandes et retrouvez vos reçus.',
  empty: {
    title: 'Aucune commande',
    message: 'Vos commandes et vos reçus apparaîtront ici.',
    action: 'Voir les restaurants',
  },
  receipt: 'Reçu',
  statusHistory: 'Historique',
} as const;
