import { pickBy } from '../chance';
import { inter, SPACE_MONO, span, typeset, type Font } from './fonts';
import { pasted } from './shapes';
import type { Drawing } from './stage';

interface Style {
  font: Font;
  /** Added between letters, in ems. */
  tracking: number;
  /** Below 1 the letters are condensed, and above it extended. */
  stretch: number;
  /** Mixed case and flush left, where the rest are centred capitals. */
  isSwiss?: boolean;
}

const BLOCK: Style = { font: inter('900Black', 'Heavy'), tracking: -0.02, stretch: 1 };
const TALL: Style = { font: inter('800ExtraBold', 'Ultra-Bold'), tracking: 0, stretch: 0.62 };
const FAST: Style = { font: inter('900Black_Italic', 'Heavy Italic'), tracking: -0.02, stretch: 0.88 };
const SWISS: Style = {
  font: inter('800ExtraBold', 'Ultra-Bold'),
  tracking: -0.04,
  stretch: 1,
  isSwiss: true,
};
const TYPED: Style = { font: SPACE_MONO, tracking: 0, stretch: 1 };
const AIRY: Style = { font: inter('400Regular', 'Regular'), tracking: 0.18, stretch: 1 };
const WIDE: Style = { font: inter('700Bold', 'Bold'), tracking: 0.08, stretch: 1.25 };

const STYLES_OF_GENRE: Partial<Record<number, Style[]>> = {
  12: [BLOCK, FAST, TALL],
  16: [BLOCK, SWISS, FAST],
  28: [FAST, TALL],
  35: [SWISS, BLOCK],
  80: [TALL, TYPED, BLOCK],
  878: [WIDE, AIRY, TYPED],
};
const OTHER_STYLES = [TALL, AIRY, SWISS, TYPED, BLOCK];

const BOX = { width: 340, height: 128, middle: { head: 102, foot: 508 } };
const LARGEST_SIZE = 118;
const SMALLEST_READABLE_SIZE = 42;
const SMALL_LINE_SIZE = 27;
const LEADING = 0.98;
const LETTER_WIDTH = 0.68;

const letterWidthOf = ({ tracking, stretch }: Style): number => (LETTER_WIDTH + tracking) * stretch;

/** "The", a series' name, a part's number or a long subtitle is set small, so that the rest can be large. */
function partsOf(name: string): { above?: string; main: string; below?: string } {
  const [series, subtitle] = name.split(/: (.+)/);
  if (subtitle)
    return subtitle.length > 2.5 * series.length || /^(Part|Vol)\b/.test(subtitle)
      ? { main: series, below: subtitle }
      : { above: series, main: subtitle };
  return name.startsWith('The ') ? { above: 'The', main: name.slice(4) } : { main: name };
}

const wrap = (text: string, letters: number): string[] =>
  text.match(new RegExp(`\\S.{0,${letters - 1}}(?= |$)|\\S+`, 'g')) ?? [];

/** The fewest line breaks that let the text be largest. */
function fit(text: string, style: Style, height: number): { lines: string[]; size: number } {
  const layouts = Array.from(text, (_, index) => {
    const lines = wrap(text, index + 1);
    const widest = Math.max(...lines.map((line) => line.length)) * letterWidthOf(style);
    return {
      lines,
      size: Math.min(LARGEST_SIZE, BOX.width / widest, height / (lines.length * LEADING - 0.25)),
    };
  });
  return layouts.reduce((best, layout) => (layout.size >= best.size ? layout : best));
}

/** The name, in a style that suits its genre and its length. `scale` is pixels per unit. */
export async function letterTitle(
  { name, genres }: { name: string; genres: number[] },
  { titleAt, titleColour }: Drawing,
  scale: number,
): Promise<string> {
  const { above = '', main, below = '' } = partsOf(name);
  const room = BOX.height - (above || below ? SMALL_LINE_SIZE : 0);
  const readable = (STYLES_OF_GENRE[genres[0]] ?? OTHER_STYLES).filter(
    (style) => fit(main, style, room).size >= SMALLEST_READABLE_SIZE,
  );
  const style = readable.length > 0 ? pickBy(name, readable) : TALL;
  const { lines, size } = fit(main, style, room);

  // Drawn at twice the size, since letters snap to whole pixels.
  const pixels = 2 * scale;
  const setAt =
    (lineSize: number) =>
    (line: string): string => {
      const pangoUnits = (ems: number): number => Math.round(ems * lineSize * pixels * 1024);
      return span(style.isSwiss ? line : line.toUpperCase(), {
        color: titleColour,
        size: pangoUnits(1),
        letter_spacing: pangoUnits(style.tracking),
        line_height: pangoUnits(LEADING),
      });
    };
  const small = (text: string): string[] =>
    wrap(text, Math.floor(BOX.width / (SMALL_LINE_SIZE * letterWidthOf(style)))).map(setAt(SMALL_LINE_SIZE));
  const markup = [...small(above), ...lines.map(setAt(size)), ...small(below)].join('\n');
  const cutout = await typeset(markup, style.font, size * pixels, style.isSwiss ? 'left' : 'centre');

  const zoom = Math.min(
    BOX.width / (cutout.width * style.stretch),
    BOX.height / cutout.height,
    1.25 / pixels,
  );
  const [width, height] = [cutout.width * style.stretch * zoom, cutout.height * zoom];
  return pasted(
    cutout,
    -(style.isSwiss ? BOX.width : width) / 2,
    BOX.middle[titleAt] - height / 2,
    width,
    height,
  );
}
