# Sourced by .ci/run. Installs what a fresh Debian 12 machine lacks, and starts PostgreSQL and Redis.

TOOLS_DIRECTORY="${XDG_CACHE_HOME:-$HOME/.cache}/houma-ci"
export PATH="$TOOLS_DIRECTORY/node/bin:$TOOLS_DIRECTORY/bin:$PATH"

install_system_packages() {
  local packages=()
  command -v pg_ctlcluster >/dev/null || packages+=(postgresql)
  command -v redis-server >/dev/null || packages+=(redis-server)
  command -v chromium-headless-shell >/dev/null || packages+=(chromium-headless-shell)
  if ((${#packages[@]} > 0)); then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -qq --no-install-recommends "${packages[@]}" >/dev/null
  fi
}

wait_until() {
  for _ in {1..30}; do
    "$@" >/dev/null 2>&1 && return
    sleep 1
  done
  echo "Timed out after 30 s waiting for: $*" >&2
  return 1
}

start_services() {
  pg_isready -q || service postgresql start
  redis-cli ping >/dev/null 2>&1 || service redis-server start
  wait_until pg_isready
  wait_until redis-cli ping
  psql -d postgres -c '' 2>/dev/null || (cd / && runuser -u postgres -- createuser -s "$(id -un)")
}

install_app_packages() {
  if [[ "$(node --version 2>/dev/null)" != v24.* ]]; then
    micromamba create -y -q -p "$TOOLS_DIRECTORY/node" -c conda-forge 'nodejs=24'
    hash -r
  fi
  npm ci --no-audit --no-fund
}

install_server_packages() {
  if [[ "$(poetry --version 2>/dev/null)" != *'version 2.'* ]]; then
    python3 -m venv "$TOOLS_DIRECTORY/poetry"
    "$TOOLS_DIRECTORY/poetry/bin/pip" install -q 'poetry>=2.2,<3'
    mkdir -p "$TOOLS_DIRECTORY/bin"
    ln -sf "$TOOLS_DIRECTORY/poetry/bin/poetry" "$TOOLS_DIRECTORY/bin/poetry"
    hash -r
  fi
  poetry -C server install --no-interaction | tail -n 3
}

install_prerequisites() {
  local process_ids=()
  (install_system_packages; start_services) &
  process_ids+=($!)
  install_app_packages &
  process_ids+=($!)
  install_server_packages &
  process_ids+=($!)
  for process_id in "${process_ids[@]}"; do
    wait "$process_id"
  done
}
