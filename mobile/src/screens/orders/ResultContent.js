import { useTranslation } from 'react-i18next';

import { ListRow, Row, Section, Text, View } from '../../components';
import { ImageGrid } from '../../components/attachments';
import { formatDate, formatIdentity, joinDetails } from '../../utils/format';
import { findValue, formatRange, formatValue, getOrderTime, getValueColor } from '../../utils/results';
import { FlagChip } from './chips';

/** Returns the `images` of an ImageGrid for the stored images of `result`. */
export function listResultImages(order, result) {
  return result.imageIds.map((id) => ({ id, path: `/orders/${order.id}/images/${id}` }));
}

/** The patient's previous value of the analyte in `row`, with its unit if that differs. */
export function PreviousValue({ previousOrder, row }) {
  const { t } = useTranslation();
  const previous = findValue(previousOrder, row.name);
  if (!previous) return null;
  const value = [formatValue(previous), previous.unit !== (row.unit || undefined) && previous.unit]
    .filter(Boolean)
    .join(' ');
  return (
    <Text variant="caption">
      {t('results.previousValue', { value, date: formatDate(getOrderTime(previousOrder)) })}
    </Text>
  );
}

/** One version of a result: its values, report and images. */
export function ResultContent({ record, result, previousOrder, onOpenAnalyte }) {
  const { t } = useTranslation();
  const { order, patient } = record;
  return (
    <>
      {result.values.length > 0 && (
        <View borderTopWidth={1} borderColor="$border">
          {result.values.map((value) => (
            <ListRow
              key={value.name}
              title={value.name}
              subtitle={formatRange(value)}
              onPress={onOpenAnalyte && (() => onOpenAnalyte(value.name))}
              trailing={
                <Row flexShrink={1} maxWidth="52%" flexWrap="wrap" justifyContent="flex-end">
                  <Text
                    variant={value.value.length > 7 ? 'strong' : 'figure'}
                    color={getValueColor(value)}
                    textAlign="right"
                  >
                    {value.value}
                  </Text>
                  <FlagChip value={value} />
                </Row>
              }
            >
              <PreviousValue previousOrder={previousOrder} row={value} />
            </ListRow>
          ))}
        </View>
      )}
      {result.report ? (
        <Section title={t('results.report')}>
          <Text>{result.report}</Text>
        </Section>
      ) : null}
      {result.imageIds.length > 0 && (
        <Section title={t('results.images')}>
          <ImageGrid
            images={listResultImages(order, result)}
            size={result.imageIds.length > 2 ? undefined : 154}
            title={patient.name}
            subtitle={joinDetails(formatIdentity(patient), order.test, formatDate(getOrderTime(order)))}
          />
        </Section>
      )}
    </>
  );
}
