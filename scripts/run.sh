#!/bin/sh
# Installs the packages if they are out of date, then runs a TypeScript file.
# This is the one step that cannot be TypeScript, as its loader is among those packages.
set -e
stamp=node_modules/.installed
lock=$(cksum <package-lock.json)
installed() { [ "$(cat $stamp 2>/dev/null)" = "$lock" ] || [ "$(cat $stamp 2>/dev/null)" = "$lock$ONLY" ]; }

if ! installed; then
  # Commands that start together take turns. The link names its owner, in case that one dies.
  until ln -s $$ .installing 2>/dev/null; do
    kill -0 "$(readlink .installing)" 2>/dev/null || rm -f .installing
    sleep 1
  done
  trap 'rm -f .installing' EXIT
  if ! installed; then
    echo "Installing packages…" >&2
    if [ -d node_modules ]; then install="install --no-save"; else install=ci; fi
    npm $install --include=dev --ignore-scripts ${ONLY:+--workspace=$ONLY --include-workspace-root} >&2
    echo "$lock$ONLY" >$stamp
  fi
  rm -f .installing
fi
exec node --import tsx "$@"
