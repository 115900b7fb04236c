import { useRef } from 'react';
import type { ReactElement } from 'react';

import { AccountControls } from './AccountControls';
import type { DemoData } from './demoData';
import { DeviceControls, PermissionControls } from './DeviceControls';
import { PhoneFrame } from './PhoneFrame';
import type { SettingsStore } from './settingsStore';

function eraseDevice(): void {
  localStorage.clear();
  window.location.reload();
}

/** The framed app beside its controls. */
export function DesktopPreview({
  demo,
  store,
}: {
  demo: DemoData;
  store: SettingsStore;
}): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const getAppWindow = (): Window | null =>
    frameRef.current?.contentWindow ?? null;

  return (
    <main className="desktop">
      <div className="panel">
        <header>
          <img src="/assets/logo.svg" alt="" />
          <div>
            <h1>Crewmark preview</h1>
            {demo.company.name} · {demo.company.code}
          </div>
        </header>
        <AccountControls
          demo={demo}
          onSignIn={credentials => getAppWindow()?.preview.signIn(credentials)}
        />
      </div>
      <PhoneFrame ref={frameRef} />
      <div className="panel">
        <DeviceControls demo={demo} store={store} />
        <PermissionControls store={store} />
        <section className="actions">
          <h2>Send a notification</h2>
          <button
            onClick={() => getAppWindow()?.preview.emitPushEvent('reminder')}
          >
            Reminder
          </button>
          <button
            onClick={() => getAppWindow()?.preview.emitPushEvent('approval')}
          >
            Approval
          </button>
        </section>
        <section className="actions">
          <h2>App</h2>
          <button onClick={() => getAppWindow()?.location.reload()}>
            Restart
          </button>
          <button onClick={eraseDevice}>Erase phone</button>
        </section>
      </div>
    </main>
  );
}
