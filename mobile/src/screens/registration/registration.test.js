import { screen, waitFor } from '@testing-library/react-native';

import { buildChart, buildPatient, buildRecord, buildVisit, getMinutesAgo } from '../../../test/fixtures';
import { fill, listRequestBodies, mockServer, press, renderApp } from '../../../test/renderApp';
import { getLocalDate } from '../../utils/format';

const beds = ['3A', '3B', '3C'].map((name) => ({
  id: `bed-${name}`,
  unitId: 'ward',
  name,
  active: true,
  occupied: name !== '3C',
}));
const wardVisit = buildVisit({ bedId: 'bed-3B' });

function buildRegistration({ patient, visits = [], merges = [] } = {}) {
  return { patient: buildPatient(patient), visitCount: visits.length, visits, merges };
}

/** `records` answer their own IDs, and the first one answers every other ID. */
function openAsClerk(path, ...records) {
  mockServer
    .onGet(/\/registration$/)
    .reply(({ url }) => [
      200,
      records.find(({ patient }) => url.includes(patient.id)) ?? records[0] ?? buildRegistration(),
    ]);
  mockServer.onGet('/doctors').reply(200, { items: [{ id: 'doctor-1', name: 'dr. Arif Hidayat', unitIds: [] }] });
  mockServer.onGet('/beds').reply(200, { items: beds });
  return renderApp({ path, roles: ['clerk'] });
}

async function waitForBody(method, url, count = 1) {
  await waitFor(() => expect(listRequestBodies(method, url)).toHaveLength(count));
  return listRequestBodies(method, url).at(-1);
}

async function select(label, option) {
  await press(new RegExp(`^${label}`));
  await press(new RegExp(`^${option}`), 'radio');
}

describe('the patient form', () => {
  const replyWithPatient = ({ data }) => [200, buildPatient(JSON.parse(data))];

  async function submitPatient(values) {
    await openAsClerk('registration/new');
    await fill({ 'Full name': 'Siti Rahmawati', 'Birth date': '29/09/1968', ...values });
    await press('Female', 'radio');
    await press('Save patient');
  }

  function mockDuplicate(code) {
    mockServer.onPost('/patients').replyOnce(409, { code, message: '', details: { patientIds: ['patient-1'] } });
    mockServer.onGet('/patients/patient-1').reply(200, buildPatient());
  }

  test('blocks a national ID of 15 digits', async () => {
    await submitPatient({ 'National ID (NIK)': '990101010190000' });
    expect(await screen.findByText(/must be 16 digits/)).toBeOnTheScreen();
    expect(listRequestBodies('post', '/patients')).toEqual([]);
  });

  test('accepts a pasted national ID with separators', async () => {
    mockServer.onPost('/patients').reply(replyWithPatient);
    await submitPatient({ 'National ID (NIK)': '9901.0101-0190 0001' });
    expect(await waitForBody('post', '/patients')).toMatchObject({
      nationalId: '9901010101900001',
      birthDate: '1968-09-29',
    });
  });

  test('saves a possible duplicate once the clerk confirms', async () => {
    mockDuplicate('possibleDuplicate');
    mockServer.onPost('/patients').reply(replyWithPatient);
    await submitPatient();
    await press('Save as a different person');
    await waitForBody('post', '/patients', 2);
    expect(listRequestBodies('post', '/patients').map(({ allowDuplicate }) => allowDuplicate)).toEqual([false, true]);
  });

  test('offers the record that has the national ID, and no override', async () => {
    mockDuplicate('nationalIdTaken');
    await submitPatient({ 'National ID (NIK)': '9901010101900001' });
    expect(await screen.findByRole('button', { name: 'Use this record' })).toBeOnTheScreen();
    expect(screen.queryByText('Save as a different person')).toBeNull();
  });

  test('updates the record whose first response was lost', async () => {
    mockServer.onPost('/patients').networkErrorOnce();
    mockServer.onPost('/patients').reply(409, { code: 'idReused', message: '' });
    mockServer.onPut(/^\/patients\//).reply(replyWithPatient);
    await submitPatient({ 'Full name': 'Siti Rahmwati' });
    await screen.findAllByText("Can't reach the server");
    await fill({ 'Full name': 'Siti Rahmawati' });
    await press('Save patient');
    expect(await waitForBody('put', /^\/patients\//)).toMatchObject({
      id: listRequestBodies('post', '/patients')[0].id,
      name: 'Siti Rahmawati',
    });
  });

  test('keeps the fields that an edit did not touch', async () => {
    const patient = { religion: 'hindu', occupation: 'Guru', motherId: 'patient-9', birthDateEstimated: true };
    mockServer.onPut('/patients/patient-1').reply(replyWithPatient);
    await openAsClerk('patients/patient-1/edit', buildRegistration({ patient }));
    await fill({ Phone: '0812' });
    await press('Save patient');
    expect(await waitForBody('put', '/patients/patient-1')).toMatchObject({
      ...patient,
      phone: '0812',
      birthDate: '1968-09-29',
    });
  });

  test("starts a newborn from the mother's record", async () => {
    mockServer.onPost('/patients').reply(replyWithPatient);
    await openAsClerk('patients/patient-1/newborn', buildRegistration({ patient: { address: 'Jl. Kenanga 7' } }));
    await press('Male', 'radio');
    await press('Save patient');
    expect(await waitForBody('post', '/patients')).toMatchObject({
      name: 'By. Ny. Siti Rahmawati',
      birthDate: getLocalDate(),
      address: 'Jl. Kenanga 7',
      motherId: 'patient-1',
    });
  });
});

describe('a new visit', () => {
  async function chooseWard(record) {
    await openAsClerk('patients/patient-1/new-visit', record);
    await select('Unit', 'Melati');
  }

  test('offers only free beds', async () => {
    await chooseWard(buildRegistration());
    expect(await screen.findByRole('radio', { name: '3A, Taken' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '3C, Free' })).toBeEnabled();
  });

  test("preselects the facility's only doctor", async () => {
    await chooseWard(buildRegistration());
    expect(await screen.findByRole('button', { name: 'Attending doctor: dr. Arif Hidayat' })).toBeOnTheScreen();
  });

  test("starts with the payer of the patient's latest visit", async () => {
    await chooseWard(buildRegistration({ visits: [buildVisit({ status: 'closed', payer: 'insurance' })] }));
    expect(screen.getByRole('radio', { name: 'Insurance' })).toBeChecked();
  });

  test('needs a bed in a ward', async () => {
    await chooseWard(buildRegistration());
    await press('Open visit');
    expect(await screen.findByText('Choose a free bed')).toBeOnTheScreen();
  });

  test('warns of an open visit in the same unit', async () => {
    await chooseWard(buildRegistration({ visits: [wardVisit] }));
    expect(await screen.findByText(/Already has an open visit in Melati 3B/)).toBeOnTheScreen();
  });
});

describe('a move', () => {
  async function openMove() {
    mockServer.onPost('/visits/visit-1/moves').reply(201, wardVisit);
    await openAsClerk('patients/patient-1/visits/visit-1/move', buildRegistration({ visits: [wardVisit] }));
  }

  test('to another bed keeps the unit and the doctor', async () => {
    await openMove();
    await press('3C, Free', 'radio');
    await press('Save move');
    expect(await waitForBody('post', '/visits/visit-1/moves')).toMatchObject({
      unitId: 'ward',
      bedId: 'bed-3C',
      doctorId: 'doctor-1',
    });
  });

  test('to another unit drops the bed', async () => {
    await openMove();
    await select('Unit', 'Poli Umum');
    await press('Save move');
    expect(await waitForBody('post', '/visits/visit-1/moves')).toEqual({
      id: expect.any(String),
      unitId: 'clinic',
      doctorId: 'doctor-1',
    });
  });

  test("is in the chart's History", async () => {
    const move = {
      id: 'move-1',
      from: { unitName: 'IGD' },
      to: { unitName: 'Melati', bed: '3B' },
      movedByName: 'Ns. Ratna',
      movedAt: getMinutesAgo(5),
    };
    mockServer.onGet('/patients/patient-1/history').reply(200, buildChart({ items: [buildRecord({ moves: [move] })] }));
    await renderApp({ path: 'patients/patient-1' });
    await press('History', 'tab');
    expect(await screen.findByText('Moved from IGD to Melati 3B')).toBeOnTheScreen();
  });
});

test('a registered visit is cancelled with a reason', async () => {
  mockServer.onPost('/visits/visit-1/cancel').reply(200, wardVisit);
  await openAsClerk('patients/patient-1', buildRegistration({ visits: [buildVisit({ status: 'registered' })] }));
  await press('Cancel visit');
  await press('Opened by mistake');
  await press('Cancel visit');
  expect(await waitForBody('post', '/visits/visit-1/cancel')).toEqual({ reason: 'Opened by mistake' });
});

test('cancelling a visit in care shows why the server refuses', async () => {
  mockServer.onPost('/visits/visit-1/cancel').reply(409, { code: 'careStarted', message: 'careStarted' });
  await openAsClerk('patients/patient-1', buildRegistration({ visits: [wardVisit] }));
  await press('Cancel visit');
  await press('Opened by mistake');
  await press('Cancel visit');
  expect(await screen.findByText(/Care has already started/)).toBeOnTheScreen();
});

describe('a merge', () => {
  function openMerge(first, second) {
    mockServer.onPost('/patient-merges').reply(201, buildRegistration());
    const other = buildRegistration({ patient: { id: 'patient-2', mrn: '009000', ...second } });
    return openAsClerk('patients/patient-1/merge/patient-2', buildRegistration({ patient: first }), other);
  }

  test('keeps the identified record by default', async () => {
    await openMerge({ unidentified: true });
    await press('Merge into MRN 009000');
    expect(await waitForBody('post', '/patient-merges')).toMatchObject({
      sourceId: 'patient-1',
      targetId: 'patient-2',
    });
  });

  test('is blocked for different national IDs', async () => {
    await openMerge({ nationalId: '9901010101900001' }, { nationalId: '9901010101900002' });
    expect(await screen.findByText(/have different national IDs/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Merge into/ })).toBeDisabled();
  });

  test('can be undone after confirmation', async () => {
    const merge = {
      id: 'merge-1',
      source: buildPatient({ mrn: '009000' }),
      visitCount: 1,
      mergedByName: 'Rina',
      mergedAt: getMinutesAgo(5),
    };
    mockServer.onPost('/patient-merges/merge-1/undo').reply(200, buildRegistration());
    await openAsClerk('patients/patient-1', buildRegistration({ merges: [merge] }));
    await press('Undo merge');
    await press('Undo merge');
    expect(await screen.findByText('MRN 009000 is a separate record again.')).toBeOnTheScreen();
  });
});

test('a day without visits offers registration', async () => {
  mockServer.onGet('/visits').reply(200, { items: [], nextCursor: null });
  await openAsClerk('visits');
  expect(await screen.findByText('No visits yet today')).toBeOnTheScreen();
});
