import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { MissedOut } from '../../../api/generated/types.gen';
import { useFormatter } from '../../../hooks/useFormatter';
import { buildReasonSchema } from '../../requests/form/textFields';
import {
  type RequestForm,
  useRequestForm,
} from '../../requests/form/useRequestForm';
import { useRequestSubmission } from '../../requests/form/useRequestSubmission';

export interface CrewCorrectionValues {
  date: string;
  userIds: string[];
  outAt: string;
  reason: string;
}

interface CrewCorrectionState {
  form: RequestForm<CrewCorrectionValues>;
  /** The missed outs of the chosen date. */
  crew: MissedOut[];
  selectedCount: number;
  /** Why each member's correction failed in the last attempt. */
  errorsByUserId: ReadonlyMap<string, unknown>;
  pickDate: (date: string) => void;
}

/** Files one correction per selected member, from their own "in" to the crew's shared out time. */
export function useCrewCorrectionForm(
  missedOuts: readonly MissedOut[],
  initialDate: string,
): CrewCorrectionState {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const submitRequest = useRequestSubmission();
  const [errorsByUserId, setErrorsByUserId] = useState(
    new Map<string, unknown>(),
  );

  function listCrew(date: string): MissedOut[] {
    return missedOuts.filter(({ pair }) => pair.workDate === date);
  }

  function listSelected({ date, userIds }: CrewCorrectionValues): MissedOut[] {
    return listCrew(date).filter(({ userId }) => userIds.includes(userId));
  }

  function selectWholeCrew(
    date: string,
  ): Pick<CrewCorrectionValues, 'date' | 'userIds'> {
    return { date, userIds: listCrew(date).map(({ userId }) => userId) };
  }

  async function submitCorrections(
    values: CrewCorrectionValues,
  ): Promise<string> {
    const { date, outAt, reason } = values;
    const selected = listSelected(values);
    const errors = new Map<string, unknown>();
    await Promise.all(
      selected.map(({ userId, pair }) =>
        submitRequest(
          {
            kind: 'correction',
            userId,
            date,
            inAt: formatTime(pair.inAt),
            outAt,
            reason,
          },
          `${userId}/${date}`,
        ).catch((error: unknown) => errors.set(userId, error)),
      ),
    );
    setErrorsByUserId(errors);
    if (errors.size > 0) {
      throw [...errors.values()][0];
    }
    return t('approvals.crew.done', { count: selected.length });
  }

  const form = useRequestForm({
    initialValues: { ...selectWholeCrew(initialDate), outAt: '', reason: '' },
    schema: z
      .object({
        date: z.iso.date(),
        userIds: z.array(z.string()),
        outAt: z.string().min(1, t('requests.correction.timeRequired')),
        reason: buildReasonSchema(t),
      })
      .refine(values => listSelected(values).length > 0, {
        path: ['userIds'],
        error: t('approvals.crew.nobodySelected'),
      }),
    onSubmit: submitCorrections,
  });
  const { values, setValues } = form.formik;

  return {
    form,
    crew: listCrew(values.date),
    selectedCount: listSelected(values).length,
    errorsByUserId,
    pickDate: date => {
      setErrorsByUserId(new Map());
      void setValues({ ...values, ...selectWholeCrew(date) });
    },
  };
}
