import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, IconText, Row, TextButton } from '../../components';
import { spacing } from '../../theme';

type FulfillmentFooterProps = {
  estimate: string | undefined;
  action: ComponentProps<typeof TextButton>;
};

/** The last row of the delivery and pickup cards. */
export function FulfillmentFooter({ estimate, action }: FulfillmentFooterProps) {
  return (
    <>
      <Divider />
      <Row justify="space-between" isWrapping style={styles.row}>
        <View style={styles.estimate}>
          {estimate ? <IconText icon="clock-outline">{estimate}</IconText> : null}
        </View>
        <TextButton {...action} style={styles.action} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.md },
  estimate: { flexShrink: 1 },
  // The touch target overlaps the card's padding.
  action: { marginVertical: -spacing.md },
});
