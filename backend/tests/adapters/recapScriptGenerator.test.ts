import {expect, it} from 'vitest';

import {createRecapScriptGenerator} from '../../src/adapters/inference/recapScriptGenerator';
import {startLoopbackServer} from '../support/loopbackServer';

async function generateCaptions(captions: string[]) {
  const choice = {
    finish_reason: 'stop',
    message: {content: JSON.stringify({captions})},
  };
  const {url} = await startLoopbackServer(() =>
    Response.json({choices: [choice]}),
  );
  return createRecapScriptGenerator({url}).generateCaptions([
    'A boat',
    'A train',
  ]);
}

it('returns one caption for each dream', async () => {
  const captions = ['You set sail.', 'The boat became a train.'];

  expect(await generateCaptions(captions)).toEqual(captions);
});

it('rejects a script with a missing caption', async () => {
  await expect(generateCaptions(['You set sail.'])).rejects.toThrow(
    'isContentValid=false',
  );
});
