import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiRequest } from '@reelbout/core';
import { connectionChanged } from '../store/slices/connection';
import type { AppDispatch, AppThunk } from '../store/types';
import { sendRequest, type ApiFailure, type ApiOutcome } from './http';

/** Every call to the server goes through here. */
export function callServer(request: ApiRequest): AppThunk<Promise<ApiOutcome>> {
  return async (dispatch, _getState, { http }) => {
    const outcome = await sendRequest(http, request);
    dispatch(connectionChanged({ offline: outcome.error?.status === 0 }));
    return outcome;
  };
}

export type BaseQuery = BaseQueryFn<ApiRequest, unknown, ApiFailure>;
const baseQuery: BaseQuery = (request, { dispatch }) => (dispatch as AppDispatch)(callServer(request));

/** Each backend area adds its calls with `injectEndpoints`, in a file of its own. */
export const api = createApi({ baseQuery, endpoints: () => ({}) });
