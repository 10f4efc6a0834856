import { LANGUAGES } from '@badator/contract';
import { fireEvent, screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { help } from '@/i18n/texts/help';

import { renderApp } from '../../../jest/renderApp';
import { HelpScreen } from './HelpScreen';

describe('Help', () => {
  it('opens and closes a topic, with the real limits and control names', async () => {
    await renderApp(<HelpScreen />, { online: false });
    const text = /“Arrive by”, up to 30 days ahead/;
    expect(screen.queryByText(text)).toBeNull();

    fireEvent.press(screen.getByText('Planning a journey'));
    expect(screen.getByText(text)).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { expanded: true }));
    expect(screen.queryByText(text)).toBeNull();
  });

  it.each(LANGUAGES)('has five complete topics in %s', async (language) => {
    await renderApp(<HelpScreen />, { state: { settings: { language } } });
    screen.getAllByRole('button').forEach((topic) => fireEvent.press(topic));

    expect(screen.getAllByRole('button', { expanded: true })).toHaveLength(5);
    expect(screen.queryByText(/\{\{|\$t\(/)).toBeNull();
  });

  it('quotes only controls that exist', () => {
    const quoted = JSON.stringify(help).match(/(?<=\$t\()[^)]+/g);
    expect(quoted.filter((key) => !i18n.exists(key))).toEqual([]);
  });
});
