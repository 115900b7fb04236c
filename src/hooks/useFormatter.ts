import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '../domain/formatter';
import { useProfile } from './useProfile';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { timezone } = useProfile().company;
  return useMemo(() => createFormatter(t, timezone), [t, timezone]);
}
