import axios from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDeviceServices } from '../../../src/device/DeviceServicesContext';
import type { PhotoViewProps } from '../../../src/device/views';

/** An `img` element cannot send headers, so a remote photo is downloaded first. */
function usePhotoUrl({
  uri,
  headers,
  onError,
}: PhotoViewProps): string | undefined {
  const { httpAdapter } = useDeviceServices();
  const [objectUrl, setObjectUrl] = useState<string>();
  const isRemote = uri.startsWith('http');
  const requestKey = JSON.stringify([uri, headers]);

  const downloadPhoto = useEffectEvent((signal: AbortSignal) =>
    axios.get<Blob>(uri, {
      adapter: httpAdapter,
      responseType: 'blob',
      headers,
      signal,
    }),
  );
  const handleError = useEffectEvent(() => onError?.());

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    if (isRemote) {
      downloadPhoto(signal)
        .then(response => {
          const url = URL.createObjectURL(response.data);
          signal.addEventListener('abort', () => URL.revokeObjectURL(url));
          setObjectUrl(url);
        })
        .catch(() => signal.aborted || handleError());
    }
    return () => controller.abort();
  }, [isRemote, requestKey]);

  return isRemote ? objectUrl : uri;
}

export function BrowserPhotoView(props: PhotoViewProps): ReactElement {
  const photoUrl = usePhotoUrl(props);
  return (
    <View style={props.style}>
      {photoUrl && (
        <img
          className="cover-image"
          src={photoUrl}
          alt={props.accessibilityLabel}
          onError={props.onError}
        />
      )}
    </View>
  );
}
