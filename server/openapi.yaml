# Code generated from openapi/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Staffnook API
  version: 0.1.0
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      schema:
        type: string
        maxLength: 500
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: Stable identifier that the app translates.
        message:
          type: string
        fields:
          type: object
          description: Error code by request field.
          additionalProperties:
            type: string
        params:
          type: object
          description: Values for the translated message
          additionalProperties:
            type: string
        retryAfterSeconds:
          type: integer
    Role:
      type: string
      enum:
        - employee
        - manager
        - hr_admin
    Locale:
      type: string
      enum:
        - en
        - de
    Module:
      type: string
      enum:
        - leave
        - expenses
        - payslips
        - onboarding
        - surveys
        - whistle
        - sickness
        - directory
        - announcements
        - documents
    EmployeeRef:
      type: object
      required:
        - id
        - fullName
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      x-no-access-log: true
      responses:
        "204":
          description: The process is running.
        default:
          $ref: "#/components/responses/Error"
  /readyz:
    get:
      operationId: getReadiness
      summary: Checks each dependency. A 503 names the failed ones in `fields`.
      security: []
      x-no-access-log: true
      responses:
        "204":
          description: Every dependency responds.
        default:
          $ref: "#/components/responses/Error"
