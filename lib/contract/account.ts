import { z } from 'zod';
import { LIMITS } from './limits';

/** Case and stray spaces make no difference: phone keyboards add both. */
export const emailSchema = z
  .string('invalid_email')
  .overwrite((typed) => typed.replace(/[\s\u200b-\u200d]/g, '').toLowerCase())
  .max(254, 'invalid_email')
  .regex(z.regexes.email, 'invalid_email');

export const passwordSchema = z
  .string('password_too_short')
  .min(LIMITS.passwordMin, 'password_too_short')
  .max(LIMITS.passwordMax, 'password_too_long');

const typedPassword = z.string().min(1, 'password_too_short').max(LIMITS.passwordMax, 'password_too_long');

export const uiLanguageSchema = z.enum(['en', 'hi']);

export const signUpSchema = z.object({ email: emailSchema, password: passwordSchema });
export const signInSchema = z.object({ email: emailSchema, password: typedPassword });
export type Credentials = z.infer<typeof signInSchema>;

export const userSchema = z.object({ id: z.string(), email: z.string() });
export type User = z.infer<typeof userSchema>;

/** `authToken` goes in `Authorization: Bearer …` on every later call. */
export const signedInSchema = z.object({ authToken: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const forgotPasswordSchema = z.object({
  email: emailSchema,
  /** The language of the mail. Without it, the profile's. */
  language: uiLanguageSchema.optional(),
});
export const resetPasswordSchema = z.object({ token: z.string().min(1).max(200), password: passwordSchema });
export const deleteAccountSchema = z.object({ password: typedPassword });

export const deviceTokenSchema = z.object({
  /** An install id made on the device. */
  token: z.string().min(1).max(200),
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
