import type { Title, TitleDetails } from '@reelbout/core';
import { titlesApi } from '../../services/titlesApi';
import { useAppSelector } from '../../store/hooks';
import { selectKnownTitle } from '../../store/knownTitles';
import { usePreferences } from '../usePreferences';
import { useRead, type Read } from '../useRead';

/** A title's details, with the summary on the device to draw until they come. */
export function useTitleDetails(titleId: string): { title: Title | undefined; read: Read<TitleDetails> } {
  const { country } = usePreferences();
  const read = useRead(titlesApi.endpoints.titleDetails, { id: titleId, country });
  const known = useAppSelector((state) => selectKnownTitle(state, titleId));
  // A title that TMDB has deleted keeps its name and votes, and there is nothing to retry.
  if (known && read.failure?.status === 404) {
    const bare = {
      overview: '',
      backdropPath: null,
      releaseDate: null,
      runtime: null,
      seasons: null,
      trailers: [],
      offers: null,
    };
    return { title: known, read: { ...read, data: { ...known, ...bare }, failure: undefined } };
  }
  return { title: read.data ?? known, read };
}
