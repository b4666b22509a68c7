#!/bin/bash
# Xcode build phase: embeds the JavaScript bundle with Expo CLI. A debug build loads it from Metro.
set -eo pipefail

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi
export PROJECT_ROOT="$SRCROOT/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND="export:embed"
CLI_PATH="$("$NODE_BINARY" --print \
  "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
