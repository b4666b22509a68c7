import { type AndroidChannel, AndroidImportance } from 'react-native-notify-kit';

import type { SoundName } from '../../services/SoundPlayer';

/** Android fixes a channel's sound at creation, so each sound has its own channel. */
export type ChannelId = SoundName | 'updates' | 'connection';

const FRENCH_NAMES: Record<ChannelId, string> = {
  new_order: 'Nouvelles commandes',
  job_offer: 'Offres de course',
  updates: 'Suivi des commandes et du compte',
  connection: 'Connexion en arrière-plan',
};

/** Only the system settings show these names, so they follow the phone's language, not the app's. */
const NAMES_BY_LANGUAGE: Record<string, Record<ChannelId, string>> = {
  fr: FRENCH_NAMES,
  ar: {
    new_order: 'الطلبات الجديدة',
    job_offer: 'عروض التوصيل',
    updates: 'تحديثات الطلبات والحساب',
    connection: 'الاتصال في الخلفية',
  },
  en: {
    new_order: 'New orders',
    job_offer: 'Job offers',
    updates: 'Order and account updates',
    connection: 'Background connection',
  },
};

export function getChannel(id: ChannelId, languageCode: string): AndroidChannel {
  const name = (NAMES_BY_LANGUAGE[languageCode] ?? FRENCH_NAMES)[id];
  if (id === 'connection') {
    return { id, name, importance: AndroidImportance.LOW, vibration: false, badge: false };
  }
  return { id, name, importance: AndroidImportance.HIGH, sound: id === 'updates' ? 'default' : id };
}
