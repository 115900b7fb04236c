import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeleton } from '../../../components/feedback/CardSkeleton';
import { QueryFallback } from '../../../components/query/QueryFallback';
import { MessageScreen } from '../../../components/screen/MessageScreen';
import { Screen } from '../../../components/screen/Screen';
import { useGetTeamMemberQuery } from '../../../store/endpoints/team';
import type { RootScreenProps } from '../../../types/navigation';
import { CaptureSteps } from './CaptureSteps';
import { type Consent, ConsentStep } from './ConsentStep';
import { EnrolFaceHeader } from './EnrolFaceHeader';

export function EnrolFaceScreen({
  route,
  navigation,
}: RootScreenProps<'EnrolFace'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetTeamMemberQuery(route.params.memberId);
  const [consent, setConsent] = useState<Consent | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const member = query.currentData;

  if (!member) {
    return (
      <Screen header={<EnrolFaceHeader step="consent" />}>
        <QueryFallback
          query={query}
          skeleton={<CardSkeleton bodyHeight={200} />}
        />
      </Screen>
    );
  }
  if (!consent) {
    return <ConsentStep member={member} onConsent={setConsent} />;
  }
  if (!isSaved) {
    return (
      <CaptureSteps
        member={member}
        consent={consent}
        onSaved={() => setIsSaved(true)}
      />
    );
  }
  return (
    <MessageScreen
      header={<EnrolFaceHeader step="result" />}
      icon={Check}
      tone="success"
      title={t('faces.enrolled')}
      body={t('faces.savedBody', { name: member.displayName })}
      primaryAction={{
        label: t('common.done'),
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
