# Janus from source, because Debian's package lacks security fixes. This image has not been built.
FROM debian:bookworm-slim
ARG JANUS_VERSION=1.4.7

RUN apt-get update && apt-get install --yes --no-install-recommends \
    automake build-essential ca-certificates git libconfig-dev libglib2.0-dev libjansson-dev libnice-dev \
    libogg-dev libopus-dev libsofia-sip-ua-dev libspeexdsp-dev libsrtp2-dev libssl-dev libtool \
    libwebsockets-dev pkg-config zlib1g-dev \
  && rm -r /var/lib/apt/lists/*

WORKDIR /usr/src/janus
RUN git clone --depth=1 --branch="v${JANUS_VERSION}" https://github.com/meetecho/janus-gateway.git . \
  && sh autogen.sh \
  && ./configure --prefix=/opt/janus --enable-websockets --enable-plugin-audiobridge --enable-plugin-sip \
  && make --jobs="$(nproc)" \
  && make install

USER nobody
ENTRYPOINT ["/opt/janus/bin/janus", "--configs-folder=/etc/janus", "--config=/etc/janus/janus.jcfg"]
