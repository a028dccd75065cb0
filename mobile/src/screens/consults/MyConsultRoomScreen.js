import ClockIcon from 'lucide-react-native/icons/clock';
import LockKeyholeIcon from 'lucide-react-native/icons/lock-keyhole';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Footer, Header, Notice, QueryScreen, Screen, View } from '../../components';
import { useConsultChat } from '../../hooks/queries/useConsultChat';
import { useConsultRoom } from '../../hooks/queries/useConsultRoom';
import { formatSlot, isConsultOpen } from '../../utils/consult';
import { joinDetails } from '../../utils/format';
import { ConsultStatusChip } from './ConsultStatusChip';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { MyPrescriptions } from './MyPrescriptions';
import { RoomTabs } from './RoomTabs';

/** The patient's side of a consult. */
export function MyConsultRoomScreen({ route }) {
  const { t } = useTranslation();
  const query = useConsultRoom(route.params.consultId, { pollsPrescriptions: true });
  if (query.error?.code === 'forbidden') {
    return (
      <Screen>
        <Header title={t('consults.myTitle')} />
        <EmptyState
          icon={LockKeyholeIcon}
          title={t('consults.noAccess.title')}
          message={t('consults.noAccess.message')}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen query={query} title={t('consults.myTitle')}>
      {({ consult }) => <PatientRoom key={consult.id} query={query} />}
    </QueryScreen>
  );
}

function PatientRoom({ query }) {
  const { t } = useTranslation();
  const { consult, prescriptions } = query.data;
  const chat = useConsultChat(consult, query.refetch);
  // A consult that ends while it is open stays on the chat, so that the doctor's last message is read.
  const [tab, setTab] = useState(consult.status === 'ended' && prescriptions.length > 0 ? 'prescription' : 'chat');
  const isEnded = consult.status === 'ended';

  return (
    <Screen>
      <Header
        title={consult.doctorName}
        subtitle={joinDetails(t('consults.forPatient', { name: consult.patient.name }), consult.facilityName)}
        trailing={<ConsultStatusChip consult={consult} participant="patient" />}
      />
      {isEnded && <RoomTabs tabs={['chat', 'prescription']} selectedTab={tab} onSelect={setTab} />}
      {consult.status === 'booked' && (
        <View paddingHorizontal="$screen" paddingTop={10}>
          <Notice icon={ClockIcon} message={t('consults.waitingForDoctor', { slot: formatSlot(consult) })} />
        </View>
      )}
      {tab === 'chat' ? (
        <MessageList
          consult={consult}
          chat={chat}
          empty={
            <EmptyState
              icon={MessagesSquareIcon}
              title={t('consults.chat.emptyTitle')}
              message={t('consults.chat.emptyForPatient')}
            />
          }
        />
      ) : (
        <MyPrescriptions query={query} />
      )}
      <MessageComposer chat={chat} isHidden={!isConsultOpen(consult)} />
      {!isConsultOpen(consult) && tab === 'chat' && (
        <Footer hint={t('consults.closedForPatient', { facility: consult.facilityName })}>
          {prescriptions.length > 0 && (
            <Button label={t('consults.prescription.view')} onPress={() => setTab('prescription')} />
          )}
        </Footer>
      )}
    </Screen>
  );
}
