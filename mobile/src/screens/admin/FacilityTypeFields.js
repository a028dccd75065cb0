import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components';

/** The fields `type` and `timeZone` of a facility form. */
export function FacilityTypeFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        form={form}
        name="type"
        label={t('facilities.type')}
        options={['hospital', 'clinic', 'pharmacy'].map((value) => ({ value, label: t(`facilityType.${value}`) }))}
      />
      <ChoiceField
        form={form}
        name="timeZone"
        label={t('facilities.timeZone')}
        hint={t('facilities.timeZoneHint')}
        options={['WIB', 'WITA', 'WIT'].map((value) => ({ value, label: value }))}
      />
    </>
  );
}
