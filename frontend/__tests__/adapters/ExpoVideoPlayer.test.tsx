import {render} from '@testing-library/react-native';
import {useVideoPlayer} from 'expo-video';

import ExpoVideoPlayer from '@/adapters/videoPlayer/ExpoVideoPlayer';

jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn(),
  VideoView: 'VideoView',
}));

function renderPlayer(props) {
  const player = {
    play: jest.fn(),
    addListener: jest.fn(() => ({remove: jest.fn()})),
  };
  useVideoPlayer.mockImplementation((_source, setUpPlayer) => {
    setUpPlayer(player);
    return player;
  });
  render(
    <ExpoVideoPlayer
      source={{uri: 'https://api.example.com/files/key'}}
      {...props}
    />,
  );
  return player;
}

it('plays a preview muted and in a loop', () => {
  const player = renderPlayer({mode: 'preview'});

  expect(player).toMatchObject({muted: true, loop: true});
  expect(player.play).toHaveBeenCalled();
});

it('reports a playback error', () => {
  const onError = jest.fn();
  const [, handleStatus] = renderPlayer({mode: 'full', onError}).addListener
    .mock.lastCall;

  handleStatus({status: 'error'});

  expect(onError).toHaveBeenCalled();
});
