#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL on loopback.
set -euo pipefail

initdb=$(command -v initdb || ls /usr/lib/postgresql/*/bin/initdb 2>/dev/null | sort -V | tail -1) || {
  echo 'PostgreSQL is not installed: there is no initdb.' >&2
  exit 1
}
bin=$(dirname "$initdb")
cluster=$(mktemp -d)
port=$(node -e "const probe = net.createServer().listen(0, '127.0.0.1', () => {
  process.stdout.write(String(probe.address().port))
  probe.close()
})")

# PostgreSQL refuses to run as root.
as_owner() (
  cd "$cluster"
  if [ "$(id -u)" = 0 ]; then runuser -u postgres -- "$@"; else "$@"; fi
)
[ "$(id -u)" != 0 ] || chown postgres "$cluster"

clean_up() {
  as_owner "$bin/pg_ctl" stop --silent --pgdata data --mode immediate || true
  rm -rf "$cluster"
}
trap clean_up EXIT

password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$cluster/password"
chmod a+r "$cluster/password"
# A language's collation, as most real databases have, shows up a query that counts on byte order.
as_owner "$bin/initdb" --pgdata data --username karaoke --pwfile password --auth scram-sha-256 \
  --encoding UTF8 --locale C --locale-provider icu --icu-locale en --no-sync >/dev/null
as_owner "$bin/pg_ctl" start --silent --wait --pgdata data --log log --options \
  "-p $port -h 127.0.0.1 -k '' -c fsync=off -c max_connections=300"

TEST_DATABASE_URL="postgres://karaoke:$password@127.0.0.1:$port/postgres" "$@"
