import type { userEvent } from '@testing-library/react-native';
import { screen } from '@testing-library/react-native';

export async function openSettings(user: ReturnType<typeof userEvent.setup>): Promise<void> {
  await user.press(await screen.findByRole('button', { name: 'Open menu' }));
  // The drawer becomes accessible through an animated prop, which Jest does not apply.
  await user.press(screen.getByText('Settings', { includeHiddenElements: true }));
  await screen.findByRole('heading', { name: 'Settings' });
}
