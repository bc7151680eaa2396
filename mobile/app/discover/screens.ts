import { SECTION_HEADINGS } from '../../components/discover/sections';
import { SectionScreen } from './SectionScreen';
import { TrailerScreen } from './TrailerScreen';

export const discoverScreens = {
  DiscoverSection: {
    screen: SectionScreen,
    linking: `discover/:section(${Object.keys(SECTION_HEADINGS).join('|')})`,
  },
  Trailer: { screen: TrailerScreen, linking: 'trailer/:titleId' },
};
