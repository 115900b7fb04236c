import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAppServices } from '../../hooks/useAppServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from '../display/Icon';

/** A stored punch's `photoPath`, or a file in the phone's photo store. */
export type PhotoSource = { photoPath: string } | { photoFileName: string };

interface PunchPhotoProps {
  source: PhotoSource;
  /** Replaces the default thumbnail size. */
  style?: StyleProp<ViewStyle>;
}

export function PunchPhoto({ source, style }: PunchPhotoProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style ?? styles.thumbnail]}>
      {'photoPath' in source ? (
        <ServerPhoto key={source.photoPath} photoPath={source.photoPath} />
      ) : (
        <LocalPhoto photoFileName={source.photoFileName} />
      )}
    </View>
  );
}

function LocalPhoto({
  photoFileName,
}: {
  photoFileName: string;
}): ReactElement {
  const { t } = useTranslation();
  const { PhotoView, photoStore } = useAppServices().device;
  return (
    <PhotoView
      uri={photoStore.getPhotoUri(photoFileName)}
      accessibilityLabel={t('punch.photo')}
      style={StyleSheet.absoluteFill}
    />
  );
}

function ServerPhoto({ photoPath }: { photoPath: string }): ReactElement {
  const { t } = useTranslation();
  const { device, tokenStore } = useAppServices();
  const [attempt, setAttempt] = useState(() => ({
    token: tokenStore.getToken(),
    isLast: false,
  }));
  const { token, isLast } = attempt;

  if (token === null) {
    return <Icon icon={ImageOff} color="muted" />;
  }

  // The view loads natively, outside the API client, so it has to renew an expired token itself.
  async function retryLoad(refusedToken: string): Promise<void> {
    const nextToken = isLast
      ? null
      : await tokenStore.renewToken(refusedToken).catch(() => null);
    setAttempt({ token: nextToken, isLast: true });
  }

  return (
    <device.PhotoView
      uri={device.appInfo.apiUrl + photoPath}
      headers={{ Authorization: `Bearer ${token}` }}
      accessibilityLabel={t('punch.photo')}
      onError={() => void retryLoad(token)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  thumbnail: { width: 44, height: 44, borderRadius: 12 },
}));
