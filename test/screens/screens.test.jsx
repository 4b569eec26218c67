// Runs under the iOS and the Android preset. `npm run record:screens` renews the recording.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import recording from './recording.json';
import { CART_ARTICLE, SCREEN_CASES } from './screenCases';
import { createFakeBackend } from '../../dev/fake-server/backend';
import { AppProviders } from '../../src/AppProviders';
import { ServicesContext } from '../../src/config/services';
import { ROUTES } from '../../src/navigation/routes';
import { FailureScreen } from '../../src/screens/session/FailureScreen';
import { OrganisationPickerScreen } from '../../src/screens/session/OrganisationPickerScreen';
import { SignInScreen } from '../../src/screens/session/SignInScreen';
import { setCartQuantity } from '../../src/store/cart';
import { startPhone } from '../testPhone';

const Stack = createNativeStackNavigator();
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

beforeEach(() => jest.useFakeTimers({ now: new Date(recording.recordedAt) }));
afterEach(() => jest.clearAllTimers());

function createRecordedBackend(documents) {
  const backend = createFakeBackend({ documents, pageSize: Infinity });
  const unrecordedRoutes = [];
  async function handleRequest(request) {
    const route = `${request.method.toUpperCase()} ${request.url.split('?')[0].replace(UUID_PATTERN, '{id}')}`;
    if (recording.responses[route]) return { status: 200, body: recording.responses[route] };
    const response = await backend.handleRequest(request);
    if (response.status === 503 && !route.startsWith('GET /files/')) unrecordedRoutes.push(route);
    return response;
  }
  return { ...backend, handleRequest, unrecordedRoutes };
}

async function renderScreen(phone, name, component, params) {
  await render(
    <ServicesContext value={phone.services}>
      <Provider store={phone.store}>
        <AppProviders>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name={name} component={component} initialParams={params} />
            </Stack.Navigator>
          </NavigationContainer>
        </AppProviders>
      </Provider>
    </ServicesContext>,
  );
}

function countMatches(text) {
  const options = { exact: false };
  return screen.queryAllByText(text, options).length + screen.queryAllByDisplayValue(text, options).length;
}

async function startStaffPhone() {
  const phone = await startPhone({ backend: createRecordedBackend(recording.documents) });
  await phone.signIn(recording.email);
  await phone.dispatch(setCartQuantity(CART_ARTICLE, '2'));
  return phone;
}

/** The fake backend filters nothing, so this passes it only the orders that a supplier would receive. */
async function startSupplierPhone() {
  const { documents } = recording;
  const { email, supplierId } = documents.memberships.find((member) => member.supplierId);
  const orders = documents.orders.filter((order) => order.sentAt && order.supplierId === supplierId);
  const phone = await startPhone({ backend: createRecordedBackend({ ...documents, orders }) });
  await phone.signIn(email);
  return phone;
}

it('has a case for every registered screen', () => {
  expect(Object.keys(SCREEN_CASES).sort()).toEqual(Object.keys(ROUTES).sort());
});

it.each(Object.keys(SCREEN_CASES))('renders %s with data', async (name) => {
  const [expectedText, params] = SCREEN_CASES[name];
  const phone = await (name === 'Inbox' ? startSupplierPhone() : startStaffPhone());

  await renderScreen(phone, name, ROUTES[name], params);

  await waitFor(() => {
    expect(countMatches(expectedText)).toBeGreaterThan(0);
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });
  expect(phone.backend.unrecordedRoutes).toEqual([]);
});

it('renders the organisation picker with a membership', async () => {
  await renderScreen(await startStaffPhone(), 'OrganisationPicker', OrganisationPickerScreen);

  expect(await screen.findByText(recording.documents.organisations[0].name)).toBeOnTheScreen();
});

it.each([
  ['SignIn', SignInScreen, 'Send code'],
  ['Failure', () => <FailureScreen onRetry={jest.fn()} />, 'Try again'],
])('renders %s before sign-in', async (name, component, buttonName) => {
  await renderScreen(await startPhone(), name, component);

  expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
});
