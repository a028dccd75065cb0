import BuildingIcon from 'lucide-react-native/icons/building-2';
import CircleUserIcon from 'lucide-react-native/icons/circle-user';
import HospitalIcon from 'lucide-react-native/icons/hospital';
import PillIcon from 'lucide-react-native/icons/pill';
import PlusIcon from 'lucide-react-native/icons/plus';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  EmptyState,
  Footer,
  IconButton,
  ListRow,
  Screen,
  ScrollContent,
  showError,
  TextButton,
  TitleHeader,
} from '../../components';
import { useSelectFacility, useSessionRefresh } from '../../hooks/queries/useSessionActions';
import { useSession } from '../../store/session';
import { joinDetails } from '../../utils/format';
import { OtherAuthorsNotices } from '../uploads/UploadNotices';

const FACILITY_ICONS = { hospital: HospitalIcon, clinic: StethoscopeIcon, pharmacy: PillIcon };

export function FacilityPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, memberships, facilityId } = useSession();
  const refresh = useSessionRefresh();
  const selectFacility = useSelectFacility();

  function openFacility(facility) {
    if (facility.id === facilityId) navigation.goBack();
    else selectFacility.mutate(facility.id, { onError: showError });
  }

  return (
    <Screen>
      <TitleHeader
        title={t('facilities.title')}
        trailing={
          !facilityId && (
            <IconButton
              icon={CircleUserIcon}
              label={t('tabs.account')}
              onPress={() => navigation.navigate('Account')}
            />
          )
        }
      />
      <ScrollContent gap={0} onRefresh={refresh.refetch}>
        {!facilityId && <OtherAuthorsNotices />}
        {memberships.length === 0 && (
          <EmptyState
            icon={BuildingIcon}
            title={t('facilities.noAccess')}
            message={t('facilities.noAccessHint', { email: user.email })}
          >
            <TextButton
              label={t('facilities.checkAgain')}
              marginTop={12}
              onPress={() => refresh.refetch({ throwOnError: true }).catch(showError)}
            />
          </EmptyState>
        )}
        {memberships.map(({ facility, roles }) => (
          <ListRow
            key={facility.id}
            icon={FACILITY_ICONS[facility.type]}
            title={facility.name}
            subtitle={joinDetails(
              t(`facilityType.${facility.type}`),
              roles.map((role) => t(`roles.${role}`)).join(', '),
            )}
            trailing={facility.id === facilityId ? <Chip tone="success" label={t('facilities.current')} /> : undefined}
            disabled={selectFacility.isPending}
            onPress={() => openFacility(facility)}
          />
        ))}
      </ScrollContent>
      <Footer>
        <Button
          icon={PlusIcon}
          label={t('facilities.create')}
          variant={memberships.length === 0 ? 'primary' : 'outline'}
          onPress={() => navigation.navigate('CreateFacility')}
        />
      </Footer>
    </Screen>
  );
}
