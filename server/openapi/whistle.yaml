paths:
  /whistle/cases:
    post:
      operationId: createCase
      summary: Files a report, and returns its code and PIN once.
      description: >-
        With `reportingKey` the report is anonymous, and the app sends no token. Without it the report is
        named, and needs a token. Errors are 422 `invalid_reporting_key`, `no_recipient`, `too_many_files`,
        `invalid_image` and `image_too_large`, and 413 `file_too_large`.
      security: [{}, { bearerAuth: [] }]
      x-roles: [employee, manager, hr_admin]
      x-module: whistle
      x-no-access-log: true
      x-timeout-seconds: 300
      x-max-body-bytes: 5300000
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [category, description, recipientIds]
              properties:
                reportingKey: { type: string, format: uuid }
                category: { $ref: '#/components/schemas/CaseCategory' }
                description: { $ref: '#/components/schemas/CaseText' }
                recipientIds:
                  { type: string, description: Comma-separated ids of readers from Home. }
                photos: { type: array, maxItems: 5, items: { type: string, format: binary } }
      responses:
        '201':
          description: The credentials for following up.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseReceipt' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listCases
      summary: Lists the cases with one status of which the caller is a recipient.
      x-roles: [hr_admin]
      x-module: whistle
      parameters:
        - {
            name: status,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/CaseStatus' },
          }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Open cases oldest first, closed cases latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseList' } } }
        default: { $ref: '#/components/responses/Error' }
  /whistle/lookup:
    post:
      operationId: lookUpCase
      summary: Returns a case to its reporter, also while the module is off.
      description: >-
        An unknown code and a wrong PIN both give 404 `wrong_code_or_pin`. After five of those the code
        gives 429 for 15 minutes.
      security: []
      x-no-access-log: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CaseLookup' } } }
      responses:
        '200': { $ref: '#/components/responses/CaseFollowUp' }
        default: { $ref: '#/components/responses/Error' }
  /whistle/reply:
    post:
      operationId: replyToCase
      summary: Adds the reporter's reply.
      description: Has the errors of `lookUpCase`, and 409 `case_closed` and `thread_full`.
      security: []
      x-no-access-log: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CaseReply' } } }
      responses:
        '200': { $ref: '#/components/responses/CaseFollowUp' }
        default: { $ref: '#/components/responses/Error' }
  /whistle/cases/{id}:
    get:
      operationId: getCase
      summary: Returns a case to one of its recipients. Any other admin gets 404.
      x-roles: [hr_admin]
      x-module: whistle
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200': { $ref: '#/components/responses/CaseDetail' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCase
      summary: Deletes a closed case with its messages and photos.
      description: 409 `case_open` unless it is closed.
      x-roles: [hr_admin]
      x-module: whistle
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /whistle/cases/{id}/photos/{index}:
    get:
      operationId: getCasePhoto
      summary: Returns a photo inline, so that no link to it exists and no image cache keeps it.
      x-roles: [hr_admin]
      x-module: whistle
      parameters:
        - $ref: '#/components/parameters/ID'
        - {
            name: index,
            in: path,
            required: true,
            schema: { type: integer, format: int32, minimum: 0, maximum: 4 },
          }
      responses:
        '200':
          description: The photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/CasePhoto' } } }
        default: { $ref: '#/components/responses/Error' }
  /whistle/cases/{id}/messages:
    post:
      operationId: createCaseMessage
      summary: Adds a reply, which also acknowledges the case, or an internal note.
      x-roles: [hr_admin]
      x-module: whistle
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewCaseMessage' } } }
      responses:
        '200': { $ref: '#/components/responses/CaseDetail' }
        default: { $ref: '#/components/responses/Error' }
  /whistle/cases/{id}/status:
    put:
      operationId: setCaseStatus
      summary: Starts the investigation of a case, closes it or reopens it.
      x-roles: [hr_admin]
      x-module: whistle
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CaseStatusChange' } } }
      responses:
        '200': { $ref: '#/components/responses/CaseDetail' }
        default: { $ref: '#/components/responses/Error' }
  /whistle/cases/{id}/recipients:
    post:
      operationId: addCaseRecipient
      summary: Lets another HR admin read the case.
      description: 422 `no_recipient` unless the employee is an active HR admin.
      x-roles: [hr_admin]
      x-module: whistle
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewCaseRecipient' } } }
      responses:
        '200': { $ref: '#/components/responses/CaseDetail' }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    CaseFollowUp:
      description: The case as its reporter sees it.
      content: { application/json: { schema: { $ref: '#/components/schemas/ReporterCase' } } }
    CaseDetail:
      description: The case as its recipients see it.
      content: { application/json: { schema: { $ref: '#/components/schemas/RecipientCase' } } }
  schemas:
    CaseCategory:
      { type: string, enum: [safety, fraud, harassment, discrimination, data, environment, other] }
    CaseStatus: { type: string, enum: [received, investigating, closed] }
    CaseText: { type: string, minLength: 1, maxLength: 20000 }
    CaseCredential:
      { type: string, minLength: 1, maxLength: 40, description: Case and separators are ignored. }
    CaseReceipt:
      type: object
      required: [caseCode, pin, acknowledgeDueDate]
      properties:
        caseCode: { type: string, description: 8 characters of Crockford base32. }
        pin: { type: string, description: 16 digits. }
        acknowledgeDueDate: { type: string, format: date }
    CaseLookup:
      type: object
      additionalProperties: false
      required: [caseCode, pin]
      properties:
        caseCode: { $ref: '#/components/schemas/CaseCredential' }
        pin: { $ref: '#/components/schemas/CaseCredential' }
    CaseReply:
      type: object
      additionalProperties: false
      required: [caseCode, pin, body]
      properties:
        caseCode: { $ref: '#/components/schemas/CaseCredential' }
        pin: { $ref: '#/components/schemas/CaseCredential' }
        body: { $ref: '#/components/schemas/CaseText' }
    NewCaseMessage:
      type: object
      additionalProperties: false
      required: [body, isInternal]
      properties:
        body: { $ref: '#/components/schemas/CaseText' }
        isInternal: { type: boolean }
    CaseStatusChange:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [investigating, closed] }
    NewCaseRecipient:
      type: object
      additionalProperties: false
      required: [employeeId]
      properties:
        employeeId: { type: string, format: uuid }
    CaseProgress:
      type: object
      required: [category, status, createdAt, feedbackDueDate]
      properties:
        category: { $ref: '#/components/schemas/CaseCategory' }
        status: { $ref: '#/components/schemas/CaseStatus' }
        createdAt: { type: string, format: date }
        acknowledgeDueDate:
          {
            type: string,
            format: date,
            description: Absent once HR has replied or changed the status.,
          }
        feedbackDueDate: { type: string, format: date }
    ReporterCase:
      type: object
      required:
        [today, category, status, createdAt, feedbackDueDate, isAnonymous, description, messages]
      properties:
        today: { type: string, format: date }
        category: { $ref: '#/components/schemas/CaseCategory' }
        status: { $ref: '#/components/schemas/CaseStatus' }
        createdAt: { type: string, format: date }
        acknowledgeDueDate: { type: string, format: date }
        feedbackDueDate: { type: string, format: date }
        isAnonymous: { type: boolean }
        description: { type: string }
        messages: { type: array, items: { $ref: '#/components/schemas/CaseMessage' } }
    CaseMessage:
      type: object
      required: [id, fromHr, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        fromHr: { type: boolean }
        body: { type: string }
        createdAt: { type: string, format: date }
    CaseListItem:
      type: object
      required: [id, progress, excerpt, hasUnansweredReply]
      properties:
        id: { type: string, format: uuid }
        progress: { $ref: '#/components/schemas/CaseProgress' }
        excerpt: { type: string }
        hasUnansweredReply: { type: boolean }
    CaseList:
      type: object
      required: [today, counts, items]
      properties:
        today: { type: string, format: date }
        counts: { $ref: '#/components/schemas/CaseCounts' }
        items: { type: array, items: { $ref: '#/components/schemas/CaseListItem' } }
        nextCursor: { type: string }
    CaseCounts:
      type: object
      required: [received, investigating, closed]
      properties:
        received: { type: integer, format: int64 }
        investigating: { type: integer, format: int64 }
        closed: { type: integer, format: int64 }
    RecipientCase:
      type: object
      required: [id, today, progress, description, photoCount, recipients, entries]
      properties:
        id: { type: string, format: uuid }
        today: { type: string, format: date }
        progress: { $ref: '#/components/schemas/CaseProgress' }
        reporterId: { type: string, format: uuid, description: Absent for an anonymous report. }
        reporterName: { type: string }
        description: { type: string }
        photoCount: { type: integer, format: int64 }
        recipients: { type: array, items: { $ref: '#/components/schemas/EmployeeRef' } }
        entries: { type: array, items: { $ref: '#/components/schemas/CaseEntry' } }
    CaseEntry:
      type: object
      required: [id, kind, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [reporter, hr, note, status_changed, recipient_added] }
        createdAt: { type: string, format: date }
        authorName:
          { type: string, description: Absent for the reporter and the server's operator. }
        body: { type: string }
        newStatus: { $ref: '#/components/schemas/CaseStatus' }
        recipientName: { type: string }
    CasePhoto:
      type: object
      required: [dataUri]
      properties:
        dataUri: { type: string }
    HomeWhistleSummary:
      type: object
      description: The same for every employee of a company.
      required: [reportingKey, readers]
      properties:
        reportingKey: { type: string, format: uuid }
        readers: { type: array, items: { $ref: '#/components/schemas/EmployeeRef' } }
    HomeCasesSummary:
      type: object
      required: [newCount]
      properties:
        newCount: { type: integer, description: The caller's cases that nobody has acknowledged. }
