import { useNavigation } from '@react-navigation/native';
import MailWarningIcon from 'lucide-react-native/icons/mail-warning';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorNotice,
  Footer,
  Notice,
  PatientHeader,
  QueryScreen,
  Row,
  Screen,
  Text,
  TextButton,
  View,
} from '../../components';
import { useConsultChat } from '../../hooks/queries/useConsultChat';
import { useConsultRoom } from '../../hooks/queries/useConsultRoom';
import { useChangeConsult } from '../../hooks/queries/useConsults';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../store/session';
import { formatSlot, getEarliestStart, isConsultOpen } from '../../utils/consult';
import { formatRecentTime } from '../../utils/format';
import { ConsultEditor } from './ConsultEditor';
import { ConsultMenu } from './ConsultMenu';
import { ConsultStatusChip } from './ConsultStatusChip';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { RoomTabs } from './RoomTabs';

/** The doctor's side of a consult. */
export function ConsultRoomScreen({ route }) {
  const { t } = useTranslation();
  const query = useConsultRoom(route.params.consultId);
  return (
    <QueryScreen query={query} title={t('visitChannel.teleconsult')}>
      {(room) => <DoctorRoom key={room.consult.id} room={room} refetchRoom={query.refetch} />}
    </QueryScreen>
  );
}

/** Counts the other participant's messages that arrived since the chat was last visible. */
function useUnreadCount(messages = [], isChatVisible) {
  const userId = useSession().user.id;
  const [readCount, setReadCount] = useState(messages.length);
  if (isChatVisible && readCount !== messages.length) setReadCount(messages.length);
  return messages.slice(readCount).filter(({ senderId }) => senderId !== userId).length;
}

function DoctorRoom({ room: { consult, allergies }, refetchRoom }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chat = useConsultChat(consult, refetchRoom);
  const [selectedTab, setSelectedTab] = useState('chat');
  const [isEnding, setIsEnding] = useState(false);
  const { patient, status, visitId } = consult;
  const isChatVisible = selectedTab === 'chat' || status !== 'live';
  const unreadCount = useUnreadCount(chat.query.data?.messages, isChatVisible);

  return (
    <Screen>
      <PatientHeader
        patient={patient}
        allergies={allergies}
        detail={t('consults.slot', { time: formatRecentTime(consult.slotAt) })}
        onPressAllergies={() => navigation.navigate('Allergies', { patientId: patient.id })}
        trailing={
          <Row gap={0}>
            <ConsultStatusChip
              consult={{ ...consult, patientJoinedAt: chat.query.data?.patientJoinedAt }}
              participant="doctor"
            />
            <ConsultMenu consult={consult} />
          </Row>
        }
      />
      {status === 'booked' && <StartBar consult={consult} />}
      {status === 'live' && (
        <RoomTabs
          tabs={['chat', 'note', 'prescription']}
          selectedTab={selectedTab}
          unreadCount={unreadCount}
          onSelect={setSelectedTab}
        >
          <TextButton label={t('consults.end.short')} color="$accent" onPress={() => setIsEnding(true)} />
        </RoomTabs>
      )}
      <ContactNotice consult={consult} />
      {isChatVisible && (
        <MessageList
          consult={consult}
          chat={chat}
          empty={
            <EmptyState
              icon={MessagesSquareIcon}
              title={t('consults.chat.emptyTitle')}
              message={t('consults.chat.emptyForDoctor')}
            />
          }
        />
      )}
      {status === 'live' && (
        <ConsultEditor
          consult={consult}
          tab={selectedTab}
          isEnding={isEnding}
          onCloseReview={() => setIsEnding(false)}
        />
      )}
      <MessageComposer chat={chat} isHidden={!isChatVisible || !isConsultOpen(consult)} />
      {status === 'ended' && (
        <Footer>
          <Button
            label={t('consults.openRecord')}
            onPress={() => navigation.navigate('VisitRecord', { patientId: patient.id, visitId })}
          />
        </Footer>
      )}
    </Screen>
  );
}

function StartBar({ consult }) {
  const { t } = useTranslation();
  const startConsult = useChangeConsult(consult.id, 'start');
  const isTooEarly = useNow() < getEarliestStart(consult);
  return (
    <View gap={8} paddingHorizontal="$screen" paddingVertical={10} borderBottomWidth={1} borderColor="$border">
      <Row gap={12}>
        <View flex={1}>
          <Text variant="secondaryStrong">{formatSlot(consult)}</Text>
          <Text variant="secondary">{t(isTooEarly ? 'consults.start.tooEarly' : 'consults.start.hint')}</Text>
        </View>
        <Button
          label={t('consults.start.title')}
          minHeight={44}
          disabled={isTooEarly}
          isLoading={startConsult.isPending}
          onPress={() => startConsult.mutate()}
        />
      </Row>
      <ErrorNotice error={startConsult.error} />
    </View>
  );
}

/** Warns the doctor that the patient cannot read the room, or was not told of the latest change. */
function ContactNotice({ consult }) {
  const { t } = useTranslation();
  const isUninformed = !consult.emailSent && ['booked', 'cancelled'].includes(consult.status);
  if (!consult.linkRemoved && !isUninformed) return null;
  return (
    <View paddingHorizontal="$screen" paddingTop={8}>
      <Notice
        tone="caution"
        icon={MailWarningIcon}
        message={t(consult.linkRemoved ? 'consults.linkRemoved' : 'consults.emailFailed')}
      />
    </View>
  );
}
