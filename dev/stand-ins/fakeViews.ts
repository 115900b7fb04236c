// Host components are named by string, because a Node script cannot import react-native.
import {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import type { ComponentType, ReactElement } from 'react';

import type {
  CameraViewProps,
  DateTimePickerProps,
  PhotoViewProps,
} from '../../src/device/views';

export interface FakeCamera {
  /** Has the test id `camera-view`, and is ready as soon as it is active. */
  CameraView: ComponentType<CameraViewProps>;
  /** Makes the camera fail to start and to capture, until set to null. */
  setError: (error: Error | null) => void;
}

export function createFakeCamera(): FakeCamera {
  let cameraError: Error | null = null;
  let captureCount = 0;

  function capturePhoto(): Promise<string> {
    captureCount += 1;
    return cameraError
      ? Promise.reject(cameraError)
      : Promise.resolve(
          `data:image/jpeg;base64,${btoa(`capture ${captureCount}`)}`,
        );
  }

  function CameraView({
    ref,
    facing,
    isActive,
    onReady,
    onError,
  }: CameraViewProps): ReactElement {
    const startCamera = useEffectEvent(() =>
      cameraError ? onError(cameraError) : onReady(),
    );
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => {
      if (isActive) {
        startCamera();
      }
    }, [isActive, facing]);
    return createElement('View', { testID: 'camera-view', facing });
  }

  return {
    CameraView,
    setError(error) {
      cameraError = error;
    },
  };
}

/** Choose a value with `fireEvent.changeText` on the test id `date-time-picker`. It then closes, as on Android. */
export function FakeDateTimePicker({
  onChange,
  onClose,
  ...props
}: DateTimePickerProps): ReactElement {
  return createElement('TextInput', {
    ...props,
    testID: 'date-time-picker',
    onChangeText(value: string) {
      onChange(value);
      onClose();
    },
  });
}

export function FakePhotoView({
  uri,
  headers,
  ...props
}: PhotoViewProps): ReactElement {
  return createElement('Image', { ...props, source: { uri, headers } });
}
