import { type FormikErrors, useFormik } from 'formik';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type ApiError, toApiError } from '../../api/apiError';
import type { PasswordChangeRequest } from '../../api/generated/types.gen';
import { validateForm } from '../../domain/validateForm';
import { useAppServices } from '../../hooks/useAppServices';
import { useErrorMessage } from '../../hooks/useErrorMessage';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export type PasswordValues = PasswordChangeRequest & { confirmation: string };

interface PasswordForm {
  form: ReturnType<typeof useFormik<PasswordValues>>;
  fieldErrors: FormikErrors<PasswordValues>;
  /** Why the last attempt failed, unless it is shown beside a field. */
  formError: string | null;
}

export function usePasswordForm(onChanged: () => void): PasswordForm {
  const { t } = useTranslation();
  const { auth } = useAppServices();
  const getErrorMessage = useErrorMessage();
  const [formError, setFormError] = useState<string | null>(null);

  const form = useFormik<PasswordValues>({
    initialValues: { currentPassword: '', newPassword: '', confirmation: '' },
    validate: values => validateForm(buildPasswordSchema(t), values),
    async onSubmit({ currentPassword, newPassword }, { setErrors }) {
      setFormError(null);
      try {
        await auth.changePassword({ currentPassword, newPassword });
        onChanged();
      } catch (error) {
        const fieldErrors = findFieldErrors(toApiError(error), t);
        if (fieldErrors) {
          setErrors(fieldErrors);
        } else {
          setFormError(getErrorMessage(error));
        }
      }
    },
  });

  return {
    form,
    formError,
    fieldErrors: form.submitCount > 0 ? form.errors : {},
  };
}

function buildPasswordSchema(t: TFunction): z.ZodType<PasswordValues> {
  const tooShort = t('settings.password.invalid.tooShort', {
    min: MIN_PASSWORD_LENGTH,
  });
  return z
    .object({
      currentPassword: z.string().min(1, t('auth.invalid.password')),
      newPassword: z.string().min(MIN_PASSWORD_LENGTH, tooShort),
      confirmation: z.string(),
    })
    .refine(values => values.newPassword !== values.currentPassword, {
      path: ['newPassword'],
      error: t('settings.password.invalid.unchanged'),
    })
    .refine(values => values.confirmation === values.newPassword, {
      path: ['confirmation'],
      error: t('settings.password.invalid.mismatch'),
    });
}

function findFieldErrors(
  { fields }: ApiError,
  t: TFunction,
): FormikErrors<PasswordValues> | null {
  if (fields?.currentPassword) {
    return { currentPassword: t('settings.password.invalid.incorrect') };
  }
  if (fields?.newPassword) {
    return { newPassword: t('settings.password.invalid.tooCommon') };
  }
  return null;
}
