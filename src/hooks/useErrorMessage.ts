import { useTranslation } from 'react-i18next';

import { toApiError } from '../api/apiError';

/** Returns a function that puts a failed request into the user's words, from `errors.<code>`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return error =>
    t(`errors.${toApiError(error).code}`, {
      defaultValue: t('errors.unexpected_error'),
    });
}
