import { fireEvent, screen } from '@testing-library/react-native';

import { RequestFailure } from '@/services/backend/failure';

import { breakStorage, FORMAT_1, storedValues } from '../../../jest/device';
import { PRIVACY } from '../../../jest/fakeServices';
import { renderApp, settle } from '../../../jest/renderApp';
import { FeedbackScreen } from './FeedbackScreen';

const MESSAGE = 'The night bus is a great help.';
const [PENDING] = FORMAT_1['badator/feedbackQueue'].data;

const button = (name) => screen.getByRole('button', { name });
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = async (element) => {
  fireEvent.press(element);
  await settle();
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['nine characters', 'x'.repeat(9), false],
  ['ten', 'x'.repeat(10), true],
  ['five among spaces', '   hello     ', false],
  ['2000 emoji', '🚌'.repeat(2000), true],
  ['2001 characters', 'x'.repeat(2001), false],
])(
  'enables Send only for a valid message: %s',
  async (_name, message, isValid) => {
    await renderApp(<FeedbackScreen />);
    type('Message', message);
    expect(
      screen.getByRole('button', { name: 'Send', disabled: !isValid }),
    ).toBeVisible();
  },
);

it('checks the e-mail only with consent, which starts unticked', async () => {
  const { services } = await renderApp(<FeedbackScreen />);
  type('Message', MESSAGE);
  type(/Reply e-mail/, 'not an address');
  await press(screen.getByRole('checkbox', { checked: false }));
  expect(button('Send')).toBeDisabled();
  expect(screen.getByText(/Enter an address like/)).toBeVisible();

  await press(screen.getByRole('checkbox'));
  await press(button('Send'));
  expect(
    JSON.stringify(services.backend.sendFeedback.mock.calls[0]),
  ).not.toContain('not an address');
});

it('sends one record for a double tap, with consent for those named for the e-mail', async () => {
  const recipients = [
    { name: 'Coaches', receives: ['feedback'] },
    { name: 'Help desk', receives: ['feedback', 'email'] },
    { name: 'Host', receives: ['location'] },
  ];
  const line = {
    id: 'r1',
    code: 'A1',
    name: 'Coast',
    colour: '#000000',
    textColour: '#FFFFFF',
  };
  const backend = {
    privacy: () => ({ ...PRIVACY, recipients }),
    lines: () => [line],
  };
  const { services, store } = await renderApp(<FeedbackScreen />, { backend });
  expect(
    screen.getByText(/It may be passed on to: Coaches, Help desk$/),
  ).toBeVisible();
  expect(
    screen.getByText('Your address may be passed on to: Help desk'),
  ).toBeVisible();

  await press(screen.getByRole('radio', { name: 'Opinion' }));
  await press(screen.getByRole('radio', { name: 'A line' }));
  type('Line number or name', 'a1');
  await press(await screen.findByText('Coast'));
  type('Message', ` ${MESSAGE}\n`);
  type(/Reply e-mail/, 'rider@example.org ');
  await press(screen.getByRole('checkbox'));
  fireEvent.press(button('Send'));
  await press(button('Send'));

  expect(screen.getByText('Message sent')).toBeVisible();
  expect(services.backend.sendFeedback.mock.calls.flat()).toEqual([
    {
      id: expect.any(String),
      type: 'opinion',
      message: MESSAGE,
      lineId: 'r1',
      replyEmail: 'rider@example.org',
      consent: true,
      consentedRecipients: ['Help desk'],
      language: 'en',
      installId: store.getState().settings.installId,
      appVersion: expect.stringMatching(/^\d+\.\d+\.\d+/),
    },
  ]);

  await press(button('Write another'));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

it('says queued, not sent, while the database is down', async () => {
  const sendFeedback = () =>
    Promise.reject(new RequestFailure('feedback_unavailable'));
  await renderApp(<FeedbackScreen />, { backend: { sendFeedback } });
  type('Message', MESSAGE);
  await press(button('Send'));

  expect(screen.getByText('Message queued')).toBeVisible();
  expect((await storedValues())['badator/feedbackQueue']).toContain(MESSAGE);
});

it('keeps the text in the form when it can be neither sent nor saved', async () => {
  await renderApp(<FeedbackScreen />, { online: false });
  breakStorage('setItem');
  type('Message', MESSAGE);
  await press(button('Send'));

  expect(screen.getByText('Could not be sent or saved')).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

describe('after the fifth attempt', () => {
  const state = { feedbackQueue: [{ ...PENDING, attempts: 5 }] };

  it('offers Retry', async () => {
    const { services } = await renderApp(<FeedbackScreen />, { state });
    expect(screen.getByText(PENDING.message)).toBeVisible();
    await press(button('Retry'));
    expect(services.backend.sendFeedback).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(PENDING.message)).toBeNull();
  });

  it('offers Delete, and asks first', async () => {
    const { services, store } = await renderApp(<FeedbackScreen />, { state });
    await press(button('Delete'));
    expect(store.getState().feedbackQueue).toHaveLength(1);
    await press(button('Delete message'));
    expect(store.getState().feedbackQueue).toEqual([]);
    expect(services.backend.sendFeedback).not.toHaveBeenCalled();
  });
});
