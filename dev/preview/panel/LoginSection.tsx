import { useState } from 'react';

import type { FakePhone } from '../../fakes/fakePhone';
import { signInThroughApi } from '../../signInThroughApi';
import testLogins from '../../testLogins.json';
import { reinstallApp } from '../phoneSettingsStorage';

export function LoginSection({ phone, apiUrl }: { phone: FakePhone; apiUrl: string }) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn(phoneNumber: string) {
    try {
      reinstallApp(phone, await signInThroughApi(apiUrl, phoneNumber));
    } catch (error) {
      setErrorMessage(`Sign-in at ${apiUrl} failed. ${error}`);
    }
  }

  return (
    <section>
      <h2>Test logins</h2>
      {testLogins.map(login => (
        <button key={login.role} className="row" onClick={() => signIn(login.phone)}>
          <strong>{login.role}</strong> {login.phone}
        </button>
      ))}
      <button onClick={() => reinstallApp(phone, null)}>Start again as a guest</button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <p>
        Each tab is its own phone.{' '}
        <a href="/preview.html" target="_blank" rel="noopener">
          Open another
        </a>
      </p>
    </section>
  );
}
