#!/usr/bin/env bash
# Runs a command in a new network namespace that has no route to any other host. Needs Linux and root.
set -euo pipefail

# Janus gathers no ICE candidates on loopback, so the namespace gets a veth pair with both ends inside it.
configure_network() {
  ip link set lo up
  ip link add media0 type veth peer name media1
  ip address add 192.0.2.1/32 dev media0
  for interface in media0 media1; do
    # An IPv6 address would appear seconds later, and Chromium aborts its requests when the network changes.
    ip link set "$interface" addrgenmode none
    ip link set "$interface" up
  done
}
export -f configure_network

exec unshare --net -- bash -euc 'configure_network; exec "$@"' "$0" "$@"
