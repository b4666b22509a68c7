import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { getErrorMessage } from '../../api/errorMessages';
import {
  Banner,
  BrandGradient,
  Button,
  Column,
  FormTextField,
  IconButton,
  LightStatusBar,
  Logo,
  Row,
  Screen,
  ScreenFooter,
  Text,
  TextButton,
} from '../../components';
import type { ScreenProps } from '../../lib/navigation';
import { COUNTRY_CALLING_CODE, normalizePhone } from '../../lib/phone';
import { colors, radius, spacing } from '../../theme';
import { useRequestCode } from './codeRequest';

const MAX_TYPED_PHONE_LENGTH = 30;

function SignInHeader({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['signIn', 'common']);
  const top = useSafeAreaInsets().top + spacing.sm;
  return (
    <BrandGradient style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <Logo />
      <Text variant="headline" color="textInverse">
        {t('brandName')}
      </Text>
      <Row style={[styles.closeButton, { top }]}>
        <IconButton
          icon="close"
          tone="surface"
          accessibilityLabel={t('common:actions.close')}
          onPress={onClose}
        />
      </Row>
    </BrandGradient>
  );
}

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('signIn');
  const requestCode = useRequestCode();
  const phoneSchema = z
    .string()
    .transform(text => normalizePhone(text))
    .pipe(z.string(t('phone.invalid')));
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: '' },
    resolver: zodResolver(z.object({ phone: phoneSchema })),
  });

  const submitPhone = handleSubmit(({ phone }) =>
    requestCode.mutate(phone, {
      onSuccess: () => navigation.navigate('SignInCode', { ...route.params, phone }),
    }),
  );

  return (
    <Screen background="surface">
      <LightStatusBar />
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <SignInHeader onClose={navigation.goBack} />
        <Column gap="lg" style={styles.panel}>
          <Column gap="xs">
            <Text role="heading" variant="headline">
              {t('phone.title')}
            </Text>
            <Text color="textSecondary">{t('phone.message')}</Text>
          </Column>
          <Column gap="xs">
            <FormTextField
              control={control}
              name="phone"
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
  header: { alignItems: 'center', paddingBottom: radius.sheet + spacing.lg },
  closeButton: { position: 'absolute', start: spacing.lg },
  panel: {
    marginTop: -radius.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
