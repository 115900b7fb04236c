import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pair } from '../../../api/generated/types.gen';
import type { QueryResult } from '../../../components/query/queryResult';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import {
  type DayWithPunches,
  useGetDayQuery,
} from '../../../store/endpoints/attendance';
import { useAppSelector } from '../../../store/hooks';
import { selectQueuedPunches } from '../../../store/punchQueueSlice';
import type { MemberReference } from '../../../types/navigation';
import { type RequestForm, useSingleRequestForm } from '../form/useRequestForm';
import {
  buildDayPrefill,
  buildPairPrefill,
  type CorrectionPrefill,
} from './correctionPrefill';
import {
  buildCorrectionSchema,
  type CorrectionValues,
} from './correctionSchema';
import { type ProjectOption, useProjectOptions } from './useProjectOptions';

type PrefilledValues = Pick<CorrectionValues, 'inAt' | 'outAt' | 'projectId'>;

interface CorrectionForm {
  form: RequestForm<CorrectionValues>;
  dayQuery: QueryResult<DayWithPunches>;
  projectOptions: ProjectOption[];
  pickDate: (date: string) => void;
  pickPair: (pair: Pair) => void;
}

/** A correction form whose times and project follow the chosen day until the user picks them. */
export function useCorrectionForm(
  initialDate: string,
  member: MemberReference | undefined,
): CorrectionForm {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { formatTime } = useFormatter();
  const form = useSingleRequestForm({
    member,
    initialValues: {
      date: initialDate,
      inAt: '',
      outAt: '',
      projectId: '',
      reason: '',
    },
    schema: buildCorrectionSchema(t),
  });
  const { values, touched, setTouched, setValues } = form.formik;

  const query = useGetDayQuery({ date: values.date, memberId: member?.id });
  const { pairs = [], punches = [] } = query.currentData ?? {};
  const queuedPunches = useAppSelector(selectQueuedPunches).filter(
    punch =>
      punch.userId === (member ?? user).id && punch.workDate === values.date,
  );
  const day = { pairs, attempts: [...punches, ...queuedPunches] };
  const projectOptions = useProjectOptions(member, pairs);

  function toValues(prefill: CorrectionPrefill): PrefilledValues {
    const project =
      projectOptions.find(({ value }) => value === prefill.projectId) ??
      projectOptions[0];
    return {
      inAt: prefill.inAt ? formatTime(prefill.inAt) : '',
      outAt: prefill.outAt ? formatTime(prefill.outAt) : '',
      projectId: project?.value ?? '',
    };
  }

  const applyPrefill = useEffectEvent((prefilled: PrefilledValues) => {
    function selectValue(name: keyof PrefilledValues): string {
      return (touched[name] && values[name]) || prefilled[name];
    }
    void setValues({
      ...values,
      inAt: selectValue('inAt'),
      outAt: selectValue('outAt'),
      projectId: selectValue('projectId'),
    });
  });
  const { inAt, outAt, projectId } = toValues(buildDayPrefill(day));
  useEffect(
    () => applyPrefill({ inAt, outAt, projectId }),
    [values.date, inAt, outAt, projectId],
  );

  return {
    form,
    dayQuery: { ...query, data: query.currentData },
    projectOptions,
    pickDate: date => {
      if (date !== values.date) {
        void setTouched({}, false);
        void setValues({ ...values, date });
      }
    },
    pickPair: pair => {
      void setTouched({ inAt: true, outAt: true, projectId: true }, false);
      void setValues({ ...values, ...toValues(buildPairPrefill(pair, day)) });
    },
  };
}
