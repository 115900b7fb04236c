import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeviceServices } from '../../device/DeviceServicesContext';
import type { CameraHandle, CameraViewProps } from '../../device/views';
import { usePermission } from '../../hooks/usePermission';
import { ThemeProvider } from '../../theme/ThemeProvider';
import type { LabelledAction } from '../controls/Touchable';
import { Instruction } from '../feedback/Instruction';
import { MessageScreen } from '../screen/MessageScreen';
import { Screen } from '../screen/Screen';
import { OvalMask } from './OvalMask';
import { PermissionScreen } from './PermissionScreen';
import { ShutterBar } from './ShutterBar';

interface CaptureScreenProps {
  header: ReactNode;
  title: string;
  hint: string;
  /** Shown above the picture, such as a chip with the site's name. */
  badge?: ReactNode;
  initialFacing: CameraViewProps['facing'];
  /** Shown beside the shutter. */
  skipAction?: LabelledAction;
  /** Receives a compressed photo in the photo store. The caller deletes it or queues it. */
  onCapture: (photoFileName: string) => void;
  onClose: () => void;
}

/** The camera step of a flow, with its permission and failure states. It stays live between captures. */
export function CaptureScreen({
  header,
  title,
  hint,
  badge,
  initialFacing,
  skipAction,
  onCapture,
  onClose,
}: CaptureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { CameraView, photoStore, haptics, crashReporter } =
    useDeviceServices();
  const permission = usePermission('camera');
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState(initialFacing);
  const [status, setStatus] = useState<
    'starting' | 'ready' | 'capturing' | 'failed'
  >('starting');

  function handleError(error: unknown): void {
    crashReporter.reportError(error);
    setStatus('failed');
  }

  async function capturePhoto(camera: CameraHandle): Promise<void> {
    setStatus('capturing');
    haptics.playFeedback('selection');
    const photoFileName = await photoStore.savePhoto(
      await camera.capturePhoto(),
    );
    setStatus('ready');
    onCapture(photoFileName);
  }

  if (permission.status !== null && permission.status !== 'granted') {
    return (
      <PermissionScreen
        header={header}
        permission={permission}
        onClose={onClose}
      />
    );
  }
  if (status === 'failed') {
    return (
      <MessageScreen
        header={header}
        icon={CameraOff}
        tone="danger"
        title={t('punch.camera.failedTitle')}
        body={t('punch.camera.failedBody')}
        primaryAction={{
          label: t('punch.tryAgain'),
          onPress: () => setStatus('starting'),
        }}
        secondaryAction={{ label: t('common.notNow'), onPress: onClose }}
      />
    );
  }
  return (
    <ThemeProvider appearance="dark">
      <Screen
        header={header}
        contentStyle={styles.content}
        footer={
          <ShutterBar
            isReady={status === 'ready'}
            skipAction={skipAction}
            onCapture={() =>
              cameraRef.current &&
              capturePhoto(cameraRef.current).catch(handleError)
            }
            onSwitchCamera={() => {
              setStatus('starting');
              setFacing(facing === 'front' ? 'back' : 'front');
            }}
          />
        }
      >
        {badge}
        <OvalMask>
          {permission.status === 'granted' && (
            <CameraView
              ref={cameraRef}
              facing={facing}
              isActive={isFocused}
              onReady={() => setStatus('ready')}
              onError={handleError}
              style={StyleSheet.absoluteFill}
            />
          )}
        </OvalMask>
        <Instruction title={title} body={hint} />
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
});
