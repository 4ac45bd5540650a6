# The messages of the GET /events websocket, which OpenAPI cannot describe as an operation.
components:
  schemas:
    EventSubscription:
      type: object
      description: The first and only message from the app.
      required: [accessToken]
      properties:
        accessToken: { type: string }
    Event:
      type: object
      required: [topic]
      properties:
        topic:
          type: string
          description: What to refetch. `ready` confirms the token, and `all` means that events may have been lost.
        spreadMs:
          type: integer
          description: If present, wait a random time of up to this many milliseconds before refetching.
