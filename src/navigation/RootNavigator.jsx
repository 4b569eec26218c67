import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { isSection } from '../config/menu';
import { OrganisationPickerScreen } from '../screens/session/OrganisationPickerScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { selectMembership } from '../store/selectors';
import { selectSession } from '../store/session/sessionSlice';
import { useTheme } from '../theme';
import { ROUTES } from './routes';
import { SyncBannerLayout } from './SyncBannerLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function WorkspaceNavigator() {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      layout={({ children }) => <SyncBannerLayout>{children}</SyncBannerLayout>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(ROUTES)
        .filter(([name]) => !isSection(name))
        .map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

function EntryNavigator({ isSignedIn }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {isSignedIn ? (
        <Stack.Screen name="OrganisationPicker" component={OrganisationPickerScreen} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const { navigationTheme } = useTheme();
  const isSignedIn = useSelector((state) => selectSession(state).status === 'signedIn');
  const membershipId = useSelector((state) => (isSignedIn ? selectMembership(state)?.id : undefined));

  // The key gives each membership a fresh navigation state, so no screen outlives its organisation.
  return (
    <NavigationContainer key={membershipId} theme={navigationTheme} documentTitle={{ enabled: false }}>
      {membershipId ? <WorkspaceNavigator /> : <EntryNavigator isSignedIn={isSignedIn} />}
    </NavigationContainer>
  );
}
