import { nextWeekStart, showdownEndpoints, type Showdown } from '@reelbout/core';
import type { AppDispatch, StoreTools } from '../store/types';
import { api, callEndpoint } from './api';

export const SHOWDOWN_TAG = 'Showdown';

export interface CurrentShowdown {
  showdown: Showdown | null;
  /** What this device's clock will read when the server closes the open round, or else begins the next week. */
  endsAt: number;
}

export const showdownApi = api.enhanceEndpoints({ addTagTypes: [SHOWDOWN_TAG] }).injectEndpoints({
  endpoints: (build) => ({
    currentShowdown: build.query<CurrentShowdown, undefined>({
      async queryFn(_input, { dispatch, extra }) {
        const { data, error } = await (dispatch as AppDispatch)(callEndpoint(showdownEndpoints.current, {}));
        if (error) return { error };
        const { showdown } = data;
        const serverTime = Date.parse(data.serverTime);
        const end = showdown?.state === 'open' ? Date.parse(showdown.closesAt) : nextWeekStart(serverTime);
        return { data: { showdown, endsAt: (extra as StoreTools).now() + end - serverTime } };
      },
      providesTags: [SHOWDOWN_TAG],
    }),
  }),
});
