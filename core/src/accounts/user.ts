import * as z from 'zod';
import { textLine, uuidSchema } from '../api/fields';
import { countrySchema } from '../titles/title';

export const MAX_HANDLE_LENGTH = 20;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_SERVICES = 500;

/** Takes a handle as people type it, such as "@Ada ". */
export const handleSchema = z
  .string()
  .overwrite((typed) => typed.trim().replace(/^@/, '').toLowerCase())
  .regex(/^[a-z0-9_]*$/, 'Use only the letters a to z, digits and underscores.')
  .min(3, 'Use at least 3 characters.')
  .max(MAX_HANDLE_LENGTH, `Use at most ${MAX_HANDLE_LENGTH} characters.`);

function isTimeZone(timeZone: string): boolean {
  try {
    return /^[a-z]/i.test(Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

/** What a member chooses before anyone can see them. */
export const profileFormSchema = z.object({
  handle: handleSchema,
  displayName: textLine(MAX_DISPLAY_NAME_LENGTH),
  private: z.boolean(),
});
export type ProfileForm = z.infer<typeof profileFormSchema>;

export const serviceIdsSchema = z
  .array(textLine(60))
  .max(MAX_SERVICES, `Choose at most ${MAX_SERVICES} services.`)
  .overwrite((ids) => [...new Set(ids)]);

export const userChangesSchema = profileFormSchema
  .extend({
    services: serviceIdsSchema,
    country: countrySchema,
    timeZone: z.string().max(60).refine(isTimeZone, 'Use the name of a time zone, such as Europe/Paris.'),
  })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

/** An account as its owner sees it. It holds the e-mail address, so it never goes to anyone else. */
export const userSchema = z.object({
  uid: uuidSchema,
  email: z.string(),
  /** Null until the profile is set up. */
  handle: z.string().nullable(),
  displayName: z.string(),
  private: z.boolean(),
  /** `mediaUrl` gives its address. */
  avatarId: uuidSchema.nullable(),
  services: z.array(z.string()),
  /** Null until a device has sent one. */
  country: z.string().nullable(),
  timeZone: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;
