#!/bin/bash
# Xcode build phase: validates .env, then edits the built Info.plist of a release.
set -eo pipefail

[[ "$CONFIGURATION" == Release ]] || exit 0

cd "$SRCROOT/.."
"$NODE_BINARY" scripts/native/checkReleaseSettings.js ios

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
license="$("$NODE_BINARY" --print \
  "require('./scripts/native/releaseSettings').readEnvFile().TRACKER_LICENSE_IOS")"
plutil -replace TSLocationManagerLicense -string "$license" "$info_plist"
# Plain HTTP on the local network is for development only.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$info_plist"
