import { i18n } from '../../lib/i18n';
import { formatRecentTime, joinDetails } from '../../utils/format';

const SETTINGS_ROUTES = { national: 'NationalSettings', insurance: 'InsuranceSettings' };

const buildPatientFix = (_job, patientId) => ({
  kind: 'patient',
  role: 'clerk',
  route: 'EditPatient',
  params: { patientId },
});
const buildClinicianFix = (job) => ({
  kind: 'clinician',
  role: 'admin',
  route: 'NationalSettings',
  params: { memberId: job.errorMemberId },
});
const buildSettingsFix = (job) => ({ kind: 'settings', role: 'admin', route: SETTINGS_ROUTES[job.target] });
const buildSepFix = (job) => ({
  kind: 'sep',
  role: 'clerk',
  route: 'VisitInsurance',
  params: { visitId: job.visitId },
});

const FIX_BUILDERS = {
  notConnected: buildSettingsFix,
  credentialsRejected: buildSettingsFix,
  insuranceNoMissing: buildPatientFix,
  participantNotFound: buildPatientFix,
  sepNotFound: buildSepFix,
  sepMismatch: buildSepFix,
  patientNationalIdMissing: buildPatientFix,
  patientNotFound: buildPatientFix,
  practitionerNationalIdMissing: buildClinicianFix,
  practitionerNotFound: buildClinicianFix,
};

/** Returns the screen where a failure is fixed and the role that may open it, or undefined if no screen fixes it. */
export function getFix(job, patientId) {
  return FIX_BUILDERS[job.lastError]?.(job, patientId);
}

/** Translates `sync.reasons.<lastError>` or `sync.advice.<lastError>`. */
export function describeFailure(section, { lastError, target, errorMemberName }) {
  return i18n.t(`sync.${section}.${lastError}`, { system: i18n.t(`sync.targets.${target}`), name: errorMemberName });
}

/** `2 attempts · next at 18:56` */
export function describeProgress(job) {
  return joinDetails(job.attempts > 0 && i18n.t('sync.attempts', { count: job.attempts }), describeSchedule(job));
}

function describeSchedule({ status, lastError, sentAt, lastAttemptAt, nextAttemptAt }) {
  if (status === 'sent') return i18n.t('sync.schedule.sent', { time: formatRecentTime(sentAt) });
  if (status === 'failed') return i18n.t('sync.schedule.stopped', { time: formatRecentTime(lastAttemptAt) });
  if (!nextAttemptAt) return i18n.t('sync.schedule.blocked');
  return lastError
    ? i18n.t('sync.schedule.next', { time: formatRecentTime(nextAttemptAt) })
    : i18n.t('sync.schedule.due');
}
