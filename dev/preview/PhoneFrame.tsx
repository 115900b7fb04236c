import type { ReactElement, Ref } from 'react';
import { useWindowDimensions } from 'react-native';

// The screen's 844 points, the bezel and the page's margin.
const REQUIRED_WINDOW_HEIGHT = 916;
const MIN_SCALE = 0.6;

interface PhoneFrameProps {
  ref: Ref<HTMLIFrameElement>;
}

/** Loads this page again in an iframe, so that the app's modals and window size are the phone's. */
export function PhoneFrame({ ref }: PhoneFrameProps): ReactElement {
  const { height } = useWindowDimensions();
  const scale = Math.max(
    MIN_SCALE,
    Math.min(1, height / REQUIRED_WINDOW_HEIGHT),
  );
  return (
    <div className="phone-column">
      <div className="phone" style={{ transform: `scale(${scale})` }}>
        <iframe ref={ref} title="Crewmark" src={window.location.href} />
        <div className="camera-cutout" />
      </div>
    </div>
  );
}
