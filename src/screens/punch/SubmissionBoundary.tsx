import HardDrive from 'lucide-react-native/icons/hard-drive';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PressHandler } from '../../components/controls/Touchable';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Spinner } from '../../components/feedback/Spinner';
import { MessageScreen } from '../../components/screen/MessageScreen';
import { Screen } from '../../components/screen/Screen';
import type { PunchSubmission } from './usePunchSubmission';

interface SubmissionBoundaryProps {
  header: ReactNode;
  status: PunchSubmission['status'];
  onRetrySave: PressHandler;
  /** The result, shown once the submission is done. */
  children: ReactElement;
}

export function SubmissionBoundary({
  header,
  status,
  onRetrySave,
  children,
}: SubmissionBoundaryProps): ReactElement {
  const { t } = useTranslation();

  switch (status) {
    case 'sending':
      return (
        <Screen header={header}>
          <EmptyState icon={Send} title={t('punch.result.sending')}>
            <Spinner />
          </EmptyState>
        </Screen>
      );
    case 'save_failed':
      return (
        <MessageScreen
          header={header}
          icon={HardDrive}
          tone="danger"
          title={t('punch.result.saveFailedTitle')}
          body={t('punch.result.saveFailedBody')}
          primaryAction={{ label: t('punch.tryAgain'), onPress: onRetrySave }}
        />
      );
    case 'done':
      return children;
  }
}
