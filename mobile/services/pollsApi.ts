import { pollEndpoints, requestFor, type Poll } from '@reelbout/core';
import { selectDeviceId } from '../store/slices/device';
import type { AppDispatch, RootState } from '../store/types';
import { api, callEndpoint } from './api';

export const POLLS_TAG = 'Polls';

export const pollsApi = api.enhanceEndpoints({ addTagTypes: [POLLS_TAG] }).injectEndpoints({
  endpoints: (build) => ({
    poll: build.query<Poll, string>({
      // The device's id stays out of the cache key, since the first vote makes it.
      queryFn: (id, { dispatch, getState }) =>
        (dispatch as AppDispatch)(
          callEndpoint(pollEndpoints.read, { id, deviceId: selectDeviceId(getState() as RootState) }),
        ),
      providesTags: [POLLS_TAG],
    }),
    myPolls: build.query<{ polls: Poll[] }, undefined>({
      query: () => requestFor(pollEndpoints.mine, {}),
      providesTags: [POLLS_TAG],
    }),
    debates: build.query<{ polls: Poll[] }, undefined>({
      query: () => requestFor(pollEndpoints.debates, {}),
      providesTags: [POLLS_TAG],
    }),
  }),
});
