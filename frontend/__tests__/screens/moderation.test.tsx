import {fireEvent, screen, within} from '@testing-library/react-native';

import {
  configureUser,
  createPost,
  createReport,
} from '../../../e2e/support/social';
import {api, expectNoText, expectText, renderApp} from '../support/renderApp';
import {pressLabel} from '../support/screenActions';

it('redirects a user who is not a moderator', async () => {
  await renderApp(await api.createUser(), '/moderation');

  await expectText('Log your first dream');
});

describe('a reported post', () => {
  let authorSession, card;

  beforeEach(async () => {
    authorSession = await api.createUser();
    const post = await createPost(api, authorSession);
    await createReport(api, post, 'Advertising');
    await renderApp(
      await configureUser(api, await api.createUser(), {isModerator: true}),
      '/profile',
    );
    await pressLabel('Moderation');
    card = within(await screen.findByTestId(`reported-post-${post.id}`));
  });

  it('is listed with its reasons', () => {
    expect(card.getByText('• Advertising')).toBeOnTheScreen();
  });

  it.each([
    ['Hide', 'Hide dream', true],
    ['Dismiss', 'Dismiss reports', false],
  ])('is resolved by %s', async (label, confirmLabel, hidden) => {
    const [{changeSequence}] = await api.listDreams(authorSession);
    fireEvent.press(card.getByLabelText(label));

    await pressLabel(confirmLabel);

    await expectNoText(confirmLabel);
    const {items} = await api.sendRequest(
      authorSession,
      'GET',
      `/dreams?cursor=${changeSequence}`,
    );
    expect(items).toMatchObject([{hidden}]);
  });
});
