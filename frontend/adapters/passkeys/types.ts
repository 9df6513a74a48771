import type {
  Assertion,
  AssertionOptions,
  Registration,
  RegistrationOptions,
} from '@moonwake/contracts/passkeys';

/** Each function shows the system's passkey sheet, and resolves to null if the user cancels. */
export type Passkeys = {
  createCredential: (
    options: RegistrationOptions,
  ) => Promise<Registration | null>;
  getAssertion: (options: AssertionOptions) => Promise<Assertion | null>;
};
