import { ExportScreen } from './ExportScreen';
import { ImportReviewScreen } from './ImportReviewScreen';
import { ImportScreen } from './ImportScreen';
import { TopTenPictureScreen } from './TopTenPictureScreen';

export const historyScreens = {
  Import: { screen: ImportScreen, linking: 'import' },
  ImportReview: { screen: ImportReviewScreen, linking: 'import/review' },
  Export: { screen: ExportScreen, linking: 'export' },
  TopTenPicture: { screen: TopTenPictureScreen, linking: 'top-ten' },
};
