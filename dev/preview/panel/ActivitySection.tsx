import { useStore } from 'zustand';

import { pressNotification } from '../../fakes/fakeAlerts';
import type { FakePhone } from '../../fakes/fakePhone';

export function ActivitySection({ phone }: { phone: FakePhone }) {
  const state = useStore(phone);
  const rows = {
    Sound: state.loopingSounds.join(', ') || 'silent',
    'Screen kept on': state.wakeLockTags.length > 0 ? 'yes' : 'no',
    'Foreground service': state.isForegroundServiceRunning ? 'running' : 'stopped',
    Tracker: state.tracking ? 'running' : 'stopped',
    'Last opened': state.openedUrls.at(-1) ?? 'nothing',
  };
  return (
    <section>
      <h2>Activity</h2>
      {Object.entries(rows).map(([label, value]) => (
        <p key={label} className="row">
          {label} <strong>{value}</strong>
        </p>
      ))}
      {state.notifications.map(({ title, body }, index) => (
        <button key={index} dir="auto" onClick={() => pressNotification(phone, index)}>
          <strong>{title}</strong> {body}
        </button>
      ))}
    </section>
  );
}
