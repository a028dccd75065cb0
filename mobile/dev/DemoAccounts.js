import { httpClient } from '../src/api/httpClient';
import { Pill, Row, Section, showError } from '../src/components';
import { startSession } from '../src/store/session';

const LOGINS = ['nurse', 'doctor', 'clerk', 'pharmacist', 'lab', 'cashier', 'admin', 'patient'];

async function signInAs(login) {
  const response = await httpClient.post('/dev/sessions', null, { params: { email: `${login}@harapan.example` } });
  await startSession(response.data);
}

export function DemoAccounts() {
  return (
    <Section title="Demo · RS Harapan">
      <Row flexWrap="wrap" gap={8}>
        {LOGINS.map((login) => (
          <Pill key={login} label={login} onPress={() => signInAs(login).catch(showError)} />
        ))}
      </Row>
    </Section>
  );
}
