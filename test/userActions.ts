import { act, fireEvent, screen, within } from '@testing-library/react-native';

/** Waits for an enabled button named `name`, presses it and flushes the resulting updates. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the button `name` of the confirmation dialog titled `title` and flushes the resulting updates. */
export async function answerDialog(title: string, name: string) {
  const dialog = await screen.findByLabelText(title);
  const button = within(dialog).getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}
