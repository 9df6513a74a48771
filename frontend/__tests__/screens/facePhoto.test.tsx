import {screen} from '@testing-library/react-native';

import {renderDreamDetail} from '../support/dreamDetail';
import {adapters, api, expectText, renderApp} from '../support/renderApp';
import {pressLabel} from '../support/screenActions';

async function pickPhoto(result) {
  adapters.photoPicker.pickPhoto.mockResolvedValue(result);
  await renderApp(await api.createUser(), '/settings/face');
  await pressLabel('Take a photo');
}

function createPickedPhoto() {
  return {uri: 'file:///face.jpg', uploadPart: {}, deleteCopy: jest.fn()};
}

it('prompts a free user to upgrade', async () => {
  await renderDreamDetail();

  await pressLabel('Insert my face');

  await expectText('Upgrade to step into your dreams');
});

it('opens the photo settings for a premium user without a photo', async () => {
  await renderDreamDetail({tier: 'premium'});

  await pressLabel('Insert my face');

  await expectText('Choose from library');
});

it('disables saving until the user consents', async () => {
  await pickPhoto(createPickedPhoto());

  expect(await screen.findByLabelText('Save photo')).toBeDisabled();
});

it('deletes the copy of a discarded photo', async () => {
  const photo = createPickedPhoto();
  await pickPhoto(photo);
  await screen.findByRole('checkbox', {disabled: false});

  await pressLabel('Use a different photo');

  expect(photo.deleteCopy).toHaveBeenCalledTimes(1);
});

it('offers Settings when camera permission is denied', async () => {
  await pickPhoto('permission_denied');

  await expectText('Open Settings');
});
