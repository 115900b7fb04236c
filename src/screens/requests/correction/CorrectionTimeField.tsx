import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeField } from '../../../components/forms/TimeField';

const PICKER_START_TIMES = { inAt: '08:00', outAt: '17:00' };

interface CorrectionTimeFieldProps {
  name: 'inAt' | 'outAt';
  /** Empty until a time is chosen. */
  value: string;
  error: string | undefined;
  hint?: string;
  onChange: (time: string) => void;
}

export function CorrectionTimeField({
  name,
  value,
  ...fieldProps
}: CorrectionTimeFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TimeField
      {...fieldProps}
      label={t(`requests.correction.${name}`)}
      value={value || PICKER_START_TIMES[name]}
      displayValue={value || undefined}
      placeholder={t('requests.correction.timePlaceholder')}
    />
  );
}
