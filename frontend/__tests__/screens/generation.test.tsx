import {screen, waitFor} from '@testing-library/react-native';

import {renderDreamDetail, requestImage} from '../support/dreamDetail';
import {createErrorFault, failFirstRequests} from '../support/faultProxy';
import {
  adapters,
  api,
  expectNoText,
  expectText,
  network,
  renderApp,
  typeText,
} from '../support/renderApp';
import {pressLabel} from '../support/screenActions';

function countMediaRequests() {
  return network.routes.filter(route => route.startsWith('POST /dreams/'))
    .length;
}

async function openImageViewer() {
  const session = await renderDreamDetail();
  await requestImage();
  await pressLabel(/open full screen/);
  return session;
}

it('generates an image in the chosen style', async () => {
  await renderDreamDetail();
  await pressLabel('Generate image');
  await pressLabel(/^Photoreal/);

  await pressLabel('Create image');

  expect(
    await screen.findByLabelText('Photoreal image, open full screen'),
  ).toBeOnTheScreen();
});

it('opens the limit sheet when another device has used the last image', async () => {
  const {user} = await renderDreamDetail();
  await api.sendRequest(null, 'PATCH', `/dev/users/${user.id}`, {
    usage: {images: 20},
  });

  await requestImage();

  await expectText('You’ve used all 20 images');
});

it('charges once when a request is repeated after a lost response', async () => {
  const session = await renderDreamDetail();
  const selectRequestFault = failFirstRequests(
    'POST /dreams/',
    'lose_response',
  );
  // Pulls fail until the repeated request, so the app does not learn of the item.
  network.setFaults(route =>
    route.startsWith('GET /dreams?') && countMediaRequests() < 2
      ? createErrorFault(500, 'internal_error')
      : selectRequestFault(route),
  );
  await requestImage();
  await expectText('Needs a connection');

  await requestImage();
  await screen.findByLabelText(/open full screen/);

  expect(
    (await api.sendRequest(session, 'GET', '/me/usage')).images.usedCount,
  ).toBe(1);
});

it('shows the image of a request whose response was lost', async () => {
  await renderDreamDetail();
  network.setFaults(failFirstRequests('POST /dreams/', 'lose_response'));

  await requestImage();

  expect(await screen.findByLabelText(/open full screen/)).toBeOnTheScreen();
});

it('explains the limit on concurrent jobs', async () => {
  await renderDreamDetail();
  network.setFaults(
    failFirstRequests('POST /dreams/', createErrorFault(429, 'too_many_jobs')),
  );

  await requestImage();

  await expectText('3 requests are already under way');
});

it('explains a safety refusal', async () => {
  await renderDreamDetail();
  network.setFaults(
    failFirstRequests('POST /dreams/', createErrorFault(422, 'safety_refused')),
  );

  await requestImage();

  await expectText("This dream can't be visualised.");
});

it('explains that a dream must sync first', async () => {
  await renderApp(await api.createUser());
  network.setFaults(
    route =>
      route === 'POST /dreams' && createErrorFault(500, 'internal_error'),
  );
  await pressLabel('New Dream');
  await typeText('Your dream', 'A dream that has not synced.');
  await pressLabel('Save dream');

  await pressLabel('Generate image');

  await expectText('This dream hasn’t synced yet');
});

it('shares the full-size image', async () => {
  const [dream] = await api.listDreams(await openImageViewer());

  await pressLabel('Share');

  await waitFor(() =>
    expect(adapters.fileSharing.shareFile).toHaveBeenCalled(),
  );
  expect(adapters.fileSharing.shareFile.mock.lastCall[0]).toMatchObject({
    mimeType: 'image/jpeg',
    content: {uri: `${network.url}/files/${dream.media[0].storageKey}`},
  });
});

it('deletes an image after confirmation', async () => {
  const session = await openImageViewer();
  await pressLabel('Delete');

  await pressLabel('Delete image');
  await expectNoText('Delete this image?');

  expect((await api.listDreams(session))[0].media).toEqual([]);
});

it('releases the video player when the viewer closes', async () => {
  await renderDreamDetail({tier: 'ultra'});
  await pressLabel('Generate video');
  await pressLabel('Create video');
  await pressLabel('Video, open full screen');
  await screen.findByTestId('video-player');

  await pressLabel('Close');

  expect(screen.queryByTestId('video-player')).toBeNull();
});
