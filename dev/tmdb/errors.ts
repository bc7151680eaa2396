const ERRORS = {
  badPage: [400, 22, 'Invalid page: Pages start at 1 and max at 500. They are expected to be an integer.'],
  unauthorized: [401, 7, 'Invalid API key: You must be granted a valid key.'],
  notFound: [404, 34, 'The resource you requested could not be found.'],
  badParameters: [422, 5, 'Invalid parameters: Your request parameters are incorrect.'],
  'rate-limited': [429, 25, 'Your request count (41) is over the allowed limit of (40).'],
  down: [503, 9, 'Service offline: This service is temporarily offline, try again later.'],
} as const;

/** A refusal in TMDB's form, which carries a code of its own beside the HTTP status. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: object;

  constructor(kind: keyof typeof ERRORS) {
    const [status, code, message] = ERRORS[kind];
    super(message);
    this.status = status;
    this.body = { success: false, status_code: code, status_message: message };
  }
}
