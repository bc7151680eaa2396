import { accountEndpoints, requestFor, type UserChanges } from '@reelbout/core';
import { callEndpoint } from '../../services/api';
import { isPassing, isRefusal, sendRequest, type ApiFailure } from '../../services/http';
import { preferencesAcknowledged } from '../slices/preferences';
import { selectSignedIn, selectUser, userReceived } from '../slices/session';
import type { StoreTools } from '../types';
import type { Lane, Run } from './lane';
import { showRefusal } from './refusals';

/** Sends the changes, if there are any, and takes in the account as it then stands. */
async function exchange(run: Run, changes: UserChanges): Promise<ApiFailure | undefined> {
  const { dispatch, getState } = run;
  const known = selectUser(getState());
  const { me, updateMe } = accountEndpoints;
  const { data, error } = await dispatch(
    Object.keys(changes).length > 0 ? callEndpoint(updateMe, changes) : callEndpoint(me, {}),
  );
  if (!error || isRefusal(error)) dispatch(preferencesAcknowledged(changes));
  if (error) return error;
  // A screen changed the account meanwhile, so this answer may be the older of the two.
  if (selectUser(getState()) !== known) return exchange(run, {});
  dispatch(userReceived(data));
}

/** Sends the preferences chosen here, and fetches what other devices changed. */
export function createAccountLane(): Lane {
  // Once a launch, or two devices in different zones would take turns without end.
  const offered = new Set<string>();

  async function describeDevice(run: Run): Promise<ApiFailure | undefined> {
    const { session, preferences } = run.getState();
    const timeZone = run.tools.timeZone();
    const facts: UserChanges[] = [
      ...(preferences.country === null ? [{ country: run.tools.country }] : []),
      ...(timeZone && timeZone !== session.user?.timeZone ? [{ timeZone }] : []),
    ];
    for (const fact of facts) {
      const offer = JSON.stringify([session.user?.uid, fact]);
      const failure = offered.has(offer) ? undefined : await exchange(run, fact);
      if (failure && !isRefusal(failure)) return failure;
      offered.add(offer);
    }
  }

  return async (run) => {
    if (!selectSignedIn(run.getState())) return;
    const { preferences } = run.getState();
    const { unsent } = preferences;
    const failure = await exchange(run, Object.fromEntries(unsent.map((name) => [name, preferences[name]])));
    if (failure && isRefusal(failure) && unsent.length > 0) {
      run.dispatch(showRefusal({ label: 'Your country and services', message: failure.message }));
      return exchange(run, {});
    }
    return failure ?? describeDevice(run);
  };
}

/** Ends the sessions that were signed out of here. Says whether none is left. */
export async function revokeRetiredTokens({ http, tokens }: StoreTools): Promise<boolean> {
  for (const token of await tokens.retired()) {
    const { error } = await sendRequest(http, requestFor(accountEndpoints.signOut, {}), token);
    if (error && isPassing(error)) return false;
    await tokens.drop(token);
  }
  return true;
}
