import './nativeLibraries';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import ports from '../dev/ports.json';

async function launchApp(entryPath) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require(entryPath);
  const [name, getComponent] = registerComponent.mock.lastCall;
  const Root = getComponent();
  render(<Root />);
  await screen.findByRole('button', { name: 'Send me a code' });
  return {
    name,
    ...screen.UNSAFE_root.findByType(require('../App').App).props,
  };
}

test('index.js reaches Sign-in under the name that the native projects start', async () => {
  const { name } = await launchApp('../index');

  expect(name).toBe('Tallyfold');
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  expect(screen.queryAllByText('Continue with Apple')).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('the debug entry point uses the server on the computer that runs Metro', async () => {
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: 'http://computer.test:8081/dev/index.native.bundle',
  });

  const { config } = await launchApp('../dev/index.native');

  expect(config.apiUrl).toBe(`http://computer.test:${ports.api}`);
});
