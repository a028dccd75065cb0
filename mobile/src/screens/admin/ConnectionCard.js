import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import PlugZapIcon from 'lucide-react-native/icons/plug-zap';
import { useTranslation } from 'react-i18next';

import { Button, Card, Chip, DetailRow, ErrorNotice, Notice, Row, Text, TextButton, View } from '../../components';

/**
 * The credentials of an external system. It shows `introduction` while none are stored, and else `details`
 * (`[label, value]` pairs) and `testResult`, the outcome of the mutation `connectionTest`.
 */
export function ConnectionCard({
  title,
  introduction,
  warning,
  hasCredentials,
  isConfigured,
  details,
  connectionTest,
  testResult,
  removeButton,
  onEdit,
}) {
  const { t } = useTranslation();
  return (
    <Card gap={12}>
      <Row justifyContent="space-between" flexWrap="wrap">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Chip
          tone={isConfigured ? 'info' : 'caution'}
          label={t(isConfigured ? 'connection.saved' : 'connection.notConnected')}
        />
      </Row>
      {warning && <Notice tone="caution" message={warning} />}
      {hasCredentials ? (
        <>
          <View>
            {details.map(([label, value]) => (
              <DetailRow key={label} label={label} value={value} />
            ))}
            <DetailRow label={t('connection.secrets')} value={t('connection.encrypted')} />
          </View>
          {testResult}
          <ErrorNotice error={connectionTest.error} />
          <Button
            variant="outline"
            icon={PlugZapIcon}
            label={t('connection.test')}
            isLoading={connectionTest.isPending}
            onPress={() => connectionTest.mutate()}
          />
          <Row justifyContent="space-between" paddingTop={4}>
            <TextButton label={t('connection.replace')} onPress={onEdit} />
            {removeButton}
          </Row>
        </>
      ) : (
        <>
          <Text color="$textSecondary">{introduction}</Text>
          <Button icon={KeyRoundIcon} label={t('connection.enter')} onPress={onEdit} />
        </>
      )}
    </Card>
  );
}
