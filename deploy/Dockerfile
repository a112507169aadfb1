# From the checkout's root: docker build -f deploy/Dockerfile .
FROM node:22-bookworm-slim AS node

FROM rust:1.95-bookworm AS build
COPY --from=node /usr/local/bin /usr/local/bin
COPY --from=node /usr/local/lib/node_modules /usr/local/lib/node_modules
WORKDIR /source
COPY . .
RUN npm run package

FROM debian:bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ca-certificates curl \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /source/dist/seohak /opt/seohak
USER nobody
ENV BIND_ADDRESS=0.0.0.0
EXPOSE 8080
HEALTHCHECK --interval=10s CMD curl --fail --silent http://127.0.0.1:${PORT:-8080}/health
ENTRYPOINT ["/opt/seohak/seohak"]
