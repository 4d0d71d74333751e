# The server with the web app. This image has not been built; see docs/deployment.md.
FROM node:24-bookworm-slim AS base
WORKDIR /opt/sotto/server

FROM base AS web
WORKDIR /opt/sotto
COPY package.json package-lock.json ./
RUN npm ci
COPY . .
# Files keep the modes of the checkout, which a strict umask makes unreadable for the user node.
RUN npm run build:web && chmod -R a+rX dist

FROM base AS server
COPY server/package.json server/package-lock.json ./
RUN npm ci
COPY server/tsconfig.json server/tsconfig.build.json ./
COPY server/src src
RUN npm run build && npm prune --omit=dev
COPY server/migrations migrations
COPY server/map-tiles map-tiles
RUN chmod -R a+rX package.json migrations map-tiles

FROM base
ENV NODE_ENV=production PORT=3000 STORAGE_DIRECTORY=/var/lib/sotto WEB_DIRECTORY=/opt/sotto/dist
RUN install --directory --owner=node --group=node --mode=0700 /var/lib/sotto
COPY --from=server /opt/sotto/server/node_modules node_modules
COPY --from=server /opt/sotto/server/dist dist
COPY --from=server /opt/sotto/server/package.json ./
COPY --from=server /opt/sotto/server/migrations migrations
COPY --from=server /opt/sotto/server/map-tiles map-tiles
COPY --from=web /opt/sotto/dist /opt/sotto/dist
USER node
VOLUME /var/lib/sotto
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=5s --start-period=2m CMD ["node", "dist/health/check-health.command.js"]
# The flags of "npm start". Without npm in between, the server receives SIGTERM itself.
CMD ["node", "--enable-source-maps", "--max-semi-space-size=64", "dist/main.js"]
