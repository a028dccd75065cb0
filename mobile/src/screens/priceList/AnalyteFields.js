import PlusIcon from 'lucide-react-native/icons/plus';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, Pill, Row, Section, Text, TextField, View } from '../../components';
import { MAX_ROW_COUNT } from '../orders/resultSchema';
import { labKeyboardProps } from '../orders/ValueFieldRow';
import { buildAnalyteValues } from './entrySchema';

/** The rows that a test prefills in Result entry. */
export function AnalyteFields({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'analytes' });
  return (
    <Section title={t('priceList.analytes')} gap={10}>
      <Text variant="secondary">{t('priceList.analytesHint')}</Text>
      {fields.map((field, index) => {
        const path = `analytes.${index}`;
        return (
          <Card
            key={field.id}
            gap={10}
            padding={12}
            role="group"
            aria-label={t('priceList.analyteNumber', { number: index + 1 })}
          >
            <Row justifyContent="space-between" marginVertical={-10} marginRight={-10}>
              <Text variant="secondary">{t('priceList.analyteNumber', { number: index + 1 })}</Text>
              <IconButton
                icon={TrashIcon}
                color="$textSecondary"
                label={t('priceList.removeAnalyte', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </Row>
            <Row alignItems="flex-start">
              <TextField
                form={form}
                name={`${path}.name`}
                label={t('results.analyteName')}
                next={`${path}.unit`}
                flex={3}
                autoCorrect={false}
              />
              <TextField
                form={form}
                name={`${path}.unit`}
                label={t('results.unit')}
                next={`${path}.range`}
                flex={2}
                autoCapitalize="none"
                autoCorrect={false}
              />
            </Row>
            <Row alignItems="flex-start">
              <TextField
                form={form}
                name={`${path}.range`}
                label={t('results.range')}
                next={`${path}.maleRange`}
                flex={1}
                {...labKeyboardProps}
              />
              <TextField
                form={form}
                name={`${path}.maleRange`}
                label={t('priceList.maleRange')}
                placeholder={t('priceList.sameRange')}
                flex={1}
                {...labKeyboardProps}
              />
            </Row>
          </Card>
        );
      })}
      {fields.length < MAX_ROW_COUNT && (
        <View alignItems="flex-start">
          <Pill icon={PlusIcon} label={t('priceList.addAnalyte')} onPress={() => append(buildAnalyteValues())} />
        </View>
      )}
    </Section>
  );
}
