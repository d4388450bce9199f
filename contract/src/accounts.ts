import { z } from 'zod';
import { rawText, requiredText } from './fields';
import { limits } from './limits';

export const roles = ['staff', 'approver'] as const;
export type Role = (typeof roles)[number];

export const languages = ['ja', 'en'] as const;
export type Language = (typeof languages)[number];

export const userSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  loginId: z.string(),
  displayName: z.string(),
  /** The name's reading, for searches. */
  nameKana: z.string().nullable().default(null),
  role: z.enum(roles),
  isActive: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const memberFilter = z.object({});

export const companySchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  timeZone: z.string(),
  /** Absent from an account that a phone stored under 0.1.0, until it is next read. */
  language: z.enum(languages).optional(),
});
export type Company = z.infer<typeof companySchema>;

export const signInInput = z.object({
  companyCode: requiredText,
  loginId: requiredText,
  password: rawText.min(1, 'required'),
});
export type SignInInput = z.infer<typeof signInInput>;

export const accountSchema = z.object({ user: userSchema, company: companySchema });
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = accountSchema.extend({ token: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const sessionEndInput = z.object({
  tokenHash: z.hash('sha256').describe('The SHA-256 of the token, in hexadecimal'),
});

export const newPassword = rawText.min(limits.passwordLength, 'password_too_short');

export const passwordChangeInput = z
  .object({
    currentPassword: rawText.min(1, 'required'),
    newPassword,
  })
  .refine((input) => input.newPassword !== input.currentPassword, {
    path: ['newPassword'],
    error: 'same_password',
  });
export type PasswordChangeInput = z.infer<typeof passwordChangeInput>;
