paths:
  /uploads:
    post:
      operationId: uploadImage
      summary: Stores an image, which a later request attaches to a record by its id.
      description: >-
        The image is a JPEG or PNG of at most 1600 px and under 1,000,000 bytes. It is stored upright and
        without metadata, and deleted unless it is attached within 7 days.
        Errors are 413 `file_too_large`, and 422 `file_required`, `too_many_files`, `invalid_image` and `image_too_large`.
      x-roles: [employee, manager, hr_admin]
      x-timeout-seconds: 120
      x-max-body-bytes: 1100000
      parameters:
        - {
            name: purpose,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/UploadPurpose' },
          }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored image.
          content: { application/json: { schema: { $ref: '#/components/schemas/Upload' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    UploadPurpose: { type: string, enum: [receipt, onboarding, avatar, logo] }
    Upload:
      type: object
      required: [id, width, height, sizeBytes]
      properties:
        id: { type: string, format: uuid }
        width: { type: integer }
        height: { type: integer }
        sizeBytes: { type: integer }
    FileLink:
      type: object
      description: A link that needs no token and is valid for 5 minutes.
      required: [url, expiresAt]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }
