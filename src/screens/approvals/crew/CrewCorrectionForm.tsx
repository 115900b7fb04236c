import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MissedOut } from '../../../api/generated/types.gen';
import { TimezoneNote } from '../../../components/attendance/TimezoneNote';
import { FilterChip } from '../../../components/controls/FilterChip';
import { FilterChipRow } from '../../../components/controls/FilterChipRow';
import { LinkButton } from '../../../components/controls/LinkButton';
import { Text } from '../../../components/display/Text';
import { Banner } from '../../../components/feedback/Banner';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import type { QueryResult } from '../../../components/query/queryResult';
import { ListScreen } from '../../../components/screen/ListScreen';
import { toggleValue } from '../../../domain/toggleValue';
import { useFormatter } from '../../../hooks/useFormatter';
import { CorrectionTimeField } from '../../requests/correction/CorrectionTimeField';
import { ReasonField } from '../../requests/form/ReasonField';
import { SubmitFooter } from '../../requests/form/SubmitFooter';
import { CrewMemberRow } from './CrewMemberRow';
import { useCrewCorrectionForm } from './useCrewCorrectionForm';

interface CrewCorrectionFormProps {
  header: ReactNode;
  query: QueryResult<MissedOut[]>;
  initialDate: string;
}

export function CrewCorrectionForm({
  header,
  query,
  initialDate,
}: CrewCorrectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const missedOuts = query.data ?? [];
  const { form, crew, selectedCount, errorsByUserId, pickDate } =
    useCrewCorrectionForm(missedOuts, initialDate);
  const { values } = form.formik;
  const dates = new Set([
    ...missedOuts.map(({ pair }) => pair.workDate),
    values.date,
  ]);
  const isEveryoneSelected = selectedCount === crew.length;
  const selectionError = form.getFieldError('userIds');

  const fields = (
    <>
      <Text color="muted">{t('approvals.crew.introduction')}</Text>
      <FilterChipRow>
        {Array.from(dates, date => (
          <FilterChip
            key={date}
            label={formatDate(date, 'short')}
            isSelected={date === values.date}
            onPress={() => pickDate(date)}
          />
        ))}
      </FilterChipRow>
      <CorrectionTimeField
        name="outAt"
        value={values.outAt}
        error={form.getFieldError('outAt')}
        onChange={outAt => form.pickValue('outAt', outAt)}
      />
      <TimezoneNote />
      <ReasonField
        form={form}
        placeholder={t('approvals.crew.reasonPlaceholder')}
      />
      <SectionHeader
        title={t('approvals.crew.members')}
        action={
          <LinkButton
            label={t(
              isEveryoneSelected ? 'common.clearSelection' : 'common.selectAll',
            )}
            onPress={() =>
              form.pickValue(
                'userIds',
                isEveryoneSelected ? [] : crew.map(({ userId }) => userId),
              )
            }
          />
        }
      />
      {selectionError ? (
        <Banner tone="danger" message={selectionError} />
      ) : null}
    </>
  );

  return (
    <ListScreen
      header={header}
      footer={
        <SubmitFooter
          form={form}
          label={t('approvals.crew.submit', { count: selectedCount })}
          note={t('approvals.crew.note')}
        />
      }
      listHeader={fields}
      query={query}
      items={crew}
      isGrouped
      emptyState={
        <Banner tone="success" message={t('approvals.crew.emptyTitle')} />
      }
      getItemKey={({ userId }) => userId}
      renderItem={missedOut => (
        <CrewMemberRow
          missedOut={missedOut}
          outAt={values.outAt}
          error={errorsByUserId.get(missedOut.userId)}
          isSelected={values.userIds.includes(missedOut.userId)}
          onPress={() =>
            form.pickValue(
              'userIds',
              toggleValue(values.userIds, missedOut.userId),
            )
          }
        />
      )}
    />
  );
}
