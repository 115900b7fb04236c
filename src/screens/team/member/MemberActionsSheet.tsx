import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup } from '../../../components/layout/CardGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import type { MemberReference } from '../../../types/navigation';
import { DeleteFaceDataRow } from './DeleteFaceDataRow';

const REQUEST_FORMS = [
  { routeName: 'ApplyLeave', icon: TreePalm, labelKey: 'fileLeave' },
  { routeName: 'Correction', icon: FilePenLine, labelKey: 'fileCorrection' },
  { routeName: 'Overtime', icon: Timer, labelKey: 'fileOvertime' },
] as const;

interface MemberActionsSheetProps {
  isVisible: boolean;
  member: MemberReference;
  faceEnrolledAt: string | null;
  onClose: () => void;
}

export function MemberActionsSheet({
  isVisible,
  member,
  faceEnrolledAt,
  onClose,
}: MemberActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Sheet isVisible={isVisible} title={member.displayName} onClose={onClose}>
      <CardGroup>
        {REQUEST_FORMS.map(({ routeName, icon, labelKey }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={t(`team.member.${labelKey}`)}
            onPress={() => {
              onClose();
              navigation.navigate(routeName, { member });
            }}
          />
        ))}
        {faceEnrolledAt !== null && (
          <DeleteFaceDataRow
            member={member}
            enrolledAt={faceEnrolledAt}
            onDeleted={onClose}
          />
        )}
      </CardGroup>
    </Sheet>
  );
}
