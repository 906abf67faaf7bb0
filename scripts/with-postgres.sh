#!/bin/sh
# Usage: scripts/with-postgres.sh COMMAND…
# Runs the command with TEST_DATABASE_URL set to a scratch PostgreSQL on loopback, then removes the cluster.
set -eu
[ $# -gt 0 ] || { echo "usage: $0 COMMAND…" >&2; exit 2; }

find_initdb() {
  ls -d /usr/lib/postgresql/*/bin/initdb 2>/dev/null | sort -V | tail -n 1 | grep . || command -v initdb
}

if ! find_initdb >/dev/null; then
  [ "$(id -u)" = 0 ] && sudo= || sudo=sudo
  $sudo apt-get update -qq
  $sudo env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql
fi
bin=$(dirname "$(find_initdb)")

cluster=$(mktemp -d /tmp/panchang-postgres.XXXXXX)
# PostgreSQL refuses to run as root.
as_owner() {
  if [ "$(id -u)" = 0 ]; then (cd / && runuser -u nobody -- "$@"); else "$@"; fi
}
clean_up() {
  as_owner "$bin/pg_ctl" stop -D "$cluster/data" -m immediate >/dev/null 2>&1 || true
  rm -rf "$cluster"
}
trap clean_up EXIT
trap 'exit 130' INT TERM

password=$(node -p "crypto.randomUUID()")
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log('' + s.address().port); s.close(); })")
echo "$password" >"$cluster/password"
[ "$(id -u)" != 0 ] || chown -R nobody "$cluster"

as_owner "$bin/initdb" -D "$cluster/data" -U panchang -A scram-sha-256 --pwfile "$cluster/password" \
  -E UTF8 --locale C --no-sync >/dev/null
as_owner "$bin/pg_ctl" start -D "$cluster/data" -w -l "$cluster/log" \
  -o "-h 127.0.0.1 -p $port -k $cluster -N 200" >/dev/null || { cat "$cluster/log" >&2; exit 1; }

TEST_DATABASE_URL="postgres://panchang:$password@127.0.0.1:$port/postgres" "$@"
