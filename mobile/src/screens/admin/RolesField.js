import SquareIcon from 'lucide-react-native/icons/square';
import SquareCheckIcon from 'lucide-react-native/icons/square-check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, FieldMessage, Icon, ListRow, View } from '../../components';
import { toggleItem } from '../../utils/arrays';

const ROLES = ['doctor', 'nurse', 'clerk', 'pharmacist', 'labStaff', 'cashier', 'admin'];

/** The array field `roles` of a member form. Each role states what it permits. */
export function RolesField({ form }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'roles' });
  return (
    <Field label={t('members.roles')}>
      <FieldMessage error={fieldState.error?.message} />
      <View role="group" aria-label={t('members.roles')}>
        {ROLES.map((role) => {
          const isSelected = field.value.includes(role);
          return (
            <ListRow
              key={role}
              role="checkbox"
              label={t(`roles.${role}`)}
              isSelected={isSelected}
              title={t(`roles.${role}`)}
              subtitle={t(`members.permissions.${role}`)}
              leading={
                <Icon
                  icon={isSelected ? SquareCheckIcon : SquareIcon}
                  size={24}
                  color={isSelected ? '$accent' : '$borderStrong'}
                />
              }
              trailing={false}
              paddingVertical={8}
              onPress={() => field.onChange(toggleItem(field.value, role))}
            />
          );
        })}
      </View>
    </Field>
  );
}
