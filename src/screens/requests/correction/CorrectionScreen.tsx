import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pair } from '../../../api/generated/types.gen';
import { TimezoneNote } from '../../../components/attendance/TimezoneNote';
import { FilterChip } from '../../../components/controls/FilterChip';
import { FilterChipRow } from '../../../components/controls/FilterChipRow';
import { Field } from '../../../components/forms/Field';
import { SelectField } from '../../../components/forms/SelectField';
import { joinDetails } from '../../../domain/formatter';
import { useLocalDate } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import type { RootScreenProps } from '../../../types/navigation';
import { DayEvidence } from '../DayEvidence';
import { ReasonField } from '../form/ReasonField';
import { RequestFormScreen } from '../form/RequestFormScreen';
import { WorkDateField } from '../form/WorkDateField';
import {
  type CorrectionValues,
  countCorrectionMinutes,
} from './correctionSchema';
import { CorrectionTimeField } from './CorrectionTimeField';
import { PendingCorrectionBanner } from './PendingCorrectionBanner';
import { useCorrectionForm } from './useCorrectionForm';

export function CorrectionScreen({
  route,
}: RootScreenProps<'Correction'>): ReactElement {
  const { t } = useTranslation();
  const today = useLocalDate();
  const { date = today, member } = route.params ?? {};
  const { form, dayQuery, projectOptions, pickDate, pickPair } =
    useCorrectionForm(date, member);
  const { values } = form.formik;
  const durationHint = useDurationHint(values);
  const pairs = dayQuery.data?.pairs ?? [];

  return (
    <RequestFormScreen
      title={t('requests.correction.title')}
      form={form}
      member={member}
    >
      <WorkDateField value={values.date} onChange={pickDate} />
      <PendingCorrectionBanner date={values.date} member={member} />
      {pairs.length > 1 && (
        <PairChoices pairs={pairs} inAt={values.inAt} onPick={pickPair} />
      )}
      {(['inAt', 'outAt'] as const).map(name => (
        <CorrectionTimeField
          key={name}
          name={name}
          value={values[name]}
          error={form.getFieldError(name)}
          hint={name === 'outAt' ? durationHint : undefined}
          onChange={time => form.pickValue(name, time)}
        />
      ))}
      <TimezoneNote />
      {projectOptions.length > 1 && (
        <SelectField
          label={t('punch.result.project')}
          icon={Briefcase}
          options={projectOptions}
          value={values.projectId}
          onChange={projectId => form.pickValue('projectId', projectId)}
        />
      )}
      <ReasonField
        form={form}
        placeholder={t('requests.correction.reasonPlaceholder')}
      />
      <DayEvidence query={dayQuery} />
    </RequestFormScreen>
  );
}

interface PairChoicesProps {
  pairs: readonly Pair[];
  inAt: string;
  onPick: (pair: Pair) => void;
}

function PairChoices({ pairs, inAt, onPick }: PairChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();

  return (
    <Field label={t('requests.correction.pair')}>
      <FilterChipRow>
        {pairs.map(pair => (
          <FilterChip
            key={`${pair.inAt}/${pair.outAt}`}
            label={`${formatTime(pair.inAt)} – ${pair.outAt ? formatTime(pair.outAt) : t('timesheet.noOut')}`}
            isSelected={formatTime(pair.inAt) === inAt}
            onPress={() => onPick(pair)}
          />
        ))}
      </FilterChipRow>
    </Field>
  );
}

function useDurationHint(values: CorrectionValues): string | undefined {
  const { t } = useTranslation();
  const { timezone } = useProfile().company;
  const { formatDuration } = useFormatter();

  if (!values.inAt || !values.outAt) {
    return undefined;
  }
  return joinDetails(
    t('requests.correction.duration', {
      duration: formatDuration(countCorrectionMinutes(values, timezone)),
    }),
    values.outAt < values.inAt && t('requests.correction.endsNextDay'),
  );
}
