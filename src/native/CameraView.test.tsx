import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';

import { CameraView } from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { HD_4_3: { width: 768, height: 1024 } },
  usePhotoOutput: jest.fn(() => ({
    capturePhotoToFile: async () => ({ filePath: '/cache/capture.jpg' }),
  })),
}));

function renderCamera() {
  const ref = createRef();
  const onReady = jest.fn();
  render(
    <CameraView
      ref={ref}
      facing="front"
      isActive
      onReady={onReady}
      onError={jest.fn()}
    />,
  );
  return { ref, onReady };
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

it("turns the capture's bare path into a file URI", async () => {
  const { ref } = renderCamera();

  expect(await ref.current.capturePhoto()).toBe('file:///cache/capture.jpg');
});

it('captures a small, unmirrored JPEG', () => {
  renderCamera();

  expect(usePhotoOutput).toHaveBeenLastCalledWith({
    containerFormat: 'jpeg',
    targetResolution: { width: 768, height: 1024 },
  });
  expect(getCameraProps().mirrorMode).toBe('off');
});

it('is ready only once the session has started', () => {
  const { onReady } = renderCamera();
  expect(onReady).not.toHaveBeenCalled();

  getCameraProps().onStarted();

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('releases the camera in the background', () => {
  renderCamera();
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  expect(getCameraProps().isActive).toBe(true);

  AppState.currentState = 'background';
  act(() => onAppStateChange('background'));

  expect(getCameraProps().isActive).toBe(false);
});
