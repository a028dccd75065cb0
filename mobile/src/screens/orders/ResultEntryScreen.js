import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Field,
  FormScreen,
  Notice,
  PatientHeader,
  Pill,
  QueryScreen,
  requestConfirmation,
  Row,
  showToast,
  Text,
  TextField,
  View,
} from '../../components';
import { AttachButtons, ImageGrid } from '../../components/attachments';
import { useOrderRecord, useRecordResult } from '../../hooks/queries/useOrders';
import { useApiForm } from '../../hooks/useApiForm';
import { createId } from '../../lib/adapters';
import { i18n } from '../../lib/i18n';
import { interpretLabValue } from '../../lib/labValue';
import { formatIdentity, formatLocation, getLocalDate, joinDetails } from '../../utils/format';
import { describeValue, isFlaggedValue } from '../../utils/results';
import { getAge } from '../../utils/time';
import { UrgentChip } from './chips';
import { listResultImages } from './ResultContent';
import { buildInitialRows, buildResultRow, buildResultSchema, MAX_IMAGE_COUNT, MAX_ROW_COUNT } from './resultSchema';
import { ValueFieldRow } from './ValueFieldRow';

const ADULT_AGE_YEARS = 16;

export function ResultEntryScreen({ route }) {
  const { t } = useTranslation();
  const query = useOrderRecord(route.params.orderId);
  return (
    <QueryScreen isModal query={query} title={t('results.enter')}>
      {(record) => <ResultForm initialRecord={record} />}
    </QueryScreen>
  );
}

/** Names the patient once more, the flagged values, and the rows that have no value. */
function confirmRelease({ order, patient }, rows) {
  const blankNames = rows.filter((row) => row.name.trim() && !row.value.trim()).map((row) => row.name);
  const flaggedValues = rows
    .filter((row) => row.value.trim())
    .map((row) => ({ ...row, flag: interpretLabValue(row.value, row.range).flag }))
    .filter(isFlaggedValue);
  return requestConfirmation({
    title: i18n.t('results.confirmTitle', { name: patient.name }),
    message: [
      joinDetails(order.test, formatIdentity(patient)),
      flaggedValues.map((value) => `${value.name}: ${describeValue(value)}`).join('\n'),
      blankNames.length > 0 && i18n.t('results.confirmBlank', { names: blankNames.join(', ') }),
      i18n.t('results.confirmMessage'),
    ]
      .filter(Boolean)
      .join('\n\n'),
    confirmLabel: i18n.t('results.confirmRelease'),
  });
}

/** The app pages nobody, so a critical value ends in an instruction to phone. */
async function announceRelease(record, order) {
  if (!order.result.values.some((value) => value.critical)) return showToast(i18n.t('results.releasedToast'));
  await requestConfirmation({
    title: i18n.t('results.callTitle', { doctor: order.orderedByName }),
    message: i18n.t('results.callMessage', { name: record.patient.name, location: formatLocation(record) }),
    confirmLabel: i18n.t('results.callConfirm'),
    cancelLabel: null,
  });
}

function ResultForm({ initialRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A refetch must not change the version that this form corrects.
  const [record] = useState(initialRecord);
  const [requestId] = useState(createId);
  const { order, patient } = record;
  const recordResult = useRecordResult(order.id);
  const form = useApiForm({
    schema: buildResultSchema(Boolean(order.result)),
    defaultValues: {
      values: buildInitialRows(record),
      report: order.result?.report ?? '',
      images: order.result ? listResultImages(order, order.result) : [],
      correctionReason: '',
    },
    onSubmit: (values) => recordResult.mutateAsync({ ...values, id: requestId, baseVersion: order.result?.version }),
    async onSuccess(resultedOrder) {
      await announceRelease(record, resultedOrder);
      navigation.goBack();
    },
  });
  const { fields, append } = useFieldArray({ control: form.control, name: 'values' });
  const isChild = getAge(patient.birthDate, getLocalDate()).years < ADULT_AGE_YEARS;

  async function confirmAndSubmit() {
    const isValid = await form.trigger();
    // Submitting invalid input only focuses the first error.
    if (!isValid || (await confirmRelease(record, form.getValues('values')))) await form.submit();
  }

  return (
    <FormScreen
      form={{ ...form, submit: confirmAndSubmit }}
      header={<PatientHeader isModal patient={patient} detail={formatLocation(record)} />}
      submitLabel={t(order.result ? 'results.releaseCorrection' : 'results.release')}
      submitVariant="accent"
    >
      <View>
        <Row justifyContent="space-between">
          <Text variant="heading" role="heading" flexShrink={1}>
            {order.test}
          </Text>
          <UrgentChip order={order} />
        </Row>
        <Text variant="secondary">{joinDetails(order.orderedByName, order.note)}</Text>
      </View>
      {isChild && fields.some((row) => row.range) && <Notice tone="caution" message={t('results.adultRanges')} />}
      {order.result && (
        <TextField
          form={form}
          name="correctionReason"
          label={t('results.correctionReason')}
          hint={t('results.correctionHint')}
        />
      )}
      {fields.length > 0 && (
        <View borderTopWidth={1} borderColor="$border">
          {fields.map((field, index) => (
            <ValueFieldRow
              key={field.id}
              form={form}
              index={index}
              isLast={index === fields.length - 1}
              previousOrder={record.previousOrder}
            />
          ))}
        </View>
      )}
      {fields.length < MAX_ROW_COUNT && (
        <Pill
          alignSelf="flex-start"
          icon={PlusIcon}
          label={t('results.addValue')}
          onPress={() => append(buildResultRow(), { focusName: `values.${fields.length}.name` })}
        />
      )}
      <TextField
        form={form}
        name="report"
        label={t('results.report')}
        placeholder={t(`results.reportPlaceholder.${order.kind}`)}
        multiline
      />
      <ImagesField form={form} patient={patient} />
    </FormScreen>
  );
}

function ImagesField({ form, patient }) {
  const { t } = useTranslation();
  const { value: images, onChange } = useController({
    control: form.control,
    name: 'images',
    rules: { deps: 'report' },
  }).field;
  return (
    <Field
      label={t('results.images')}
      note={images.length > 0 && t('results.imageLimit', { number: images.length, total: MAX_IMAGE_COUNT })}
    >
      {images.length > 0 && (
        <ImageGrid
          images={images}
          title={patient.name}
          subtitle={formatIdentity(patient)}
          onRemove={(index) => onChange(images.filter((_, other) => other !== index))}
        />
      )}
      <AttachButtons
        selectionLimit={MAX_IMAGE_COUNT - images.length}
        onPick={(files) =>
          onChange([...form.getValues('images'), ...files.map((file) => ({ id: createId(), uri: file.uri, file }))])
        }
      />
    </Field>
  );
}
