import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { Sheet } from './Sheet';
import { Text } from './Text';
import { startPhone } from '../../test/testPhone';
import { AppProviders } from '../AppProviders';
import { ServicesContext } from '../config/services';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createWrapper() {
  const { services, store } = await startPhone();
  return function Wrapper({ children }) {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <AppProviders>
            <Text>Screen content</Text>
            {children}
          </AppProviders>
        </Provider>
      </ServicesContext>
    );
  };
}

it('opens a sheet within a sheet', async () => {
  await render(
    <Sheet title="Outer">
      <Sheet title="Inner" />
    </Sheet>,
    { wrapper: await createWrapper() },
  );

  expect(await screen.findByText('Inner')).toBeOnTheScreen();
});

it('hides the screen from screen readers only while it is open', async () => {
  await render(<Sheet title="Outer" />, { wrapper: await createWrapper() });
  await screen.findByText('Outer');
  expect(screen.queryByText('Screen content')).toBeNull();

  await screen.rerender(<></>);

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});
