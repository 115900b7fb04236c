import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchType } from '../../../api/generated/types.gen';
import { FlowHeader } from '../../../components/screen/FlowHeader';

export function OwnPunchHeader({
  type,
  stepNumber,
}: {
  type: PunchType;
  stepNumber: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FlowHeader
      title={t(`punch.title.${type}`)}
      stepNumber={stepNumber}
      stepCount={4}
      onClose={() => navigation.goBack()}
    />
  );
}
