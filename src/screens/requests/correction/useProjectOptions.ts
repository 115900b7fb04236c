import { skipToken } from '@reduxjs/toolkit/query/react';

import type { Pair } from '../../../api/generated/types.gen';
import { useListOwnAssignmentsQuery } from '../../../store/endpoints/profile';
import { useGetTeamMemberQuery } from '../../../store/endpoints/team';
import type { MemberReference } from '../../../types/navigation';

export interface ProjectOption {
  value: string;
  label: string;
}

/** Returns the user's assigned projects, then any other on which `pairs` were worked. */
export function useProjectOptions(
  member: MemberReference | undefined,
  pairs: readonly Pair[],
): ProjectOption[] {
  const { data: ownAssignments } = useListOwnAssignmentsQuery(
    member ? skipToken : undefined,
  );
  const { data: teamMember } = useGetTeamMemberQuery(member?.id ?? skipToken);
  const assignments = (member ? teamMember?.assignments : ownAssignments) ?? [];
  const namesById = new Map([
    ...assignments.map(({ project }) => [project.id, project.name] as const),
    ...pairs.map(pair => [pair.projectId, pair.projectName] as const),
  ]);

  return Array.from(namesById, ([value, label]) => ({ value, label }));
}
