import { CartScreen } from './CartScreen';
import { SubmissionResultScreen } from './SubmissionResultScreen';

export const cartRoutes = { Cart: CartScreen, SubmissionResult: SubmissionResultScreen };
