import { useNavigation } from '@react-navigation/native';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  DateColumn,
  ErrorState,
  Header,
  IconButton,
  List,
  ListRow,
  QueryScreen,
  Row,
  Screen,
  Section,
  SelectPill,
  SkeletonRows,
  StaleDataNotice,
  Text,
  View,
} from '../../components';
import { useItemStock, useStockLocations, useStockMoves } from '../../hooks/queries/useStock';
import { formatExpiry } from '../../utils/expiry';
import { formatDate, formatInteger, formatMoney, formatTime, getLocalDate, joinDetails } from '../../utils/format';
import { AdjustmentSheet } from './AdjustmentSheet';
import { ItemSheet } from './ItemSheet';
import { StockFlags } from './StockFlags';

const BATCH_TONES = { expiring: 'caution', expired: 'danger' };

/** An item's batches and its stock card at one location. */
export function ItemStockScreen({ route }) {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const { defaultId } = useStockLocations();
  const [chosenLocationId, setChosenLocationId] = useState(route.params.locationId);
  const [isEditing, setIsEditing] = useState(false);
  const locationId = chosenLocationId ?? defaultId;
  const query = useItemStock(itemId);
  const movesQuery = useStockMoves(itemId, locationId);
  const refetch = () => Promise.all([query.refetch(), movesQuery.refetch()]);

  return (
    <QueryScreen query={query} title={t('stock.title')}>
      {({ item, levels }) => (
        <Screen>
          <Header
            title={item.name}
            subtitle={joinDetails(
              item.form,
              item.ingredients,
              formatMoney(item.price),
              !item.active && t('stock.notInUse'),
            )}
            trailing={
              <IconButton
                icon={PencilLineIcon}
                label={t('stock.editItem')}
                marginRight={-10}
                onPress={() => setIsEditing(true)}
              />
            }
          />
          <StaleDataNotice query={query} />
          <LocationStock
            item={item}
            levels={levels}
            locationId={locationId}
            movesQuery={{ ...movesQuery, refetch }}
            onChangeLocation={setChosenLocationId}
          />
          {isEditing && <ItemSheet item={item} onClose={() => setIsEditing(false)} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

function LocationStock({ item, levels, locationId, movesQuery, onChangeLocation }) {
  const { t } = useTranslation();
  const { options, getName } = useStockLocations();
  const [adjustedBatchId, setAdjustedBatchId] = useState(null);
  const level = levels.find((candidate) => candidate.locationId === locationId);
  const adjustedBatch = level?.batches.find(({ id }) => id === adjustedBatchId);
  const elsewhere = levels
    .filter((other) => other !== level && other.qty > 0 && getName(other.locationId))
    .map((other) => t('stock.qtyAt', { qty: formatInteger(other.qty), location: getName(other.locationId) }));

  const header = (
    <View gap={20} paddingTop={16}>
      <View>
        <Row justifyContent="space-between">
          <Text variant="label">{t('stock.usable')}</Text>
          <View maxWidth="55%">
            <SelectPill title={t('stock.location')} options={options} value={locationId} onChange={onChangeLocation} />
          </View>
        </Row>
        <Text variant="display">
          {formatInteger(level?.qty ?? 0)}{' '}
          <Text color="$textSecondary" letterSpacing={0}>
            {item.unit}
          </Text>
        </Text>
        {elsewhere.length > 0 && <Text variant="secondary">{joinDetails(...elsewhere)}</Text>}
        {level && <StockFlags level={level} />}
      </View>
      {level?.batches.length > 0 && (
        <Section title={t('stock.batches')} trailing={t('stock.tapToAdjust')} gap={0}>
          {level.batches.map((batch) => (
            <BatchRow key={batch.id} batch={batch} onPress={() => setAdjustedBatchId(batch.id)} />
          ))}
        </Section>
      )}
      <Section title={t('stock.card')} trailing={t('stock.cardColumns')} />
    </View>
  );
  return (
    <>
      <List
        query={movesQuery}
        items={movesQuery.data ?? []}
        header={header}
        keyExtractor={({ id }) => String(id)}
        renderItem={(move) => <MoveRow move={move} />}
        empty={<NoMoves query={movesQuery} />}
      />
      {adjustedBatch && <AdjustmentSheet item={item} batch={adjustedBatch} onClose={() => setAdjustedBatchId(null)} />}
    </>
  );
}

function NoMoves({ query }) {
  const { t } = useTranslation();
  if (query.data) return <Text color="$textSecondary">{t('stock.noMoves')}</Text>;
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <SkeletonRows rowCount={3} />;
}

function BatchRow({ batch: { batch, expiry, qty, state }, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={batch}
      subtitle={t('stock.expiresOn', { expiry: formatExpiry(expiry) })}
      trailing={
        <Row gap={12}>
          {state !== 'usable' && qty > 0 && <Chip tone={BATCH_TONES[state]} label={t(`stock.filters.${state}`)} />}
          <Text variant="figure" fontSize={20}>
            {formatInteger(qty)}
          </Text>
        </Row>
      }
      onPress={onPress}
    />
  );
}

function MoveRow({ move: { type, qty, balance, batch, note, refId, at, byName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isThisYear = formatDate(at, 'yyyy') === getLocalDate().slice(0, 4);
  return (
    <ListRow
      alignItems="flex-start"
      leading={
        <DateColumn label={formatDate(at, 'd MMM')} caption={isThisYear ? formatTime(at) : formatDate(at, 'yyyy')} />
      }
      title={t(`stock.moveTypes.${type}`)}
      subtitle={note}
      trailing={
        <View alignItems="flex-end">
          <Text variant="strong" color={qty > 0 ? '$success' : '$text'}>
            {`${qty > 0 ? '+' : '−'}${formatInteger(Math.abs(qty))}`}
          </Text>
          <Text variant="secondary" aria-label={t('stock.balance', { qty: balance })}>
            {formatInteger(balance)}
          </Text>
        </View>
      }
      onPress={type === 'dispense' ? () => navigation.navigate('Dispense', { prescriptionId: refId }) : undefined}
    >
      <Text variant="secondary">{joinDetails(batch, byName)}</Text>
    </ListRow>
  );
}
