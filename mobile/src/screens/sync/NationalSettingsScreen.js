import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Chip,
  FormSheet,
  Header,
  List,
  ListRow,
  QueryView,
  Screen,
  Section,
  showToast,
  Text,
  TextField,
  View,
} from '../../components';
import { useNationalSettings, useSetClinicianNationalId } from '../../hooks/queries/useNational';
import { useApiForm } from '../../hooks/useApiForm';
import { joinDetails } from '../../utils/format';
import { formatNationalId } from '../../utils/nationalId';
import { buildOptionalDigits } from '../../utils/schemas';
import { NationalConnectionCard } from './NationalConnectionCard';

const schema = z.object({ nationalId: buildOptionalDigits(16) });

/** The route parameter `memberId` opens that clinician's national ID for editing. */
export function NationalSettingsScreen({ route }) {
  const { t } = useTranslation();
  const query = useNationalSettings();
  const [editedUserId, setEditedUserId] = useState(route.params?.memberId);
  const editedClinician = query.data?.clinicians.find(({ userId }) => userId === editedUserId);

  return (
    <Screen>
      <Header title={t('national.title')} />
      <QueryView query={query}>
        {(settings) => (
          <List
            query={query}
            items={settings.clinicians}
            keyExtractor={(clinician) => clinician.userId}
            header={<SettingsHeader settings={settings} />}
            renderItem={(clinician) => (
              <ClinicianRow clinician={clinician} onPress={() => setEditedUserId(clinician.userId)} />
            )}
          />
        )}
      </QueryView>
      {editedClinician && <NationalIdSheet clinician={editedClinician} onClose={() => setEditedUserId(undefined)} />}
    </Screen>
  );
}

function SettingsHeader({ settings }) {
  const { t } = useTranslation();
  const { clinicians } = settings;
  const missingCount = clinicians.filter(({ active, nationalId }) => active && !nationalId).length;
  return (
    <View gap={24} paddingTop={16} paddingBottom={4}>
      <NationalConnectionCard settings={settings} />
      <Section
        title={t('national.clinicians')}
        trailing={missingCount > 0 ? t('national.missingCount', { count: missingCount }) : undefined}
      >
        <Text variant="secondary">
          {t(clinicians.length > 0 ? 'national.cliniciansHint' : 'national.noClinicians')}
        </Text>
      </Section>
    </View>
  );
}

function ClinicianRow({ clinician: { displayName, roles, active, nationalId }, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={displayName}
      subtitle={joinDetails(...roles.map((role) => t(`roles.${role}`)), !active && t('national.inactive'))}
      trailing={active && !nationalId ? <Chip tone="caution" label={t('national.missing')} /> : undefined}
      onPress={onPress}
    >
      {nationalId && <Text variant="secondary">{formatNationalId(nationalId)}</Text>}
    </ListRow>
  );
}

function NationalIdSheet({ clinician, onClose }) {
  const { t } = useTranslation();
  const setNationalId = useSetClinicianNationalId(clinician.userId);
  const form = useApiForm({
    schema,
    defaultValues: { nationalId: formatNationalId(clinician.nationalId) },
    onSubmit: ({ nationalId = '' }) => setNationalId.mutateAsync(nationalId),
    onSuccess() {
      onClose();
      showToast(t('national.nationalIdSaved'));
    },
  });
  return (
    <FormSheet form={form} title={clinician.displayName} submitLabel={t('common.save')} onClose={onClose}>
      <TextField
        form={form}
        name="nationalId"
        label={t('national.nationalId')}
        hint={t('national.nationalIdHint')}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
