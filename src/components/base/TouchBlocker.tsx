import { StyleSheet, View } from 'react-native';

/** Covers its parent and receives the touches meant for earlier siblings. Screen readers skip it. */
export function TouchBlocker() {
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
