import ScrollTextIcon from 'lucide-react-native/icons/scroll-text';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import UserRoundSearchIcon from 'lucide-react-native/icons/user-round-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateColumn,
  DetailRow,
  EmptyState,
  QueryList,
  Screen,
  Sheet,
  Text,
  TitleHeader,
  Touchable,
  View,
} from '../../components';
import { useAuditEntries } from '../../hooks/queries/useAdministration';
import { formatDate, formatDateTime, formatTime, getLocalDate, getTimeZone } from '../../utils/format';
import { AuditFilters } from './AuditFilters';
import { AuditIcon } from './AuditIcon';
import { describeAction, describeAuthor, describeSubject } from './auditText';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({});
  const [openEntry, setOpenEntry] = useState(null);
  const { userName, showsPrefetches, ...params } = filters;
  const query = useAuditEntries({ ...params, excludePrefetches: !showsPrefetches });
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });
  const isFirstOfDay = (index) =>
    index === 0 || getLocalDate(query.data[index].at) !== getLocalDate(query.data[index - 1].at);

  return (
    <Screen>
      <TitleHeader title={t('setup.rows.audit.title')} trailing={t('patients.newestFirst')}>
        <AuditFilters filters={filters} onChange={updateFilters} />
      </TitleHeader>
      <QueryList
        query={query}
        keyExtractor={({ id }) => String(id)}
        empty={
          <EmptyState
            icon={ScrollTextIcon}
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
            action={{ label: t('audit.clearFilters'), variant: 'outline', onPress: () => setFilters({}) }}
          />
        }
        renderItem={(entry, index) => (
          <EntryRow entry={entry} showsDate={isFirstOfDay(index)} onPress={() => setOpenEntry(entry)} />
        )}
      />
      {openEntry && <EntrySheet entry={openEntry} onFilter={updateFilters} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}

function EntryRow({ entry, showsDate, onPress }) {
  const { t } = useTranslation();
  const subject = describeSubject(entry);
  return (
    <View>
      {showsDate && (
        <Text variant="label" role="heading" marginTop={16} marginBottom={2}>
          {formatDate(entry.at, 'EEEE · d MMMM yyyy')}
        </Text>
      )}
      <Touchable
        flexDirection="row"
        gap={6}
        paddingVertical={11}
        borderBottomWidth={1}
        borderColor="$border"
        onPress={onPress}
      >
        <DateColumn label={formatTime(entry.at)} />
        <View flex={1} gap={1}>
          <Text fontFamily="$medium">{describeAction(entry)}</Text>
          {subject ? (
            <Text variant="secondary" color="$text" numberOfLines={2}>
              {subject}
            </Text>
          ) : null}
          <Text variant="secondary">{t('audit.byAuthor', { name: describeAuthor(entry) })}</Text>
        </View>
        <AuditIcon action={entry.action} />
      </Touchable>
    </View>
  );
}

function EntrySheet({ entry, onFilter, onClose }) {
  const { t } = useTranslation();
  const subject = describeSubject(entry);
  function applyFilter(changes) {
    onFilter(changes);
    onClose();
  }
  return (
    <Sheet title={describeAction(entry)} gap={10} onClose={onClose}>
      <View marginBottom={8}>
        <DetailRow label={t('audit.when')} value={`${formatDateTime(entry.at)} ${getTimeZone()}`} />
        <DetailRow label={t('audit.who')} value={describeAuthor(entry)} />
        {subject ? <DetailRow label={t('audit.subject')} value={subject} /> : null}
      </View>
      {entry.patientMrn && (
        <Button
          variant="outline"
          icon={UserRoundSearchIcon}
          label={t('audit.onlyPatient')}
          onPress={() => applyFilter({ mrn: entry.patientMrn })}
        />
      )}
      <Button
        variant="outline"
        icon={UserRoundIcon}
        label={t('audit.onlyUser')}
        onPress={() => applyFilter({ user: entry.userId, userName: describeAuthor(entry) })}
      />
    </Sheet>
  );
}
