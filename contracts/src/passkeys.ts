// The members of WebAuthn's JSON messages that Moonwake uses.
import {z} from 'zod';

const base64UrlSchema = z.string().regex(/^[\w-]+$/, 'must be base64url');
const credentialTypeSchema = z.literal('public-key');
const requirementSchema = z
  .enum(['discouraged', 'preferred', 'required'])
  .optional();

const credentialSchema = z.object({
  // WebAuthn limits a credential id to 1023 bytes.
  id: base64UrlSchema.max(1364),
  rawId: base64UrlSchema,
  type: credentialTypeSchema,
});

export const registrationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({id: z.string().optional(), name: z.string()}),
  user: z.object({id: z.string(), name: z.string(), displayName: z.string()}),
  pubKeyCredParams: z.array(
    z.object({type: credentialTypeSchema, alg: z.number()}),
  ),
  timeout: z.number().optional(),
  excludeCredentials: z.array(
    z.object({id: z.string(), type: credentialTypeSchema}),
  ),
  authenticatorSelection: z
    .object({
      residentKey: requirementSchema,
      requireResidentKey: z.boolean().optional(),
      userVerification: requirementSchema,
    })
    .optional(),
});

export const registrationSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    attestationObject: base64UrlSchema,
  }),
});

export const assertionOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string().optional(),
  timeout: z.number().optional(),
  userVerification: requirementSchema,
});

export const assertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
  }),
});

export const passkeySchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});

export const passkeyListSchema = z.object({items: z.array(passkeySchema)});

export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type AssertionOptions = z.infer<typeof assertionOptionsSchema>;
export type Assertion = z.infer<typeof assertionSchema>;
export type Passkey = z.infer<typeof passkeySchema>;
