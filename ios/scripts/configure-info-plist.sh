#!/bin/bash
# Xcode build phase: completes the Info.plist of the built app.
set -euo pipefail

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# package.json is the only source of the version. android/app/build.gradle derives the same build number.
version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")
IFS=. read -r major minor patch <<< "$version"
plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$((major * 1000000 + minor * 1000 + patch))" "$info_plist"

# Only a debug build may reach Metro and the development server without TLS.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$info_plist"
fi
