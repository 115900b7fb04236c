import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { IconCaption } from '../../components/display/IconCaption';
import { joinDetails } from '../../domain/formatter';
import type { ApprovalItem } from '../../store/endpoints/approvals';
import { getItemCategory, useApprovalText } from './useApprovalText';
import type { Decisions } from './useDecisions';

interface DecisionButtonsProps {
  item: ApprovalItem;
  decisions: Decisions;
  isCompact?: boolean;
}

export function DecisionButtons({
  item,
  decisions,
  isCompact,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { getTitle, getSummary } = useApprovalText();
  const isApproving = decisions.isApproving(item);
  const isDecided = decisions.isDecided(item);

  function getButtonProps(label: string): {
    label: string;
    'aria-label': string;
    isCompact?: boolean;
  } {
    return {
      label,
      'aria-label': `${label}: ${joinDetails(item.userName, getTitle(item), getSummary(item))}`,
      isCompact,
    };
  }

  return (
    <>
      {!item.canApprove && (
        <IconCaption icon={Info}>
          {item.kind === 'punch'
            ? t('approvals.ownFiling.punch')
            : t('approvals.ownFiling.request', {
                name: item.approver?.displayName,
              })}
        </IconCaption>
      )}
      <ButtonRow>
        <Button
          {...getButtonProps(t('approvals.reject'))}
          variant="secondary"
          isDisabled={isApproving || isDecided}
          onPress={() => decisions.openRejection(item)}
        />
        {item.canApprove && (
          <Button
            {...getButtonProps(t(`approvals.approve.${getItemCategory(item)}`))}
            isBusy={isApproving}
            isDisabled={isDecided}
            onPress={() => decisions.approveItem(item)}
          />
        )}
      </ButtonRow>
    </>
  );
}
