import * as z from 'zod';
import { calendarDateSchema, idSchema, instantSchema, optional } from './fields';

const emailMessage = 'Enter an email address, like name@example.com';

export const emailSchema = z
  .string(emailMessage)
  .trim()
  .toLowerCase()
  .max(254, emailMessage)
  .pipe(z.email(emailMessage));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the 6-digit code')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6-digit code'),
});

export const SOCIAL_PROVIDERS = ['apple', 'google'] as const;
export type SocialProvider = (typeof SOCIAL_PROVIDERS)[number];

/** The app gives a provider this and its nonce's SHA-256 in hex, and the nonce only to the server. */
export const SEALED_NONCE = 'sealed-';

export const socialSignInSchema = z.object({
  provider: z.enum(SOCIAL_PROVIDERS),
  idToken: z.string().min(1).max(8192),
  nonce: z.string().min(1).max(256),
});

export const EARLIEST_REMINDER = '07:00';
export const LATEST_REMINDER = '20:00';
const reminderMessage = `Choose a time in the range ${EARLIEST_REMINDER}–${LATEST_REMINDER}`;

export const reminderTimeSchema = z.iso
  .time({ precision: -1, error: reminderMessage })
  .refine((time) => time >= EARLIEST_REMINDER && time <= LATEST_REMINDER, reminderMessage);

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-GB', { timeZone }));
  } catch {
    return false;
  }
}

/** Strict, so that an attempt to set one's own entitlement is refused and not ignored. */
export const userPatchSchema = z
  .strictObject({
    timezone: z.string().max(64).refine(isTimeZone, 'Not a known time zone'),
    reminderOn: z.boolean(),
    reminderTime: reminderTimeSchema,
    pushToken: z
      .string()
      .regex(/^[!-~]{1,512}$/)
      .nullable(),
  })
  .partial();
export type UserPatch = z.output<typeof userPatchSchema>;

export const shareLinkRequestSchema = z.object({
  /** Made on the phone when given, so that a repeated request makes one link. */
  id: idSchema.optional(),
  childId: idSchema,
  scopeFrom: optional(calendarDateSchema),
  expiresAt: optional(instantSchema),
});
export type ShareLinkRequest = z.input<typeof shareLinkRequestSchema>;
