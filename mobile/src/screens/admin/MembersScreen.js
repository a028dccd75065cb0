import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Chip,
  Footer,
  List,
  ListRow,
  QueryView,
  Screen,
  SearchField,
  Text,
  TitleHeader,
} from '../../components';
import { useMembers } from '../../hooks/queries/useAdministration';
import { useSession } from '../../store/session';
import { getGivenName } from '../../utils/names';

/** Active members first, then by name without titles such as "dr.". */
function compareMembers(a, b) {
  return b.active - a.active || getGivenName(a.displayName).localeCompare(getGivenName(b.displayName));
}

export function MembersScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMembers();
  const [searchText, setSearchText] = useState('');
  const describeRoles = ({ roles }) => roles.map((role) => t(`roles.${role}`)).join(', ');
  const isMatch = (member) =>
    [member.displayName, member.email, describeRoles(member)].some((text) =>
      text.toLowerCase().includes(searchText.toLowerCase()),
    );

  return (
    <Screen>
      <TitleHeader
        title={t('setup.rows.members.title')}
        trailing={
          query.data && t('setup.rows.members.subtitle', { count: query.data.filter(({ active }) => active).length })
        }
      >
        <SearchField placeholder={t('members.searchPlaceholder')} onSearch={setSearchText} />
      </TitleHeader>
      <QueryView query={query}>
        {(members) => (
          <List
            query={query}
            items={members.filter(isMatch).sort(compareMembers)}
            empty={
              <Text color="$textSecondary" textAlign="center" paddingVertical={32}>
                {t('members.noMatches')}
              </Text>
            }
            renderItem={(member) => (
              <MemberRow
                member={member}
                roleNames={describeRoles(member)}
                onPress={() => navigation.navigate('Member', { userId: member.id })}
              />
            )}
          />
        )}
      </QueryView>
      <Footer>
        <Button icon={UserPlusIcon} label={t('members.invite')} onPress={() => navigation.navigate('InviteMember')} />
      </Footer>
    </Screen>
  );
}

function MemberRow({ member, roleNames, onPress }) {
  const { t } = useTranslation();
  const isSelf = useSession()?.user.id === member.id;

  function renderStatus() {
    if (!member.active) return <Chip tone="neutral" label={t('setup.deactivated')} />;
    if (!member.hasSignedIn) return <Chip tone="caution" label={t('members.invited')} />;
    return isSelf ? <Chip label={t('members.you')} /> : undefined;
  }

  return (
    <ListRow
      leading={<Avatar name={getGivenName(member.displayName)} size={44} />}
      title={member.displayName}
      subtitle={roleNames}
      trailing={renderStatus()}
      onPress={onPress}
    >
      <Text variant="secondary" color="$textMuted" numberOfLines={1}>
        {member.email}
      </Text>
    </ListRow>
  );
}
