import * as z from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { noFields, uuidSchema } from '../api/fields';
import { titleIdSchema } from '../titles/title';
import { pollSchema, pollSideSchema } from './poll';

const byId = z.object({ id: uuidSchema });
const fromDevice = byId.extend({ deviceId: uuidSchema.optional() });
const pollsSchema = z.object({ polls: z.array(pollSchema) });

export const pollEndpoints = {
  create: defineEndpoint({
    method: 'POST',
    path: '/polls',
    summary: 'Make a poll of two titles',
    access: 'member',
    input: byId
      .extend({ leftId: titleIdSchema, rightId: titleIdSchema })
      .refine(({ leftId, rightId }) => leftId !== rightId, 'A poll needs two different titles.'),
    answer: pollSchema,
  }),
  mine: defineEndpoint({
    method: 'GET',
    path: '/polls',
    summary: 'My polls, newest first',
    access: 'member',
    input: noFields,
    answer: pollsSchema,
  }),
  read: defineEndpoint({
    method: 'GET',
    path: '/polls/:id',
    summary: 'A poll or debate, with its counts once the member or device has voted',
    access: 'anyone',
    input: fromDevice,
    answer: pollSchema,
  }),
  vote: defineEndpoint({
    method: 'POST',
    path: '/polls/:id/vote',
    summary: 'Vote once. A guest needs a device id, and cannot vote in a debate',
    access: 'anyone',
    input: fromDevice.extend({ side: pollSideSchema }),
    answer: pollSchema,
  }),
  delete: defineEndpoint({
    method: 'DELETE',
    path: '/polls/:id',
    summary: 'Delete my poll and its votes',
    access: 'member',
    input: byId,
    answer: noFields,
  }),
  debates: defineEndpoint({
    method: 'GET',
    path: '/debates',
    summary: 'The open debates, newest first',
    access: 'anyone',
    input: noFields,
    answer: pollsSchema,
  }),
};
