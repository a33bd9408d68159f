#!/bin/sh
# An Xcode build phase. Info.plist allows only HTTPS; a Debug build also needs
# plain HTTP on the local network, for Metro and the dev server.
set -e
[ "$CONFIGURATION" = Debug ] || exit 0

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
plutil -replace NSLocalNetworkUsageDescription -string "Connects to the dev server." "$plist"
