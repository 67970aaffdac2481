export function buildCallUrl(phone: string): string {
  return `tel:${phone}`;
}

/** `phones` are in E.164 form, and can be empty. */
export function buildSmsUrl(
  os: 'android' | 'ios',
  phones: string[],
  body: string,
): string {
  const addresses = phones.join(',');
  // encodeURIComponent throws on an unpaired surrogate.
  const encodedBody = encodeURIComponent(body.replace(/\p{Cs}/gu, '\ufffd'));
  return os === 'ios'
    ? `sms:/open?addresses=${addresses}&body=${encodedBody}`
    : `sms:${addresses}?body=${encodedBody}`;
}
