import { type ComponentRef, useRef, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';

import { type ApiError, hasErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { zCodeIncorrectDetails } from '../../api/generated/zod.gen';
import {
  Banner,
  Button,
  Column,
  Divider,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
  Text,
} from '../../components';
import { i18n } from '../../i18n';
import type { ScreenProps } from '../../lib/navigation';
import { formatPhone } from '../../lib/phone';
import { useFormat } from '../../lib/useFormat';
import { spacing } from '../../theme';
import { CodeField } from './CodeField';
import { useCodeRequestStore } from './codeRequest';
import { NameField, useNameForm } from './nameForm';
import { CODE_LENGTH } from './parseCode';
import { ResendCode } from './ResendCode';
import { useVerifyCode } from './useVerifyCode';

/** Returns undefined for an error that is not about the typed code. */
function getCodeErrorMessage(error: ApiError | null): string | undefined {
  if (!hasErrorCode(error, 'code_incorrect', 'code_expired', 'code_attempts_exhausted')) {
    return undefined;
  }
  const details = error?.parseDetails(zCodeIncorrectDetails);
  return details
    ? i18n.t('signIn:code.incorrect', { count: details.remainingAttempts })
    : getErrorMessage(error);
}

function CodeHeading({ phone }: { phone: string }) {
  const { t } = useTranslation('signIn');
  const format = useFormat();
  // Read once, because a successful sign-in clears the request while this screen slides away.
  const [{ lifetimeSeconds }] = useState(useCodeRequestStore.getState);
  return (
    <Column gap="xs">
      <Text role="heading" variant="headline">
        {t('code.title')}
      </Text>
      <Text color="textSecondary">
        <Trans
          t={t}
          i18nKey="code.sentTo"
          values={{ duration: format.minutes(Math.round(lifetimeSeconds / 60)) }}
          components={{ phone: <Text variant="label">{formatPhone(phone)}</Text> }}
        />
      </Text>
    </Column>
  );
}

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation(['signIn', 'common']);
  const { phone, destination } = route.params;
  const [code, setCode] = useState('');
  const [isNewUser, setIsNewUser] = useState(false);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const nameForm = useNameForm('');
  const verification = useVerifyCode(phone, destination);
  const { error, isPending } = verification;
  const codeError = getCodeErrorMessage(error);
  const hasOtherError = error !== null && !codeError && error.code !== 'name_required';
  const canSubmit = code.length === CODE_LENGTH && codeError === undefined;

  function revealNameField() {
    if (isNewUser) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  function verifyCode(completeCode: string) {
    verification.mutate(
      { code: completeCode },
      { onError: refusal => setIsNewUser(refusal.code === 'name_required') },
    );
  }

  function changeCode(newCode: string) {
    if (isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === CODE_LENGTH && !isNewUser) {
      verifyCode(newCode);
    }
  }

  function submitForm() {
    if (!canSubmit || isPending) {
      return;
    }
    if (isNewUser) {
      void nameForm.handleSubmit(({ name }) => verification.mutate({ code, name }))();
    } else {
      verifyCode(code);
    }
  }

  return (
    <Screen background="surface">
      <ScreenHeader onBack={navigation.goBack} />
      <ScreenContent
        ref={scrollViewRef}
        onLayout={revealNameField}
        onContentSizeChange={revealNameField}
        contentContainerStyle={styles.content}
      >
        <CodeHeading phone={phone} />
        <Column gap="md">
          <CodeField code={code} error={codeError} onChange={changeCode} />
          <ResendCode phone={phone} onResent={() => changeCode('')} />
        </Column>
        {isNewUser && (
          <>
            <Divider />
            <Column>
              <Text role="heading" variant="subtitle">
                {t('name.title')}
              </Text>
              <Text variant="bodySmall" color="textSecondary">
                {t('name.message')}
              </Text>
            </Column>
            <NameField autoFocus control={nameForm.control} onSubmit={submitForm} />
          </>
        )}
      </ScreenContent>
      <ScreenFooter isFlat>
        {hasOtherError && <Banner tone="error" message={getErrorMessage(error)} />}
        <Button
          label={t('common:actions.continue')}
          isDisabled={!canSubmit}
          isLoading={isPending}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.sm } });
