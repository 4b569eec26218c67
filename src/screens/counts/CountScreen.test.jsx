import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { CountScreen } from './CountScreen';
import { startCountingPhone } from '../../../test/countingPhone';
import { AppProviders } from '../../AppProviders';
import { ServicesContext } from '../../config/services';
import { addToSubtotal } from '../../store/countEntries';
import { createStore } from '../../store/createStore';
import { restoreSession } from '../../store/session/sessionThunks';
import { syncNow } from '../../store/sync/queueThunks';

const mockRenderedTitles = [];

jest.mock('../../components/ListRow', () => {
  const original = jest.requireActual('../../components/ListRow');
  return {
    ...original,
    ListRow(props) {
      mockRenderedTitles.push(props.title);
      return <original.ListRow {...props} />;
    },
  };
});
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

async function openCount(options) {
  const context = await startCountingPhone(options);
  const { phone, countId } = context;
  await phone.kill();
  const store = createStore(phone.services);
  await store.dispatch(restoreSession());
  await store.dispatch(syncNow());
  await render(
    <ServicesContext value={phone.services}>
      <Provider store={store}>
        <AppProviders>
          <NavigationContainer>
            <CountScreen route={{ params: { countId } }} />
          </NavigationContainer>
        </AppProviders>
      </Provider>
    </ServicesContext>,
  );
  await screen.findByText('Article 0000');
  return { ...context, store };
}

const takeRenderedTitles = () => [...new Set(mockRenderedTitles.splice(0))];

it('renders a screenful of 2,000 lines, then only the scanned line, then only those that scroll in', async () => {
  const { store, articles, countId } = await openCount({ articleCount: 2000 });
  const scanArticle = (index) => act(() => store.dispatch(addToSubtotal(countId, articles[index].id, 1)));
  expect(takeRenderedTitles().length).toBeLessThan(30);
  // The first entry changes the count's status.
  await scanArticle(0);
  await act(() => store.dispatch(syncNow()));
  takeRenderedTitles();

  await scanArticle(2);
  await act(() => store.dispatch(syncNow()));
  await scanArticle(1500);
  expect(screen.getByText('3 of 2,000 counted')).toBeOnTheScreen();
  expect(takeRenderedTitles()).toEqual(['Article 0002']);

  const [list] = screen.container.queryAll((node) => node.type === 'RCTScrollView');
  await fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: 800 },
      contentSize: { width: 400, height: 160_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  const scrolledTitles = takeRenderedTitles();
  expect(scrolledTitles).toContain('Article 0020');
  expect(scrolledTitles).not.toContain('Article 0011');
  expect(scrolledTitles.length).toBeLessThan(30);
});

it.each([
  [false, 3],
  [true, 0],
])('with hidesExpected %s, shows %i expected quantities', async (hidesExpected, expectedCount) => {
  await openCount({ hidesExpected });

  expect(screen.queryAllByText(/Expected 10/)).toHaveLength(expectedCount);
});
