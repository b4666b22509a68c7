export type SoundName = 'new_order' | 'job_offer';

export interface SoundPlayer {
  /** Idempotent. Loops until `stopLoop` is called with the same `name`. */
  startLoop(name: SoundName): void;
  stopLoop(name: SoundName): void;
}
