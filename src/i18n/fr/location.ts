export const location = {
  map: 'Carte\u00A0: déplacez-la pour placer le repère',
  pinAddress: 'Adresse du repère',
  useMyPosition: 'Utiliser ma position',
  outsideMorocco: {
    title: 'Repère hors du Maroc',
    message: 'Déplacez la carte ou cherchez un quartier.',
  },
  search: {
    open: 'Chercher',
    title: 'Chercher un lieu',
    placeholder: 'Ville ou quartier',
    empty: 'Aucun lieu trouvé. Essayez la ville la plus proche, puis déplacez la carte.',
  },
  failure: {
    denied: 'Position non autorisée. Déplacez la carte ou cherchez un quartier.',
    unavailable: 'Position introuvable. Activez la localisation du téléphone, puis réessayez.',
    outsideMorocco: 'Vous êtes hors du Maroc. Cherchez une ville ou un quartier.',
  },
  blocked: {
    title: 'Position non autorisée',
    message:
      'Autorisez la position dans les réglages du téléphone, ou déplacez la carte à la main.',
    openSettings: 'Ouvrir les réglages',
  },
} as const;
