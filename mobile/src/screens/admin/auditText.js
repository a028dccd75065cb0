import { i18n } from '../../lib/i18n';
import { joinDetails } from '../../utils/format';

/** The actions whose `detail` is a comma-separated list of keys, with the locale section that names them. */
const DETAIL_KEY_PREFIXES = {
  'member.invite': 'roles',
  'member.setRoles': 'roles',
  'module.enable': 'setup.modules.names',
  'module.disable': 'setup.modules.names',
  'subscription.set': 'setup.modules.names',
};

/** A newer server may record an action that this version of the app has no label for. */
export function describeAction({ action }) {
  return i18n.t(i18n.exists(`audit.actions.${action}`) ? `audit.actions.${action}` : 'audit.otherAction');
}

export function describeAuthor({ userName }) {
  return userName ?? i18n.t('audit.system');
}

function describeDetail({ action, detail }) {
  if (action === 'member.setUnits' && !detail) return i18n.t('patients.allUnits');
  const keyPrefix = DETAIL_KEY_PREFIXES[action];
  if (!keyPrefix || !detail) return detail;
  return detail
    .split(',')
    .map((key) => i18n.t(`${keyPrefix}.${key}`))
    .join(', ');
}

/** Returns the patient, member or setting that an entry concerns. */
export function describeSubject(entry) {
  const { patientName, patientMrn, memberName } = entry;
  return joinDetails(
    patientName,
    patientMrn && i18n.t('patient.mrn', { mrn: patientMrn }),
    memberName,
    describeDetail(entry),
  );
}
