import { useTranslation } from 'react-i18next';

import type { Notification } from '../../api/generated/types.gen';
import type { ListSection } from '../../components/screen/listEntries';
import { addDays, getLocalDate } from '../../domain/time';
import { useLocalDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useProfile } from '../../hooks/useProfile';

/** Groups `notifications` by the company date on which they were created. */
export function useDateSections(
  notifications: Notification[],
): ListSection<Notification>[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { timezone } = useProfile().company;
  const today = useLocalDate();
  const relativeTitles = {
    [today]: t('timesheet.today'),
    [addDays(today, -1)]: t('notifications.yesterday'),
  };

  const itemsByDate = new Map<string, Notification[]>();
  for (const notification of notifications) {
    const date = getLocalDate(notification.createdAt, timezone);
    itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), notification]);
  }
  return [...itemsByDate].map(([date, items]) => ({
    key: date,
    title: relativeTitles[date] ?? formatDate(date, 'long'),
    items,
  }));
}
