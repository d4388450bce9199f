# One machine, with HTTPS. Settings go in deploy/.env; docs/operations.md explains them.
name: genba

services:
  genba:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
      args:
        - EXPO_PUBLIC_MAPBOX_TOKEN
        - EXPO_PUBLIC_SENTRY_DSN
    env_file: .env
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    volumes:
      - data:/data
      - backups:/backups
    logging:
      driver: local

  https:
    image: caddy:2
    restart: unless-stopped
    depends_on: [genba]
    environment:
      GENBA_DOMAIN: ${GENBA_DOMAIN:?Set GENBA_DOMAIN in deploy/.env}
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    logging:
      driver: local

volumes:
  data:
  backups:
  certificates:
