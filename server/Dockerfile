FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /sefer ./cmd/sefer

# The base image has the CA certificates and /tmp, where uploads are buffered.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /sefer /sefer
ENV LISTEN_HOST=0.0.0.0
EXPOSE 8080
ENTRYPOINT ["/sefer"]
CMD ["serve"]
