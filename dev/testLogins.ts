const password = 'vestline-dev';

/** The accounts that dev/seed creates and the preview signs in with. */
export const TEST_LOGINS = {
  wearer: {email: 'odile@example.org', password},
  guardian: {email: 'claire@example.org', password},
  carer: {email: 'amara@example.org', password},
};

export type TestLoginName = keyof typeof TEST_LOGINS;
