// A worker whose transcriber returns the first argument after the second, in ms.
import {setTimeout} from 'node:timers/promises';

import {parseConfig} from '../../src/config';
import {startWorker} from '../../src/jobs/startWorker';
import {createProductionDependencies} from '../../src/productionDependencies';

const [transcript, delayMs] = process.argv.slice(2);

startWorker({
  ...createProductionDependencies(parseConfig(process.env)),
  transcriber: {transcribeAudio: () => setTimeout(Number(delayMs), transcript)},
});
