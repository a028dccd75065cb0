import CheckIcon from 'lucide-react-native/icons/check';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import PlusIcon from 'lucide-react-native/icons/plus';
import SearchIcon from 'lucide-react-native/icons/search';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../api/ApiError';
import {
  Button,
  Chip,
  EmptyState,
  Footer,
  FullScreenModal,
  Header,
  Icon,
  List,
  ListRow,
  QueryView,
  SearchField,
  Text,
  View,
} from '../../components';
import { useCodeSearch } from '../../hooks/queries/useSearch';
import { joinDetails } from '../../utils/format';
import { TypedCodeSheet } from './TypedCodeSheet';

const MAX_MATCH_COUNT = 30;

/**
 * A full-screen search that is open while it is mounted. Choosing a code calls `onSelect` and then `onClose`.
 *
 * @param {object} props
 * @param {'icd10' | 'icd9cm'} props.system
 * @param {string[]} [props.selectedCodes] Marked as added, and not selectable again.
 * @param {string} [props.subtitle] Names the patient, whose header the picker covers.
 * @param {(choice: { code: string, text: string }) => void} props.onSelect
 * @param {() => void} props.onClose
 */
export function CodePicker({ system, selectedCodes = [], subtitle, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isTypingCode, setIsTypingCode] = useState(false);

  function selectCode({ code, text }) {
    onSelect({ code, text });
    onClose();
  }

  return (
    <FullScreenModal onClose={onClose}>
      <Header
        isModal
        title={t(`codes.${system}.title`)}
        subtitle={subtitle}
        trailing={<Chip label={t(`codes.${system}.name`)} tone="neutral" />}
        onBack={onClose}
      >
        <SearchField autoFocus placeholder={t('codes.searchPlaceholder')} onSearch={setSearchText} />
      </Header>
      <View flex={1}>
        <CodeMatches system={system} searchText={searchText} selectedCodes={selectedCodes} onSelect={selectCode} />
      </View>
      <Footer>
        <Button variant="outline" icon={PencilLineIcon} label={t('codes.type')} onPress={() => setIsTypingCode(true)} />
      </Footer>
      {isTypingCode && (
        <TypedCodeSheet
          system={system}
          searchText={searchText}
          selectedCodes={selectedCodes}
          onSubmit={selectCode}
          onClose={() => setIsTypingCode(false)}
        />
      )}
    </FullScreenModal>
  );
}

function CodeMatches({ system, searchText, selectedCodes, onSelect }) {
  const { t } = useTranslation();
  const query = useCodeSearch(system, searchText);

  if (!query.data && isConnectionError(query.error)) {
    const empty = <EmptyState icon={WifiOffIcon} title={t('codes.offline')} message={t('codes.offlineHint')} />;
    return <List query={query} items={[]} empty={empty} />;
  }
  // The previous answer stays while the next one loads, and an empty one must not read as "no match".
  const hasSearched = Boolean(searchText) && !(query.isPlaceholderData && query.data.items.length === 0);
  const getLabelKey = (items) => {
    if (!searchText) return 'codes.recentCodes';
    return items.length >= MAX_MATCH_COUNT ? 'codes.manyMatches' : 'codes.matches';
  };
  return (
    <QueryView query={query}>
      {({ items, listImported }) => (
        <List
          query={query}
          items={items}
          key={searchText}
          keyExtractor={({ code }) => code}
          header={
            <View gap={14} paddingTop={14}>
              {!listImported && (
                <Text variant="secondary">{t('codes.notImported', { name: t(`codes.${system}.name`) })}</Text>
              )}
              {items.length > 0 && <Text variant="label">{t(getLabelKey(items))}</Text>}
            </View>
          }
          renderItem={(match) => (
            <CodeRow
              match={match}
              isAdded={selectedCodes.includes(match.code)}
              showsRecent={Boolean(searchText)}
              onPress={() => onSelect(match)}
            />
          )}
          empty={
            <EmptyState
              icon={SearchIcon}
              title={t(hasSearched ? 'codes.noMatches' : `codes.${system}.prompt`)}
              message={t(hasSearched ? 'codes.noMatchesHint' : `codes.${system}.examples`)}
            />
          }
        />
      )}
    </QueryView>
  );
}

function CodeRow({ match, isAdded, showsRecent, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={match.text}
      subtitle={joinDetails(match.everydayName, showsRecent && match.recent && t('codes.recent'))}
      leading={
        <View minWidth={62} alignItems="flex-start">
          <Chip label={match.code} />
        </View>
      }
      trailing={
        isAdded ? (
          <Chip tone="success" icon={CheckIcon} label={t('codes.added')} />
        ) : (
          <Icon icon={PlusIcon} size={18} color="$textSecondary" />
        )
      }
      disabled={isAdded}
      onPress={onPress}
    />
  );
}
