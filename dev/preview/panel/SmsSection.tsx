import { useEffect, useState } from 'react';

import { readLatestSms } from '../../signInThroughApi';

const POLL_INTERVAL_MS = 1500;

export function SmsSection({ apiUrl }: { apiUrl: string }) {
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    const timer = setInterval(
      () => readLatestSms(apiUrl).then(setText, () => setText('The server is unreachable.')),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [apiUrl]);

  return (
    <section>
      <h2>Latest SMS</h2>
      <p dir="auto">{text ?? 'None yet. A sign-in code appears here.'}</p>
    </section>
  );
}
