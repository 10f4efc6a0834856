import '@/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashGuard } from './CrashGuard';

it('shows a failed screen as a message, and draws it again on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  const Fragile = () => {
    if (isBroken) throw new Error('Broken');
    return <Text>Mended</Text>;
  };
  render(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  );
  expect(await screen.findByText('Something went wrong.')).toBeVisible();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Mended')).toBeVisible();
});
