# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:24-bookworm AS build
ARG EXPO_PUBLIC_MAPBOX_TOKEN
ARG EXPO_PUBLIC_SENTRY_DSN
WORKDIR /source
COPY . .
RUN npm ci && npm run pack
WORKDIR /opt/genba
RUN echo '{"allowScripts": {"better-sqlite3": true}}' > package.json \
  && npm install /source/dist/genba-*.tgz

FROM node:24-bookworm-slim
ARG EXPO_PUBLIC_MAPBOX_TOKEN
ARG EXPO_PUBLIC_SENTRY_DSN
COPY --from=build /opt/genba /opt/genba
# The nightly backups go beside the data folder, and so into /backups.
RUN install -d -o node -g node -m 700 /data /backups && ln -s /backups /data-backups
# The server needs the web app's keys too, to allow those hosts in its content security policy.
ENV PATH=/opt/genba/node_modules/.bin:$PATH \
  NODE_ENV=production \
  GENBA_DATA_DIR=/data \
  HOST=0.0.0.0 \
  PORT=8787 \
  EXPO_PUBLIC_MAPBOX_TOKEN=$EXPO_PUBLIC_MAPBOX_TOKEN \
  EXPO_PUBLIC_SENTRY_DSN=$EXPO_PUBLIC_SENTRY_DSN
USER node
WORKDIR /data
VOLUME /data /backups
EXPOSE 8787
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((answer) => process.exit(answer.ok ? 0 : 1))"]
CMD ["genba", "serve"]
