import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/display/Avatar';
import { CardGroup } from '../../../components/layout/CardGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { useProfile } from '../../../hooks/useProfile';
import { useGetRequestApproverQuery } from '../../../store/endpoints/requests';
import type { MemberReference } from '../../../types/navigation';
import { SubmitFooter } from './SubmitFooter';
import type { RequestForm } from './useRequestForm';

interface RequestFormScreenProps<Values> {
  title: string;
  form: RequestForm<Values>;
  member: MemberReference | undefined;
  children: ReactNode;
}

/** The frame of a single request's form: who it is for, its fields, and who it goes to. */
export function RequestFormScreen<Values>({
  title,
  form,
  member,
  children,
}: RequestFormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const approverNote = useApproverNote(member);

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <SubmitFooter
          form={form}
          label={t('requests.form.submit')}
          note={approverNote}
        />
      }
    >
      {member && (
        <CardGroup>
          <ListRow
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={t('requests.form.forMember')}
          />
        </CardGroup>
      )}
      {children}
    </Screen>
  );
}

function useApproverNote(
  member: MemberReference | undefined,
): string | undefined {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { data } = useGetRequestApproverQuery({ userId: member?.id });

  if (!data) {
    return undefined;
  }
  if (!data.approver) {
    return t('requests.noApprover');
  }
  return data.approver.id === user.id
    ? t('requests.form.goesToYou')
    : t('requests.form.goesTo', { name: data.approver.displayName });
}
