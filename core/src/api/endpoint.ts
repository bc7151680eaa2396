import type * as z from 'zod';

/**
 * One HTTP call under /api, declared once for the server, the app and the OpenAPI file.
 * `input` is flat: fields named in the path travel there, and the rest go in the query
 * (GET, DELETE) or the JSON body.
 */
export interface Endpoint<Input extends z.ZodObject = z.ZodObject, Answer extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: 'anyone' | 'member';
  input: Input;
  answer: Answer;
}

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
export type AnswerOf<E extends Endpoint> = z.output<E['answer']>;

/** A call with its input filled in: plain data, so it can be saved and sent later. */
export interface ApiRequest {
  method: Endpoint['method'];
  url: string;
  params?: Record<string, unknown>;
  data?: unknown;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export function hasBody({ method }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE';
}

export function requestFor<E extends Endpoint>(endpoint: E, input: InputOf<E>): ApiRequest {
  const rest: Record<string, unknown> = { ...input };
  const url = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(rest[name]);
    delete rest[name];
    return encodeURIComponent(value);
  });
  return { method: endpoint.method, url, ...(hasBody(endpoint) ? { data: rest } : { params: rest }) };
}
