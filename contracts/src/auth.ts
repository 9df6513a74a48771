import {z} from 'zod';

import {userSchema} from './user';

/** Accepts a code as it is pasted or typed: `123 456`, `123-456`, `１２３４５６`. */
export function normalizeSignInCode(code: string): string {
  return code.normalize('NFKC').replace(/\D/g, '');
}

export const emailSchema = z
  .string()
  .max(254)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .check(z.email({pattern: z.regexes.html5Email}))
  .regex(/@.+\./, 'must have a fully qualified domain');

export const codeRequestSchema = z.object({email: emailSchema});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z.string().max(64).overwrite(normalizeSignInCode),
});

export const sessionSchema = z.object({token: z.string(), user: userSchema});

export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type Session = z.infer<typeof sessionSchema>;
