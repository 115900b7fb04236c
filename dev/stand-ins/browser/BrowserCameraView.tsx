import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '../../../src/device/views';

const MAX_TILT_RADIANS = (5 * Math.PI) / 180;
const MAX_BRIGHTNESS_CHANGE = 0.1;
// Enough zoom to keep the corners of a tilted picture out of the capture.
const BASE_ZOOM = 1.15;
const MAX_ZOOM_CHANGE = 0.03;

/** The URL of the picture in front of the camera, or null for a camera that fails. */
export const CameraPictureContext = createContext<string | null>(null);

function getRandomOffset(limit: number): number {
  return (Math.random() * 2 - 1) * limit;
}

/** Varies crop, tilt and light, since the server flags a photo whose bytes it has seen before. */
async function capturePicture(pictureUrl: string): Promise<string> {
  const image = new Image();
  image.src = pictureUrl;
  await image.decode();

  const { width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser provides no 2D canvas context');
  }
  const zoom = BASE_ZOOM + getRandomOffset(MAX_ZOOM_CHANGE);
  context.filter = `brightness(${1 + getRandomOffset(MAX_BRIGHTNESS_CHANGE)})`;
  context.translate(width / 2, height / 2);
  context.rotate(getRandomOffset(MAX_TILT_RADIANS));
  context.scale(zoom, zoom);
  context.drawImage(image, -width / 2, -height / 2);
  return canvas.toDataURL('image/jpeg', 0.8);
}

export function BrowserCameraView({
  ref,
  facing,
  isActive,
  onReady,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const pictureUrl = useContext(CameraPictureContext);
  const startCamera = useEffectEvent(() =>
    pictureUrl ? onReady() : onError(new Error('The camera is unavailable')),
  );

  useEffect(() => {
    if (isActive) {
      startCamera();
    }
  }, [isActive, facing, pictureUrl]);

  useImperativeHandle(ref, () => ({
    capturePhoto: () =>
      isActive && pictureUrl
        ? capturePicture(pictureUrl)
        : Promise.reject(new Error('capturePhoto requires a running camera')),
  }));

  return (
    <View style={style} testID="camera-view">
      {isActive && pictureUrl && (
        <img className="cover-image" src={pictureUrl} alt="" />
      )}
    </View>
  );
}
