/** The WebAuthn relying party: the domain that passkeys are bound to. */
export type RelyingParty = {
  id: string;
  isOriginAllowed: (origin: string) => boolean;
};
