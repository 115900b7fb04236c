import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { Circle } from './Circle';
import { Icon } from './Icon';

const ICON_SIZE_RATIO = 0.46;

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = 44,
}: IconCircleProps): ReactElement {
  const { tones } = useTheme();

  return (
    <Circle size={size} color={tones[tone].tint}>
      <Icon
        icon={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={tone}
      />
    </Circle>
  );
}
