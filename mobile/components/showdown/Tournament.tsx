import type { Showdown } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { useLiveCounts } from '../../hooks/showdown/useLiveCounts';
import { SectionHeading, UnderlinedTabs } from '../ui';
import { Bracket } from './Bracket';
import { RoundMatches } from './RoundMatches';
import { RoundProgress } from './RoundProgress';
import { ShowdownHero } from './ShowdownHero';

const TABS = [
  { value: 'matches', label: 'Matchups' },
  { value: 'bracket', label: 'Bracket' },
];

interface Props {
  showdown: Showdown;
  endsAt: number;
  readAgain: () => void;
}

/** Holds one Showdown's live counts, so give it the Showdown's id as its key. */
export function Tournament({ showdown: answered, endsAt, readAgain }: Props): ReactNode {
  const [tab, setTab] = useState('matches');
  const showdown = useLiveCounts(answered, readAgain);
  const open = showdown.state === 'open';
  return (
    <>
      <ShowdownHero showdown={showdown} />
      {open ? (
        <>
          <RoundProgress round={showdown.round} endsAt={endsAt} />
          <UnderlinedTabs label="Matchups or bracket" options={TABS} value={tab} onChange={setTab} />
        </>
      ) : (
        <SectionHeading title="How it was won" />
      )}
      {open && tab === 'matches' ? (
        <RoundMatches showdown={showdown} endsAt={endsAt} />
      ) : (
        <Bracket showdown={showdown} />
      )}
    </>
  );
}
