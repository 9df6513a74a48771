import {screen} from '@testing-library/react-native';

import {api, renderApp} from './renderApp';
import {pressLabel} from './screenActions';

/** Opens Dream Detail for a new user who has the given `tier` and `usage`. */
export async function renderDreamDetail(settings = {}) {
  const session = await api.createUser();
  await api.sendRequest(
    null,
    'PATCH',
    `/dev/users/${session.user.id}`,
    settings,
  );
  const dream = await api.createDream(session);
  await renderApp(session, `/dream/${dream.id}`);
  await screen.findByLabelText(/left this month|Unlimited/);
  return session;
}

export async function requestImage() {
  await pressLabel('Generate image');
  await pressLabel('Create image');
}
