import type {RelyingParty} from '@moonwake/backend/adapters/relyingParty/types';

/** Lets the browser preview use real passkeys from any port of localhost. */
export const previewRelyingParty: RelyingParty = {
  id: 'localhost',
  isOriginAllowed: origin => /^http:\/\/localhost:\d+$/.test(origin),
};
