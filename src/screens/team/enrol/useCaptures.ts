import { useEffect, useRef, useState } from 'react';

import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { type Pose, POSES } from './poses';

/** File names in the photo store. */
export type Captures = Record<Pose, string>;

interface CapturesState {
  captures: Partial<Captures>;
  setCapture: (pose: Pose, photoFileName: string) => void;
}

/** Holds an enrolment's photos, and deletes every one from the phone when the screen closes. */
export function useCaptures(): CapturesState {
  const { photoStore, crashReporter } = useDeviceServices();
  const [captures, setCaptures] = useState<Partial<Captures>>({});
  const fileNamesRef = useRef<string[]>([]);

  useEffect(() => {
    const fileNames = fileNamesRef.current;
    return () => {
      Promise.all(fileNames.map(photoStore.deletePhoto)).catch(
        crashReporter.reportError,
      );
    };
  }, [photoStore, crashReporter]);

  function setCapture(pose: Pose, photoFileName: string): void {
    fileNamesRef.current.push(photoFileName);
    setCaptures(previous => ({ ...previous, [pose]: photoFileName }));
  }

  return { captures, setCapture };
}

export function hasEveryPose(
  captures: Partial<Captures>,
): captures is Captures {
  return POSES.every(pose => captures[pose]);
}
