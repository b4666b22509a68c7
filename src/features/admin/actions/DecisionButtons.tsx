import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, joinLabels, Row } from '../../../components';

export type DecisionHandlers = { onReject: () => void; onApprove: () => void };

type DecisionButtonsProps = DecisionHandlers & {
  applicantName: string;
  size?: 'compact' | 'regular';
};

export function DecisionButtons({
  applicantName,
  size,
  onReject,
  onApprove,
}: DecisionButtonsProps) {
  const { t } = useTranslation('admin');
  return (
    <Row>
      <Button
        label={t('verifications.reject')}
        accessibilityLabel={joinLabels(t('verifications.reject'), applicantName)}
        variant="neutral"
        size={size}
        onPress={onReject}
      />
      <Button
        label={t('verifications.approve')}
        accessibilityLabel={joinLabels(t('verifications.approve'), applicantName)}
        size={size}
        onPress={onApprove}
        style={styles.approve}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  approve: { flex: 1 },
});
