import Sound from 'react-native-sound';

import { createSoundPlayer } from './soundPlayer';

jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(function (_file, _basePath, onLoad) {
      this.finishLoading = (error = null) => onLoad(error);
      this.setNumberOfLoops = jest.fn(() => this);
      this.play = jest.fn();
      this.stop = jest.fn();
      this.release = jest.fn();
    }),
    { setCategory: jest.fn() },
  ),
);

beforeEach(() => Sound.mockClear());

test('loops one instance however often it is started', () => {
  const player = createSoundPlayer();

  player.startLoop('new_order');
  player.startLoop('new_order');
  const [sound] = Sound.mock.instances;
  sound.finishLoading();

  expect(Sound).toHaveBeenCalledTimes(1);
  expect(sound.setNumberOfLoops).toHaveBeenCalledWith(-1);
  expect(sound.play).toHaveBeenCalledTimes(1);
});

test('stops only the named sound', () => {
  const player = createSoundPlayer();
  player.startLoop('new_order');
  player.startLoop('job_offer');

  player.stopLoop('job_offer');

  expect(Sound.mock.instances.map(sound => sound.stop.mock.calls.length)).toEqual([0, 1]);
});

test('never plays a sound that was stopped while loading', () => {
  const player = createSoundPlayer();
  player.startLoop('job_offer');
  const [sound] = Sound.mock.instances;

  player.stopLoop('job_offer');
  sound.finishLoading();

  expect(sound.play).not.toHaveBeenCalled();
  expect(sound.release).toHaveBeenCalled();
});

test('loads again after a failure', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const player = createSoundPlayer();
  player.startLoop('new_order');
  Sound.mock.instances[0].finishLoading({ message: 'decoder busy' });

  player.startLoop('new_order');

  expect(Sound).toHaveBeenCalledTimes(2);
});
