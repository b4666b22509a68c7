import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import axios, { isAxiosError, type AxiosInstance } from 'axios';

import { readSignInCode, signInThroughApi } from '../../dev/signInThroughApi';
import testLogins from '../../dev/testLogins.json';
import { getRunUrl } from './environment';

export type Account = { id: string; phone: string; name: string; token: string };

/** A signed-in user, with an HTTP client that carries the user's token. */
export type Actor = Account & { api: AxiosInstance };

export function createApiClient(token?: string): AxiosInstance {
  const api = axios.create({
    baseURL: getRunUrl('API'),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.interceptors.response.use(null, error => {
    if (isAxiosError(error) && error.response) {
      const { config, status, data } = error.response;
      throw new Error(`${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`);
    }
    throw error;
  });
  return api;
}

export function createActor(account: Account): Actor {
  return { ...account, api: createApiClient(account.token) };
}

/** Signs in one of the seeded test logins, which exist in the screenshot runs. */
export async function signInTestLogin(
  role: 'customer' | 'staff' | 'courier' | 'admin',
): Promise<Actor> {
  const { phone } = testLogins.find(login => login.role === role)!;
  const token = await signInThroughApi(getRunUrl('API'), phone);
  const { data: user } = await createApiClient(token).get('/users/me');
  return createActor({ ...user, token });
}

/** Returns a mobile number that has no account. */
export function generatePhoneNumber(): string {
  return `+2126${randomInt(10_000_000, 100_000_000)}`;
}

export function readCode(phone: string): Promise<string> {
  return readSignInCode(getRunUrl('API'), phone);
}

/** For what no route can do, such as moving a deadline. Write a variable as `:'name'`. */
export function runSql(statement: string, variables: Record<string, string> = {}): string {
  const assignments = Object.entries({ ON_ERROR_STOP: '1', ...variables }).map(
    ([name, value]) => `--set=${name}=${value}`,
  );
  return execFileSync('psql', ['-XAtq', ...assignments, getRunUrl('DATABASE')], {
    input: statement,
    encoding: 'utf8',
  }).trim();
}
