import { screen, userEvent } from '@testing-library/react-native';

/** Each action waits for its control to appear. */
export function createUserActions() {
  const user = userEvent.setup();

  async function pressByRole(role: 'button' | 'radio' | 'tab', name: string | RegExp): Promise<void> {
    await user.press(await screen.findByRole(role, { name }));
  }

  return {
    user,
    pressByRole,
    async pressButtons(...names: (string | RegExp)[]): Promise<void> {
      for (const name of names) {
        await pressByRole('button', name);
      }
    },
    async pressRadios(...names: string[]): Promise<void> {
      for (const name of names) {
        await pressByRole('radio', name);
      }
    },
    async replaceText(label: string, text: string): Promise<void> {
      await user.paste(await screen.findByLabelText(label), text);
    },
  };
}
