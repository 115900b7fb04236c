import { type FormikErrors, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { toApiError } from '../../api/apiError';
import { validateForm } from '../../domain/validateForm';
import { useAppServices } from '../../hooks/useAppServices';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { Credentials } from '../../services/auth/createAuthService';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferencesSlice';

interface SignInForm {
  form: ReturnType<typeof useFormik<Credentials>>;
  fieldErrors: FormikErrors<Credentials>;
  /** Why the last attempt failed, unless it is shown beside a field. */
  formError: string | null;
  isCompanyFound: boolean;
  checkCompanyCode: () => Promise<void>;
}

export function useSignInForm(): SignInForm {
  const { t } = useTranslation();
  const { auth } = useAppServices();
  const getErrorMessage = useErrorMessage();
  const { companyCode } = useAppSelector(selectPreferences);
  const [formError, setFormError] = useState<string | null>(null);
  const [lookup, setLookup] = useState<{
    code: string;
    isFound: boolean;
  } | null>(null);

  const schema = z.object({
    companyCode: z
      .string()
      .trim()
      .regex(/^[a-z0-9]{3,12}$/i, t('auth.invalid.companyCode')),
    username: z.string().trim().min(1, t('auth.invalid.username')),
    password: z.string().min(1, t('auth.invalid.password')),
  });

  async function submitCredentials(credentials: Credentials): Promise<void> {
    setFormError(null);
    try {
      await auth.signIn(credentials);
    } catch (error) {
      const { code } = toApiError(error);
      if (code === 'unknown_company_code') {
        setLookup({ code: credentials.companyCode, isFound: false });
      } else {
        setFormError(
          code === 'network_error' ? t('auth.offline') : getErrorMessage(error),
        );
      }
    }
  }

  const form = useFormik<Credentials>({
    initialValues: { companyCode, username: '', password: '' },
    validate: values => validateForm(schema, values),
    onSubmit: submitCredentials,
  });

  async function checkCompanyCode(): Promise<void> {
    const code = form.values.companyCode;
    if (!schema.shape.companyCode.safeParse(code).success) {
      return;
    }
    try {
      await auth.fetchCompany(code);
      setLookup({ code, isFound: true });
    } catch (error) {
      setLookup(
        toApiError(error).code === 'unknown_company_code'
          ? { code, isFound: false }
          : null,
      );
    }
  }

  const isFound =
    lookup?.code === form.values.companyCode ? lookup.isFound : undefined;
  return {
    form,
    fieldErrors: {
      companyCode:
        isFound === false ? t('errors.unknown_company_code') : undefined,
      ...(form.submitCount > 0 && form.errors),
    },
    formError,
    isCompanyFound: isFound === true,
    checkCompanyCode,
  };
}
