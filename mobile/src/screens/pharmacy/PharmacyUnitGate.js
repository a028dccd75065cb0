import StoreIcon from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen, TitleHeader } from '../../components';
import { useHome } from '../../hooks/queries/useHome';
import { useStockLocations } from '../../hooks/queries/useStock';

/** Renders `children(pharmacyUnitId)`, or else a Screen that waits for the units or says that none is a pharmacy. */
export function PharmacyUnitGate({ title, children }) {
  const { t } = useTranslation();
  const homeQuery = useHome();
  const { defaultId } = useStockLocations();
  if (defaultId) return children(defaultId);
  return (
    <Screen>
      <TitleHeader title={title} />
      <QueryView query={homeQuery}>
        {() => <EmptyState icon={StoreIcon} title={t('stock.noPharmacyUnit')} message={t('errors.noPharmacyUnit')} />}
      </QueryView>
    </Screen>
  );
}
