import { ApiError } from '../platform/errors';

/** TMDB failed, was too slow, or has too many of our calls waiting. */
export class TitlesUnavailable extends ApiError {
  constructor() {
    super(503, 'titles_unavailable', "The film database can't be reached. Try again in a moment.");
  }
}

/** For `catch`: gives null when TMDB is at fault, and lets our own faults through. */
export function nullIfUnavailable(error: unknown): null {
  if (error instanceof TitlesUnavailable) return null;
  throw error;
}
