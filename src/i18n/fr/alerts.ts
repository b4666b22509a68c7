export const alerts = {
  title: 'Alertes',
  subtitle: 'Notifications et test du son',
  intro: 'Vérifiez ces réglages pour être prévenu de chaque commande ou course.',
  permission: {
    title: 'Notifications',
    granted: 'Autorisées',
    missing: 'Désactivées',
    explanation: 'Sans notifications, rien ne s’affiche quand Houma n’est pas à l’écran.',
    request: 'Autoriser les notifications',
    openSettings: 'Ouvrir les réglages',
  },
  battery: {
    title: 'Batterie',
    unrestricted: 'Sans restriction',
    restricted: 'Limitée',
    explanation:
      'Android peut arrêter Houma quand l’écran est éteint. Dans les réglages de batterie, choisissez Houma, puis «\u00A0Sans restriction\u00A0» ou «\u00A0Ne pas optimiser\u00A0».',
    openSettings: 'Régler la batterie',
  },
  foregroundService: {
    title: 'Houma reste connecté',
    body: 'Vous serez alerté même si l’écran est verrouillé.',
    explanation:
      'Tant que le restaurant est ouvert ou que vous êtes en ligne, une notification permanente garde Houma connecté, même écran verrouillé. Les alertes s’arrêtent si vous fermez Houma dans les applications récentes.',
  },
  iosLimit:
    'Sur iPhone, les alertes n’arrivent que si Houma est à l’écran. Gardez l’application ouverte et le téléphone en charge pendant le service.',
  test: {
    action: 'Tester mon alerte',
    waiting: 'Alerte demandée. Elle doit sonner dans un instant.',
    lockScreen: 'Verrouillez l’écran maintenant\u00A0: l’alerte sonne dans {{seconds}}\u00A0s.',
    needsPermission: 'Autorisez les notifications pour faire le test.',
    received:
      'Alerte reçue. Si vous n’avez rien entendu, montez le volume et désactivez «\u00A0Ne pas déranger\u00A0».',
    lost: 'L’alerte n’est pas arrivée. Vérifiez votre connexion, puis réessayez.',
  },
} as const;
