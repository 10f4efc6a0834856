# Settings come from .env, and the files that it names from ./data.
services:
  server:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgresql://badator@/badator?host=/var/run/postgresql
      HOST: 0.0.0.0
      PORT: 8443
    ports:
      - '443:8443'
    volumes:
      - ./data:/app/data:ro
      - socket:/var/run/postgresql
    depends_on:
      - database

  database:
    image: postgres:17
    restart: unless-stopped
    # With no network, only the server can reach it, so it needs no password or TLS.
    network_mode: none
    environment:
      POSTGRES_USER: badator
      POSTGRES_HOST_AUTH_METHOD: trust
    volumes:
      - feedback:/var/lib/postgresql/data
      - socket:/var/run/postgresql

volumes:
  feedback:
  socket:
