import * as z from 'zod';
import type { ErrorBody } from './errors';

/**
 * A live feed over the socket, such as one list's consensus. A client emits `watch` or
 * `unwatch` with a WatchRequest, and then hears the event `name` with (key, message).
 */
export interface Channel<Message extends z.ZodType = z.ZodType> {
  name: string;
  key: z.ZodType<string>;
  message: Message;
}

export type MessageOf<C extends Channel> = z.output<C['message']>;

export function defineChannel<const C extends Channel>(channel: C): C {
  return channel;
}

export const watchRequestSchema = z.object({ channel: z.string().max(40), key: z.string().max(100) });
export type WatchRequest = z.infer<typeof watchRequestSchema>;
export type WatchReply = Partial<ErrorBody>;

export const SOCKET_PATH = '/api/live';
