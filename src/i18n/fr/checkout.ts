export const checkout = {
  title: 'Votre commande',
  placeOrder: 'Commander',
  totalToPay: 'Total à payer',
  placed: 'Commande n°\u00A0{{number}} envoyée.',
  switchToPickup: 'Passer en mode à emporter',
  viewOrders: 'Voir',
  signInPrompt: 'Connectez-vous pour commander. Votre panier est conservé.',
  empty: {
    title: 'Votre panier est vide',
    action: 'Voir les restaurants',
  },
  address: {
    title: 'Adresse de livraison',
    new: 'Nouvelle adresse',
    eta: 'Livraison en {{range}}',
    emptyTitle: 'Où vous livrer\u00A0?',
    emptyMessage: 'Vous n’avez pas encore d’adresse.',
    loadError: 'Vos adresses n’ont pas pu être chargées.',
  },
  pickup: {
    eta: 'Prête en {{duration}} environ',
    switchToDelivery: 'Me faire livrer',
  },
  payment: {
    delivery: {
      title: 'Espèces à la livraison',
      subtitle: 'Vous payez à la réception',
    },
    pickup: {
      title: 'Espèces au comptoir',
      subtitle: 'Vous payez au retrait',
    },
  },
  change: {
    title: 'Besoin de monnaie sur…',
    optional: '(facultatif)',
    none: 'Non',
    other: 'Autre',
    amount: 'Montant que vous donnerez',
    invalid: 'Vérifiez le montant que vous donnerez.',
    belowTotal: 'Indiquez au moins le total\u00A0: {{total}}',
    due: 'Le livreur vous rendra {{amount}}',
  },
  blockers: {
    offline: 'Pas de connexion. Votre panier est conservé.',
    unlisted: '{{name}} ne prend plus de commandes.',
    noAddress: 'Ajoutez une adresse pour commander.',
    outsideArea: '{{name}} ne livre pas à cette adresse. Choisissez-en une plus proche.',
    pickupUnavailable: '{{name}} ne propose plus la vente à emporter.',
  },
  unanswered: {
    retry:
      'Votre commande n’est pas confirmée. Réessayez\u00A0: elle ne sera pas passée deux fois.',
    changed:
      'Votre envoi précédent n’est pas confirmé. Nous le vérifierons avant de passer cette commande.',
  },
  earlier: {
    title: 'Votre commande était bien passée',
    message: 'Votre envoi précédent a créé cette commande. Rien d’autre n’a été commandé.',
    open: 'Voir cette commande',
    keepBasket: 'Garder mon panier',
  },
  diff: {
    title: 'Le menu a changé',
    feeTitle: 'La livraison a changé de prix',
    message: 'Votre commande n’est pas encore passée. Vérifiez ces changements.',
    kinds: {
      unavailable: 'Épuisé, retiré',
      option_removed: 'Supplément retiré',
      price_changed: 'Nouveau prix',
    },
    withoutOptions: 'Sans\u00A0: {{options}}',
    deliveryFee: 'Frais de livraison',
    oldAmount: 'Ancien prix',
    newTotal: 'Nouveau total',
    allUnavailable: 'Plus aucun plat de votre panier n’est disponible.',
    changeTooLow: 'Le nouveau total dépasse le montant que vous comptiez donner.',
    update: 'Mettre à jour le panier',
    chooseOthers: 'Choisir d’autres plats',
    backToBasket: 'Revenir au panier',
  },
} as const;
