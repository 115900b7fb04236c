import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/forms/TextField';
import { MAX_TEXT_LENGTH } from './textFields';
import type { ReasonValues, RequestForm } from './useRequestForm';

interface ReasonFieldProps<Values> {
  form: RequestForm<Values>;
  placeholder: string;
}

export function ReasonField<Values extends ReasonValues>({
  form,
  placeholder,
}: ReasonFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('requests.form.reason')}
      multiline
      maxLength={MAX_TEXT_LENGTH}
      placeholder={placeholder}
      value={form.formik.values.reason}
      error={form.getFieldError('reason')}
      onChangeText={form.formik.handleChange('reason')}
    />
  );
}
