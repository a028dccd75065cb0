import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Icon, IconButton, Notice, Row, Text, Touchable, View } from '../../components';
import { useHistorySummary } from '../../hooks/queries/useAi';
import { useAccess } from '../../hooks/useAccess';
import { formatDate, joinDetails } from '../../utils/format';
import { markNumbers } from '../../utils/highlight';
import { MarkedText } from '../chart/MarkedText';
import { AiFailure, AiProgress, NumbersNotice } from './aiStates';

/** A button that turns into the AI summary of `chart`. It renders nothing without the module or without a visit. */
export function AiHistorySummary({ chart }) {
  const { t } = useTranslation();
  const { hasModule } = useAccess();
  const [isOpen, setIsOpen] = useState(false);
  const patientId = chart.patient.id;
  if (!hasModule('ai') || chart.visitCount === 0) return null;
  if (!isOpen) {
    return <Button variant="outline" icon={SparklesIcon} label={t('ai.summarize')} onPress={() => setIsOpen(true)} />;
  }
  return (
    <Card paddingTop={4}>
      <Row>
        <Icon icon={SparklesIcon} />
        <Text variant="heading" role="heading" flex={1}>
          {t('ai.summary')}
        </Text>
        <IconButton icon={XIcon} label={t('ai.closeSummary')} marginRight={-10} onPress={() => setIsOpen(false)} />
      </Row>
      <SummaryContent key={patientId} patientId={patientId} />
    </Card>
  );
}

function SummaryContent({ patientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summary, error, isFetching, refetch } = useHistorySummary(patientId);

  if (error && !isFetching) {
    return (
      <AiFailure error={error}>
        <Button variant="outline" label={t('common.retry')} onPress={() => refetch()} />
      </AiFailure>
    );
  }
  if (!summary) return <AiProgress message={t('ai.summarizing')} paragraphCount={3} />;
  if (summary.points.length === 0) return <Text color="$textSecondary">{t('ai.nothingToSummarize')}</Text>;
  return (
    <View gap={10}>
      <Text variant="secondary">{t('ai.summaryHint')}</Text>
      {summary.partial && <Notice tone="caution" message={t('ai.partialSummary')} />}
      {summary.points.map((point, index) => (
        <SummaryPoint
          key={index}
          point={point}
          onPress={() => navigation.navigate('VisitRecord', { visitId: point.visitId, patientId })}
        />
      ))}
    </View>
  );
}

function SummaryPoint({ point, onPress }) {
  const parts = markNumbers(point.text, point.numbersToCheck);
  return (
    <Touchable onPress={onPress} gap={6} paddingTop={10} borderTopWidth={1} borderColor="$border">
      <Row>
        <View flex={1} gap={1}>
          <MarkedText parts={parts} />
          <Text variant="secondary">{joinDetails(formatDate(point.visitOpenedAt), point.unitName)}</Text>
        </View>
        <Icon icon={ChevronRightIcon} size={18} color="$textSecondary" />
      </Row>
      <NumbersNotice parts={parts} />
    </Touchable>
  );
}
