import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '../../components/forms/ChoiceCard';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  type ExportLayout,
  type ReportFilter,
  useExportReportMutation,
} from '../../store/endpoints/reports';
import { useRangeLabel } from './filters/useRangeLabel';

const LAYOUTS: ExportLayout[] = ['summary', 'daily'];

interface ExportSheetProps {
  filter: ReportFilter;
  onClose: () => void;
}

export function ExportSheet({
  filter,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { fileSharing } = useDeviceServices();
  const getErrorMessage = useErrorMessage();
  const dates = useRangeLabel(filter);
  const [exportReport] = useExportReportMutation();
  const [layout, setLayout] = useState<ExportLayout>('summary');
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function shareReport(): Promise<void> {
    setIsBusy(true);
    setErrorMessage(undefined);
    const request = exportReport({ ...filter, layout });
    try {
      // This sheet closes last, because iOS cannot present one modal while another is being dismissed.
      await fileSharing.shareTextFile(await request.unwrap());
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      // The store would otherwise keep the whole file.
      request.reset();
      setIsBusy(false);
    }
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('reports.export.title')}
      body={t('reports.export.body', { dates })}
      confirmLabel={t('reports.export.confirm')}
      isBusy={isBusy}
      error={errorMessage}
      onConfirm={shareReport}
      onClose={onClose}
    >
      {LAYOUTS.map(option => (
        <ChoiceCard
          key={option}
          role="radio"
          title={t(`reports.export.layout.${option}.title`)}
          subtitle={t(`reports.export.layout.${option}.body`)}
          isSelected={option === layout}
          isDisabled={isBusy}
          onPress={() => setLayout(option)}
        />
      ))}
    </ConfirmSheet>
  );
}
