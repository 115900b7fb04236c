import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Avatar } from '../../components/display/Avatar';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Card } from '../../components/layout/Card';
import { joinDetails } from '../../domain/formatter';
import { getFlagLabel } from '../../domain/punchMessages';
import type { ApprovalItem } from '../../store/endpoints/approvals';
import { RequestImpact } from '../requests/RequestImpact';
import { useApprovalText } from './useApprovalText';
import type { BulkApproval } from './useBulkApproval';

export function SelectableItem({
  item,
  bulk,
}: {
  item: ApprovalItem;
  bulk: BulkApproval;
}): ReactElement {
  const { t } = useTranslation();
  const { getTitle, getSummary } = useApprovalText();
  const flags = item.kind === 'punch' ? item.flags : [];

  return (
    <Card>
      <ChoiceRow
        padding="none"
        role="checkbox"
        leading={<Avatar name={item.userName} />}
        title={item.userName}
        subtitle={joinDetails(
          getTitle(item),
          getSummary(item),
          ...flags.map(flag => getFlagLabel(flag, t)),
        )}
        isSelected={bulk.selectedItems.includes(item)}
        isDisabled={!item.canApprove || bulk.isApproving}
        onPress={() => bulk.toggleItem(item)}
      />
      {item.kind !== 'punch' && <RequestImpact request={item} />}
    </Card>
  );
}

export function BulkApprovalFooter({
  bulk,
}: {
  bulk: BulkApproval;
}): ReactElement {
  const { t } = useTranslation();
  const selectedCount = bulk.selectedItems.length;

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t(
          bulk.isEverythingSelected
            ? 'common.clearSelection'
            : 'common.selectAll',
        )}
        isDisabled={bulk.isApproving}
        onPress={bulk.toggleAll}
      />
      <Button
        label={t('approvals.selection.approve', { selectedCount })}
        isBusy={bulk.isApproving}
        isDisabled={selectedCount === 0}
        onPress={bulk.approveSelected}
      />
    </ButtonRow>
  );
}
