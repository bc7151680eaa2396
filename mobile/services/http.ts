import { errorBodySchema, type ApiRequest } from '@reelbout/core';
import axios, { mergeConfig, type AxiosInstance } from 'axios';

const TIMEOUT_MS = 10_000;

/** Why a call failed, with a message fit to show. `status` is 0 when no answer came. */
export interface ApiFailure {
  status: number;
  code: string;
  message: string;
}

export type ApiOutcome<Answer = unknown> =
  { data: Answer; error?: undefined } | { data?: undefined; error: ApiFailure };

const OFFLINE: ApiFailure = {
  status: 0,
  code: 'offline',
  message: "You're offline. Check your connection and try again.",
};

/** Whether the same call may succeed later. */
export function isPassing({ status }: ApiFailure): boolean {
  return status === 0 || status === 429 || status >= 500;
}

/** Whether the server has said no for good. A 401 is not that: the call may succeed after a sign-in. */
export function isRefusal(failure: ApiFailure): boolean {
  return !isPassing(failure) && failure.status !== 401;
}

export function createHttpClient(serverUrl: string): AxiosInstance {
  return axios.create({ baseURL: `${serverUrl}/api`, timeout: TIMEOUT_MS, validateStatus: null });
}

export async function sendRequest(
  http: AxiosInstance,
  request: ApiRequest,
  token: string | null,
): Promise<ApiOutcome> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const response = await http.request(mergeConfig({ headers }, request)).catch(() => null);
  if (!response) return { error: OFFLINE };
  if (response.status === 200 && typeof response.data === 'object') return { data: response.data };
  // Any other shape comes from something in between, such as a hotel's sign-in page.
  const refusal = errorBodySchema.safeParse(response.data);
  return { error: refusal.success ? { status: response.status, ...refusal.data.error } : OFFLINE };
}
