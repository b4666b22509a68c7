import type { SoundName } from '../services/SoundPlayer';

/** Files in assets/sounds. They are WAV because an iOS notification cannot play MP3. */
export const SOUND_FILES: Record<SoundName, string> = {
  new_order: 'new_order.wav',
  job_offer: 'job_offer.wav',
};
