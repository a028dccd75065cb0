import CornerDownRightIcon from 'lucide-react-native/icons/corner-down-right';
import FileXIcon from 'lucide-react-native/icons/file-x';
import LockIcon from 'lucide-react-native/icons/lock';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChartHeader,
  EmptyState,
  ErrorNotice,
  Footer,
  Icon,
  IconButton,
  QueryScreen,
  Row,
  Screen,
  ScrollContent,
  SkeletonRows,
  StaleDataNotice,
  Text,
  View,
} from '../../components';
import { useVisitRecord } from '../../hooks/queries/useChart';
import { listAddenda } from '../../utils/chart';
import { formatDate, formatRecentTime, formatTime, joinDetails } from '../../utils/format';
import { useVisitSummaryExport } from '../chart/visitSummary';
import { NoteContent } from './NoteContent';

/** A signed note with its addenda. The ID of an addendum opens its original. */
export function NoteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { patientId, visitId, encounterId } = route.params;
  const query = useVisitRecord(patientId, visitId);

  return (
    <QueryScreen query={query} title={t('encounter.progressNote')}>
      {({ chart, record }) => {
        const findSignedNote = (id) => record.encounters.find((note) => note.id === id && note.status === 'signed');
        const note = findSignedNote(findSignedNote(encounterId)?.addendumToId ?? encounterId);
        const missingState = query.isFetching ? (
          <SkeletonRows />
        ) : (
          <EmptyState icon={FileXIcon} title={t('encounter.missingTitle')} message={t('encounter.missingMessage')} />
        );
        return (
          <Screen>
            <ChartHeader chart={chart} record={record} />
            <StaleDataNotice query={query} />
            {note ? (
              <SignedNote
                record={record}
                note={note}
                onRefresh={query.refetch}
                onEditAddendum={(draft) =>
                  navigation.push('EncounterEditor', {
                    patientId,
                    visitId,
                    addendumToId: note.id,
                    encounterId: draft?.id,
                  })
                }
              />
            ) : (
              missingState
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function SignedNote({ record, note, onRefresh, onEditAddendum }) {
  const { t } = useTranslation();
  const exportSummary = useVisitSummaryExport(note.visitId);
  const addenda = listAddenda(record, note);
  const draftAddendum = addenda.find(({ status }) => status === 'draft');
  return (
    <>
      <ScrollContent gap={14} onRefresh={onRefresh}>
        <Row>
          <View flex={1} gap={2}>
            <Text variant="label">{joinDetails(formatDate(note.signedAt), formatTime(note.signedAt))}</Text>
            <Text variant="title" role="heading">
              {t('encounter.progressNote')}
            </Text>
            <Text variant="secondary">
              {joinDetails(note.authorName, note.aiAssisted && t('encounter.aiAssisted'), t('encounter.readOnly'))}
            </Text>
          </View>
          <Seal />
        </Row>
        <NoteContent record={record} note={note} />
        {addenda
          .filter(({ status }) => status === 'signed')
          .map((addendum) => (
            <Row key={addendum.id} gap={10} alignItems="flex-start">
              <Icon icon={CornerDownRightIcon} color="$accent" />
              <View flex={1} gap={6}>
                <View>
                  <Text variant="strong">{t('encounter.addendum')}</Text>
                  <Text variant="secondary">
                    {joinDetails(
                      addendum.authorName,
                      t('encounter.signedAt', { time: formatRecentTime(addendum.signedAt) }),
                      addendum.aiAssisted && t('encounter.aiAssisted'),
                    )}
                  </Text>
                </View>
                <NoteContent record={record} note={addendum} />
              </View>
            </Row>
          ))}
      </ScrollContent>
      <Footer>
        <ErrorNotice error={exportSummary.error} />
        <Row>
          <Button
            flex={1}
            label={t(draftAddendum ? 'encounter.continueAddendum' : 'encounter.addAddendum')}
            onPress={() => onEditAddendum(draftAddendum)}
          />
          <IconButton
            isOutlined
            icon={ShareIcon}
            label={t('chart.shareSummary')}
            disabled={exportSummary.isPending}
            onPress={() => exportSummary.mutate('sharePdf')}
          />
        </Row>
      </Footer>
    </>
  );
}

function Seal() {
  const { t } = useTranslation();
  const ringStyle = { borderWidth: 1, borderColor: '$accent', borderRadius: '$pill' };
  return (
    <View accessible role="img" aria-label={t('encounter.signed')} padding={4} rotate="-9deg" {...ringStyle}>
      <View width={66} height={66} alignItems="center" justifyContent="center" {...ringStyle}>
        <Icon icon={LockIcon} size={15} color="$accent" />
        <Text fontFamily="$serifItalic" fontSize={14} lineHeight={19} color="$accent" maxFontSizeMultiplier={1}>
          {t('encounter.seal')}
        </Text>
      </View>
    </View>
  );
}
