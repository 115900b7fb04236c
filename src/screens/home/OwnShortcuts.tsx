import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../components/controls/ButtonRow';
import { Shortcut } from '../../components/controls/Shortcut';

const SHORTCUTS = [
  {
    routeName: 'Timesheet',
    labelKey: 'timesheet.title',
    icon: CalendarDays,
    tone: 'success',
  },
  { routeName: 'Leave', labelKey: 'leave.title', icon: TreePalm, tone: 'info' },
  {
    routeName: 'Requests',
    labelKey: 'requests.title',
    icon: FilePen,
    tone: 'warning',
  },
] as const;

/** A supervisor's way to the screens that an employee has as tabs. */
export function OwnShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ButtonRow>
      {SHORTCUTS.map(({ routeName, labelKey, icon, tone }) => (
        <Shortcut
          key={routeName}
          icon={icon}
          tone={tone}
          label={t(labelKey)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ButtonRow>
  );
}
