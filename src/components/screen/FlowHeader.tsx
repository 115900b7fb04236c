import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';
import type { PressHandler } from '../controls/Touchable';
import { StackHeader } from './StackHeader';
import { StepBar, type StepBarProps } from './StepBar';

interface FlowHeaderProps extends StepBarProps {
  title: string;
  onClose: PressHandler;
}

/** The header of a full-screen modal with several steps. */
export function FlowHeader({
  title,
  onClose,
  ...stepBarProps
}: FlowHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <StackHeader
        title={title}
        leading={
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        }
      />
      <StepBar {...stepBarProps} />
    </>
  );
}
