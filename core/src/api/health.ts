import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import { noFields } from './fields';

export const healthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 while the server can reach its database',
  access: 'anyone',
  input: noFields,
  answer: z.object({ ready: z.boolean() }),
});
