import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/forms/TextField';
import { useLocalDate } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import type { RootScreenProps } from '../../../types/navigation';
import { ReasonField } from '../form/ReasonField';
import { RequestFormScreen } from '../form/RequestFormScreen';
import { useSingleRequestForm } from '../form/useRequestForm';
import { WorkDateField } from '../form/WorkDateField';
import { buildOvertimeSchema, parseHours } from './overtimeSchema';

export function OvertimeScreen({
  route,
}: RootScreenProps<'Overtime'>): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const today = useLocalDate();
  const { date = today, member } = route.params ?? {};
  const form = useSingleRequestForm({
    member,
    initialValues: { date, hours: '', reason: '' },
    schema: buildOvertimeSchema(t),
    typedFields: ['hours', 'reason'],
  });
  const { values, handleChange } = form.formik;
  const hours = parseHours(values.hours);

  return (
    <RequestFormScreen
      title={t('requests.overtime.title')}
      form={form}
      member={member}
    >
      <WorkDateField
        value={values.date}
        onChange={pickedDate => form.pickValue('date', pickedDate)}
      />
      <TextField
        label={t('requests.overtime.hours')}
        icon={Timer}
        inputMode="decimal"
        returnKeyType="done"
        placeholder={t('requests.overtime.hoursPlaceholder')}
        value={values.hours}
        hint={
          hours === null ? undefined : formatDuration(Math.round(hours * 60))
        }
        error={form.getFieldError('hours')}
        onChangeText={handleChange('hours')}
      />
      <ReasonField
        form={form}
        placeholder={t('requests.overtime.reasonPlaceholder')}
      />
    </RequestFormScreen>
  );
}
