import {buildSmsUrl} from './phoneLinks';

const phones = ['+33612345678', '+4915112345678'];

describe('buildSmsUrl', () => {
  it.each([
    ['android', 'sms:+33612345678,+4915112345678?body=Help%20me'],
    ['ios', 'sms:/open?addresses=+33612345678,+4915112345678&body=Help%20me'],
  ])('addresses every phone on %s', (os, expectedUrl) => {
    expect(buildSmsUrl(os, phones, 'Help me')).toBe(expectedUrl);
  });

  it('keeps URL syntax in the body as text', () => {
    const body = 'Zoé &addresses=+1900#? 100%\n🙂';
    expect([...new URL(buildSmsUrl('android', [], body)).searchParams]).toEqual(
      [['body', body]],
    );
  });

  it('replaces an unpaired surrogate', () => {
    expect(buildSmsUrl('android', [], 'a\ud83d')).toBe('sms:?body=a%EF%BF%BD');
  });
});
