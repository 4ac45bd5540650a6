paths:
  /upload-sessions:
    post:
      operationId: createUploadSession
      summary: Opens the upload page for one purpose.
      description: The link expires 30 minutes after it was created, mailed or last received a file.
      x-roles: [hr_admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewUploadSession' } } }
      responses:
        '201':
          description: The link to the page.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/UploadSessionLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /upload-sessions/{id}:
    get:
      operationId: getUploadSession
      summary: Tells the admin who opened the page whether its files have arrived.
      x-roles: [hr_admin]
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200':
          description: The session.
          content: { application/json: { schema: { $ref: '#/components/schemas/UploadSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /upload-sessions/{id}/mail:
    post:
      operationId: mailUploadLink
      summary: Mails the caller a link to the page, which replaces any mailed earlier.
      description: 409 `upload_closed` if the session is complete or expired.
      x-roles: [hr_admin]
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    NewUploadSession:
      type: object
      additionalProperties: false
      required: [purpose]
      properties:
        purpose: { type: string, maxLength: 50, example: staff_import }
        subjectId: { type: string, format: uuid, description: The record that the files are for. }
    UploadSessionLink:
      type: object
      required: [id, pagePath]
      properties:
        id: { type: string, format: uuid }
        pagePath: { type: string, description: Relative to the API. The fragment is the secret. }
    UploadSession:
      type: object
      required: [id, status, fileCount, files]
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [open, complete, expired] }
        fileCount: { type: integer }
        files:
          type: array
          description: The first 20 files by name, once the session is complete.
          items: { $ref: '#/components/schemas/UploadedFile' }
    UploadedFile:
      type: object
      required: [id, name, sizeBytes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        sizeBytes: { type: integer, format: int64 }
