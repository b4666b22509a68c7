import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { App } from '../../src/App';
import type { Services } from '../../src/services/Services';

export function PreviewApp({ services }: { services: Services }) {
  const { i18n } = useTranslation();
  // react-native-web mirrors `start` and `end` by these props, which React Native's types lack.
  const localeProps = { dir: i18n.dir(), lang: i18n.language };
  return (
    <View {...localeProps} role="main" style={styles.app}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
