import PrinterIcon from 'lucide-react-native/icons/printer';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { usePrescriptionExport } from '../../hooks/queries/usePrescriptions';
import { Button, IconButton } from '../Button';
import { Row } from '../layout';
import { ErrorNotice } from '../Notice';

/** Shares or prints a prescription's PDF, for a member. */
export function PrescriptionExportButtons({ prescriptionId, variant }) {
  const { t } = useTranslation();
  const { mutate: exportPdf, isPending, error } = usePrescriptionExport(prescriptionId);
  return (
    <>
      <ErrorNotice error={error} />
      <Row>
        <Button
          flex={1}
          icon={ShareIcon}
          variant={variant}
          label={t('prescription.sharePdf')}
          isLoading={isPending}
          onPress={() => exportPdf('sharePdf')}
        />
        <IconButton
          isOutlined
          icon={PrinterIcon}
          label={t('common.print')}
          disabled={isPending}
          onPress={() => exportPdf('printPdf')}
        />
      </Row>
    </>
  );
}
