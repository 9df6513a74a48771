import {expoAudioPlayback} from '@/adapters/audioPlayback/expoAudioPlayback';

import {createAudioPlayer} from '../support/expoAudioMock';

jest.mock('expo-audio', () => jest.requireActual('../support/expoAudioMock'));

let listener;
let player;

beforeEach(async () => {
  listener = {onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn()};
  player = await expoAudioPlayback.createPlayer(
    {uri: 'file:///recording.aac'},
    listener,
  );
});

function emitStatus(status: object) {
  createAudioPlayer.mock.results
    .at(-1)
    .value.events.emit('playbackStatusUpdate', status);
}

it('reports the position in milliseconds', () => {
  emitStatus({currentTime: 1.5});

  expect(listener.onProgress).toHaveBeenCalledWith(1500);
});

it.each([
  ['onEnd', {didJustFinish: true}],
  ['onError', {error: 'Source error'}],
])('calls %s for the status %j', (callbackName, status) => {
  emitStatus(status);

  expect(listener[callbackName]).toHaveBeenCalled();
});

it('reports nothing after release', () => {
  player.releasePlayer();

  emitStatus({didJustFinish: true});

  expect(listener.onEnd).not.toHaveBeenCalled();
});
