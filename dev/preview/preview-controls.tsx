import { focusManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { create } from 'zustand';

import type { LocationAccess } from '@/device/types';

import { getSetting, setSetting } from './settings';
import type { SimulatedLocation } from './simulated-location';

const LOCATION_ACCESS: LocationAccess[] = ['granted', 'undetermined', 'denied', 'services_disabled'];

const usePanelStore = create(() => ({ isOpen: false }));

/** The panel also takes the place of the phone's Settings app. */
export async function openPreviewControls(): Promise<void> {
  usePanelStore.setState({ isOpen: true });
}

function changeLocationAccess(access: LocationAccess): void {
  setSetting('location-access', access);
  // On a phone the app notices the change when the user returns from Settings.
  focusManager.onFocus();
}

/** A handle on the left edge that opens the simulated phone's permissions and movement. */
export function PreviewControls({ location }: { location: SimulatedLocation }): ReactElement | null {
  const { isOpen } = usePanelStore();
  if (getSetting('controls') === 'hidden') return null;

  return (
    <aside style={{ position: 'fixed', left: 0, top: '45%', zIndex: 10, display: 'flex', font: '13px system-ui' }}>
      <div style={{ display: isOpen ? 'grid' : 'none', gap: 10, padding: 14, background: '#0D1117', color: 'white' }}>
        <strong>Simulated phone</strong>
        <label>
          Location permission{' '}
          <select
            key={String(isOpen)}
            defaultValue={getSetting('location-access')}
            onChange={(event) => changeLocationAccess(event.target.value as LocationAccess)}
            style={{ background: 'white', color: 'black' }}
          >
            {LOCATION_ACCESS.map((access) => (
              <option key={access}>{access}</option>
            ))}
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            defaultChecked={getSetting('camera-access') === 'denied'}
            onChange={(event) => setSetting('camera-access', event.target.checked ? 'denied' : 'granted')}
          />{' '}
          Deny the camera
        </label>
        <label>
          <input type="checkbox" onChange={(event) => location.setDriving(event.target.checked)} /> Simulate driving
        </label>
      </div>
      <button
        aria-label="Preview controls"
        aria-expanded={isOpen}
        onClick={() => usePanelStore.setState({ isOpen: !isOpen })}
        style={{ width: 10, height: 56, borderRadius: '0 8px 8px 0', background: '#848D97', cursor: 'pointer' }}
      />
    </aside>
  );
}
