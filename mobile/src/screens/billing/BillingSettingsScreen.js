import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ErrorNotice,
  FormScreen,
  Header,
  Notice,
  QueryScreen,
  requestConfirmation,
  Section,
  showError,
  showToast,
  Text,
  TextButton,
  TextField,
  View,
} from '../../components';
import { AttachButtons, AttachmentImage } from '../../components/attachments';
import {
  QRIS_IMAGE_PATH,
  useBillingSettings,
  useRemoveQrisImage,
  useSaveBankAccount,
  useUploadQrisImage,
} from '../../hooks/queries/useBilling';
import { useApiForm } from '../../hooks/useApiForm';

// The server requires all three fields or none, and names the missing one.
const schema = z.object({ bankName: z.string(), accountNo: z.string(), accountHolder: z.string() });

export function BillingSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useBillingSettings()} title={t('billing.settings.title')}>
      {(settings) => <SettingsForm settings={settings} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}

function SettingsForm({ settings, onSaved }) {
  const { t } = useTranslation();
  const saveBankAccount = useSaveBankAccount();
  const form = useApiForm({
    schema,
    defaultValues: settings.bankAccount,
    onSubmit: saveBankAccount.mutateAsync,
    onSuccess() {
      showToast(t('billing.settings.saved'));
      onSaved();
    },
  });
  return (
    <FormScreen
      form={form}
      header={<Header title={t('billing.settings.title')} subtitle={t('billing.settings.subtitle')} />}
      submitLabel={t('common.save')}
    >
      <Section title={t('billing.settings.bankTransfer')} gap={12}>
        <TextField
          form={form}
          name="bankName"
          label={t('billing.settings.bankName')}
          maxLength={60}
          autoCapitalize="words"
          autoCorrect={false}
          next="accountNo"
        />
        <TextField
          form={form}
          name="accountNo"
          label={t('billing.settings.accountNo')}
          maxLength={40}
          inputMode="numeric"
          next="accountHolder"
        />
        <TextField
          form={form}
          name="accountHolder"
          label={t('billing.settings.accountHolder')}
          maxLength={120}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Section>
      <QrisSection attachmentId={settings.qrisAttachmentId} />
    </FormScreen>
  );
}

function QrisSection({ attachmentId }) {
  const { t } = useTranslation();
  const uploadImage = useUploadQrisImage();
  const removeImage = useRemoveQrisImage();

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('billing.settings.removeQris'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeImage.mutate(undefined, { onError: showError });
  }

  return (
    <Section
      title="QRIS"
      gap={12}
      trailing={attachmentId && <TextButton label={t('common.remove')} onPress={confirmRemoval} />}
    >
      {attachmentId && (
        <View
          height={220}
          overflow="hidden"
          borderWidth={1}
          borderColor="$border"
          borderRadius="$card"
          backgroundColor="$surface"
        >
          <AttachmentImage
            key={attachmentId}
            path={QRIS_IMAGE_PATH}
            label={t('billing.settings.qrisImage')}
            contentFit="contain"
          />
        </View>
      )}
      <Text variant="secondary">{t('billing.settings.qrisHint')}</Text>
      {uploadImage.isPending && <Notice message={t('billing.settings.uploading')} />}
      <ErrorNotice error={uploadImage.error} />
      <AttachButtons
        selectionLimit={uploadImage.isPending ? 0 : 1}
        onPick={([file]) => uploadImage.mutate(file, { onSuccess: () => showToast(t('billing.settings.saved')) })}
      />
    </Section>
  );
}
