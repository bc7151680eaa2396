import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';
import { TopTenPictureScreen } from './TopTenPictureScreen';

export const historyScreens = {
  Import: { screen: ImportScreen, linking: 'import' },
  Export: { screen: ExportScreen, linking: 'export' },
  TopTenPicture: { screen: TopTenPictureScreen, linking: 'top-ten' },
};
