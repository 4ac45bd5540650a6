paths:
  /documents:
    get:
      operationId: listDocuments
      summary: Lists all documents by title, with the caller's acknowledgements.
      x-roles: [employee, manager, hr_admin]
      x-module: documents
      responses:
        '200':
          description: At most 200 documents.
          content: { application/json: { schema: { $ref: '#/components/schemas/DocumentList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createDocument
      summary: Publishes a PDF from the upload page to the whole company.
      description: >-
        Errors are 422 `document_title_taken`, `too_many_documents` and `file_unavailable`.
      x-roles: [hr_admin]
      x-module: documents
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DocumentInput' } } }
      responses:
        '201':
          description: The document.
          content: { application/json: { schema: { $ref: '#/components/schemas/DocumentRef' } } }
        default: { $ref: '#/components/responses/Error' }
  /documents/{id}:
    put:
      operationId: updateDocument
      summary: Renames a document, changes whether it needs acknowledging or replaces its PDF.
      description: >-
        Errors are 422 `document_title_taken` and `file_unavailable`.
      x-roles: [hr_admin]
      x-module: documents
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DocumentInput' } } }
      responses:
        '204':
          description: The document is changed.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDocument
      summary: Deletes a document with its acknowledgements.
      x-roles: [hr_admin]
      x-module: documents
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The document is deleted.
        default: { $ref: '#/components/responses/Error' }
  /documents/{id}/pdf-link:
    get:
      operationId: getDocumentPdfLink
      summary: Returns links to a document's PDF.
      x-roles: [employee, manager, hr_admin]
      x-module: documents
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The links.
          content: { application/json: { schema: { $ref: '#/components/schemas/PdfLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /documents/{id}/acknowledge:
    post:
      operationId: acknowledgeDocument
      summary: Records the caller's acknowledgement. A repeat keeps the first time.
      description: >-
        The error is 409 `document_changed`, if the PDF was replaced or needs no acknowledgement.
      x-roles: [employee, manager, hr_admin]
      x-module: documents
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/DocumentAcknowledgement' } } }
      responses:
        '204':
          description: The document is acknowledged.
        default: { $ref: '#/components/responses/Error' }
  /documents/{id}/readers:
    get:
      operationId: listDocumentReaders
      summary: Lists by name the active employees who have, or have not, acknowledged a document.
      x-roles: [hr_admin]
      x-module: documents
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: hasAcknowledged, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/DocumentReaderList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PdfFile:
      type: object
      description: A PDF from the upload page.
      additionalProperties: false
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 255 }
    Document:
      type: object
      required: [id, title, file, requiresAcknowledgement, publishedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        file: { $ref: '#/components/schemas/PdfFile' }
        requiresAcknowledgement: { type: boolean }
        publishedAt:
          { type: string, format: date-time, description: When the PDF was added or last replaced. }
        acknowledgedAt: { type: string, format: date-time, description: Absent once HR asks again. }
    DocumentList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Document' } }
    DocumentRef:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    DocumentInput:
      type: object
      additionalProperties: false
      required: [title, file, requiresAcknowledgement]
      properties:
        title: { type: string, minLength: 1, maxLength: 200 }
        file: { $ref: '#/components/schemas/PdfFile' }
        requiresAcknowledgement: { type: boolean }
        shouldAskAgain:
          {
            type: boolean,
            x-go-type-skip-optional-pointer: true,
            description: With a new file it voids earlier acknowledgements.,
          }
    DocumentAcknowledgement:
      type: object
      additionalProperties: false
      required: [fileId]
      properties:
        fileId: { type: string, format: uuid, description: The PDF that the caller was shown. }
    DocumentReader:
      type: object
      required: [id, fullName]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        jobTitle: { type: string }
        acknowledgedAt: { type: string, format: date-time }
    DocumentReaderCounts:
      type: object
      description: Only on the first page.
      required: [employeeCount, acknowledgedCount]
      properties:
        employeeCount: { type: integer }
        acknowledgedCount: { type: integer }
    DocumentReaderList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DocumentReader' } }
        nextCursor: { type: string }
        counts: { $ref: '#/components/schemas/DocumentReaderCounts' }
    HomeDocumentsSummary:
      type: object
      required: [pendingCount]
      properties:
        pendingCount: { type: integer, description: Documents that the caller has to acknowledge. }
