import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import {
  ACCOUNT_DELETED_ERROR_CODE,
  healthEndpoint,
  requestFor,
  type AnswerOf,
  type ApiRequest,
  type Endpoint,
  type InputOf,
} from '@reelbout/core';
import { eraseDeletedAccount } from '../store/eraseDeletedAccount';
import { connectionChanged, selectOffline } from '../store/slices/connection';
import { selectOwner } from '../store/slices/saving';
import { selectToken, tokenChanged } from '../store/slices/session';
import type { AppDispatch, AppThunk } from '../store/types';
import { sendRequest, type ApiFailure, type ApiOutcome } from './http';

const OWNER_CHANGED: ApiFailure = {
  status: 0,
  code: 'owner_changed',
  message: 'The account on this device changed. Try again.',
};

/**
 * Signs out if `token` is the current one. Local data is kept, unless `errorCode` confirms
 * that this device's request to delete the account succeeded.
 */
export function handleRejectedToken(token: string, errorCode: string): AppThunk {
  return (dispatch, getState, { tokens }) => {
    const isCurrentToken = selectToken(getState()) === token;
    if (isCurrentToken) dispatch(tokenChanged(null));
    if (isCurrentToken && errorCode === ACCOUNT_DELETED_ERROR_CODE) {
      void dispatch(eraseDeletedAccount(selectOwner(getState())));
    }
    // A deleted account's token must outlive its data, so that an interrupted erase is retried.
    if (errorCode !== ACCOUNT_DELETED_ERROR_CODE) void tokens.drop(token);
  };
}

/** Every call to the server goes through here. A reply reaches only the owner who asked for it. */
export function callServer(request: ApiRequest): AppThunk<Promise<ApiOutcome>> {
  return async (dispatch, getState, { http }) => {
    const [owner, token] = [selectOwner(getState()), selectToken(getState())];
    const outcome = await sendRequest(http, request, token);
    const offline = outcome.error?.status === 0;
    if (offline !== selectOffline(getState())) dispatch(connectionChanged({ offline }));
    if (selectOwner(getState()) !== owner) return { error: OWNER_CHANGED };
    if (!token || outcome.error?.status !== 401) return outcome;
    dispatch(handleRejectedToken(token, outcome.error.code));
    // A call that is open to anyone still works without the token.
    return dispatch(callServer(request));
  };
}

export function callEndpoint<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
): AppThunk<Promise<ApiOutcome<AnswerOf<E>>>> {
  return callServer(requestFor(endpoint, input)) as AppThunk<Promise<ApiOutcome<AnswerOf<E>>>>;
}

/** On a hint that the connection is gone, so that open screens say so without waiting for their next call. */
export function checkConnection(): AppThunk {
  return (dispatch, getState) =>
    void (selectOffline(getState()) || dispatch(callEndpoint(healthEndpoint, {})));
}

export type BaseQuery = BaseQueryFn<ApiRequest, unknown, ApiFailure>;
const baseQuery: BaseQuery = (request, { dispatch }) => (dispatch as AppDispatch)(callServer(request));

/** Each backend area adds its calls with `injectEndpoints`, in a file of its own. */
export const api = createApi({ baseQuery, endpoints: () => ({}) });
