import { useNavigation } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { useToast } from '../../../components/feedback/ToastProvider';
import { validateForm } from '../../../domain/validateForm';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { RequestDraft } from '../../../store/endpoints/requests';
import type { MemberReference } from '../../../types/navigation';
import { useRequestSubmission } from './useRequestSubmission';

export interface ReasonValues {
  reason: string;
}

interface RequestFormOptions<Values, Output> {
  initialValues: Values;
  schema: z.ZodType<Output, Values>;
  /** The text inputs. A picked or a typed value counts as unsaved input; a prefilled one does not. */
  typedFields?: (keyof Values)[];
  /** Resolves to the success message. The screen then closes. */
  onSubmit: (output: Output) => Promise<string>;
}

export interface RequestForm<Values> {
  formik: FormikProps<Values>;
  /** Sets a picked value, whose error then shows at once. Typed text is checked on submit. */
  pickValue: <Name extends keyof Values & string>(
    name: Name,
    value: Values[Name],
  ) => void;
  getFieldError: (name: keyof Values & string) => string | undefined;
  /** Why the last attempt failed, until the user changes a value. */
  submitError: string | undefined;
  hasUnsavedInput: boolean;
}

export function useRequestForm<Values extends ReasonValues, Output>({
  initialValues,
  schema,
  typedFields = ['reason'],
  onSubmit,
}: RequestFormOptions<Values, Output>): RequestForm<Values> {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [failure, setFailure] = useState<{
    values: Values;
    error: unknown;
  } | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function submitValues(values: Values): Promise<void> {
    setFailure(null);
    try {
      showToast(await onSubmit(schema.parse(values)));
      setIsSubmitted(true);
    } catch (error) {
      setFailure({ values, error });
    }
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: values => validateForm(schema, values),
    onSubmit: submitValues,
  });

  // Leaving has to wait for the render that turns the discard question off.
  useEffect(() => {
    if (isSubmitted) {
      navigation.goBack();
    }
  }, [isSubmitted, navigation]);

  return {
    formik,
    pickValue: (name, value) => {
      void formik.setFieldTouched(name, true, false);
      void formik.setFieldValue(name, value);
    },
    getFieldError: name => {
      const { touched, error } = formik.getFieldMeta(name);
      return touched ? error : undefined;
    },
    submitError:
      failure && shallowEqual(failure.values, formik.values)
        ? getErrorMessage(failure.error)
        : undefined,
    hasUnsavedInput:
      !isSubmitted &&
      (typedFields.some(name => formik.values[name] !== '') ||
        Object.keys(formik.touched).length > 0),
  };
}

interface SingleRequestFormOptions<Values> extends Omit<
  RequestFormOptions<Values, RequestDraft>,
  'onSubmit'
> {
  member: MemberReference | undefined;
}

/** A form that files one request, for the signed-in user or for `member`. */
export function useSingleRequestForm<Values extends ReasonValues>({
  member,
  ...options
}: SingleRequestFormOptions<Values>): RequestForm<Values> {
  const { t } = useTranslation();
  const submitRequest = useRequestSubmission();

  return useRequestForm({
    ...options,
    onSubmit: async draft => {
      await submitRequest({ ...draft, userId: member?.id });
      return t('requests.form.submitted');
    },
  });
}
