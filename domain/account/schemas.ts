import * as z from 'zod';
import { languageSchema } from '../languages';
import { displayNameSchema } from '../text';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** Strips whitespace and hyphens from `code`, which a paste from a mail client may contain. */
export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export const profileSchema = z.object({
  userId: z.uuid(),
  email: z.string(),
  displayName: z.string().nullable(),
  language: languageSchema,
  unlocked: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Profile = z.infer<typeof profileSchema>;

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export const codeSentSchema = z.object({ resendAfterSeconds: z.number() });
export const verifyRequestSchema = codeRequestSchema.extend({ code: signInCodeSchema });
export const signedInSchema = z.object({ token: z.string(), profile: profileSchema });

export const profileChangeSchema = z
  .object({ displayName: displayNameSchema, language: languageSchema })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;
