# Tallyfold on one machine: PostgreSQL, the server and a TLS proxy. See docs/deployment.md.
name: tallyfold

x-server: &server
  build: ..
  env_file: .env
  environment:
    DATABASE_URL: postgres://tallyfold:${POSTGRES_PASSWORD:?}@database/tallyfold
    PUBLIC_URL: https://${DOMAIN:?}
    STORAGE_URL: ${STORAGE_URL:-file:///var/lib/tallyfold}
    TRUSTED_PROXIES: 172.30.0.2
  volumes:
    - files:/var/lib/tallyfold
    - ./keys:/run/keys:ro
  depends_on:
    database:
      condition: service_healthy
  cap_drop: [ALL]
  init: true
  restart: unless-stopped
  # Running jobs get 15 s to finish, and then running requests get 15 s.
  stop_grace_period: 35s

services:
  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN:?} --to server:8080
    ports:
      - 80:80
      - 443:443
    volumes:
      - certificates:/data
    networks:
      default:
        ipv4_address: 172.30.0.2
    restart: unless-stopped

  server:
    <<: *server
    healthcheck:
      test: [CMD, curl, --fail, --silent, http://127.0.0.1:8080/health]
      interval: 10s

  # Workers in addition to the one inside `server`.
  worker:
    <<: *server
    command: serve --role worker
    deploy:
      replicas: ${WORKER_COUNT:-0}

  database:
    image: postgres:15
    environment:
      POSTGRES_USER: tallyfold
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, tallyfold]
      interval: 5s
    restart: unless-stopped

networks:
  default:
    ipam:
      config:
        - subnet: 172.30.0.0/24
          # Keeps the proxy's fixed address out of the dynamically assigned range.
          ip_range: 172.30.0.128/25

volumes:
  certificates:
  database:
  files:
