# Two servers on one PostgreSQL, behind a proxy that gets its own certificate:
#   RELIEF_DOMAIN=relief.example.org POSTGRES_PASSWORD=... docker compose -f deploy/compose.yaml up -d
# The password goes into a URL, so use letters and digits only.
name: reliefmap

services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: relief
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?choose a database password}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=relief]
      interval: 5s

  server:
    build: ..
    restart: unless-stopped
    deploy:
      replicas: 2
    environment:
      RELIEF_DATABASE_URL: postgres://relief:${POSTGRES_PASSWORD}@database/relief
      RELIEF_PUBLIC_URL: https://${RELIEF_DOMAIN:?give the public host name}
      # Only the proxy can reach the servers, and it does so from a private address.
      RELIEF_TRUST_PROXY: uniquelocal
    volumes:
      - files:/data
    stop_grace_period: 20s
    depends_on:
      database:
        condition: service_healthy

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${RELIEF_DOMAIN} --to server:8080
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - certificates:/data

volumes:
  certificates:
  database:
  files:
