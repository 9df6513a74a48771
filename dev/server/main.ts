import {waitForShutdownSignal} from '@moonwake/backend/shutdown';

import {runDevServer} from './runDevServer';

await runDevServer(waitForShutdownSignal);
