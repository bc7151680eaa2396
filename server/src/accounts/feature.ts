import { accountEndpoints } from '@reelbout/core';
import type { MailService } from '../mail/mailService';
import { clientOf } from '../platform/client';
import type { Context, Feature } from '../platform/context';
import { createLimit } from '../platform/limits';
import { route } from '../platform/route';
import { purgeCodes, redeemCode, sendCode } from './codes';
import { closeSession, purgeSessions } from './sessions';
import { admitUser, changeUser, deleteUser, readUser, type AccountHooks } from './users';

export function accountsFeature(context: Context, mail: MailService, hooks: AccountHooks): Feature {
  const limitClient = createLimit(context, {
    name: 'codes',
    count: 30,
    perSeconds: 3600,
    refusal: 'Too many codes were asked for from this network.',
  });
  const purge = async (): Promise<void> => {
    await purgeCodes(context);
    await purgeSessions(context);
  };
  return {
    routes: [
      route(accountEndpoints.requestCode, async ({ input, request }) => {
        await limitClient(clientOf(request));
        return { requestId: await sendCode(context, mail, input.email) };
      }),
      route(accountEndpoints.verifyCode, async ({ input }) =>
        admitUser(context, await redeemCode(context, input.requestId, input.code)),
      ),
      route(accountEndpoints.signOut, async ({ viewer }) => {
        await closeSession(context, viewer.sessionId);
        return {};
      }),
      route(accountEndpoints.me, ({ viewer }) => readUser(context.db, viewer.uid)),
      route(accountEndpoints.updateMe, ({ viewer, input }) => changeUser(context, viewer.uid, input, hooks)),
      route(accountEndpoints.deleteMe, async ({ viewer }) => {
        await deleteUser(context, viewer, hooks.onDeleting);
        return {};
      }),
      route(accountEndpoints.contact, () => ({ email: context.settings.CONTACT_EMAIL ?? null })),
    ],
    jobs: [{ name: 'purge_sign_ins', schedule: '40 * * * *', run: purge }],
  };
}
