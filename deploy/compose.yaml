# An example for one host, which has not been run; see docs/operations.md.
# Copy .env.example to .env, fill it in, then run `docker compose up --build --detach`.
name: staffnook

x-staffnook: &staffnook
  build: ../server
  env_file: .env
  environment:
    DATABASE_URL: postgres://staffnook:${POSTGRES_PASSWORD:?}@postgres/staffnook?sslmode=disable
    REDIS_URL: redis://redis:6379
    PUBLIC_URL: https://${PUBLIC_HOST:?}
    TRUSTED_PROXIES: 172.28.0.0/24
    METRICS_ADDRESS: :9090

x-instance: &instance
  <<: *staffnook
  restart: unless-stopped
  # DRAIN_DELAY, plus the 20 seconds that open requests get.
  stop_grace_period: 30s
  depends_on:
    migrate: { condition: service_completed_successfully }

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      PUBLIC_HOST: ${PUBLIC_HOST:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  server-1: *instance
  server-2: *instance

  migrate:
    <<: *staffnook
    command: migrate
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: staffnook
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username staffnook
      interval: 2s
      retries: 30

  redis:
    image: redis:7
    restart: unless-stopped
    command: ['redis-server', '--save', '']

networks:
  default:
    ipam:
      config: [{ subnet: 172.28.0.0/24 }]

volumes:
  certificates:
  database:
