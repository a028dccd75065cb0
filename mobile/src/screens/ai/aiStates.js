import { useTranslation } from 'react-i18next';

import { Notice, SkeletonBlock, Text, View } from '../../components';

/** Lines of placeholder text under `message`. */
export function AiProgress({ message, paragraphCount }) {
  return (
    <View role="progressbar" aria-label={message} gap={18}>
      <Text variant="secondary">{message}</Text>
      {Array.from({ length: paragraphCount }, (_, index) => (
        <View key={index} gap={9}>
          <SkeletonBlock width="28%" height={10} />
          <SkeletonBlock width={index % 2 ? '72%' : '92%'} />
        </View>
      ))}
    </View>
  );
}

/** Every failure has the same message. A second line adds the cause where the user can act on it. */
export function AiFailure({ error, children }) {
  const { t, i18n } = useTranslation();
  const causeKey = `ai.causes.${error.details?.reason ?? error.code}`;
  return (
    <View gap={10}>
      <Notice tone="danger" message={t('errors.aiUnavailable')} />
      {i18n.exists(causeKey) && <Text color="$textSecondary">{t(causeKey)}</Text>}
      {children}
    </View>
  );
}

/** Names the numbers that `parts`, from `markNumbers`, marks. It renders nothing if there are none. */
export function NumbersNotice({ parts }) {
  const { t } = useTranslation();
  const numbers = [...new Set(parts.filter(({ isMarked }) => isMarked).map(({ text }) => text))];
  if (numbers.length === 0) return null;
  return (
    <Notice tone="caution" message={t('ai.checkNumbers', { numbers: numbers.join(' · '), count: numbers.length })} />
  );
}
