import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '../../components/feedback/Banner';
import { TextField } from '../../components/forms/TextField';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { joinDetails } from '../../domain/formatter';
import { validateForm } from '../../domain/validateForm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ApprovalItem } from '../../store/endpoints/approvals';
import {
  MAX_TEXT_LENGTH,
  optionalTextSchema,
} from '../requests/form/textFields';
import { getItemCategory, useApprovalText } from './useApprovalText';
import type { Decisions } from './useDecisions';

/** Asks for the comment that a rejection needs. */
export function RejectSheet({
  decisions,
}: {
  decisions: Decisions;
}): ReactElement | null {
  return (
    decisions.itemToReject && (
      <RejectForm item={decisions.itemToReject} decisions={decisions} />
    )
  );
}

function RejectForm({
  item,
  decisions,
}: {
  item: ApprovalItem;
  decisions: Decisions;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { getTitle, getSummary } = useApprovalText();
  const [submitError, setSubmitError] = useState<string>();
  const schema = z.object({
    comment: optionalTextSchema.min(
      1,
      t('approvals.rejection.commentRequired'),
    ),
  });

  const form = useFormik({
    initialValues: { comment: decisions.getDraftComment(item) },
    validate: values => validateForm(schema, values),
    onSubmit: async ({ comment }) => {
      setSubmitError(undefined);
      try {
        await decisions.rejectItem(item, comment.trim());
      } catch (error) {
        setSubmitError(getErrorMessage(error));
      }
    },
  });

  return (
    <ConfirmSheet
      isVisible
      tone="danger"
      title={t(`approvals.rejection.title.${getItemCategory(item)}`)}
      body={joinDetails(item.userName, getTitle(item), getSummary(item))}
      confirmLabel={t(`approvals.rejection.confirm.${getItemCategory(item)}`)}
      isBusy={form.isSubmitting}
      error={submitError}
      onConfirm={form.submitForm}
      onClose={() => decisions.closeRejection(item, form.values.comment)}
    >
      {item.kind === 'punch' && (
        <Banner tone="warning" message={t('approvals.rejection.punchNotice')} />
      )}
      <TextField
        label={t('approvals.rejection.comment')}
        autoFocus
        multiline
        maxLength={MAX_TEXT_LENGTH}
        placeholder={t('approvals.rejection.commentPlaceholder')}
        value={form.values.comment}
        error={form.submitCount > 0 ? form.errors.comment : undefined}
        onChangeText={form.handleChange('comment')}
      />
    </ConfirmSheet>
  );
}
