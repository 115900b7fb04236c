import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowHeader } from '../../../components/screen/FlowHeader';

const STEPS = ['consent', 'capture', 'review', 'result'] as const;

export function EnrolFaceHeader({
  step,
}: {
  step: (typeof STEPS)[number];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FlowHeader
      title={t('faces.title')}
      stepNumber={STEPS.indexOf(step) + 1}
      stepCount={STEPS.length}
      onClose={() => navigation.goBack()}
    />
  );
}
