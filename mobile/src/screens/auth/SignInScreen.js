import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ChoicePills,
  Footer,
  Greeting,
  Notice,
  Row,
  Screen,
  ScrollContent,
  SubmitButton,
  Text,
  TextField,
} from '../../components';
import { useRequestSignInCode } from '../../hooks/queries/useSessionActions';
import { useApiForm } from '../../hooks/useApiForm';
import { getAdapters } from '../../lib/adapters';
import { LANGUAGE_OPTIONS } from '../../locales';
import { savePreferences } from '../../store/preferences';
import { useSessionStore } from '../../store/session';
import { emailAddress } from '../../utils/schemas';
import { OtherAuthorsNotices } from '../uploads/UploadNotices';
import { Wordmark } from './Wordmark';

const schema = z.object({ email: emailAddress });

export function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { SignInAccessory } = getAdapters();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const requestCode = useRequestSignInCode();
  const form = useApiForm({
    schema,
    defaultValues: { email: '' },
    onSubmit: ({ email }) => requestCode.mutateAsync(email).then(() => email),
    onSuccess: (email) => navigation.navigate('SignInCode', { email }),
  });

  return (
    <Screen>
      <ScrollContent>
        <Wordmark />
        <Greeting start={t('signIn.titleStart')} emphasis={t('signIn.titleEmphasis')} />
        <Text color="$textSecondary">{t('signIn.intro')}</Text>
        {hasExpired && <Notice message={t('errors.unauthenticated')} />}
        <OtherAuthorsNotices />
        <TextField
          form={form}
          name="email"
          label={t('signIn.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <Row role="radiogroup" aria-label={t('account.language')}>
          <ChoicePills
            options={LANGUAGE_OPTIONS}
            value={i18n.language}
            onChange={(language) => savePreferences({ language })}
          />
        </Row>
        {SignInAccessory && <SignInAccessory />}
      </ScrollContent>
      <Footer>
        <SubmitButton form={form} label={t('signIn.sendCode')} />
      </Footer>
    </Screen>
  );
}
