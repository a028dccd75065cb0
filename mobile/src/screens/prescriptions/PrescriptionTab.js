import { PrescriptionPanel } from '../../components/prescriptions';
import { useEncounterContext } from '../encounter/EncounterContext';

/** The editor's tab. A prescription is submitted on its own, so that the pharmacy need not wait for the signature. */
export function PrescriptionTab() {
  const { chart, record } = useEncounterContext();
  return <PrescriptionPanel chart={chart} record={record} submitPlacement="inline" />;
}
