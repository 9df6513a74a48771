import {fireEvent, screen} from '@testing-library/react-native';

import {CANNED_TRANSCRIPT} from '../../../dev/server/fakes/fakeTranscriber';
import {createErrorFault, failFirstRequests} from '../support/faultProxy';
import {
  adapters,
  api,
  expectNoText,
  expectText,
  network,
  pressButton,
  renderApp,
  restartApp,
  setAppState,
  setOffline,
  typeText,
} from '../support/renderApp';

beforeEach(async () => renderApp(await api.createUser()));

async function startRecording() {
  await pressButton('New Dream');
  await pressButton('Start recording');
  await expectText('Recording');
}

async function recordAudio() {
  await startRecording();
  await pressButton('Done, stop recording');
  await screen.findByLabelText('Play recording 1');
}

function createTranscriptionResponse(status: string, text = null) {
  return route =>
    route.includes('/transcribe') && {
      status: 200,
      body: JSON.stringify({status, text, error: null}),
    };
}

describe('recording', () => {
  it('starts on a long press of the centre button', async () => {
    fireEvent(await screen.findByLabelText('New Dream'), 'longPress');

    await expectText('Recording');
  });

  it('counts down the last 30 seconds', async () => {
    await startRecording();

    adapters.recorder.status.durationMs = 271_000;

    await expectText('Stops in 29 seconds');
  });

  it('can continue after the five-minute cap', async () => {
    await startRecording();
    adapters.recorder.status.durationMs = 300_000;

    await pressButton('Record more');

    await expectText('5:00 left');
  });

  it('keeps the audio and offers to continue after an interruption', async () => {
    await startRecording();

    adapters.recorder.status = {isRecording: false, durationMs: 12_000};

    await expectText('Continue recording');
    await expectText('0:12');
    await expectNoText('Recording');
  });

  it('warns when the microphone has no signal', async () => {
    await startRecording();

    adapters.recorder.status = {
      isRecording: true,
      durationMs: 4000,
      meteringDb: -160,
    };

    await expectText('We can’t hear you');
  });

  it('keeps the recording as a draft when the editor is closed', async () => {
    await setOffline(true);
    await startRecording();
    adapters.recorder.status.durationMs = 9000;

    await pressButton('Close');

    await expectText('Voice dream · 0:09');
  });

  it('reports an empty file and leaves typed text unchanged', async () => {
    adapters.recorder.audio = Buffer.alloc(0);
    await pressButton('New Dream');
    await typeText('Your dream', 'Typed first');
    await pressButton('Start recording');

    await pressButton('Done, stop recording');

    await expectText('Nothing was recorded');
    expect(screen.getByLabelText('Your dream')).toHaveDisplayValue(
      'Typed first',
    );
  });
});

describe('a denied microphone', () => {
  beforeEach(async () => {
    adapters.recorder.permission = 'denied';
    await pressButton('New Dream');
    await pressButton('Start recording');
    await expectText('Moonwake can’t use your microphone');
  });

  it('links to Settings', async () => {
    await pressButton('Open Settings');

    expect(adapters.openSettings).toHaveBeenCalled();
  });

  it('is checked again on foreground', async () => {
    adapters.recorder.permission = 'granted';

    await setAppState('active');

    await expectNoText('Moonwake can’t use your microphone');
  });
});

describe('transcription', () => {
  it('fills the text box', async () => {
    await recordAudio();

    expect(await screen.findByDisplayValue(CANNED_TRANSCRIPT)).toBeEnabled();
  });

  it('continues in Dream Detail after an early Save', async () => {
    network.setFaults(
      route =>
        route.startsWith('GET') &&
        createTranscriptionResponse('running')(route),
    );
    await recordAudio();
    await pressButton('Save dream');
    await expectText('Pending sync');
    await expectText('Transcribing…');

    network.setOffline(false);

    await expectText(CANNED_TRANSCRIPT);
  });

  it('shows a notice when there was no speech', async () => {
    network.setFaults(createTranscriptionResponse('ready', ''));

    await recordAudio();

    await expectText(/We didn’t hear any words/);
  });

  it('can be retried after it was unavailable', async () => {
    network.setFaults(
      failFirstRequests(
        'POST /transcribe',
        createErrorFault(503, 'capability_unavailable'),
      ),
    );
    await recordAudio();

    await pressButton('Retry');

    expect(
      await screen.findByDisplayValue(CANNED_TRANSCRIPT),
    ).toBeOnTheScreen();
  });
});

describe('playback', () => {
  it('plays the local file after an offline restart', async () => {
    await setOffline(true);
    await recordAudio();
    await restartApp();
    await pressButton(/Voice dream/);

    await pressButton('Play recording 1');

    await screen.findByLabelText('Pause recording 1');
    expect(adapters.audioPlayback.createPlayer).toHaveBeenCalledWith(
      {uri: expect.stringMatching(/^file:/)},
      expect.anything(),
    );
  });

  it('releases the player when a recording starts', async () => {
    await recordAudio();
    await pressButton('Play recording 1');
    await screen.findByLabelText('Pause recording 1');

    await pressButton('Start recording');

    expect(adapters.audioPlayback.player.releasePlayer).toHaveBeenCalled();
  });
});
