# Valhalla's native addon needs glibc, which rules out Alpine.
FROM node:24-bookworm-slim

ENV NODE_ENV=production DATA_DIRECTORY=/data
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
RUN npm ci --omit=dev && npm cache clean --force

COPY migrations migrations
COPY src src

RUN mkdir /data && chown node:node /data
USER node
VOLUME /data
EXPOSE 3000

HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]

# Node runs without npm, so that it receives SIGTERM. The heap options make V8 collect garbage earlier.
CMD ["node", "--max-semi-space-size=16", "--max-old-space-size=1024", "--heap-growing-percent=25", "src/main.ts"]
