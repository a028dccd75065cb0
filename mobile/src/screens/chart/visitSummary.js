import { useMutation } from '@tanstack/react-query';

import { getAdapters } from '../../lib/adapters';
import { buildDocument, markup } from '../../lib/documents';
import { i18n } from '../../lib/i18n';
import { getVisitRecord } from '../../services/chart.service';
import { listAddenda, listDiagnoses, listProcedures, listValidReadings, listWithdrawals } from '../../utils/chart';
import {
  formatBirthDate,
  formatDateTime,
  formatIdentity,
  formatLocation,
  getLocalDate,
  joinDetails,
} from '../../utils/format';
import { buildPrescriptionSummaries } from '../../utils/prescriptionDocument';
import { describeScore, describeValues } from '../../utils/vitalsText';
import { listFilledSections } from '../../utils/note';
import { buildOrderRows } from '../orders/ordersDocument';

const t = (...parameters) => i18n.t(...parameters);

function buildSection(title, rows) {
  return rows.length > 0 && markup`<h2>${title}</h2>${rows}`;
}

function buildAllergyLine({ status, items }) {
  if (status !== 'listed') return markup`<p>${t(`allergies.${status}`)}</p>`;
  const substances = items.map(({ substance }) => substance).join(', ');
  return markup`<p class="danger"><b>${t('allergies.listed', { substances })}</b></p>`;
}

function buildNote(record, note) {
  const title = t(note.addendumToId ? 'encounter.addendum' : 'encounter.progressNote');
  const byline = joinDetails(
    title,
    note.authorName,
    formatDateTime(note.signedAt),
    note.aiAssisted && t('encounter.aiAssisted'),
  );
  const paragraphs = listFilledSections(note).map(
    (field) => markup`<p><b>${t(`encounter.fields.${field}`)}:</b> ${note[field]}</p>`,
  );
  const withdrawals = listWithdrawals(record, note).map(
    (diagnosis) => markup`<p><b>${t('encounter.withdrawal', diagnosis)}</b></p>`,
  );
  return markup`<p class="secondary">${byline}</p>${paragraphs}${withdrawals}<br>`;
}

/** Returns the HTML of a visit's summary. It holds signed notes only. */
function buildVisitSummary({ patient, allergies, items: [record] }) {
  const { visit } = record;
  const isSigned = (note) => note.status === 'signed';
  const notes = record.encounters.filter((note) => isSigned(note) && !note.addendumToId).reverse();
  const period = [visit.openedAt, visit.finishedAt]
    .filter(Boolean)
    .map((instant) => formatDateTime(instant))
    .join(' – ');
  const readings = listValidReadings(record).slice(0, 1);

  return buildDocument({
    title: t('chart.visitSummary'),
    body: markup`
      <p><b>${patient.name}</b> · ${joinDetails(formatIdentity(patient), formatBirthDate(patient))}</p>
      <p>${joinDetails(formatLocation(visit), visit.doctorName, period, record.outcome && t(`outcome.${record.outcome}`))}</p>
      ${buildAllergyLine(allergies)}
      ${buildSection(
        t('encounter.tabs.diagnosis'),
        listDiagnoses(record).map(({ icd10, text }) => markup`<p><b>${icd10}</b> ${text}</p>`),
      )}
      ${buildSection(
        t('encounter.tabs.procedures'),
        listProcedures(record).map(({ icd9cm, text }) => markup`<p><b>${icd9cm}</b> ${text}</p>`),
      )}
      ${buildSection(
        t('chart.latestVitals'),
        readings.map(
          (reading) =>
            markup`<p>${joinDetails(formatDateTime(reading.takenAt), describeValues(reading), describeScore(reading))}</p>`,
        ),
      )}
      ${buildSection(t('orders.ofThisVisit'), buildOrderRows(record))}
      ${buildSection(t('chart.tabs.medicines'), buildPrescriptionSummaries(record))}
      ${buildSection(
        t('chart.notes'),
        notes
          .flatMap((note) => [note, ...listAddenda(record, note).filter(isSigned)])
          .map((note) => buildNote(record, note)),
      )}
    `,
  });
}

/** `mutate('sharePdf' | 'printPdf')`. It always asks the server, which audits the export. */
export function useVisitSummaryExport(visitId) {
  return useMutation({
    async mutationFn(adapterName) {
      const chart = await getVisitRecord(visitId, { export: true });
      const name = `visit-${chart.patient.mrn}-${getLocalDate(chart.items[0].visit.openedAt)}`;
      await getAdapters()[adapterName]({ name, html: buildVisitSummary(chart) });
    },
    meta: { invalidates: false },
  });
}
