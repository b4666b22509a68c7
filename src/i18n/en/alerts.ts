import type { Catalog } from '../Catalog';

export const alerts: Catalog<'alerts'> = {
  title: 'Alerts',
  subtitle: 'Notifications and sound test',
  intro: 'Check these settings to hear about every order or job.',
  permission: {
    title: 'Notifications',
    granted: 'Allowed',
    missing: 'Off',
    explanation: 'Without notifications, nothing appears while Houma is off screen.',
    request: 'Allow notifications',
    openSettings: 'Open settings',
  },
  battery: {
    title: 'Battery',
    unrestricted: 'Unrestricted',
    restricted: 'Restricted',
    explanation:
      'Android may stop Houma while the screen is off. In the battery settings, choose Houma, then “Unrestricted” or “Don’t optimise”.',
    openSettings: 'Open battery settings',
  },
  foregroundService: {
    title: 'Houma stays connected',
    body: 'You will be alerted even while the screen is locked.',
    explanation:
      'While the restaurant is open or you are online, a permanent notification keeps Houma connected, even with the screen locked. Alerts stop if you close Houma from the recent apps.',
  },
  iosLimit:
    'On iPhone, alerts arrive only while Houma is on screen. Keep the app open and the phone charging while you work.',
  test: {
    action: 'Test my alert',
    waiting: 'Alert requested. It should ring in a moment.',
    lockScreen: 'Lock the screen now: the alert rings in {{seconds}}\u00A0s.',
    needsPermission: 'Allow notifications to run the test.',
    received:
      'Alert received. If you heard nothing, turn the volume up and turn off Do Not Disturb.',
    lost: 'The alert did not arrive. Check your connection, then try again.',
  },
};
