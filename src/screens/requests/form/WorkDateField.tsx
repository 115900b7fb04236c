import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/forms/DateField';
import { useLocalDate } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';

interface WorkDateFieldProps {
  value: string;
  onChange: (date: string) => void;
}

/** Picks a date up to today. */
export function WorkDateField({
  value,
  onChange,
}: WorkDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useLocalDate();

  return (
    <DateField
      label={t('requests.form.date')}
      value={value}
      displayValue={formatDate(value, 'full')}
      maximumDate={today}
      onChange={onChange}
    />
  );
}
