import DownloadIcon from 'lucide-react-native/icons/download';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Pill, QueryList, Screen, Text, TitleHeader } from '../../components';
import { useClaims } from '../../hooks/queries/useBilling';
import { BillRow } from './BillRow';
import { ExportClaimsSheet } from './ExportClaimsSheet';

function listGapChips(t, gaps) {
  if (gaps.length === 0) return [{ tone: 'success', label: t('claims.complete') }];
  return gaps.map((gap) => ({ tone: 'caution', label: t(`claims.gaps.${gap}`) }));
}

export function ClaimListScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useClaims();
  const [isExporting, setIsExporting] = useState(false);
  const hasClaims = query.data?.length > 0;

  /** A gap that the cashier can fill opens the screen that fills it. */
  function openClaim({ bill, missing }) {
    if (missing.some((gap) => gap !== 'primaryDiagnosis'))
      navigation.navigate('VisitInsurance', { visitId: bill.visitId });
    else navigation.navigate('Bill', { billId: bill.id });
  }

  return (
    <Screen>
      <TitleHeader
        title={t('claims.title')}
        trailing={
          hasClaims && <Pill icon={DownloadIcon} label={t('claims.export')} onPress={() => setIsExporting(true)} />
        }
      >
        {hasClaims && <Text variant="secondary">{t('claims.explanation')}</Text>}
      </TitleHeader>
      <QueryList
        query={query}
        keyExtractor={({ bill }) => bill.id}
        renderItem={(claim) => (
          <BillRow bill={claim.bill} statusChips={listGapChips(t, claim.missing)} onPress={() => openClaim(claim)} />
        )}
        empty={<EmptyState icon={ShieldCheckIcon} title={t('claims.emptyTitle')} message={t('claims.emptyMessage')} />}
      />
      {isExporting && <ExportClaimsSheet onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
