import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useAccess } from '../../hooks/useAccess';
import { joinDetails } from '../../utils/format';

/** Opens the payer, eligibility and SEP of `visit`. It is for clerks and cashiers. */
export function PayerRow({ visit, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useAccess().hasModule('insurance')) return null;
  const payerText = t(visit.eligibility ? `patient.eligibility.${visit.eligibility}` : `payer.${visit.payer}`);
  return (
    <ListRow
      title={t('insurance.title')}
      subtitle={joinDetails(payerText, visit.sepNo && `SEP ${visit.sepNo}`)}
      borderTopWidth={1}
      onPress={() => navigation.navigate('VisitInsurance', { visitId: visit.id })}
      {...rowProps}
    />
  );
}
