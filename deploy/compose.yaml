# Postgres, the server, and Caddy, which gets a TLS certificate for DOMAIN by itself.
# Copy settings.example to .env, fill it in, then: docker compose up --detach --build
name: seohak

services:
  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: seohak
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes: [database:/var/lib/postgresql/data]
    networks: [database]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username seohak
      interval: 2s
      retries: 30

  server:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    stop_grace_period: 20s
    env_file: .env
    environment:
      # That network never leaves this machine.
      DATABASE_URL: postgres://seohak:${POSTGRES_PASSWORD}@postgres/seohak?sslmode=disable
      TRUSTED_PROXIES: 172.30.80.0/24
    ulimits: { nofile: 200000 }
    networks: [database, web]
    depends_on:
      postgres: { condition: service_healthy }

  caddy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?Set DOMAIN in .env} --to server:8080
    ports: ['80:80', '443:443']
    volumes: [certificates:/data]
    networks: [web]

networks:
  database: { internal: true }
  web:
    ipam: { config: [{ subnet: 172.30.80.0/24 }] }

volumes:
  database:
  certificates:
