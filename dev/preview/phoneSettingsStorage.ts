import { INITIAL_ACTIVITY, type FakePhone, type PhoneSettings } from '../fakes/fakePhone';

const STORAGE_KEY = 'preview.phoneSettings';

export function readPhoneSettings(): Partial<PhoneSettings> {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}');
}

/** Keeps the settings across a reload, which then acts as a cold start of the app. */
export function persistPhoneSettings(phone: FakePhone): void {
  phone.subscribe(state => {
    const settings = Object.entries(state).filter(([key]) => !(key in INITIAL_ACTIVITY));
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(Object.fromEntries(settings)));
  });
}

/** Erases the app's data, as a new installation does, and restarts the app with `token`. */
export function reinstallApp(phone: FakePhone, token: string | null): void {
  sessionStorage.clear();
  phone.setState({ token, tracking: null, destination: null, isInBackground: false });
  location.reload();
}
