import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, ScrollContent, SkeletonBlock, Text, View } from '../../components';
import { SCREEN_PADDING } from '../../constants/theme';
import { useSession } from '../../store/session';
import { formatConsultDay } from '../../utils/consult';
import { formatTime, getLocalDate } from '../../utils/format';
import { MessageBubble, OutboxBubble } from './MessageBubble';

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

/** Returns the list's rows: the messages in order, with a caption for each other day and event, then the outbox. */
function buildRows({ consult, messages, patientJoinedAt, outbox, t }) {
  const { timeZone } = consult;
  const buildEvent = (id, at, key) =>
    at && { id, type: 'caption', at, text: t(key, { name: consult.patient.name, time: formatTime(at, timeZone) }) };
  const pendingEvents = [
    buildEvent('joined', patientJoinedAt, 'consults.chat.joined'),
    buildEvent('closed', consult.endedAt, `consults.chat.closed.${consult.status}`),
  ].filter(Boolean);

  const rows = [];
  let currentDate = getLocalDate(Date.now(), timeZone);
  function appendRow(row) {
    const date = getLocalDate(row.at, timeZone);
    if (date !== currentDate)
      rows.push({ id: `day-${row.id}`, type: 'caption', text: formatConsultDay(row.at, timeZone) });
    currentDate = date;
    rows.push(row);
  }
  for (const message of messages) {
    while (Date.parse(pendingEvents[0]?.at) <= Date.parse(message.at)) appendRow(pendingEvents.shift());
    appendRow({ id: message.id, type: 'message', at: message.at, message });
  }
  pendingEvents.forEach(appendRow);
  return [...rows, ...outbox.map((entry) => ({ id: entry.id, type: 'outbox', entry }))];
}

function MessageSkeleton() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('states.loading')} padding="$screen" gap={10}>
      {['flex-start', 'flex-end', 'flex-start'].map((alignSelf, index) => (
        <SkeletonBlock key={index} alignSelf={alignSelf} width="65%" height={72} borderRadius={16} />
      ))}
    </View>
  );
}

/** The chat of `useConsultChat`, scrolled to its end. `empty` shows while it has no row. */
export function MessageList({ consult, chat, empty }) {
  const { t } = useTranslation();
  const userId = useSession().user.id;
  const listRef = useRef(null);
  const { query, outbox } = chat;

  const lastEntryId = outbox.at(-1)?.id;
  useEffect(() => {
    if (lastEntryId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastEntryId]);

  function renderRow({ item: { type, text, message, entry } }) {
    if (type === 'message')
      return <MessageBubble consult={consult} message={message} isOwn={message.senderId === userId} />;
    if (type === 'outbox') {
      return (
        <OutboxBubble
          consult={consult}
          entry={entry}
          onRetry={() => chat.retryEntry(entry)}
          onRemove={() => chat.removeEntry(entry)}
        />
      );
    }
    return (
      <Text variant="secondary" color="$textMuted" textAlign="center" marginTop={12}>
        {text}
      </Text>
    );
  }

  return (
    <QueryView query={query} skeleton={<MessageSkeleton />}>
      {({ messages, patientJoinedAt }) => {
        const rows = buildRows({ consult, messages, patientJoinedAt, outbox, t });
        if (rows.length === 0) return <ScrollContent>{empty}</ScrollContent>;
        return (
          <FlashList
            ref={listRef}
            role="log"
            data={rows}
            renderItem={renderRow}
            keyExtractor={(row) => row.id}
            getItemType={(row) => row.type}
            maintainVisibleContentPosition={SCROLL_BEHAVIOR}
            contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 14 }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        );
      }}
    </QueryView>
  );
}
