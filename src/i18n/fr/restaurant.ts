export const restaurant = {
  verified: 'Vérifié',
  favourite: 'Favori',
  favouritesFull: 'Vous avez déjà {{max}} favoris. Retirez-en un d’abord.',
  status: {
    open: 'Ouvert',
    paused: 'En pause',
    closed: 'Fermé',
  },
  until: 'jusqu’à {{time}}',
  notice: {
    paused: '{{name}} est en pause.',
    closed: '{{name}} est fermé.',
  },
  opens: {
    today: 'Ouvre à {{time}}.',
    tomorrow: 'Ouvre demain à {{time}}.',
    later: 'Ouvre le {{day}} à {{time}}.',
  },
  pickupOnly: 'Hors zone de livraison, à emporter uniquement',
  outsideArea: 'Hors zone de livraison',
  stats: {
    fee: 'Livraison fixe',
    eta: 'Délai estimé',
    preparation: 'Préparation',
    minimum: 'Minimum',
    noMinimum: 'Aucun',
  },
  hours: {
    title: 'Horaires',
    usual: 'Horaires habituels',
    allDay: '24\u00A0h/24',
    dates: 'Du {{start}} au {{end}}',
  },
  categories: 'Catégories',
  soldOut: 'Épuisé',
  inBasket: 'Dans le panier',
  offline: 'Pas de connexion. Ce menu a peut-être changé.',
  emptyMenu: {
    title: 'Menu en préparation',
    message: 'Ce restaurant ne propose aucun plat pour le moment.',
  },
  notFound: {
    title: 'Restaurant indisponible',
    message: 'Ce restaurant n’est plus proposé sur Houma.',
  },
  browse: 'Voir les restaurants',
} as const;
