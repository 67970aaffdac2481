import axios, {type AxiosInstance} from 'axios';
import type {Link, LinkPermissions} from '../../domain/link';
import type {SignUpInput} from '../../domain/schemas/account';
import type {AuthResult} from '../../domain/user';
import {TEST_LOGINS} from '../testLogins';

export type SeedProfile = Pick<
  SignUpInput,
  'email' | 'displayName' | 'phone' | 'role'
>;

export interface SeedAccount {
  userId: string;
  /** False when an earlier run created the account, whose data is then kept. */
  isNew: boolean;
  client: AxiosInstance;
}

export async function openSeedAccount(
  serverUrl: string,
  profile: SeedProfile,
): Promise<SeedAccount> {
  const input = {
    ...profile,
    password: TEST_LOGINS.wearer.password,
    consent: true,
  };
  const signUp = await axios.post<AuthResult>(
    `${serverUrl}/auth/signup`,
    input,
    {
      proxy: false,
      validateStatus: status => status < 300 || status === 409,
    },
  );
  const isNew = signUp.status !== 409;
  const {data} = isNew
    ? signUp
    : await axios.post<AuthResult>(`${serverUrl}/auth/login`, input, {
        proxy: false,
      });
  const client = axios.create({
    baseURL: serverUrl,
    proxy: false,
    headers: {Authorization: `Bearer ${data.token}`},
  });
  return {userId: data.user.id, isNew, client};
}

export async function requestLink(
  wearer: SeedAccount,
  guardian: SeedAccount,
): Promise<Link> {
  const code = await wearer.client.get<unknown>('/codes/current');
  return (await guardian.client.post<Link>('/links', code.data)).data;
}

export async function createActiveLink(
  wearer: SeedAccount,
  guardian: SeedAccount,
  permissions: Partial<LinkPermissions>,
): Promise<void> {
  const link = await requestLink(wearer, guardian);
  await wearer.client.patch(`/links/${link.id}`, {
    status: 'active',
    ...permissions,
  });
}
