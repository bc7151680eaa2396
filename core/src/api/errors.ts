import * as z from 'zod';

/** Every refusal has this shape. The message is a sentence fit to show to the user. */
export const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorBody = z.infer<typeof errorBodySchema>;
