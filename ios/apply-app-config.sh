#!/bin/bash
# An Xcode build phase: applies app.config.json and the build configuration to the built Info.plist.
set -eo pipefail

# Sets NODE_BINARY.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
cd "$SRCROOT/.."

# Google sign-in returns to the app through the reversed client id.
google_url_scheme=$("$NODE_BINARY" --print \
  "require('./app.config.json').googleIosClientId.split('.').reverse().join('.')")
if [ -n "$google_url_scheme" ]; then
  plutil -replace CFBundleURLTypes -json "[{\"CFBundleURLSchemes\":[\"$google_url_scheme\"]}]" "$info_plist"
fi

if [ "$CONFIGURATION" = Release ]; then
  "$NODE_BINARY" scripts/checkReleaseConfig.js
  # Only debug builds may reach Metro and the development server without TLS.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$info_plist"
fi
