#!/bin/bash
# Xcode's "Bundle React Native code and images" phase.
set -e

if [ "$CONFIGURATION" = Release ] && ! grep -Eq "^API_URL=[\"']?https://" "$SRCROOT/../.env.production"; then
  echo "error: API_URL in .env.production must use HTTPS" >&2
  exit 1
fi

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  # Runs React Native's script, then uploads the source map.
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh"
else
  /bin/bash "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
fi
