import RefreshIcon from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoicePills,
  ErrorNotice,
  Notice,
  PatientHeader,
  QueryScreen,
  requestConfirmation,
  Row,
  Screen,
  ScrollContent,
  Section,
  StaleDataNotice,
  Text,
} from '../../components';
import { useChangePayer, useRecheckEligibility, useVisitInsurance } from '../../hooks/queries/useInsurance';
import { formatDate, joinDetails } from '../../utils/format';
import { EligibilityCard } from './EligibilityCard';
import { SepSection } from './SepSection';

export function VisitInsuranceScreen({ route }) {
  const { t } = useTranslation();
  const query = useVisitInsurance(route.params.visitId);
  return (
    <QueryScreen query={query} title={t('insurance.title')}>
      {(insurance) => {
        const { patient, visit } = insurance;
        const isInsured = visit.payer === 'insurance';
        return (
          <Screen>
            <PatientHeader
              patient={patient}
              detail={joinDetails(visit.unitName, formatDate(visit.openedAt, 'd\u00a0MMM'))}
            />
            <StaleDataNotice query={query} />
            <ScrollContent onRefresh={query.refetch} gap={24}>
              <PayerSection insurance={insurance} />
              {isInsured && <EligibilitySection insurance={insurance} />}
              {isInsured && insurance.usesSep && <SepSection insurance={insurance} />}
            </ScrollContent>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function PayerSection({ insurance }) {
  const { t } = useTranslation();
  const { visit, patient, canChangePayer } = insurance;
  const changePayer = useChangePayer(visit.id);
  const refusedEligibility = changePayer.error?.details?.eligibility;

  async function selectPayer(payer) {
    if (payer === visit.payer || changePayer.isPending) return;
    const confirmation = {
      title: t('insurance.removeSepTitle'),
      message: t('insurance.removeSepMessage'),
      confirmLabel: t('insurance.useGeneral'),
    };
    if (!visit.sepNo || (await requestConfirmation(confirmation))) changePayer.mutate(payer);
  }

  return (
    <Section title={t('insurance.payer')}>
      {canChangePayer ? (
        <Row role="radiogroup" aria-label={t('insurance.payer')} gap={6}>
          <ChoicePills
            isLarge
            options={['general', 'insurance'].map((value) => ({ value, label: t(`payer.${value}`) }))}
            value={visit.payer}
            onChange={selectPayer}
          />
        </Row>
      ) : (
        <Text variant="rowTitle">{t(`payer.${visit.payer}`)}</Text>
      )}
      <Text variant="secondary">
        {t(
          changePayer.isPending ? 'insurance.checking' : canChangePayer ? 'insurance.payerHint' : 'errors.payerLocked',
        )}
      </Text>
      <ErrorNotice error={changePayer.error} />
      {refusedEligibility && <EligibilityCard eligibility={refusedEligibility} birthDate={patient.birthDate} />}
    </Section>
  );
}

function EligibilitySection({ insurance }) {
  const { t } = useTranslation();
  const { visit, patient, lastCheck, canChangePayer } = insurance;
  const recheck = useRecheckEligibility(visit.id);
  return (
    <Section title={t('insurance.eligibility')} gap={10}>
      {lastCheck && <EligibilityCard eligibility={lastCheck} birthDate={patient.birthDate} />}
      {visit.eligibility === 'recheck' && <Notice tone="caution" message={t('insurance.recheckPending')} />}
      <ErrorNotice error={recheck.error} />
      {(canChangePayer || visit.eligibility !== 'active') && (
        <Button
          variant="outline"
          icon={RefreshIcon}
          label={t('insurance.recheck')}
          isLoading={recheck.isPending}
          onPress={() => recheck.mutate()}
        />
      )}
    </Section>
  );
}
