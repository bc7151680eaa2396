import { createRequire } from 'node:module';
import { span, typeset, type Font } from './fonts';
import type { Cutout } from './shapes';

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const load = createRequire(import.meta.url);

/** The first set that has a name supplies it. */
const ICON_SETS: { glyphs: Record<string, number>; font: Font }[] = [
  {
    glyphs: load(`${ICONS}/glyphmaps/FontAwesome6Free.json`),
    font: { name: 'Font Awesome 6 Free, Heavy', file: `${ICONS}/Fonts/FontAwesome6_Solid.ttf` },
  },
  {
    glyphs: load(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`),
    font: { name: 'Material Design Icons,', file: `${ICONS}/Fonts/MaterialCommunityIcons.ttf` },
  },
];

/** An icon in white, to be used as a mask. */
export function cutEmblem(name: string, size: number): Promise<Cutout> {
  const set = ICON_SETS.find(({ glyphs }) => name in glyphs);
  if (!set) throw new Error(`No icon is named ${name}.`);
  return typeset(span(String.fromCodePoint(set.glyphs[name]), { color: 'white' }), set.font, size);
}
