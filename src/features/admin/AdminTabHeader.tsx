import { useTranslation } from 'react-i18next';

import { IconButton, Row, ScreenHeader } from '../../components';
import { useAppNavigation } from '../../lib/navigation';

/** A tab's header, with the ways to the search and to the audit log. */
export function AdminTabHeader({ title }: { title: string }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  return (
    <ScreenHeader
      title={title}
      end={
        <Row>
          <IconButton
            icon="magnify"
            accessibilityLabel={t('search.title')}
            onPress={() => navigation.navigate('AdminSearch')}
          />
          <IconButton
            icon="history"
            accessibilityLabel={t('audit.title')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </Row>
      }
    />
  );
}
