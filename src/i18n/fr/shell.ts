export const shell = {
  tabs: {
    Home: 'Accueil',
    Orders: 'Commandes',
    Basket: 'Panier',
    Board: 'Commandes',
    Menu: 'Menu',
    Settings: 'Réglages',
    Jobs: 'Courses',
    Earnings: 'Gains',
    Verifications: 'Vérifications',
    AdminOrders: 'Commandes',
    Zones: 'Zones',
    Account: 'Compte',
  },
  sessionExpired: 'Votre session a expiré. Reconnectez-vous\u00A0: votre panier est conservé.',
  unsupportedVersion: {
    title: 'Mettez Houma à jour',
    message:
      'Cette version ne fonctionne plus. Installez la dernière pour continuer\u00A0: votre panier est conservé.',
    action: 'Mettre à jour',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Cet écran n’a pas pu s’afficher. Votre panier et vos commandes sont conservés.',
  },
} as const;
