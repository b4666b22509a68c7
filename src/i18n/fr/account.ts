export const account = {
  title: 'Compte',
  workWithHouma: 'Travailler avec Houma',
  guestMessage: 'Retrouvez vos adresses et vos commandes avec votre numéro de téléphone.',
  editName: 'Modifier mon nom',
  language: 'Langue',
  roles: {
    title: 'Utiliser Houma comme',
    customer: {
      title: 'Client',
      subtitle: 'Commander dans le quartier',
    },
    restaurant: {
      title: 'Restaurant',
      subtitle: 'Commandes, menu et réglages',
    },
    courier: {
      title: 'Livreur',
      subtitle: 'Courses et gains',
    },
    admin: {
      title: 'Administrateur',
      subtitle: 'Vérifications et zones',
    },
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter\u00A0?',
    message: 'Ce téléphone ne recevra plus vos alertes. Votre panier est conservé.',
  },
  deletion: {
    action: 'Supprimer mon compte',
    title: 'Supprimer votre compte\u00A0?',
    message:
      'Votre nom, votre numéro et vos adresses seront effacés. Vos commandes passées sont conservées sans votre identité. Cette action est définitive.',
    restaurantWarning:
      'Si vous êtes son seul propriétaire, votre restaurant ne sera plus visible sur Houma.',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte a été supprimé.',
  },
  version: 'Houma {{version}}',
  geonamesCredit: 'Noms de lieux\u00A0: GeoNames, CC BY 4.0',
  privacy: {
    title: 'Confidentialité',
    subtitle: 'Vos données et vos droits',
    data: {
      title: 'Ce que nous conservons',
      body: 'Votre nom, votre numéro, votre langue, vos adresses et vos commandes, ainsi que le modèle du téléphone et la version de l’application avec lesquels vous vous connectez. Votre numéro sert à vous envoyer le code de connexion. Houma n’affiche aucune publicité.',
    },
    sharing: {
      title: 'Qui voit quoi',
      body: 'Le client, le restaurant et le livreur peuvent s’appeler uniquement pendant une commande en cours. L’adresse exacte n’est donnée qu’au livreur de la commande, ou au restaurant qui livre lui-même. Les administrateurs de Houma peuvent consulter une commande pour résoudre un problème.',
    },
    location: {
      title: 'Votre position',
      body: 'La position d’un client sert à trouver les restaurants proches et à placer ses adresses. Celle d’un livreur en ligne sert à lui proposer des courses. Pendant une livraison, elle est partagée avec le client et le restaurant, même téléphone verrouillé. Le trajet est effacé 24\u00A0h après.',
    },
    rights: {
      title: 'Vos droits',
      body: 'Dans Compte, vous pouvez corriger votre nom et vos adresses, ou supprimer votre compte. Vos commandes sont alors conservées sans nom, numéro, adresse ni note. La loi 09-08 vous donne un droit d’accès, de rectification et d’opposition, sous le contrôle de la CNDP.',
    },
  },
} as const;
