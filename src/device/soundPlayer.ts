import Sound from 'react-native-sound';

import type { SoundName, SoundPlayer } from '../services/SoundPlayer';
import { SOUND_FILES } from './soundFiles';

const LOOP_FOREVER = -1;

export function createSoundPlayer(): SoundPlayer {
  const activeSounds = new Map<SoundName, Sound>();

  return {
    startLoop(name) {
      if (activeSounds.has(name)) {
        return;
      }
      // Plays in iOS silent mode, and at the media volume on Android.
      Sound.setCategory('Playback');
      const sound = new Sound(SOUND_FILES[name], Sound.MAIN_BUNDLE, error => {
        if (activeSounds.get(name) !== sound) {
          // `stopLoop` ran during loading, when the library ignores `release`.
          sound.release();
        } else if (error) {
          activeSounds.delete(name);
          console.error(`Could not load ${SOUND_FILES[name]}`, error);
        } else {
          sound.setNumberOfLoops(LOOP_FOREVER).play();
        }
      });
      activeSounds.set(name, sound);
    },

    stopLoop(name) {
      const sound = activeSounds.get(name);
      activeSounds.delete(name);
      sound?.stop(() => sound.release());
    },
  };
}
