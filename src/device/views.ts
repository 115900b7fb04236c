import type { Ref } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';

export interface CameraHandle {
  /** Resolves to the URI of a temporary, unmirrored JPEG for `PhotoStore.savePhoto`. Call only after `onReady`. */
  capturePhoto: () => Promise<string>;
}

/** Mount the camera only once its permission is granted. The picture covers the view. */
export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  facing: 'front' | 'back';
  /** Pass false while the screen is not focused, to release the camera. */
  isActive: boolean;
  /** Called each time the camera starts. */
  onReady: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * Mount the picker under its field while it is open. Android shows a dialog, which takes no space
 * and ends with `onClose`. iOS draws it inline, reports `value` at once and then every change,
 * and stays until the field unmounts it.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. For an empty field, pass the value to start from. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  colorScheme: 'light' | 'dark';
  accentColor?: string;
  /** A language tag. Android's dialog follows the system language instead. */
  locale?: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** The photo covers the view and is never written to the disk cache. */
export interface PhotoViewProps {
  uri: string;
  /** The request bypasses the API client, so an expired token ends in `onError`. New headers reload it. */
  headers?: Record<string, string>;
  accessibilityLabel: string;
  onError?: () => void;
  style?: StyleProp<ImageStyle>;
}
