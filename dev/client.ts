import {
  requestFor,
  SOCKET_PATH,
  type AnswerOf,
  type ApiRequest,
  type Endpoint,
  type ErrorBody,
  type InputOf,
} from '@reelbout/core';
import axios from 'axios';
import { io, type Socket } from 'socket.io-client';

export interface Reply<Body> {
  status: number;
  body: Body & Partial<ErrorBody>;
}

/** A guest or a member on the real API, for seeding, tests and benchmarks. */
export interface Client {
  send(request: ApiRequest): Promise<Reply<unknown>>;
  /** Gives the status and body, whatever they are. */
  attempt<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<Reply<AnswerOf<E>>>;
  /** Gives the answer, and throws on a refusal or on an answer that breaks its schema. */
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<AnswerOf<E>>;
  connect(): Promise<Socket>;
}

export function createClient(serverUrl: string, token?: string): Client {
  const http = axios.create({
    baseURL: `${serverUrl}/api`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    proxy: false,
  });
  const send = async <Body>(request: ApiRequest): Promise<Reply<Body>> => {
    const { status, data } = await http.request(request);
    return { status, body: data };
  };
  return {
    send,
    attempt: (endpoint, input) => send(requestFor(endpoint, input)),
    async call<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
      const { status, body } = await send<AnswerOf<E>>(requestFor(endpoint, input));
      if (status !== 200)
        throw new Error(`${endpoint.method} ${endpoint.path} answered ${status}: ${body.error?.message}`);
      endpoint.answer.parse(body);
      return body;
    },
    connect: () =>
      new Promise((resolve, reject) => {
        const socket = io(serverUrl, {
          path: SOCKET_PATH,
          transports: ['websocket'],
          auth: { token },
          forceNew: true,
          reconnection: false,
        });
        socket.once('connect', () => resolve(socket)).once('connect_error', reject);
      }),
  };
}
