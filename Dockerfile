FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
# Packing builds. The image then holds what `npm install` of that file gives anyone.
RUN npm ci --ignore-scripts && npm pack
RUN npm install --global --allow-scripts=better-sqlite3 --prefix /opt/meetup-eta ./group-meetup-eta-*.tgz

FROM node:24-bookworm-slim
# Valhalla brings its other libraries with it.
RUN apt-get update && apt-get install -y --no-install-recommends libbsd0 && rm -rf /var/lib/apt/lists/*
COPY --from=build /opt/meetup-eta /opt/meetup-eta
ENV PATH=/opt/meetup-eta/bin:$PATH NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data /backups
USER node
VOLUME /data
EXPOSE 8787
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8787/ready').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["meetup-eta", "serve"]
