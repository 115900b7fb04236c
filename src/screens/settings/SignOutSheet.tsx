import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { SheetProps } from '../../components/sheets/Sheet';
import { useAppServices } from '../../hooks/useAppServices';
import { useAppSelector } from '../../store/hooks';
import { selectPendingPunches } from '../../store/punchQueueSlice';

export function SignOutSheet(
  sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>,
): ReactElement {
  const { t } = useTranslation();
  const { auth } = useAppServices();
  const pendingCount = useAppSelector(selectPendingPunches).length;

  const content =
    pendingCount > 0
      ? {
          icon: CloudOff,
          title: t('sync.pendingCount', { count: pendingCount }),
          body: t('settings.signOut.pendingBody', { count: pendingCount }),
          confirmLabel: t('settings.signOut.confirmPending'),
        }
      : {
          icon: LogOut,
          title: t('settings.signOut.title'),
          body: t('settings.signOut.body'),
          confirmLabel: t('auth.signOut'),
        };

  return (
    <ConfirmSheet
      {...sheetProps}
      {...content}
      tone="danger"
      cancelLabel={t('settings.signOut.cancel')}
      onConfirm={auth.signOut}
    />
  );
}
