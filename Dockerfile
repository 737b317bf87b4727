FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
# `npm ci` also builds. The tarball is then installed alone, which leaves the build tools behind.
RUN npm ci \
  && npm pack --pack-destination /tmp \
  && mkdir /opt/reliefmap \
  && cd /opt/reliefmap \
  && npm init --yes \
  && npm install /tmp/reliefmap-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/reliefmap /opt/reliefmap
RUN install -d -o node -g node /data
USER node
ENV PATH=/opt/reliefmap/node_modules/.bin:$PATH \
  RELIEF_HOST=0.0.0.0 \
  RELIEF_DATA=/data
VOLUME /data
EXPOSE 8080
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:8080/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["reliefmap"]
CMD ["serve"]
