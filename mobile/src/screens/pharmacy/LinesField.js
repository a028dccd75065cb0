import PlusIcon from 'lucide-react-native/icons/plus';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button, Card, FieldMessage, IconButton, Row, Section, Text, Touchable, View } from '../../components';
import { QuantityFigure } from '../../components/prescriptions';
import { buildFieldError } from '../../utils/schemas';

export const requiredLines = z.array(z.any()).min(1, buildFieldError('noLines'));

/**
 * The lines of a receipt, transfer or outside prescription, as the array field `name` of `form`. Each line has `name`,
 * `unit` and `qty`.
 *
 * `Picker` gets `{ onSelect(line), onClose, children }` and chooses a new line's item. `LineSheet` gets
 * `{ line, onSave(values), onSaved, onClose }` and edits the other values.
 */
export function LinesField({ form, name, trailing, describeLine, getLineError, Picker, pickerProps, LineSheet }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isAdding, setIsAdding] = useState(false);
  const [editedLine, setEditedLine] = useState(null);
  const lines = field.value;

  function openPicker() {
    Keyboard.dismiss();
    setIsAdding(true);
  }
  function saveLine(values) {
    const savedLine = { ...editedLine, ...values };
    field.onChange(isAdding ? [...lines, savedLine] : lines.map((line) => (line === editedLine ? savedLine : line)));
  }
  function closeAll() {
    setEditedLine(null);
    setIsAdding(false);
  }
  const lineSheet = editedLine && (
    <LineSheet line={editedLine} onSave={saveLine} onSaved={closeAll} onClose={() => setEditedLine(null)} />
  );

  return (
    <Section title={t('stock.items')} trailing={trailing}>
      {lines.map((line, index) => (
        <Card key={index}>
          <Row gap={2} alignItems="flex-start">
            <Touchable flex={1} flexDirection="row" gap={12} onPress={() => setEditedLine(line)}>
              <View flex={1} gap={1}>
                <Text variant="rowTitle">{line.name}</Text>
                <Text variant="secondary">{describeLine(line)}</Text>
              </View>
              <QuantityFigure qty={line.qty} unit={line.unit} />
            </Touchable>
            <IconButton
              icon={Trash2Icon}
              color="$textSecondary"
              label={t('pharmacy.removeLine', { name: line.name })}
              marginRight={-12}
              onPress={() => field.onChange(lines.filter((other) => other !== line))}
            />
          </Row>
          <FieldMessage
            error={getLineError?.(line, index) ?? Object.values(fieldState.error?.[index] ?? {})[0]?.message}
          />
        </Card>
      ))}
      <Button variant="outline" icon={PlusIcon} label={t('stock.addLine')} onPress={openPicker} />
      <FieldMessage error={fieldState.error?.message} />
      {isAdding ? (
        <Picker {...pickerProps} onSelect={setEditedLine} onClose={closeAll}>
          {lineSheet}
        </Picker>
      ) : (
        lineSheet
      )}
    </Section>
  );
}
