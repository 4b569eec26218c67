import { CountReviewScreen } from './CountReviewScreen';
import { CountScreen } from './CountScreen';
import { CountsScreen } from './CountsScreen';
import { ScanAndGoScreen } from './ScanAndGoScreen';
import { SignOffScreen } from './SignOffScreen';

export const countRoutes = {
  Counts: CountsScreen,
  Count: CountScreen,
  CountReview: CountReviewScreen,
  ScanAndGo: ScanAndGoScreen,
  SignOff: SignOffScreen,
};
