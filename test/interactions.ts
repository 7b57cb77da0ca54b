import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled button named `name`, presses it and flushes the resulting updates. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
  });
}
