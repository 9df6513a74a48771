import {
  createFriend,
  createNamedUser,
  requestFriendship,
} from '../../../e2e/support/social';
import {
  api,
  expectText,
  network,
  renderApp,
  typeText,
} from '../support/renderApp';
import {pressLabel} from '../support/screenActions';

let session;

beforeEach(async () => {
  session = await api.createUser();
});

it('sends a request to a search result', async () => {
  const {user} = await createNamedUser(api, {country: 'MT'});
  await renderApp(session, '/friends');
  await typeText('Search by display name', user.displayName.toUpperCase());

  await pressLabel(`Add ${user.displayName}`);

  await expectText('Request sent · Malta');
});

describe('a received request', () => {
  beforeEach(async () => {
    await requestFriendship(api, await createNamedUser(api), session);
    await renderApp(session, '/profile');
    await pressLabel('Friends, 1 request');
  });

  it('can be accepted', async () => {
    await pressLabel(/^Accept/);

    await expectText('Your friends');
  });

  it('can be declined', async () => {
    await pressLabel(/^Options for/);
    await pressLabel('Decline request');

    await expectText('No friends yet');
  });

  it('needs a connection to be accepted', async () => {
    network.setOffline(true);

    await pressLabel(/^Accept/);

    await expectText('Needs a connection');
  });
});

it('cancels a sent request', async () => {
  await requestFriendship(api, session, await createNamedUser(api));
  await renderApp(session, '/friends');

  await pressLabel(/^Options for/);
  await pressLabel('Cancel request');

  await expectText('No friends yet');
});

it('removes a friend after confirmation', async () => {
  await createFriend(api, session);
  await renderApp(session, '/friends');

  await pressLabel(/^Options for/);
  await pressLabel('Remove friend');
  await pressLabel('Yes, remove');

  await expectText('No friends yet');
});

it('unblocks a user', async () => {
  const {user} = await createNamedUser(api);
  await api.sendRequest(session, 'PUT', `/blocks/${user.id}`);
  await renderApp(session, '/friends/blocked');

  await pressLabel(`Unblock ${user.displayName}`);

  await expectText('Nobody is blocked');
});
