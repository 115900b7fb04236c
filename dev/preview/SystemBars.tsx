import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';

const CLOCK_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });
}

/** The status bar and the home indicator, drawn over the app's safe-area insets. */
export function SystemBars({ isOnline }: { isOnline: boolean }): ReactElement {
  const time = useSyncExternalStore(subscribeToClock, formatCurrentTime);
  const NetworkIcon = isOnline ? Wifi : Plane;
  return (
    <>
      <div className="status-bar" data-time={time} aria-hidden>
        <NetworkIcon color="white" size={18} />
        <BatteryFull color="white" size={24} />
      </div>
      <div className="home-indicator" />
    </>
  );
}
