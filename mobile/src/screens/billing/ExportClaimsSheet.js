import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { DateField, FormSheet, Pill, Row, Text } from '../../components';
import { useExportClaims } from '../../hooks/queries/useBilling';
import { useApiForm } from '../../hooks/useApiForm';
import { getAdapters } from '../../lib/adapters';
import { dateRangeSchema } from '../../utils/dateRangeSchema';
import { getLocalDate } from '../../utils/format';
import { toDateInput } from '../../utils/parse';
import { addDays } from '../../utils/time';

function buildMonthRange(lastDate) {
  return { from: toDateInput(`${lastDate.slice(0, 8)}01`), to: toDateInput(lastDate) };
}

function buildPeriods(today) {
  return {
    today: { from: toDateInput(today), to: toDateInput(today) },
    thisMonth: buildMonthRange(today),
    lastMonth: buildMonthRange(addDays(today, -Number(today.slice(8)))),
  };
}

export function ExportClaimsSheet({ onClose }) {
  const { t } = useTranslation();
  const periods = buildPeriods(getLocalDate());
  const exportClaims = useExportClaims();

  async function shareExport(period) {
    const { fileName, claimCount, csv } = await exportClaims.mutateAsync(period);
    if (claimCount === 0) throw new ApiError({ code: 'noClaimsInPeriod' });
    await getAdapters().shareFile({ name: fileName, mimeType: 'text/csv', content: csv });
  }

  const form = useApiForm({
    schema: dateRangeSchema,
    defaultValues: periods.thisMonth,
    onSubmit: shareExport,
    onSuccess: onClose,
  });
  const { from, to } = useWatch({ control: form.control });
  return (
    <FormSheet form={form} title={t('claims.exportTitle')} submitLabel={t('claims.exportFile')} onClose={onClose}>
      <Row flexWrap="wrap" gap={6}>
        {Object.entries(periods).map(([key, period]) => (
          <Pill
            key={key}
            label={t(`claims.periods.${key}`)}
            isSelected={period.from === from && period.to === to}
            onPress={() => form.reset(period)}
          />
        ))}
      </Row>
      <Row alignItems="flex-start" gap={12}>
        <DateField form={form} name="from" label={t('claims.from')} flex={1} next="to" />
        <DateField form={form} name="to" label={t('claims.to')} flex={1} />
      </Row>
      <Text variant="secondary">{t('claims.exportHint')}</Text>
    </FormSheet>
  );
}
