import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { Illustration, type IllustrationProps } from '../brand/Illustration';
import { Button, type ButtonProps } from '../controls/Button';
import { Column } from '../layout/Stack';

type EmptyStateProps = Pick<IllustrationProps, 'icon' | 'palette'> & {
  title: string;
  message?: string;
  action?: ButtonProps;
  /** 'hero' heads a screen that has content below it, and does not fill the free space. */
  variant?: 'centered' | 'hero';
};

export function EmptyState({
  icon,
  palette,
  title,
  message,
  action,
  variant = 'centered',
}: EmptyStateProps) {
  const isHero = variant === 'hero';
  return (
    <Column gap="sm" align="center" justify="center" style={styles[variant]}>
      <Illustration icon={icon} palette={palette} size={isHero ? 128 : 152} />
      <Text
        role="heading"
        variant={isHero ? 'headline' : 'title'}
        align="center"
        style={isHero ? styles.heroTitle : styles.spaced}
      >
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={[styles.spaced, styles.action]} />}
    </Column>
  );
}

type ErrorStateProps = { onRetry: () => void; message?: string; isRetrying?: boolean };

export function ErrorState({ onRetry, message, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      palette="blue"
      title={t('loadError.title')}
      message={message ?? t('loadError.message')}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, padding: spacing.xl },
  hero: { paddingVertical: spacing.md },
  heroTitle: { marginTop: spacing.sm },
  spaced: { marginTop: spacing.lg },
  message: { maxWidth: 320 },
  action: { minWidth: 152 },
});
