import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserRead } from '../../api/generated';
import { Avatar, Card, Column, IconButton, Row, Text } from '../../components';
import { formatPhone } from '../../lib/phone';
import { NameSheet } from './NameSheet';

export function ProfileCard({ user }: { user: UserRead }) {
  const { t } = useTranslation('account');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar name={user.name} />
          <Column isFlexible>
            <Text variant="title">{user.name}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {formatPhone(user.phone)}
            </Text>
          </Column>
          <IconButton
            icon="pencil-outline"
            accessibilityLabel={t('editName')}
            onPress={() => setIsEditing(true)}
          />
        </Row>
      </Card>
      <NameSheet name={user.name} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
