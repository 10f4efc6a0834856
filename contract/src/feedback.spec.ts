import { describe, expect, it } from 'vitest';

import { honourConsent, isValidEmail, isValidMessage } from './feedback.js';

describe('feedback rules', () => {
  it.each([
    ['9 letters', 'x'.repeat(9), false],
    ['10 letters', 'x'.repeat(10), true],
    ['5 letters and padding', '     short     ', false],
    ['2000 emoji', '🚌'.repeat(2000), true],
    ['2001 letters', 'x'.repeat(2001), false],
  ])('judges a message of %s', (_, message, valid) => {
    expect(isValidMessage(message)).toBe(valid);
  });

  it.each([
    ['rider@example.org', true],
    ["first.o'last+bus@mail.example.eus", true],
    ['rider@example', false],
    ['rider@@example.org', false],
    ['two words@example.org', false],
    ['rider@example.org\nBcc: other@example.org', false],
  ])('judges the e-mail %j', (email, valid) => {
    expect(isValidEmail(email)).toBe(valid);
  });

  it('keeps an e-mail only with consent', () => {
    const fields = {
      replyEmail: ' rider@example.org ',
      consentedRecipients: ['Operator'],
    };
    expect(honourConsent({ ...fields, consent: false })).toEqual({
      consent: false,
    });
    expect(honourConsent({ ...fields, consent: true }).replyEmail).toBe(
      'rider@example.org',
    );
  });
});
