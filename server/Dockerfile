# This image has not been built; see docs/operations.md.
FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /staffnook ./cmd/staffnook

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /staffnook /staffnook
# The PDF engine keeps its compilation cache under the home directory.
ENV HOME=/home/nonroot
EXPOSE 8080
ENTRYPOINT ["/staffnook"]
CMD ["serve"]
