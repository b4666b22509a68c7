import { useStore } from 'zustand';

import type { PermissionStatus } from '../../../src/services/LocationService';
import { geocodeService } from '../../../src/services/geocode';
import { MAARIF_POSITION, type FakePhone } from '../../fakes/fakePhone';

const PERMISSION_STATUSES: PermissionStatus[] = ['granted', 'denied', 'blocked'];

const PERMISSION_FIELDS = [
  { key: 'whenInUsePermission', label: 'Location while in use' },
  { key: 'alwaysPermission', label: 'Location always' },
  { key: 'notificationPermission', label: 'Notifications' },
  { key: 'promptAnswer', label: 'Answer to a prompt' },
] as const;

const POSITION_PRESETS = [
  { label: 'Maârif, Casablanca', position: MAARIF_POSITION },
  ...['Aïn Sebaâ', 'Agdal Rabat', 'Guéliz', 'Ifrane'].flatMap(label =>
    geocodeService
      .searchLocalities(label)
      .slice(0, 1)
      .map(({ lat, lng }) => ({ label, position: { lat, lng } })),
  ),
  { label: 'Paris (abroad)', position: { lat: 48.8566, lng: 2.3522 } },
  { label: 'No fix', position: null },
];

export function SettingsSection({ phone }: { phone: FakePhone }) {
  const state = useStore(phone);
  const { position } = state;
  return (
    <section>
      <h2>Phone</h2>
      <label>
        Offline
        <input
          type="checkbox"
          checked={!state.isOnline}
          onChange={event => phone.setState({ isOnline: !event.target.checked })}
        />
      </label>
      <label>
        Locked (app in the background)
        <input
          type="checkbox"
          checked={state.isInBackground}
          onChange={event => phone.setState({ isInBackground: event.target.checked })}
        />
      </label>
      {PERMISSION_FIELDS.map(({ key, label }) => (
        <label key={key}>
          {label}
          <select
            value={state[key]}
            onChange={event => phone.setState({ [key]: event.target.value })}
          >
            {PERMISSION_STATUSES.map(status => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Position
        <select
          value=""
          onChange={event =>
            phone.setState({
              position: POSITION_PRESETS[Number(event.target.value)]?.position ?? null,
            })
          }
        >
          <option value="" disabled>
            {position ? `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}` : 'No fix'}
          </option>
          {POSITION_PRESETS.map(({ label }, index) => (
            <option key={label} value={index}>
              {label}
            </option>
          ))}
        </select>
      </label>
    </section>
  );
}
