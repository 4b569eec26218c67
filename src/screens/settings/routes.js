import { MoreScreen } from './MoreScreen';
import { PendingChangesScreen } from './PendingChangesScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = {
  More: MoreScreen,
  Settings: SettingsScreen,
  PendingChanges: PendingChangesScreen,
};
