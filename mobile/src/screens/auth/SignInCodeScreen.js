import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import {
  Button,
  ErrorNotice,
  Footer,
  Greeting,
  Row,
  Screen,
  ScrollContent,
  showError,
  showToast,
  Text,
  TextButton,
  View,
} from '../../components';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/queries/useSessionActions';
import { useNow } from '../../hooks/useNow';
import { Wordmark } from './Wordmark';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 45;

export function SignInCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifySignInCode();

  function submitCode(completeCode) {
    if (verifyCode.isPending) return;
    verifyCode.mutate(
      { email, code: completeCode },
      { onError: (error) => error.code === 'invalidCode' && setCode('') },
    );
  }

  function changeCode(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  }

  return (
    <Screen>
      <ScrollContent>
        <Wordmark />
        <Greeting start={t('signIn.codeTitleStart')} emphasis={t('signIn.codeTitleEmphasis')} />
        <Text color="$textSecondary">
          {t('signIn.codeSentTo')} <Text variant="strong">{email}</Text>. {t('signIn.codeLifetime')}
        </Text>
        <CodeInput code={code} onChange={changeCode} />
        <ErrorNotice error={verifyCode.error} />
        <Row justifyContent="space-between">
          <ResendButton email={email} />
          <TextButton label={t('signIn.changeEmail')} onPress={() => navigation.goBack()} />
        </Row>
      </ScrollContent>
      <Footer hint={code.length < CODE_LENGTH && t('signIn.codeIncomplete')}>
        <Button
          label={t('signIn.submit')}
          disabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      </Footer>
    </Screen>
  );
}

/** Six boxes under one transparent input, so that pasting and the keyboard's code suggestion work. */
function CodeInput({ code, onChange }) {
  const { t } = useTranslation();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            flex={1}
            flexBasis={0}
            height={60}
            alignItems="center"
            justifyContent="center"
            borderRadius="$control"
            borderWidth={index === code.length ? 2 : 1}
            borderColor={index === code.length ? '$text' : '$borderStrong'}
            backgroundColor="$surface"
          >
            <Text variant="figure">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.code')}
        value={code}
        onChangeText={onChange}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, { color: 'transparent', opacity: 0.02 }]}
      />
    </View>
  );
}

function ResendButton({ email }) {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(Date.now);
  const requestCode = useRequestSignInCode();
  const secondsLeft = RESEND_DELAY_SECONDS - Math.max(0, Math.round((useNow(1000) - sentAt) / 1000));
  if (secondsLeft > 0) {
    return (
      <Text variant="secondary">{t('signIn.resendIn', { time: `0:${String(secondsLeft).padStart(2, '0')}` })}</Text>
    );
  }

  function handleSent() {
    setSentAt(Date.now());
    showToast(t('signIn.resent'));
  }
  return (
    <TextButton
      label={t('signIn.resend')}
      disabled={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleSent, onError: showError })}
    />
  );
}
