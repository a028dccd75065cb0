import AmbulanceIcon from 'lucide-react-native/icons/ambulance';
import BedDoubleIcon from 'lucide-react-native/icons/bed-double';
import DoorClosedIcon from 'lucide-react-native/icons/door-closed';
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical';
import PillIcon from 'lucide-react-native/icons/pill';
import ScanIcon from 'lucide-react-native/icons/scan';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import WalletIcon from 'lucide-react-native/icons/wallet';

/** Each unit kind with the module that it needs. `usualName` is what Indonesian facilities call such a unit. */
export const UNIT_KINDS = {
  outpatient: { icon: StethoscopeIcon, modules: ['outpatient'], usualName: 'Poli Umum' },
  inpatient: { icon: BedDoubleIcon, modules: ['inpatient'], usualName: 'Rawat Inap', hasBeds: true },
  emergency: { icon: AmbulanceIcon, modules: ['emergency'], usualName: 'IGD', hasBeds: true },
  lab: { icon: FlaskConicalIcon, modules: ['laboratory'], usualName: 'Laboratorium' },
  radiology: { icon: ScanIcon, modules: ['radiology'], usualName: 'Radiologi' },
  pharmacy: { icon: PillIcon, modules: ['pharmacy'], usualName: 'Farmasi' },
  cashier: { icon: WalletIcon, modules: ['billing'], usualName: 'Kasir' },
  other: { icon: DoorClosedIcon },
};

/** Returns the usual unit of each of `kinds` for which `units` has none. */
export function listMissingUsualUnits(kinds, units) {
  return kinds
    .map((kind) => ({ kind, name: UNIT_KINDS[kind].usualName }))
    .filter(({ kind, name }) => name && !units.some((unit) => unit.kind === kind || unit.name === name));
}
