import Building from 'lucide-react-native/icons/building-2';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { IconCircle } from '../../../components/display/IconCircle';
import { Text } from '../../../components/display/Text';
import { ChoiceCard } from '../../../components/forms/ChoiceCard';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Screen } from '../../../components/screen/Screen';
import type { LocationFix } from '../../../device/location';
import { checkGeofence } from '../../../domain/geofence';
import { hasGeofence, type SiteOption } from '../../../domain/siteOptions';
import { useFormatter } from '../../../hooks/useFormatter';
import { PunchTypeControl } from '../PunchTypeControl';
import { StepTitle } from '../StepTitle';
import type { PunchChoice } from './usePunchChoice';

interface SiteStepProps {
  header: ReactNode;
  choice: PunchChoice;
  fix: LocationFix | null;
  onContinue: () => void;
}

export function SiteStep({
  header,
  choice,
  fix,
  onContinue,
}: SiteStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { options } = choice;

  function describeDistance({ site }: SiteOption): ReactNode {
    if (!hasGeofence(site)) {
      return null;
    }
    if (!fix) {
      return t('punch.site.locating');
    }
    const { result, distanceM } = checkGeofence(fix, site);
    const distance = formatDistance(distanceM);
    return result === 'inside' ? (
      <>
        <Text variant="captionStrong" color="success">
          {t('punch.site.here')}
        </Text>
        {` · ${distance}`}
      </>
    ) : (
      t('punch.site.away', { distance })
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
    >
      <PunchTypeControl
        value={choice.type}
        onChange={type => {
          choice.setType(type);
          choice.setOption(undefined);
        }}
      />
      <StepTitle title={t(`punch.site.title.${choice.type}`)} />
      {options.map((option, index) => {
        const isSelected = option.key === choice.option?.key;
        return (
          <Fragment key={option.key}>
            {option.project.id !== options[index - 1]?.project.id && (
              <SectionHeader title={option.project.name} />
            )}
            <ChoiceCard
              role="radio"
              leading={
                <IconCircle
                  icon={Building}
                  tone={isSelected ? 'success' : 'neutral'}
                />
              }
              title={option.site.name}
              subtitle={describeDistance(option)}
              isSelected={isSelected}
              onPress={() => choice.setOption(option)}
            />
          </Fragment>
        );
      })}
    </Screen>
  );
}
