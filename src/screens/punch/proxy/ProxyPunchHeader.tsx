import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowHeader } from '../../../components/screen/FlowHeader';
import type { ProxyPunchStep } from './useProxyPunchFlow';

const STEPS: ProxyPunchStep[] = [
  'members',
  'location',
  'capture',
  'confirm',
  'result',
];

export function ProxyPunchHeader({
  step,
}: {
  step: ProxyPunchStep;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FlowHeader
      title={t('punch.proxy.title')}
      stepNumber={STEPS.indexOf(step) + 1}
      stepCount={STEPS.length}
      onClose={() => navigation.goBack()}
    />
  );
}
