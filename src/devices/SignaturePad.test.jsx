// Runs the real library against a web view that records scripts and replays the messages of its page.
import { act, render } from '@testing-library/react-native';

import { SignaturePad } from './SignaturePad';

const mockWebView = { props: null, injectJavaScript: jest.fn() };

jest.mock('react-native-webview', () => ({
  WebView(props) {
    mockWebView.props = props;
    require('react').useImperativeHandle(props.ref, () => mockWebView);
    return null;
  },
}));

const postMessage = (data) => act(() => mockWebView.props.onMessage({ nativeEvent: { data } }));
const listScripts = () => mockWebView.injectJavaScript.mock.calls.flat();

async function drawStroke(length) {
  const onChange = jest.fn();
  mockWebView.injectJavaScript.mockClear();
  await render(<SignaturePad penColor="#10233F" onChange={onChange} />);
  await postMessage('END');
  await postMessage(JSON.stringify([{ points: [10, 10 + length].map((x) => ({ x, y: 20, time: 0 })) }]));
  return onChange;
}

it('reports the image after a stroke', async () => {
  const onChange = await drawStroke(120);
  await postMessage('data:image/png;base64,AAAA');

  expect(listScripts()).toEqual(['getData();true;', 'readSignature();true;']);
  expect(onChange).toHaveBeenLastCalledWith('data:image/png;base64,AAAA');
});

it('does not read the image after a stray touch', async () => {
  await drawStroke(6);

  expect(listScripts()).toEqual(['getData();true;']);
});

it('reports a blank pad after the web view has loaded again', async () => {
  const onChange = await drawStroke(120);
  await act(() => mockWebView.props.onLoadEnd());

  expect(onChange).toHaveBeenLastCalledWith(null);
});
