import * as z from 'zod';

const MAX_PUSH_TOKEN_LENGTH = 2_000;

export const pushAddressSchema = z.object({
  token: z
    .string()
    .min(1)
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[ -~]*$/, 'Use only printable ASCII.'),
  platform: z.enum(['ios', 'android', 'web']),
});
export type PushAddress = z.infer<typeof pushAddressSchema>;

/** Travels whole from the server's sender to the app's PushService. */
export interface PushMessage {
  /** The member it is for. */
  uid: string;
  /** The inbox item that a tap marks as read. */
  itemId?: number;
  title: string;
  body: string;
  /** The app's link to the subject, such as /requests. */
  path: string;
}
