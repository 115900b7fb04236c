import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchType } from '../../api/generated/types.gen';
import { zPunchType } from '../../api/generated/zod.gen';
import { SegmentedControl } from '../../components/forms/SegmentedControl';

interface PunchTypeControlProps {
  value: PunchType;
  onChange: (type: PunchType) => void;
}

export function PunchTypeControl({
  value,
  onChange,
}: PunchTypeControlProps): ReactElement {
  const { t } = useTranslation();
  const options = zPunchType.options.map(type => ({
    value: type,
    label: t(`punch.type.${type}`),
  }));
  return (
    <SegmentedControl
      label={t('punch.typeLabel')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
