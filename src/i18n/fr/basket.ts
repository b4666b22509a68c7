export const basket = {
  title: 'Panier',
  view: 'Voir le panier',
  addMore: 'Ajouter d’autres plats',
  unitPrice: '{{price}} l’unité',
  flatFeeNotice: 'La livraison coûte {{fee}}, quel que soit le montant de votre panier.',
  belowMinimum: 'Ajoutez {{amount}} pour être livré.',
  belowMinimumOrPickup: 'Ajoutez {{amount}} pour être livré, ou passez en mode à emporter.',
  pickupUnavailable: 'Ce restaurant ne propose pas le retrait sur place. Passez en livraison.',
  outsideArea: 'Ce restaurant ne livre pas le quartier choisi sur l’accueil.',
  offline: 'Pas de connexion. Votre panier est conservé.',
  empty: {
    title: 'Votre panier est vide',
    message: 'Les restaurants de votre quartier sont à quelques rues.',
  },
  clear: {
    action: 'Vider',
    title: 'Vider le panier\u00A0?',
    message: 'Tous les articles seront retirés.',
    confirm: 'Vider le panier',
  },
  keep: 'Garder mon panier',
  replace: {
    title: 'Commencer un nouveau panier\u00A0?',
    message: 'Une commande vient d’un seul restaurant. Votre panier actuel sera vidé.',
    confirm: 'Remplacer le panier',
  },
  item: {
    options: 'Suppléments',
    note: 'Note pour le restaurant',
    notePlaceholder: 'Sans piment, bien cuit…',
    qty: 'Quantité',
    update: 'Valider',
  },
  limit: {
    lineQty: 'Vous pouvez commander ce plat {{max}} fois au plus, panier compris.',
    lineCount: 'Votre panier est plein\u00A0: {{max}} plats différents au plus.',
  },
} as const;
