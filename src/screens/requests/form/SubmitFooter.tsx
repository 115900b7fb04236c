import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/display/Text';
import { Banner } from '../../../components/feedback/Banner';
import { DiscardSheet } from '../../../components/sheets/DiscardSheet';
import type { RequestForm } from './useRequestForm';

interface SubmitFooterProps<Values> {
  form: RequestForm<Values>;
  label: string;
  /** Shown above the button while there is no error. */
  note?: string;
}

/** A form's submit button and failure message. It also asks before input is discarded. */
export function SubmitFooter<Values>({
  form,
  label,
  note,
}: SubmitFooterProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { formik, submitError, hasUnsavedInput } = form;
  // The invalid field can be out of view.
  const hasFieldErrors = formik.submitCount > 0 && !formik.isValid;
  const caption = hasFieldErrors ? t('requests.form.invalid') : note;

  return (
    <>
      {submitError ? <Banner tone="danger" message={submitError} /> : null}
      {caption && !submitError ? (
        <Text
          variant="caption"
          color={hasFieldErrors ? 'danger' : 'muted'}
          align="center"
        >
          {caption}
        </Text>
      ) : null}
      <Button
        label={label}
        isBusy={formik.isSubmitting}
        onPress={formik.submitForm}
      />
      <DiscardSheet
        hasUnsavedInput={hasUnsavedInput}
        body={t('requests.form.discardBody')}
      />
    </>
  );
}
