# Build from the repository root: docker build -f server/Dockerfile -t tonekiln .

# The full image has the compiler that better-sqlite3 needs where it has no prebuilt binary.
FROM node:20-bookworm AS builder
WORKDIR /app
COPY . .
RUN npm ci && npm run build
RUN rm -rf node_modules && npm ci --omit=dev --workspace rig --workspace engine --workspace server

FROM node:20-bookworm-slim
WORKDIR /app
COPY --from=builder /app/package.json /app/tsconfig.base.json ./
COPY --from=builder /app/node_modules node_modules
COPY --from=builder /app/rig/package.json rig/
COPY --from=builder /app/rig/src rig/src
COPY --from=builder /app/engine/package.json engine/
COPY --from=builder /app/engine/protocol engine/protocol
COPY --from=builder /app/engine/src engine/src
COPY --from=builder /app/server server
COPY --from=builder /app/mobile/dist mobile/dist

RUN install --directory --owner node --group node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787 DATA_DIR=/data
VOLUME /data
EXPOSE 8787

HEALTHCHECK --interval=30s --timeout=5s --start-period=15s \
  CMD node -e "fetch('http://127.0.0.1:$PORT/health').then(({ ok }) => process.exit(ok ? 0 : 1))"

CMD ["node", "--max-semi-space-size=2", "--import", "tsx", "server/src/index.ts"]
