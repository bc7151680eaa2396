import { accountEndpoints as accounts } from '@reelbout/core';
import { storeAvatar } from '../../../src/media/avatars';
import { ANYONE, call, everyone, MEMBERS } from '../rules';

const newAddress = ({ owner }) => ({ email: `${owner.uid}@elsewhere.test` });

export const rules = [
  call(accounts.requestCode, ANYONE, newAddress),
  call(accounts.verifyCode, ANYONE, async (scene) => {
    const { email } = newAddress(scene);
    const { requestId } = await scene.caller.call(accounts.requestCode, { email });
    return { requestId, code: scene.stack.mail.codeFor(email) };
  }),
  call(accounts.signOut, MEMBERS),
  call(accounts.me, MEMBERS),
  call(accounts.updateMe, MEMBERS, () => ({ displayName: 'Ada' })),
  call(accounts.deleteMe, MEMBERS),
  // A member gets as far as being asked for the file.
  call(accounts.uploadAvatar, { ...everyone('bad_upload'), guest: 'not_signed_in' }),
  call(accounts.removeAvatar, MEMBERS),
  call(accounts.media, ANYONE, async ({ stack, owner }) => {
    const { avatarId } = await storeAvatar(stack.server.context, owner.uid, Buffer.from('picture'));
    return { id: avatarId };
  }),
  call(accounts.contact, ANYONE),
];
