FROM node:24-slim AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build
# Again, keeping only what the server needs.
RUN npm ci --omit=dev --workspace backend --workspace contract

FROM node:24-slim
WORKDIR /app
ENV NODE_ENV=production
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/contract contract
COPY --from=build /app/backend backend
COPY --from=build /app/mobile/dist mobile/dist
USER node
EXPOSE 8443
# What `npm start` runs, without npm between the server and SIGTERM.
CMD ["node", "backend/dist/main.js"]
