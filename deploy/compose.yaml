# Sotto on one Linux host. These containers have not been built or run; see docs/deployment.md.
# They share the host's network: Janus and coturn need thousands of UDP ports, and Sotto connects
# without TLS only over loopback.
name: sotto

x-defaults: &defaults
  restart: unless-stopped
  # Docker's default log driver never rotates, and Sotto and nginx log every request.
  logging:
    driver: local
  # An engine's default can be 1,024 open files, and every media port is one.
  ulimits:
    nofile: 65536

services:
  sotto:
    <<: *defaults
    build: ..
    network_mode: host
    init: true
    read_only: true
    cap_drop: [ALL]
    stop_grace_period: 30s
    depends_on:
      postgres:
        condition: service_healthy
    env_file: .env
    environment:
      DATABASE_URL: postgres://sotto:${POSTGRES_PASSWORD:?}@127.0.0.1:5432/sotto
      PUBLIC_URL: https://${SOTTO_HOST:?}
      TLS_PROXY_ADDRESSES: 127.0.0.1
      JANUS_URL: ws://127.0.0.1:8188
      TURN_URLS: turn:${SOTTO_HOST:?}:3478,turn:${SOTTO_HOST:?}:3478?transport=tcp
      METRICS_PORT: 9464
    tmpfs: [/tmp]
    volumes:
      - storage:/var/lib/sotto

  nginx:
    <<: *defaults
    image: nginx:stable
    network_mode: host
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - /etc/sotto/tls:/etc/sotto/tls:ro

  postgres:
    <<: *defaults
    image: postgres:15
    # Keeps rejected rows and statement parameters, and so message text, out of the log.
    command: [postgres, -c, log_error_verbosity=terse, -c, log_parameter_max_length=0]
    shm_size: 256m
    ports: ['127.0.0.1:5432:5432']
    environment:
      POSTGRES_USER: sotto
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=sotto]
      interval: 5s
      start_period: 1m
    volumes:
      - database:/var/lib/postgresql/data

  janus:
    <<: *defaults
    build:
      context: janus
      dockerfile: ../janus.Dockerfile
    network_mode: host
    command:
      - --apisecret=${JANUS_API_SECRET:?}
      - --ice-enforce-list=${MEDIA_INTERFACE:?}
    volumes:
      - ./janus:/etc/janus:ro

  coturn:
    <<: *defaults
    image: coturn/coturn:4.6
    network_mode: host
    command:
      - -c
      - /etc/coturn/turnserver.conf
      - --static-auth-secret=${TURN_SECRET:?}
      - --relay-ip=${MEDIA_ADDRESS:?}
      - --allowed-peer-ip=${MEDIA_ADDRESS:?}
    volumes:
      - ./coturn:/etc/coturn:ro

volumes:
  database:
  storage:
