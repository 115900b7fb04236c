import { useImperativeHandle, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { Unsubscribe } from '../device/eventEmitter';
import type { CameraViewProps } from '../device/views';

// CameraX applies the mirror mode to the viewfinder from this version, and always mirrors it before.
const ANDROID_13_API_LEVEL = 33;

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

/** `mirrorMode="off"` is meant for the photo but also reaches the viewfinder, where people expect a mirror. */
function isViewfinderUnmirrored(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= ANDROID_13_API_LEVEL;
}

export function CameraView({
  ref,
  facing,
  isActive,
  onReady,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppVisible);
  // The defaults are 12 megapixels and, on iOS, HEIC.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.HD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: 'off' },
        {},
      );
      return filePath.startsWith('file://') ? filePath : `file://${filePath}`;
    },
  }));

  return (
    <View style={[styles.container, style]}>
      <Camera
        // A running session does not report another start when its device changes.
        key={facing}
        device={facing}
        outputs={[photoOutput]}
        isActive={isActive && isVisible}
        mirrorMode="off"
        orientationSource="interface"
        // Android's default surface cannot be clipped or transformed.
        implementationMode="compatible"
        resizeMode="cover"
        onStarted={onReady}
        onError={onError}
        style={[
          StyleSheet.absoluteFill,
          facing === 'front' && isViewfinderUnmirrored() && styles.mirrored,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
