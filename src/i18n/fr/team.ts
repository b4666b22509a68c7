export const team = {
  title: 'Équipe',
  roles: {
    owner: 'Propriétaire',
    staff: 'Employé',
  },
  roleHints: {
    owner: 'Gère aussi l’équipe',
    staff: 'Commandes, menu et réglages',
  },
  you: 'Vous',
  ownersOnly: 'Seuls les propriétaires gèrent l’équipe.',
  invite: {
    title: 'Ajouter un membre',
    phone: 'Numéro de mobile',
    hint: 'Votre collègue se connecte à Houma avec ce numéro, puis accepte dans Compte.',
    role: 'Rôle',
    submit: 'Inviter',
  },
  sent: {
    title: 'Invitations en attente',
    cancel: 'Annuler l’invitation de {{phone}}',
  },
  promote: 'Nommer propriétaire',
  demote: 'Passer en employé',
  remove: {
    action: 'Retirer de l’équipe',
    title: 'Retirer {{name}}\u00A0?',
    message: 'Cette personne perd aussitôt l’accès aux commandes, au menu et aux réglages.',
    confirm: 'Retirer',
  },
  leave: {
    action: 'Quitter l’équipe',
    title: 'Quitter l’équipe\u00A0?',
    message:
      'Il vous faudra une nouvelle invitation pour revenir. Votre compte client est conservé.',
    confirm: 'Quitter',
  },
  received: {
    owner: 'Vous invite comme propriétaire',
    staff: 'Vous invite dans son équipe',
    accept: 'Accepter',
    decline: 'Refuser',
    alreadyMember: 'Pour accepter, quittez d’abord votre restaurant ou retirez votre demande.',
  },
} as const;
