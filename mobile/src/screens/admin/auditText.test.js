import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '../../lib/i18n';
import { describeAction, describeSubject } from './auditText';

/** An audit action is a string literal of the form "resource.verb" in a Go file of the server. */
function listServerActions() {
  const directory = path.join(__dirname, '../../../../server/internal');
  const sources = readdirSync(directory, { recursive: true })
    .filter((name) => /(?<!_test|\.gen)\.go$/.test(name))
    .map((name) => readFileSync(path.join(directory, name), 'utf8').replace(/^\s*\/\/.*$/gm, ''));
  return [...new Set(sources.join().match(/(?<=")[a-z][A-Za-z]+\.[a-z][A-Za-z0-9]+(?=")/g))];
}

test.each(['en', 'id'])('has a label in %s for every action that the server records', (language) => {
  const actions = listServerActions();
  expect(actions).toContain('chart.open');
  expect(actions.filter((action) => !i18n.getResource(language, 'translation', `audit.actions.${action}`))).toEqual([]);
});

test('describes an unknown action without its code', () => {
  expect(describeAction({ action: 'future.action' })).toBe('Other activity');
});

test.each([
  [{ action: 'chart.open', patientName: 'Kartini', patientMrn: '000012' }, 'Kartini · MRN 000012'],
  [{ action: 'member.setRoles', memberName: 'Sari', detail: 'nurse,cashier' }, 'Sari · Nurse, Cashier'],
  [{ action: 'member.setUnits', memberName: 'Sari', detail: '' }, 'Sari · All units'],
  [{ action: 'module.disable', detail: 'nationalSync' }, 'National platform'],
])('describes the subject of %j', (entry, expected) => {
  expect(describeSubject(entry)).toBe(expected);
});
