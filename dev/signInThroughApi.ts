import axios from 'axios';

// The preview's offline switch blocks XMLHttpRequest, and must not affect these calls.
const httpClient = axios.create({ adapter: 'fetch' });

/** Returns the fake SMS sender's latest text to `phone`, or to any number without `phone`. */
export async function readLatestSms(apiUrl: string, phone?: string): Promise<string | null> {
  const response = await httpClient.get<{ text: string | null }>(`${apiUrl}/dev/sms`, {
    params: { phone },
  });
  return response.data.text;
}

export async function readSignInCode(apiUrl: string, phone: string): Promise<string> {
  const code = (await readLatestSms(apiUrl, phone))?.match(/\b\d{6}\b/)?.[0];
  if (code === undefined) {
    throw new Error(`The latest SMS to ${phone} contains no sign-in code`);
  }
  return code;
}

/** Runs the real sign-in exchange and returns the token. */
export async function signInThroughApi(apiUrl: string, phone: string): Promise<string> {
  await httpClient.post(`${apiUrl}/auth/code`, { phone });
  const code = await readSignInCode(apiUrl, phone);
  const response = await httpClient.post<{ token: string }>(`${apiUrl}/auth/verify`, {
    phone,
    code,
  });
  return response.data.token;
}
