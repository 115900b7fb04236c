#!/bin/sh
# Generates the OpenAPI file and the app's client into build/, and fails if the committed ones differ.
set -eu

output_directory="$PWD/build/api"
mkdir -p "$output_directory"

poetry -C server run python manage.py spectacular --validate --fail-on-warn \
  --file "$output_directory/openapi.yaml"
API_CLIENT_DIRECTORY="$output_directory/generated" openapi-ts --silent

if ! diff -u server/openapi.yaml "$output_directory/openapi.yaml" ||
  ! diff -ru src/api/generated "$output_directory/generated"; then
  echo 'server/openapi.yaml or src/api/generated is stale. Run: npm run generate:api' >&2
  exit 1
fi
