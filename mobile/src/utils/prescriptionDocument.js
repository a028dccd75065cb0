import { buildDocument, markup } from '../lib/documents';
import { i18n } from '../lib/i18n';
import { formatBirthDate, formatDate, formatDecimal, formatIdentity, getLocalDate, joinDetails } from './format';
import { describeRegimen, formatQuantity, getDisplayStatus, isInEffect } from './prescription';

/** Returns the medicines of a prescription as an HTML table. */
function buildMedicineTable({ items }) {
  const rows = items.map(
    (line) => markup`<tr>
      <td><b>${line.name}</b><br>${joinDetails(describeRegimen(line), line.instructions)}</td>
      <td class="number">${formatQuantity(line.qty, line.unit)}</td>
    </tr>`,
  );
  return markup`<table>
    <tr><th>${i18n.t('prescription.medicine')}</th><th class="number">${i18n.t('prescription.quantity')}</th></tr>${rows}
  </table>`;
}

/** Returns the submitted and dispensed prescriptions of a visit record, oldest first, for the visit's summary. */
export function buildPrescriptionSummaries({ prescriptions }) {
  return prescriptions
    .filter(isInEffect)
    .reverse()
    .map((prescription) => {
      const status = i18n.t(`prescription.status.${getDisplayStatus(prescription)}`);
      const byline = joinDetails(prescription.prescriberName, formatDate(prescription.writtenAt), status);
      return markup`<p class="secondary">${byline}</p>${buildMedicineTable(prescription)}<br>`;
    });
}

function describeAllergies({ status, items }) {
  if (status !== 'listed') return i18n.t(`allergies.${status}`);
  return i18n.t('allergies.listed', { substances: items.map(({ substance }) => substance).join(', ') });
}

/**
 * Returns `{ name, html }` for the `sharePdf` and `printPdf` adapters. A prescription that must not be filled elsewhere
 * says so. `allergies` and `weightKg` are optional; `documentOptions` go to `buildDocument`.
 */
export function buildPrescriptionDocument({ prescription, patient, allergies, weightKg }, documentOptions) {
  const writtenDate = getLocalDate(prescription.writtenAt, documentOptions?.facility?.timeZone);
  const patientDetails = joinDetails(
    formatIdentity(patient),
    formatBirthDate(patient),
    weightKg && `${formatDecimal(weightKg)} kg`,
  );
  const isFillable = prescription.status === 'submitted';
  const html = buildDocument({
    ...documentOptions,
    title: i18n.t('prescription.title'),
    body: markup`
      <p><b>${patient.name}</b> · ${patientDetails}</p>
      ${allergies && markup`<p class="${allergies.status === 'listed' ? 'danger' : ''}">${describeAllergies(allergies)}</p>`}
      ${!isFillable && markup`<p class="danger"><b>${i18n.t(`prescription.status.${prescription.status}`)}. ${i18n.t('prescription.copyOnly')}</b></p>`}
      <h2>R/</h2>
      ${buildMedicineTable(prescription)}
      <h2>${i18n.t('prescription.prescriber')}</h2>
      <p>${joinDetails(prescription.prescriberName, formatDate(writtenDate))}</p>
      ${isFillable && markup`<br><br><p class="secondary">${i18n.t('prescription.signature')}: ______________________________</p>`}
    `,
  });
  return { name: `prescription-${patient.mrn}-${writtenDate}`, html };
}
