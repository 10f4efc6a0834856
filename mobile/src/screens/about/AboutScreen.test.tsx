import { screen } from '@testing-library/react-native';

import { APP_VERSION } from '@/constants/app';

import { renderApp } from '../../../jest/renderApp';
import { AboutScreen } from './AboutScreen';

it('About gives the version and credits the data and the typeface', async () => {
  await renderApp(<AboutScreen />);

  for (const text of [
    `Version ${APP_VERSION}`,
    'Test network',
    '1 Jan 2020 – 31 Dec 2099',
    'Test data',
    /Atkinson Hyperlegible Next/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
