import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { BackHandler, Text } from 'react-native';

import { WebView } from './WebView';

const mockNativeView = { goBack: jest.fn(), reload: jest.fn(), props: null };

jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    jest.requireActual('react').useImperativeHandle(ref, () => mockNativeView);
    Object.assign(mockNativeView, { props });
    return null;
  },
}));

function renderWebView(ref) {
  return render(
    <WebView
      ref={ref}
      url="https://purser.example/launch"
      renderFailure={() => <Text>Failed</Text>}
      onLoad={jest.fn()}
      onCanGoBackChange={jest.fn()}
    />,
  );
}

it("takes over Android's back button only while there is a previous page", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderWebView();
  expect(addEventListener).not.toHaveBeenCalled();

  await act(() => mockNativeView.props.onNavigationStateChange({ canGoBack: true }));

  const [[, handleBackPress]] = addEventListener.mock.calls;
  expect(handleBackPress()).toBe(true);
  expect(mockNativeView.goBack).toHaveBeenCalledTimes(1);
});

it('shows the failure after the renderer process died, until it is reloaded', async () => {
  const ref = createRef();
  const screen = await renderWebView(ref);

  await act(() => mockNativeView.props.onRenderProcessGone());
  expect(screen.getByText('Failed')).toBeOnTheScreen();

  await act(() => ref.current.reload());
  expect(screen.queryByText('Failed')).toBeNull();
});
