import { PunchOutSettingsScreen } from './PunchOutSettingsScreen';
import { ShopBasketScreen } from './ShopBasketScreen';
import { ShopScreen } from './ShopScreen';

export const punchOutRoutes = {
  PunchOutSettings: PunchOutSettingsScreen,
  Shop: ShopScreen,
  ShopBasket: ShopBasketScreen,
};
