import type { FakePhone } from '../../fakes/fakePhone';
import { ActivitySection } from './ActivitySection';
import { LoginSection } from './LoginSection';
import { SettingsSection } from './SettingsSection';
import { SmsSection } from './SmsSection';

export function DevPanel({ phone, apiUrl }: { phone: FakePhone; apiUrl: string }) {
  return (
    <>
      <LoginSection phone={phone} apiUrl={apiUrl} />
      <SmsSection apiUrl={apiUrl} />
      <SettingsSection phone={phone} />
      <ActivitySection phone={phone} />
    </>
  );
}
