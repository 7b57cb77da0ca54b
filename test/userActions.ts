import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await waitFor(() => expect(button).toBeEnabled());
  fireEvent.press(button);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the button `name` of the confirmation dialog titled `title`. */
export async function answerDialog(title: string, name: string) {
  const dialog = await screen.findByLabelText(title);
  fireEvent.press(within(dialog).getByRole('button', { name }));
}
