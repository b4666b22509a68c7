import { StyleSheet, View } from 'react-native';

import { App } from '../../src/App';
import { useDirection, useLanguage } from '../../src/i18n';
import type { Services } from '../../src/services/Services';

export function PreviewApp({ services }: { services: Services }) {
  // react-native-web mirrors `start` and `end` by these props, which React Native's types lack.
  const localeProps = { dir: useDirection(), lang: useLanguage() };
  return (
    <View {...localeProps} role="main" style={styles.app}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
