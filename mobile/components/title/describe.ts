import { countOf, type Title, type TitleDetails } from '@reelbout/core';

function describeRuntime(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours}h`, rest && `${rest}m`].filter(Boolean).join(' ');
}

/** "1999 · Film · 2h 16m", with whichever parts are known. */
export function describeTitle(
  title: Pick<Title, 'year' | 'type'> & Partial<Pick<TitleDetails, 'runtime' | 'seasons'>>,
): string {
  const { year, type, runtime, seasons } = title;
  const length = seasons ? countOf(seasons, 'season') : runtime && describeRuntime(runtime);
  return [year, type === 'tv' ? 'TV' : 'Film', length].filter(Boolean).join(' · ');
}
