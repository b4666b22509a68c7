export const reorder = {
  action: 'Recommander',
  title: 'Commander à nouveau',
  changesTitle: 'Ce qui a changé depuis votre commande',
  changes: {
    unavailable: 'N’est plus disponible',
    optionRemoved: 'Le supplément {{option}} n’est plus proposé',
    price: '{{current}} au lieu de {{previous}}',
    pickupUnavailable: 'N’est plus proposé\u00A0: la commande sera livrée',
  },
  total: 'Total aujourd’hui',
  replaceWarning: 'Votre panier chez {{restaurant}} ({{items}}) sera remplacé.',
  fill: 'Remplir le panier',
  replace: 'Remplacer le panier',
  nothingAvailable: 'Aucun plat de cette commande n’est disponible aujourd’hui.',
  viewMenu: 'Voir le menu',
  restaurantGone: 'Ce restaurant n’est plus disponible sur Houma.',
} as const;
