import Camera from 'lucide-react-native/icons/camera';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type {
  FaceCapturesRequest,
  TeamMember,
} from '../../../api/generated/types.gen';
import { Button } from '../../../components/controls/Button';
import { Icon } from '../../../components/display/Icon';
import { HeroMessage } from '../../../components/feedback/HeroMessage';
import { ChoiceCard } from '../../../components/forms/ChoiceCard';
import { CardGroup } from '../../../components/layout/CardGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { toTimestamp } from '../../../domain/time';
import { useProfile } from '../../../hooks/useProfile';
import { EnrolFaceHeader } from './EnrolFaceHeader';
import { EnrolmentWarnings } from './EnrolmentWarnings';

/** Stored with each enrolment. Increment it when the meaning of `faces.consent` changes. */
const CONSENT_VERSION = '1';

const CONSENT_POINTS = [
  { key: 'photos', icon: Camera },
  { key: 'purpose', icon: ShieldCheck },
  { key: 'withdrawal', icon: Trash },
] as const;

export type Consent = Pick<FaceCapturesRequest, 'consentAt' | 'consentVersion'>;

interface ConsentStepProps {
  member: TeamMember;
  onConsent: (consent: Consent) => void;
}

export function ConsentStep({
  member,
  onConsent,
}: ConsentStepProps): ReactElement {
  const { t } = useTranslation();
  const { company, user } = useProfile();
  const [hasAgreed, setHasAgreed] = useState(false);
  const [givenName] = member.displayName.split(' ');

  function recordConsent(): void {
    onConsent({
      consentAt: toTimestamp(Date.now()),
      consentVersion: CONSENT_VERSION,
    });
  }

  return (
    <Screen header={<EnrolFaceHeader step="consent" />}>
      <EnrolmentWarnings member={member} />
      <HeroMessage
        icon={ScanFace}
        tone="success"
        title={
          member.id === user.id
            ? t('faces.consent.ownTitle')
            : t('faces.consent.title', { name: givenName })
        }
        body={t('faces.consent.body', { name: givenName })}
      />
      <CardGroup>
        {CONSENT_POINTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<Icon icon={icon} color="success" />}
            title={t(`faces.consent.${key}.title`)}
            subtitle={t(`faces.consent.${key}.body`)}
          />
        ))}
      </CardGroup>
      <ChoiceCard
        role="checkbox"
        markPosition="leading"
        title={t('faces.consent.agreement', { company: company.name })}
        isSelected={hasAgreed}
        onPress={() => setHasAgreed(!hasAgreed)}
      />
      {/* Not a fixed footer, which on a small phone would hide the checkbox that enables it. */}
      <Button
        label={t('faces.consent.start')}
        isDisabled={!hasAgreed}
        onPress={recordConsent}
        style={styles.startButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ startButton: { marginTop: 'auto' } });
