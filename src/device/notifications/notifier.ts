import { Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AuthorizationStatus,
  type NotificationAndroid,
  type NotificationSettings,
} from 'react-native-notify-kit';

import type { PermissionStatus } from '../../services/LocationService';
import type { Notifier } from '../../services/Notifier';
import { colors } from '../../theme/colors';
import { SOUND_FILES } from '../soundFiles';
import { type ChannelId, getChannel } from './channels';
import { NOTIFICATION_ICON } from './notificationIcon';
import { registerPressHandlers } from './pressEvents';

const SERVICE_NOTIFICATION_ID = 'connection';

type NotificationTexts = { title: string; body: string };

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function getPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'denied';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'blocked' : 'granted';
}

/** Android renders both texts as HTML, and they can contain names that users typed. */
function formatTexts({ title, body }: NotificationTexts): NotificationTexts {
  return Platform.OS === 'android'
    ? { title: escapeHtml(title), body: escapeHtml(body) }
    : { title, body };
}

export function createNotifier(languageCode: string): Notifier {
  const isAndroid = Platform.OS === 'android';
  let finishServiceTask: (() => void) | undefined;

  // React Native keeps timers running in the background, such as the socket's heartbeat, for as
  // long as this task is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );

  async function prepareAndroidOptions(channelId: ChannelId): Promise<NotificationAndroid> {
    const channel = getChannel(channelId, languageCode);
    await notifee.createChannel(channel);
    return {
      channelId,
      smallIcon: NOTIFICATION_ICON,
      color: colors.primary,
      pressAction: { id: 'default' },
      // Android 7 has no channels and reads these two from the notification.
      importance: channel.importance,
      ...(channel.sound && { sound: channel.sound }),
    };
  }

  return {
    supportsForegroundService: isAndroid,
    checkPermission: async () => getPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () => getPermissionStatus(await notifee.requestPermission()),
    addPressListener: registerPressHandlers(),

    async showNotification({ data, sound, ...texts }) {
      await notifee.displayNotification({
        ...formatTexts(texts),
        data,
        android: await prepareAndroidOptions(sound ?? 'updates'),
        ios: { sound: sound ? SOUND_FILES[sound] : 'default' },
      });
    },

    async startForegroundService(texts) {
      if (!isAndroid) {
        return;
      }
      await notifee.displayNotification({
        id: SERVICE_NOTIFICATION_ID,
        ...formatTexts(texts),
        android: {
          ...(await prepareAndroidOptions('connection')),
          asForegroundService: true,
          // Android 15 limits the data-sync type to 6 hours a day; a restaurant is open longer.
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ],
          ongoing: true,
          autoCancel: false,
        },
      });
    },

    async stopForegroundService() {
      await notifee.stopForegroundService();
      finishServiceTask?.();
    },

    isBatteryOptimizationEnabled: () => notifee.isBatteryOptimizationEnabled(),
    openBatteryOptimizationSettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
