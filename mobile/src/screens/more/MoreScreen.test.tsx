import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../jest/renderApp';
import { MoreScreen } from './MoreScreen';

it('More leads to its six screens', async () => {
  const { visits } = await renderApp(<MoreScreen />);
  screen.getAllByRole('button').forEach((row) => fireEvent.press(row));

  expect(visits.map(({ name }) => name)).toEqual([
    'Lines',
    'Feedback',
    'Help',
    'Settings',
    'Privacy',
    'About',
  ]);
});
