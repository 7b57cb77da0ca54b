import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '../ui';
import { UiProvider } from './UiProvider';

test('a render error shows a way back to the app', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error('Render failed');
    }
    return <Text>Dashboard</Text>;
  }
  render(
    <UiProvider appearance="light">
      <Content />
    </UiProvider>,
  );

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to start' }));

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});
