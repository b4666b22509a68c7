import { callApi } from '../../api/callApi';
import { getCurrentUser } from '../../api/generated';
import { setUser } from './sessionStore';

export async function refreshUser(): Promise<void> {
  setUser(await callApi(getCurrentUser()));
}
