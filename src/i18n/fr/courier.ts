export const courier = {
  reconnecting: 'Connexion perdue. Reconnexion…',
  vehicles: {
    moped: 'Moto',
    bicycle: 'Vélo',
    car: 'Voiture',
  },
  application: {
    title: 'Devenir livreur',
    profile: 'Mon profil livreur',
    invitation: 'Livrez dans votre quartier',
    intro: {
      title: 'Livrez avec Houma',
      message: 'Vous choisissez vos horaires et gardez tous les frais de livraison.',
    },
    vehicle: 'Véhicule',
    city: 'Ville',
    cityRequired: 'Indiquez votre ville.',
    documents: 'Aucun document à envoyer\u00A0: l’équipe Houma vérifie vos papiers en personne.',
    submit: 'Envoyer la demande',
    reason: 'Motif\u00A0: {{reason}}',
    pending: {
      title: 'Vérification en cours',
      message:
        'L’équipe Houma vous appellera pour vérifier vos papiers. La réponse s’affichera ici.',
      action: 'Modifier la demande',
    },
    verified: {
      title: 'Profil vérifié',
      message: 'Passez en ligne pour recevoir les courses proches de vous.',
      action: 'Voir mes courses',
    },
    rejected: {
      title: 'Demande refusée',
      message: 'Vous pouvez la corriger et la renvoyer.',
      action: 'Corriger et renvoyer',
    },
    suspended: {
      title: 'Compte livreur suspendu',
      message:
        'Vous ne recevez plus de courses. Contactez l’équipe Houma pour rétablir votre compte.',
    },
  },
  availability: {
    title: 'Courses',
    map: 'Carte de votre position',
    switch: 'En ligne',
    online: 'Vous êtes en ligne',
    offline: 'Vous êtes hors\u00A0ligne',
    status: {
      waiting: 'En attente d’une course proche',
      offline: 'Passez en ligne pour livrer',
      locating: 'Recherche de votre position…',
      delivering: 'Une course est en cours',
    },
    stats: {
      jobs: 'Courses du jour',
      earnings: 'Gains du jour',
      average: 'Par course',
    },
    privacy: 'Position partagée pendant les courses.',
    keepAppOpen: 'Gardez Houma à l’écran pour recevoir les courses.',
    alertsLimited: 'Écran verrouillé, vous pourriez manquer une course.',
    checkAlerts: 'Vérifier',
    offlineReasons: {
      offers_expired:
        'Deux courses de suite sont restées sans réponse. Repassez en ligne quand vous le souhaitez.',
      position_stale:
        'Votre position datait de plus de 2 heures. Repassez en ligne pour l’actualiser.',
    },
    suspendedDuringDelivery:
      'Votre compte est suspendu. Terminez cette course\u00A0: vous n’en recevrez pas d’autre.',
    updatePosition: 'Actualiser ma position',
    positionUpdated: 'Position actualisée.',
    noFix: 'Position introuvable. Activez la localisation du téléphone et réessayez.',
    openDelivery: 'Reprendre la course',
    confirmOffline: {
      title: 'Passer hors ligne pendant la course\u00A0?',
      message:
        'Avant le retrait, la course passe à un autre livreur. Après, vous devez toujours la livrer, mais le client ne voit plus votre position.',
      confirm: 'Passer hors ligne',
    },
  },
  permission: {
    title: 'Autorisez la position «\u00A0Toujours\u00A0»',
    explanation:
      'Pendant une course, Houma transmet votre position au client et au restaurant, même application fermée. Acceptez la première demande, puis choisissez «\u00A0Toujours\u00A0».',
    refused: 'Sans cette autorisation, vous ne pouvez pas passer en ligne.',
    banner: 'Sans la position «\u00A0Toujours\u00A0», vous ne pouvez pas être en ligne.',
    locked: {
      title: 'Même téléphone verrouillé',
      message: 'Le client suit sa commande pendant le trajet',
    },
    stop: {
      title: 'Arrêt automatique',
      message: 'Dès que la commande est livrée',
    },
    openSettings: 'Ouvrir les réglages',
    settings: 'Réglages',
    settingsFailed: 'Ouvrez les réglages du téléphone, puis Houma, puis Position.',
  },
  offer: {
    title: 'Nouvelle course',
    heading: 'Nouvelle course · {{distance}}',
    map: 'Carte du trajet proposé',
    fee: 'Votre gain, prix fixe',
    pickupAt: 'Retrait · prête à {{time}}',
    pickupReady: 'Retrait · déjà prête',
    drop: 'Livraison',
    unknownArea: 'Adresse du client',
    collect: 'À encaisser',
    changeFor: 'Monnaie sur {{amount}}',
    accept: 'Accepter',
    decline: 'Refuser',
    expired: {
      title: 'Offre expirée',
      message: 'Après deux offres de suite sans réponse, vous passez hors ligne.',
    },
    withdrawn: {
      title: 'Course indisponible',
      message: 'La commande a été annulée ou confiée à quelqu’un d’autre.',
    },
  },
} as const;
