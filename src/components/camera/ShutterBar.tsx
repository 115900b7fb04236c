import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../controls/IconButton';
import { LinkButton } from '../controls/LinkButton';
import {
  type LabelledAction,
  type PressHandler,
  Touchable,
} from '../controls/Touchable';
import { Circle } from '../display/Circle';

interface ShutterBarProps {
  isReady: boolean;
  onCapture: PressHandler;
  onSwitchCamera: PressHandler;
  skipAction?: LabelledAction;
}

export function ShutterBar({
  isReady,
  onCapture,
  onSwitchCamera,
  skipAction,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {skipAction && <LinkButton {...skipAction} isDisabled={!isReady} />}
      </View>
      <Touchable
        aria-label={t('punch.camera.takePhoto')}
        disabled={!isReady}
        onPress={onCapture}
      >
        <Circle size={80} outlineColor={colors.text}>
          <Circle size={66} color={colors.text} />
        </Circle>
      </Touchable>
      <View style={styles.side}>
        <IconButton
          icon={SwitchCamera}
          label={t('punch.camera.switchCamera')}
          isDisabled={!isReady}
          onPress={onSwitchCamera}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
});
