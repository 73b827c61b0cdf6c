#!/bin/bash
# Imports each kind that has a source, such as LETTERS_SOURCE=https://… or file:///…, with the options in LETTERS_OPTIONS.
# One failure fails the run, but does not keep the other kinds from being imported.
set -u

# Not in /tmp: a server on the embedded database opens the file itself, and has a /tmp of its own.
folder=$(mktemp -d "$DATA_DIR/import.XXXXXX") || exit
trap 'rm -r "$folder"' EXIT

status=0
for kind in letters registry products; do
  prefix=$(tr a-z A-Z <<<"$kind")
  source=${prefix}_SOURCE options=${prefix}_OPTIONS
  [ -n "${!source:-}" ] || continue
  file=$folder/$kind-$(date +%F)
  curl --silent --show-error --fail --location --retry 3 --max-time 900 --output "$file" "${!source}" &&
    sklyanka import "$kind" "$file" ${!options:-} || status=$?
done
exit "$status"
