import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { PhotoViewProps } from '../device/views';

export function PhotoView({
  uri,
  headers,
  accessibilityLabel,
  onError,
  style,
}: PhotoViewProps): ReactElement {
  return (
    <Image
      // expo-image identifies a source by its URI, so a refreshed token needs a new view.
      key={JSON.stringify(headers)}
      source={{ uri, headers }}
      cachePolicy="memory"
      contentFit="cover"
      // Stops a recycled list row from showing the previous person's photo.
      recyclingKey={uri}
      accessible
      accessibilityLabel={accessibilityLabel}
      onError={onError}
      style={style}
    />
  );
}

export async function clearPhotoCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
