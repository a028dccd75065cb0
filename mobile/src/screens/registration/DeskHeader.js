import { PatientHeader } from '../../components';
import { CLINICIANS } from '../../constants/roles';
import { useOpenChart } from '../../hooks/queries/useChart';
import { useAccess } from '../../hooks/useAccess';

/** The PatientHeader of a screen that clerks share with doctors and nurses. Only the latter also see allergies. */
export function DeskHeader(headerProps) {
  return useAccess().hasRole(...CLINICIANS) ? <ClinicianHeader {...headerProps} /> : <PatientHeader {...headerProps} />;
}

function ClinicianHeader(headerProps) {
  return <PatientHeader allergies={useOpenChart(headerProps.patient.id).data?.allergies} {...headerProps} />;
}
