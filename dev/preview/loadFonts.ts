import { loadAsync } from 'expo-font';

const textFonts = require.context('../../assets/fonts', false, /\.ttf$/);

/** Registers each font under its file name, as the native projects do when they link it. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Object.fromEntries(
      textFonts.keys().map(path => [path.replace(/^\.\/|\.ttf$/g, ''), textFonts(path)]),
    ),
    MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  });
}
