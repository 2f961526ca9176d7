#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL on
# loopback. Needs Debian's postgresql package, or PG_BIN set to the folder that
# holds initdb and pg_ctl.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

bin=${PG_BIN:-$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)}
if [ ! -x "$bin/initdb" ]; then
  echo "PostgreSQL was not found. Install it, or set PG_BIN." >&2
  exit 1
fi

# Not under TMPDIR, which the postgres user may be unable to enter.
folder=$(mktemp -d /tmp/pileup-postgres.XXXXXX)

# PostgreSQL refuses to run as root.
if [ "$(id -u)" -eq 0 ]; then
  chown postgres "$folder"
  as_owner() { (cd "$folder" && runuser -u postgres -- "$@"); }
else
  as_owner() { "$@"; }
fi

clean_up() {
  if [ -f "$folder/data/postmaster.pid" ]; then
    as_owner "$bin/pg_ctl" stop --silent -D "$folder/data" --mode immediate
  fi
  rm -rf "$folder"
}
trap clean_up EXIT

port=$(node -e "
  const server = net.createServer().listen(0, '127.0.0.1', () => {
    console.log(String(server.address().port));
    server.close();
  });
")
password=$(node -p "crypto.randomUUID()")
as_owner tee "$folder/password" <<<"$password" >/dev/null

as_owner "$bin/initdb" -D "$folder/data" --no-sync --encoding UTF8 --locale C \
  --username tester --auth scram-sha-256 --pwfile "$folder/password" >/dev/null
as_owner "$bin/pg_ctl" start --silent -D "$folder/data" --log "$folder/log" \
  --options "-h 127.0.0.1 -p $port -k $folder -c fsync=off" ||
  { cat "$folder/log" >&2 && exit 1; }

TEST_DATABASE_URL="postgres://tester:$password@127.0.0.1:$port/postgres" "$@"
