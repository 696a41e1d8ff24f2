#!/bin/bash
# Xcode build phase: bundles the Firebase credentials, if there are any, and uploads the debug symbols of a release.
set -euo pipefail

credentials="$SRCROOT/Cloche/GoogleService-Info.plist"
bundled_credentials="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [[ ! -f "$credentials" ]]; then
  echo "warning: $credentials does not exist, so this build drops its crash reports"
  rm -f "$bundled_credentials"
  exit 0
fi

cp "$credentials" "$bundled_credentials"
if [[ "$CONFIGURATION" == Release ]]; then
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$credentials"
fi
