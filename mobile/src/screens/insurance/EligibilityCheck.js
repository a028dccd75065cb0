import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../api/ApiError';
import { Button, Notice, View } from '../../components';
import { useCheckEligibility } from '../../hooks/queries/useInsurance';
import { useAccess } from '../../hooks/useAccess';
import { parseDate } from '../../utils/parse';
import { EligibilityCard } from './EligibilityCard';

const UNDECIDED_CODES = ['insurerUnreachable', 'insurerNotConnected', 'insurerCredentialsRejected'];

/** Checks the numbers typed into a patient form with the fields insuranceNo, nationalId and birthDate. */
export function PatientFormEligibility({ form }) {
  const { t } = useTranslation();
  const [insuranceNo, nationalId, birthDate] = useWatch({
    control: form.control,
    name: ['insuranceNo', 'nationalId', 'birthDate'],
  });
  // The key discards an answer as soon as a number changes.
  return (
    <EligibilityCheck
      key={`${insuranceNo}/${nationalId}`}
      input={{ insuranceNo, nationalId }}
      birthDate={parseDate(birthDate)}
      renderAction={({ participant }) =>
        participant?.insuranceNo &&
        !insuranceNo.trim() && (
          <Button
            variant="outline"
            label={t('insurance.useCardNumber')}
            onPress={() => form.setValue('insuranceNo', participant.insuranceNo, { shouldDirty: true })}
          />
        )
      }
    />
  );
}

/** Checks `patient` while the payer field of a visit form is insurance. */
export function VisitFormEligibility({ form, patient }) {
  const { t } = useTranslation();
  if (useWatch({ control: form.control, name: 'payer' }) !== 'insurance') return null;
  return (
    <EligibilityCheck
      input={{ patientId: patient.id }}
      birthDate={patient.birthDate}
      renderAction={({ status }) =>
        status === 'inactive' && (
          <Button
            variant="outline"
            label={t('insurance.useGeneral')}
            onPress={() => form.setValue('payer', 'general')}
          />
        )
      }
    />
  );
}

function EligibilityCheck({ input, birthDate, renderAction }) {
  const { t } = useTranslation();
  const { mutate, data, error, isPending } = useCheckEligibility();
  if (!useAccess().hasModule('insurance')) return null;
  const isUndecided = UNDECIDED_CODES.includes(error?.code);
  return (
    <View gap={10}>
      <Button
        variant="outline"
        icon={ShieldCheckIcon}
        label={t('insurance.check')}
        isLoading={isPending}
        onPress={() => mutate(input)}
      />
      {error && (
        <Notice
          tone={isUndecided ? 'caution' : 'danger'}
          message={isUndecided ? `${describeError(error)} ${t('insurance.undecidedHint')}` : describeError(error)}
        />
      )}
      {error?.details?.insurerMessage && (
        <Notice message={t('insurance.insurerMessage', { message: error.details.insurerMessage })} />
      )}
      {data && (
        <EligibilityCard eligibility={data} birthDate={birthDate}>
          {renderAction(data)}
        </EligibilityCard>
      )}
    </View>
  );
}
