import '../../../../test/nativeLibraries';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PdfViewer } from './PdfViewer';

function renderViewer(props = {}) {
  render(<PdfViewer uri="file:///a.pdf" {...props} />);
  return screen.UNSAFE_getByType('Pdf');
}

test('the page count is reported', () => {
  const onLoad = jest.fn();
  fireEvent(renderViewer({ onLoad }), 'loadComplete', 3, '/a.pdf');
  expect(onLoad).toHaveBeenCalledWith(3);
});

test.each([
  ['Password required or incorrect password.', 'password_protected'],
  ['Load pdf failed. path=/a.pdf', 'damaged'],
])('"%s" is reported as %s', (message, expected) => {
  const onError = jest.fn();
  fireEvent(renderViewer({ onError }), 'error', new Error(message));
  expect(onError).toHaveBeenCalledWith(expected);
});

test('a percent sign in the name survives the decoding that the library does', () => {
  const { source } = renderViewer({ uri: 'file:///50%25%20paid.pdf' }).props;

  const decodedOnce = decodeURIComponent(source.uri);
  const openedUri =
    Platform.OS === 'ios' ? decodeURIComponent(decodedOnce) : decodedOnce;

  expect(openedUri).toBe('file:///50% paid.pdf');
});

test('certificate checks stay on', () => {
  expect(renderViewer().props.trustAllCerts).toBe(false);
});
