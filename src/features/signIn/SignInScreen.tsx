import { zodResolver } from '@hookform/resolvers/zod';
import { type ComponentRef, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '../../api/errorMessages';
import {
  Banner,
  Button,
  Column,
  LightStatusBar,
  Row,
  Screen,
  ScreenFooter,
  Text,
  TextButton,
  TextField,
} from '../../components';
import type { ScreenProps } from '../../lib/navigation';
import { COUNTRY_CALLING_CODE, formatNationalPhone, normalizePhone } from '../../lib/phone';
import { colors, radius, spacing } from '../../theme';
import { useRequestCode } from './codeRequest';
import { SignInHeader } from './SignInHeader';

const MAX_TYPED_PHONE_LENGTH = 30;

/** Groups the digits of a complete number. Grouping a partial one would move the caret. */
function formatTypedPhone(text: string): string {
  const phone = normalizePhone(text);
  return phone === null ? text : formatNationalPhone(phone);
}

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('signIn');
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const requestCode = useRequestCode();
  const phoneSchema = z
    .string()
    .transform(text => normalizePhone(text))
    .pipe(z.string(t('phone.invalid')));
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: '' },
    resolver: zodResolver(z.object({ phone: phoneSchema })),
  });
  const { field, fieldState } = useController({ control, name: 'phone' });

  const submitPhone = handleSubmit(({ phone }) =>
    requestCode.mutate(phone, {
      onSuccess: () => navigation.navigate('SignInCode', { ...route.params, phone }),
    }),
  );

  return (
    <Screen background="surface">
      <LightStatusBar />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        ref={scrollViewRef}
        // On a small phone, the keyboard leaves no room for both the header and the field.
        onLayout={() => scrollViewRef.current?.scrollToEnd()}
      >
        <SignInHeader onClose={navigation.goBack} />
        <Column gap="lg" style={styles.panel}>
          <Column gap="xs">
            <Text role="heading" variant="headline">
              {t('phone.title')}
            </Text>
            <Text color="textSecondary">{t('phone.message')}</Text>
          </Column>
          <Column gap="xs">
            <TextField
              ref={field.ref}
              value={field.value}
              onChangeText={text => field.onChange(formatTypedPhone(text))}
              error={fieldState.error?.message}
              label={t('phone.label')}
              isLabelHidden
              prefix={COUNTRY_CALLING_CODE}
              placeholder="6 12 34 56 78"
              keyboardType="phone-pad"
              autoComplete="tel"
              autoFocus
              maxLength={MAX_TYPED_PHONE_LENGTH}
              onSubmitEditing={() => submitPhone()}
            />
            <Row>
              <TextButton
                label={t('phone.privacy')}
                onPress={() => navigation.navigate('Privacy')}
              />
            </Row>
          </Column>
        </Column>
      </ScrollView>
      <ScreenFooter isFlat>
        {requestCode.isError && (
          <Banner tone="error" message={getErrorMessage(requestCode.error)} />
        )}
        <Button label={t('phone.submit')} isLoading={requestCode.isPending} onPress={submitPhone} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -radius.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
