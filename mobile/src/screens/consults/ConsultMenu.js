import { useNavigation } from '@react-navigation/native';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import EllipsisVerticalIcon from 'lucide-react-native/icons/ellipsis-vertical';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, requestConfirmation, Sheet, showError, showToast } from '../../components';
import { useChangeConsult } from '../../hooks/queries/useConsults';
import { useNow } from '../../hooks/useNow';
import { formatSlot, isConsultOpen } from '../../utils/consult';

function ClosingRow({ consult, action, textKey, icon, onClose }) {
  const { t } = useTranslation();
  const change = useChangeConsult(consult.id, action);
  async function requestChange() {
    const isConfirmed = await requestConfirmation({
      title: t(`consults.${textKey}.question`),
      message: t(`consults.${textKey}.message`),
      confirmLabel: t(`consults.${textKey}.title`),
      cancelLabel: t('consults.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    change.mutate(undefined, {
      onError: showError,
      onSuccess() {
        onClose();
        showToast(t(`consults.${textKey}.done`));
      },
    });
  }
  return (
    <ListRow icon={icon} title={t(`consults.${textKey}.title`)} disabled={change.isPending} onPress={requestChange} />
  );
}

/** The doctor's other actions on a consult. */
export function ConsultMenu({ consult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  const patientId = consult.patient.id;

  function openScreen(name, params) {
    closeMenu();
    navigation.navigate(name, params);
  }

  return (
    <>
      <IconButton
        icon={EllipsisVerticalIcon}
        label={t('consults.more')}
        marginRight={-16}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={consult.patient.name} subtitle={formatSlot(consult)} gap={0} onClose={closeMenu}>
          <ListRow
            icon={ClipboardListIcon}
            title={t('consults.openChart')}
            onPress={() => openScreen('Chart', { patientId })}
          />
          {consult.status === 'booked' ? (
            <ListRow
              icon={CalendarClockIcon}
              title={t('consults.move.title')}
              onPress={() => openScreen('MoveConsult', { consultId: consult.id })}
            />
          ) : (
            <ListRow
              icon={CalendarClockIcon}
              title={t('consults.book.another')}
              onPress={() => openScreen('BookConsult', { patientId })}
            />
          )}
          {isConsultOpen(consult) && Date.parse(consult.slotAt) <= now && (
            <ClosingRow consult={consult} action="no-show" textKey="noShow" icon={UserXIcon} onClose={closeMenu} />
          )}
          {isConsultOpen(consult) && (
            <ClosingRow consult={consult} action="cancel" textKey="cancel" icon={CalendarXIcon} onClose={closeMenu} />
          )}
        </Sheet>
      )}
    </>
  );
}
