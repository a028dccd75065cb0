import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveAllergy } from '../../hooks/queries/useChart';
import { TextButton } from '../Button';
import { ReasonSheet } from '../form/FormScreen';

/** Asks for a reason, then removes `allergy` from the patient's record. */
export function RemoveAllergyButton({ allergy }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const removeAllergy = useRemoveAllergy(allergy.id);
  return (
    <>
      <TextButton label={t('common.remove')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={t('allergies.removeTitle', { substance: allergy.substance })}
          suggestions={[t('allergies.enteredInError'), t('allergies.tolerated')]}
          submitLabel={t('allergies.remove')}
          submitVariant="accent"
          onSubmit={removeAllergy.mutateAsync}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
