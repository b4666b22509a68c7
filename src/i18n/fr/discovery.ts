export const discovery = {
  deliverTo: 'Livrer à',
  pickUpNear: 'À emporter près de',
  locating: 'Localisation…',
  changeLanguage: '{{glyph}}, changer de langue',
  search: 'Restaurant ou plat',
  favouritesOnly: 'Mes favoris uniquement',
  sections: {
    nearby: 'Près de vous',
    nearbyDetail: 'À moins de 3\u00A0km',
    farther: 'Un peu plus loin',
  },
  deliveryFee: 'Livraison {{fee}}',
  readyIn: 'Prêt en {{duration}}',
  offline: 'Pas de connexion. Voici la dernière liste enregistrée.',
  empty: {
    area: {
      title: 'Aucun restaurant ouvert ici',
      message: 'Revenez un peu plus tard, ou essayez un autre quartier.',
      action: 'Changer de quartier',
    },
    pickup: {
      title: 'Rien à emporter par ici',
      message: 'Aucun restaurant ouvert ne propose la vente à emporter.',
      action: 'Passer en livraison',
    },
    search: {
      title: 'Aucun résultat',
      message: 'Aucun restaurant ouvert ni aucun plat ne correspond à votre recherche.',
      action: 'Voir tous les restaurants',
    },
    noFavourites: {
      title: 'Pas encore de favoris',
      message: 'Touchez le cœur sur la page d’un restaurant pour le retrouver ici.',
      action: 'Voir tous les restaurants',
    },
    favourites: {
      title: 'Aucun favori disponible',
      message: 'Vos favoris sont fermés ou ne servent pas ce quartier.',
      action: 'Voir tous les restaurants',
    },
  },
  picker: {
    title: 'Où êtes-vous\u00A0?',
    instruction: 'Choisissez votre ville ou votre quartier.',
    search: 'Ville ou quartier',
    noResults: 'Aucun lieu ne correspond. Essayez la ville la plus proche.',
    useMyPosition: 'Utiliser ma position',
    enableLocation: 'Activer la localisation',
    failure: {
      denied: 'La localisation est désactivée.',
      blocked: 'La localisation est désactivée dans les réglages.',
      unavailable: 'Votre position est introuvable.',
      outsideMorocco: 'Houma n’est disponible qu’au Maroc.',
    },
  },
} as const;
