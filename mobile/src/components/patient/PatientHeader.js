import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { formatIdentity, formatLocation, joinDetails } from '../../utils/format';
import { Chip } from '../Chip';
import { Header } from '../Header';
import { Row } from '../layout';
import { Touchable } from '../Touchable';

const STATUS_TONES = {
  registered: 'success',
  inCare: 'info',
  awaitingPayment: 'caution',
  closed: 'neutral',
  cancelled: 'neutral',
};
const ELIGIBILITY_TONES = { active: 'info', recheck: 'caution', inactive: 'danger' };

export function VisitStatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip tone={STATUS_TONES[status]} label={t(`visitStatus.${status}`)} />;
}

/** An empty list never reads as "none": the status "not asked" has its own chip. */
function AllergyChip({ allergies }) {
  const { t } = useTranslation();
  if (allergies.status === 'noneKnown') return <Chip tone="success" label={t('allergies.noneKnown')} />;
  if (allergies.status === 'notAsked') return <Chip tone="caution" label={t('allergies.notAsked')} />;
  const substances = allergies.items.map((allergy) => allergy.substance).join(', ');
  return <Chip tone="danger" icon={TriangleAlertIcon} label={t('allergies.listed', { substances })} />;
}

export function InsuranceChip({ visit }) {
  const { t } = useTranslation();
  if (visit.payer !== 'insurance' || !visit.eligibility) return null;
  return <Chip tone={ELIGIBILITY_TONES[visit.eligibility]} label={t(`patient.eligibility.${visit.eligibility}`)} />;
}

/**
 * The Header of every screen about one patient. Pass `allergies` only to roles that may read them.
 * The subtitle ends in `detail`, or else in the location of `visit`. It is shorter while the keyboard is open.
 */
export function PatientHeader({ patient, visit, allergies, detail, onPressAllergies, ...headerProps }) {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const subtitle = joinDetails(formatIdentity(patient), detail ?? (visit && formatLocation(visit)));
  return (
    <Header
      title={patient.name}
      maxTitleLineCount={isKeyboardVisible ? 1 : undefined}
      subtitle={subtitle}
      {...headerProps}
    >
      {allergies && (
        <Row flexWrap="wrap" gap={6}>
          {onPressAllergies ? (
            <Touchable hitSlop={10} onPress={onPressAllergies}>
              <AllergyChip allergies={allergies} />
            </Touchable>
          ) : (
            <AllergyChip allergies={allergies} />
          )}
          {visit && !isKeyboardVisible && <InsuranceChip visit={visit} />}
        </Row>
      )}
    </Header>
  );
}
