import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import ShieldXIcon from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';

import { Card, Chip, Notice, Row, Text, View } from '../../components';
import { formatDate, formatRecentTime, joinDetails } from '../../utils/format';

/** The insurer's answer. `birthDate` is the one on our record, if it is known. */
export function EligibilityCard({ eligibility, birthDate, children }) {
  const { t } = useTranslation();
  const { status, participant, checkedAt } = eligibility;
  const isActive = status === 'active';
  const hasOtherBirthDate = Boolean(birthDate && participant?.birthDate) && birthDate !== participant.birthDate;
  return (
    <Card gap={10} aria-live="polite">
      <Row justifyContent="space-between">
        <Chip
          tone={isActive ? 'success' : 'danger'}
          icon={isActive ? ShieldCheckIcon : ShieldXIcon}
          label={t(`insurance.status.${status}`)}
        />
        <Text variant="secondary" flexShrink={1}>
          {t('insurance.checkedAt', { time: formatRecentTime(checkedAt) })}
        </Text>
      </Row>
      {!isActive && (
        <Text variant="strong" color="$danger">
          {participant?.statusText ?? t('insurance.notFound')}
        </Text>
      )}
      {participant && (
        <View gap={2}>
          <Text variant="heading">{participant.name}</Text>
          <Text>
            {joinDetails(
              participant.birthDate && t('patient.born', { date: formatDate(participant.birthDate) }),
              participant.insuranceNo,
            )}
          </Text>
          <Text variant="secondary">{joinDetails(participant.class, participant.primaryClinic)}</Text>
        </View>
      )}
      {hasOtherBirthDate && (
        <Notice tone="caution" message={t('insurance.birthDateDiffers', { date: formatDate(birthDate) })} />
      )}
      {participant && !hasOtherBirthDate && <Text variant="secondary">{t('insurance.compareHint')}</Text>}
      {children}
    </Card>
  );
}
