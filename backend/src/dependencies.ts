import type {Logger} from 'pino';

import type {FileStorage} from './adapters/fileStorage/types';
import type {InferenceAdapters} from './adapters/inference/types';
import type {Mailer} from './adapters/mailer/types';
import type {PushSenders} from './adapters/pushSender/types';
import type {ReceiptVerifiers} from './adapters/receiptVerifier/types';
import type {RelyingParty} from './adapters/relyingParty/types';
import type {RecapRenderer} from './adapters/recapRenderer/types';
import type {Transcriber} from './adapters/transcriber/types';
import type {Config} from './config';
import type {Database} from './db/database';

/** What an entry point passes in. A null adapter is an unconfigured capability. */
export type Dependencies = InferenceAdapters & {
  config: Config;
  database: Database;
  logger: Logger;
  getCurrentTime: () => Date;
  fileStorage: FileStorage;
  mailer: Mailer;
  pushSenders: PushSenders;
  receiptVerifiers: ReceiptVerifiers;
  relyingParty: RelyingParty | null;
  transcriber: Transcriber | null;
  recapRenderer: RecapRenderer | null;
};
