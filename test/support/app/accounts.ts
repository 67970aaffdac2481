import {randomUUID} from 'node:crypto';

/** Signs up on `network`, fake or real. `callApi` resolves the response body. */
export async function createAccount({httpClient}, role, profile = {}) {
  const login = {
    email: `${randomUUID()}@example.org`,
    password: 'test password',
  };
  const displayName = role === 'wearer' ? 'Odile Martin' : 'Claire Martin';
  const {data} = await httpClient.post('/auth/signup', {
    ...login,
    role,
    displayName,
    consent: true,
    ...profile,
  });

  async function callApi(route, body) {
    const [method, url] = route.split(' ');
    const response = await httpClient.request({
      method,
      url,
      [method === 'GET' ? 'params' : 'data']: body,
      headers: {Authorization: `Bearer ${data.token}`},
      validateStatus: null,
    });
    return response.data;
  }

  return {...data, login, callApi};
}

/** Resolves the active link. */
export async function linkAccounts(wearer, guardian, permissions = {}) {
  const link = await guardian.callApi(
    'POST /links',
    await wearer.callApi('GET /codes/current'),
  );
  return wearer.callApi(`PATCH /links/${link.id}`, {
    status: 'active',
    ...permissions,
  });
}
