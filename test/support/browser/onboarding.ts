export async function signUp(phone, roleLabel, displayName) {
  await phone.pressButtons('Create an account');
  await phone.getControl('radio', roleLabel).click();
  await phone.fillFields({
    'Your name': displayName,
    'E-mail': `${crypto.randomUUID()}@example.org`,
    Password: 'test password',
  });
  await phone.page.getByRole('checkbox').click();
  await phone.pressButtons('Create my account');
}

export async function signIn(phone, {email, password}) {
  await phone.fillFields({'E-mail': email, Password: password});
  await phone.pressButtons('Sign in');
}

export async function readWearerCode(wearer) {
  await wearer.pressButtons('My network');
  return wearer.getText(/^[A-Z2-9]{4}\s[A-Z2-9]{4}$/).textContent();
}

/** Takes two new installations through sign-up, pairing and approval, by their screens alone. */
export async function onboardWearerAndGuardian(openPhone) {
  const [wearer, guardian] = await Promise.all([openPhone(), openPhone()]);
  await signUp(wearer, 'Wearer', 'Odile Martin');
  await wearer.pressButtons('Allow Bluetooth', 'VL-204817');
  await wearer.getControl('switch', 'Activate').click();
  await wearer.expectText('Your vest is armed');
  await wearer.pressButtons(
    'Allow notifications',
    'Allow location',
    'Go to Home',
  );

  await signUp(guardian, 'Guardian', 'Claire Martin');
  await guardian.fillFields({'Wearer’s code': await readWearerCode(wearer)});
  await guardian.pressButtons('Send request');
  await guardian.expectText('Request sent, waiting for approval.');
  await guardian.pressButtons('Allow notifications', 'Go to Home');

  await wearer.pressButtons('Approve');
  await wearer.expectText('Guardians (1 of 10)');
  await wearer.pressButtons('Back');
  return {wearer, guardian};
}
