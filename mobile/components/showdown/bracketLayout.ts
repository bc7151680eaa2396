import { FINAL_ROUND, matchesInRound } from '@reelbout/core';
import { POSTER_RATIO, space, TOUCH_SIZE } from '../../constants/theme';

/** The winner has a place of its own, after the final. */
export const WINNER_ROUND = FINAL_ROUND + 1;

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A place counts from the top of its round: match 0 has places 0 and 1, and its winner takes place 0 of the next. */
interface BracketLayout {
  height: number;
  frameOf(round: number, place: number): Frame;
  /** An SVG path from a place to the one that it plays for. */
  lineFrom(round: number, place: number): string;
}

/**
 * The first round is rows with names, and later ones are posters. The finalists and the winner sit
 * in the gaps between the semi-finalists, which lets all five columns fit a narrow phone.
 */
export function layOutBracket(width: number, fontScale: number): BracketLayout {
  const rowHeight = TOUCH_SIZE * Math.min(Math.max(fontScale, 1), 1.4);
  const pitch = 2 * rowHeight + space.md;
  const poster = Math.min(Math.round(width / 7.6), 52);
  const gap = Math.round(width / 36);
  const finalMiddle = width - poster * 0.75;
  const semiMiddle = finalMiddle - poster / 2 - gap;
  const quarterMiddle = semiMiddle - poster - gap;
  const rowWidth = quarterMiddle - poster / 2 - gap;
  const middles = [rowWidth / 2, quarterMiddle, semiMiddle, finalMiddle, finalMiddle];
  const widths = [rowWidth, poster, poster, poster, poster * 1.5];

  function middleOf(round: number, place: number): { x: number; y: number } {
    const y =
      round === 1
        ? Math.floor(place / 2) * pitch + ((place % 2) + 0.5) * rowHeight
        : (middleOf(round - 1, 2 * place).y + middleOf(round - 1, 2 * place + 1).y) / 2;
    return { x: middles[round - 1], y };
  }

  return {
    height: matchesInRound(1) * pitch - space.md,
    frameOf(round, place) {
      const { x, y } = middleOf(round, place);
      const wide = widths[round - 1];
      const tall = round === 1 ? rowHeight : wide / POSTER_RATIO;
      return { left: x - wide / 2, top: y - tall / 2, width: wide, height: tall };
    },
    lineFrom(round, place) {
      const [from, to] = [middleOf(round, place), middleOf(round + 1, Math.floor(place / 2))];
      return round === 1 ? `M${rowWidth} ${to.y}H${to.x}` : `M${from.x} ${from.y}H${to.x}V${to.y}`;
    },
  };
}
