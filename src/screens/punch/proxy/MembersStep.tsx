import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { LinkButton } from '../../../components/controls/LinkButton';
import { Avatar } from '../../../components/display/Avatar';
import { Banner } from '../../../components/feedback/Banner';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { SelectField } from '../../../components/forms/SelectField';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ListScreen } from '../../../components/screen/ListScreen';
import { joinDetails } from '../../../domain/formatter';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { getOpenPair } from '../punchSubject';
import { PunchTypeControl } from '../PunchTypeControl';
import type { Candidate, CrewChoice } from './useCrewChoice';

interface MembersStepProps {
  header: ReactNode;
  choice: CrewChoice;
  onContinue: () => void;
}

export function MembersStep({
  header,
  choice,
  onContinue,
}: MembersStepProps): ReactElement {
  const { t } = useTranslation();
  const count = choice.targets.length;

  return (
    <ListScreen
      header={header}
      listHeader={
        <>
          <PunchTypeControl value={choice.type} onChange={choice.setType} />
          {choice.option ? (
            <SelectField
              label={t('punch.result.site')}
              icon={MapPin}
              options={choice.options.map(({ key, site, project }) => ({
                value: key,
                label: site.name,
                description: project.name,
              }))}
              value={choice.option.key}
              hint={choice.option.project.name}
              onChange={key =>
                choice.setOption(
                  choice.options.find(option => option.key === key),
                )
              }
            />
          ) : (
            <Banner tone="info" message={t('punch.noAssignment')} />
          )}
          <SectionHeader
            title={t('punch.proxy.members')}
            isProminent
            action={
              <LinkButton
                label={
                  count > 0 ? t('common.clearSelection') : t('common.selectAll')
                }
                onPress={choice.toggleAll}
              />
            }
          />
        </>
      }
      isGrouped
      items={choice.candidates}
      getItemKey={({ member }) => member.id}
      renderItem={candidate => (
        <CandidateRow candidate={candidate} choice={choice} />
      )}
      footer={
        <Button
          label={
            count > 0
              ? t('punch.proxy.continue', { count })
              : t('common.continue')
          }
          isDisabled={count === 0}
          onPress={onContinue}
        />
      }
    />
  );
}

function CandidateRow({
  candidate,
  choice,
}: {
  candidate: Candidate;
  choice: CrewChoice;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { member } = candidate;
  const openPair = getOpenPair(member, useCurrentMinute());
  const punchState = openPair
    ? t('punch.proxy.inSince', { time: formatTime(openPair.inAt) })
    : t('punch.proxy.notIn');

  return (
    <ChoiceRow
      role="checkbox"
      leading={
        <Avatar
          name={member.displayName}
          statusTone={openPair ? 'success' : 'neutral'}
        />
      }
      title={member.displayName}
      subtitle={
        'refusal' in candidate
          ? t(`punch.refusal.${candidate.refusal}.title`)
          : joinDetails(punchState, !member.hasDevice && t('team.row.noDevice'))
      }
      isSelected={choice.targets.some(target => target.member.id === member.id)}
      isDisabled={'refusal' in candidate}
      onPress={() => choice.toggleMember(member.id)}
    />
  );
}
