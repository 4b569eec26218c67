import { useNavigation } from '@react-navigation/native';

import { isSection } from '../config/menu';

/** Returns `openScreen(route, params)`, which reaches a tab or a stack screen from anywhere. */
export function useOpenScreen() {
  const navigation = useNavigation();
  return (route, params) =>
    isSection(route)
      ? navigation.navigate('Tabs', { screen: route, params }, { pop: true })
      : navigation.navigate(route, params);
}
