import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Card, Chip, FormSheet, Notice, Row, Section, Text, TextButton, TextField } from '../../components';
import { useSetSep } from '../../hooks/queries/useInsurance';
import { useApiForm } from '../../hooks/useApiForm';
import { formatDateTime } from '../../utils/format';
import { buildOptionalText, buildRequiredText } from '../../utils/schemas';

const STATUS_TONES = { unverified: 'caution', verified: 'success', notFound: 'danger', mismatch: 'danger' };

const schema = z.object({ sepNo: buildRequiredText(40), deathCertificateNo: buildOptionalText(60) });

export function SepSection({ insurance }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { visit, sepStatus, insurerMessage, dischargeReportedAt, needsDeathCertificate, deathCertificateNo } =
    insurance;
  const openSheet = () => setIsEditing(true);
  return (
    <Section
      title="SEP"
      gap={10}
      trailing={
        visit.sepNo && !dischargeReportedAt && <TextButton label={t('insurance.changeSep')} onPress={openSheet} />
      }
    >
      {visit.sepNo ? (
        <Card>
          <Row justifyContent="space-between" flexWrap="wrap">
            <Text variant="rowTitle">{visit.sepNo}</Text>
            <Chip tone={STATUS_TONES[sepStatus]} label={t(`insurance.sepStatus.${sepStatus}`)} />
          </Row>
          <Text variant="secondary">
            {dischargeReportedAt
              ? t('insurance.dischargeReported', { time: formatDateTime(dischargeReportedAt) })
              : t(`insurance.sepHints.${sepStatus}`)}
          </Text>
          {insurerMessage && (
            <Notice tone="caution" message={t('insurance.insurerMessage', { message: insurerMessage })} />
          )}
          {needsDeathCertificate && !deathCertificateNo && (
            <Notice
              tone="caution"
              message={t('insurance.certificateNeeded')}
              actionLabel={t('insurance.enter')}
              onPress={openSheet}
            />
          )}
        </Card>
      ) : (
        <>
          <Text variant="secondary">{t('insurance.sepHint')}</Text>
          <Button label={t('insurance.enterSep')} onPress={openSheet} />
        </>
      )}
      {isEditing && <SepSheet insurance={insurance} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

function SepSheet({ insurance, onClose }) {
  const { t } = useTranslation();
  const setSep = useSetSep(insurance.visit.id);
  const form = useApiForm({
    schema,
    defaultValues: { sepNo: insurance.visit.sepNo ?? '', deathCertificateNo: insurance.deathCertificateNo ?? '' },
    onSubmit: setSep.mutateAsync,
    onSuccess: onClose,
  });
  const inputProps = { form, autoCapitalize: 'characters', autoCorrect: false };
  return (
    <FormSheet
      form={form}
      title={t('insurance.enterSep')}
      subtitle={insurance.patient.name}
      submitLabel={t('insurance.saveSep')}
      onClose={onClose}
    >
      <TextField {...inputProps} name="sepNo" label={t('insurance.sepNo')} hint={t('insurance.sepFormatHint')} />
      {insurance.needsDeathCertificate && (
        <TextField {...inputProps} name="deathCertificateNo" label={t('insurance.certificateNo')} />
      )}
    </FormSheet>
  );
}
