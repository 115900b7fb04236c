import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { zLeaveType } from '../../api/generated/zod.gen';
import { DateField } from '../../components/forms/DateField';
import { Field } from '../../components/forms/Field';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { CardGroup } from '../../components/layout/CardGroup';
import { useLocalDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../types/navigation';
import { ReasonField } from '../requests/form/ReasonField';
import { RequestFormScreen } from '../requests/form/RequestFormScreen';
import { useSingleRequestForm } from '../requests/form/useRequestForm';
import { LeavePreviewCard } from './LeavePreviewCard';
import { buildLeaveSchema, type LeaveValues } from './leaveSchema';

export function ApplyLeaveScreen({
  route,
}: RootScreenProps<'ApplyLeave'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useLocalDate();
  const member = route.params?.member;
  const schema = buildLeaveSchema(t);
  const form = useSingleRequestForm<LeaveValues>({
    member,
    schema,
    initialValues: {
      type: 'annual',
      start: today,
      end: today,
      halfDay: false,
      reason: '',
    },
  });
  const { values } = form.formik;

  function updatePeriod(changes: Partial<LeaveValues>): void {
    // Every error of the period is shown beside its end date.
    void form.formik.setFieldTouched('end', true, false);
    void form.formik.setValues({ ...values, ...changes });
  }

  function pickStart(start: string): void {
    const shouldMoveEnd = values.start === values.end || values.end < start;
    updatePeriod({ start, end: shouldMoveEnd ? start : values.end });
  }

  return (
    <RequestFormScreen
      title={t('leave.form.title')}
      form={form}
      member={member}
    >
      <Field label={t('leave.form.type')}>
        <SegmentedControl
          label={t('leave.form.type')}
          options={zLeaveType.options.map(type => ({
            value: type,
            label: t(`leave.type.${type}`),
          }))}
          value={values.type}
          onChange={type => form.pickValue('type', type)}
        />
      </Field>
      <DateField
        label={t('leave.form.start')}
        value={values.start}
        displayValue={formatDate(values.start, 'full')}
        onChange={pickStart}
      />
      <DateField
        label={t('leave.form.end')}
        value={values.end}
        displayValue={formatDate(values.end, 'full')}
        error={form.getFieldError('end')}
        onChange={end => updatePeriod({ end })}
      />
      <CardGroup>
        <SwitchRow
          title={t('timesheet.halfDay')}
          subtitle={t('leave.form.halfDayHint')}
          value={values.halfDay}
          onChange={halfDay => updatePeriod({ halfDay })}
        />
      </CardGroup>
      {schema.safeParse(values).success && (
        <LeavePreviewCard values={values} member={member} />
      )}
      <ReasonField
        form={form}
        placeholder={t('leave.form.reasonPlaceholder')}
      />
    </RequestFormScreen>
  );
}
