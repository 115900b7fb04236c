import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatAge } from '../../domain/formatAge';
import { MINUTE_MS } from '../../domain/time';
import { Banner } from '../feedback/Banner';
import { ERROR_ICONS } from './ErrorState';
import { getErrorKind, type QueryResult } from './queryResult';

interface StaleDataBannerProps {
  query: QueryResult<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** Shows the age of cached data whose refetch failed. Renders nothing in any other state. */
export function StaleDataBanner({
  query,
  style,
}: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), MINUTE_MS);
    return () => clearInterval(intervalId);
  }, []);

  if (query.data === undefined || !query.error) {
    return null;
  }
  const errorKind = getErrorKind(query.error);
  const age =
    query.fulfilledTimeStamp === undefined
      ? t('common.age.unknown')
      : formatAge(currentTime - query.fulfilledTimeStamp, t);

  return (
    <Banner
      tone="warning"
      icon={ERROR_ICONS[errorKind]}
      message={t(`common.loadError.${errorKind}.notice`, { age })}
      action={{
        label: t('common.retry'),
        onPress: query.refetch,
        isBusy: query.isFetching,
      }}
      style={style}
    />
  );
}
