import {renderDreamDetail} from '../support/dreamDetail';
import {createErrorFault, failFirstRequests} from '../support/faultProxy';
import {
  api,
  expectText,
  network,
  renderApp,
  setOffline,
} from '../support/renderApp';
import {pressLabel} from '../support/screenActions';

it('reopens an analysis without using another coach request', async () => {
  await renderDreamDetail({usage: {coach: 2}});
  await pressLabel('Ask coach');
  await expectText(/is not medical advice/);
  await pressLabel('Back');

  await pressLabel('Ask coach');

  await expectText('A possible meaning');
});

it('opens the limit sheet when the coach requests are used up', async () => {
  await renderDreamDetail({usage: {coach: 3}});

  await pressLabel('Ask coach');

  await expectText('You’ve used all 3 coach requests');
});

it('says that the coach needs a connection', async () => {
  await renderDreamDetail();
  await setOffline(true);

  await pressLabel('Ask coach');

  await expectText('Needs a connection');
});

it('asks for more dreams before a history analysis', async () => {
  await renderApp(await api.createUser(), '/coach');
  await expectText('What keeps returning?');

  await pressLabel('Ask the coach');

  await expectText('A few more dreams first');
});

it('explains a safety refusal without blaming the user', async () => {
  await renderDreamDetail();
  network.setFaults(
    failFirstRequests('POST /dreams/', createErrorFault(422, 'safety_refused')),
  );

  await pressLabel('Ask coach');

  await expectText(/A dream says nothing bad about you/);
});
