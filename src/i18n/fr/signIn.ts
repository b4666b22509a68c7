export const signIn = {
  brandName: 'houma',
  phone: {
    title: 'Votre numéro',
    message: 'Recevez un code par SMS pour commander.\nVotre panier est conservé.',
    label: 'Numéro de téléphone',
    invalid: 'Saisissez un mobile marocain, en 06 ou 07.',
    submit: 'Recevoir le code',
    privacy: 'Comment nous utilisons votre numéro',
  },
  code: {
    title: 'Saisissez le code',
    sentTo: 'Envoyé au <phone/>, valable {{duration}}.',
    label: 'Code à 6 chiffres',
    resend: 'Renvoyer le code',
    resendIn: 'Renvoyer le code dans {{countdown}}',
    resent: 'Un nouveau code a été envoyé.',
    incorrect_one: 'Code incorrect. Il vous reste {{count}} essai.',
    incorrect_other: 'Code incorrect. Il vous reste {{count}} essais.',
  },
  name: {
    title: 'Bienvenue dans la houma',
    message: 'Première commande\u00A0? Dites-nous votre nom.',
    label: 'Nom complet',
  },
  prompt: {
    title: 'Connectez-vous',
    action: 'Se connecter',
  },
} as const;
