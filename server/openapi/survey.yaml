paths:
  /surveys:
    get:
      operationId: listSurveys
      summary: Lists open surveys and those that the caller completed, latest closing time first.
      x-roles: [employee, manager, hr_admin]
      x-module: surveys
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page. A survey that the caller can answer has its questions, for offline use.
          content: { application/json: { schema: { $ref: '#/components/schemas/SurveyList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSurvey
      summary: Stores a draft, or publishes a survey.
      description: >-
        Refuses with 422 `closes_before_opening`, `closing_date_passed`, `questions_required` or
        `validation_failed`.
      x-roles: [hr_admin]
      x-module: surveys
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SurveyInput' } } }
      responses:
        '201':
          description: The new survey.
          content: { application/json: { schema: { $ref: '#/components/schemas/Survey' } } }
        default: { $ref: '#/components/responses/Error' }
  /managed-surveys:
    get:
      operationId: listManagedSurveys
      summary: Lists the company's open, scheduled, draft and closed surveys, in that order.
      x-roles: [hr_admin]
      x-module: surveys
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page, with response counts and without questions.
          content: { application/json: { schema: { $ref: '#/components/schemas/SurveyList' } } }
        default: { $ref: '#/components/responses/Error' }
  /surveys/{id}:
    get:
      operationId: getSurvey
      summary: Returns a survey. Until it opens, it exists for HR admins only.
      x-roles: [employee, manager, hr_admin]
      x-module: surveys
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The survey with its questions.
          content: { application/json: { schema: { $ref: '#/components/schemas/Survey' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateSurvey
      summary: Replaces a draft or scheduled survey.
      description: Refuses as `createSurvey` does, and with 409 `survey_frozen` once it has opened.
      x-roles: [hr_admin]
      x-module: surveys
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SurveyInput' } } }
      responses:
        '200':
          description: The changed survey.
          content: { application/json: { schema: { $ref: '#/components/schemas/Survey' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSurvey
      summary: Deletes a draft or scheduled survey.
      description: Refuses with 409 `survey_frozen` once it has opened.
      x-roles: [hr_admin]
      x-module: surveys
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The survey is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /surveys/{id}/close:
    post:
      operationId: closeSurvey
      summary: Closes an open survey for good.
      description: Refuses any other survey with 409 `survey_not_open`.
      x-roles: [hr_admin]
      x-module: surveys
      x-timeout-seconds: 60
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The survey is closed. }
        default: { $ref: '#/components/responses/Error' }
  /surveys/{id}/responses:
    post:
      operationId: submitSurveyResponse
      summary: Stores the caller's one response.
      description: >-
        Takes no `clientId`, which would link an anonymous response to a device. A replay gets 409
        `already_submitted`. Also refuses with 409 `survey_not_open`, and with 422 `answer_required`
        or `invalid_answer`.
      x-roles: [employee, manager, hr_admin]
      x-module: surveys
      x-no-access-log: true
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SurveySubmission' } } }
      responses:
        '204': { description: The response is stored. }
        default: { $ref: '#/components/responses/Error' }
  /surveys/{id}/results:
    get:
      operationId: getSurveyResults
      summary: Returns participation and, unless they are hidden, the totals of each question.
      x-roles: [hr_admin]
      x-module: surveys
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The results.
          content: { application/json: { schema: { $ref: '#/components/schemas/SurveyResults' } } }
        default: { $ref: '#/components/responses/Error' }
  /surveys/{id}/texts:
    get:
      operationId: listSurveyTexts
      summary: Lists the answers to one free-text question, sorted by text.
      description: Refuses with 409 `results_hidden`.
      x-roles: [hr_admin]
      x-module: surveys
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: questionId, in: query, required: true, schema: { type: string, maxLength: 40 } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of answers.
          content: { application/json: { schema: { $ref: '#/components/schemas/SurveyTextList' } } }
        default: { $ref: '#/components/responses/Error' }
  /surveys/{id}/export:
    post:
      operationId: exportSurveyResults
      summary: Exports the totals of an anonymous survey, or the responses to a named one, as CSV.
      description: Refuses with 409 `results_hidden`.
      x-roles: [hr_admin]
      x-module: surveys
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The link to the file.
          content: { application/json: { schema: { $ref: '#/components/schemas/FileLink' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SurveyStatus: { type: string, enum: [draft, scheduled, open, closed] }
    SurveyQuestionKind: { type: string, enum: [scale, single, multiple, text] }
    SurveyQuestion:
      type: object
      additionalProperties: false
      required: [id, kind, text]
      properties:
        id: { type: string, minLength: 1, maxLength: 40, description: Unique within the survey. }
        kind: { $ref: '#/components/schemas/SurveyQuestionKind' }
        text: { type: string, minLength: 1, maxLength: 300 }
        options:
          type: array
          description: At least two for `single` and `multiple`; ignored for the other kinds.
          maxItems: 20
          items: { type: string, minLength: 1, maxLength: 100 }
          x-go-type-skip-optional-pointer: true
        isOptional: { type: boolean, x-go-type-skip-optional-pointer: true }
    SurveyInput:
      type: object
      additionalProperties: false
      required: [title, anonymous, opensOn, closesOn, questions]
      properties:
        title: { type: string, minLength: 1, maxLength: 100 }
        anonymous: { type: boolean }
        opensOn:
          { type: string, format: date, description: The first day in the company's time zone. }
        closesOn:
          { type: string, format: date, description: The last day in the company's time zone. }
        questions:
          { type: array, maxItems: 100, items: { $ref: '#/components/schemas/SurveyQuestion' } }
        isDraft: { type: boolean, x-go-type-skip-optional-pointer: true }
    Survey:
      type: object
      required: [id, title, anonymous, status, opensAt, closesAt, opensOn, closesOn, questionCount]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        anonymous: { type: boolean }
        status: { $ref: '#/components/schemas/SurveyStatus' }
        opensAt: { type: string, format: date-time }
        closesAt: { type: string, format: date-time }
        opensOn: { type: string, format: date }
        closesOn: { type: string, format: date }
        questionCount: { type: integer }
        questions:
          type: array
          items: { $ref: '#/components/schemas/SurveyQuestion' }
          x-go-type-skip-optional-pointer: true
        isCompleted:
          type: boolean
          description: Whether the caller has taken part.
          x-go-type-skip-optional-pointer: true
        responseCount: { type: integer, description: Only in operations for HR admins. }
    SurveyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Survey' } }
        nextCursor: { type: string }
    SurveyAnswer:
      type: object
      additionalProperties: false
      required: [questionId]
      properties:
        questionId: { type: string, maxLength: 40 }
        values:
          type: array
          description: Option indexes from 0, or one rating from 1 to 5.
          maxItems: 20
          items: { type: integer, minimum: 0, maximum: 19 }
          x-go-type-skip-optional-pointer: true
        text: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
    SurveySubmission:
      type: object
      additionalProperties: false
      required: [answers]
      properties:
        answers:
          { type: array, maxItems: 100, items: { $ref: '#/components/schemas/SurveyAnswer' } }
    SurveyResults:
      type: object
      required: [survey, audienceCount, totals]
      properties:
        survey: { $ref: '#/components/schemas/Survey' }
        audienceCount:
          { type: integer, description: 'Active employees now, or when the survey closed.' }
        hiddenReason: { $ref: '#/components/schemas/SurveyHiddenReason' }
        totals:
          type: array
          description: One for each question, in order; empty if `hiddenReason` is set.
          items: { $ref: '#/components/schemas/SurveyQuestionTotals' }
    SurveyHiddenReason: { type: string, enum: [not_closed, too_few_responses] }
    SurveyQuestionTotals:
      type: object
      required: [answerCount, counts, texts]
      properties:
        answerCount: { type: integer }
        counts:
          type: array
          description: By option index, or by rating from 1 to 5.
          items: { type: integer }
        average: { type: number, format: double }
        texts:
          type: array
          description: The first three free-text answers.
          items: { $ref: '#/components/schemas/SurveyText' }
    SurveyText:
      type: object
      required: [text]
      properties:
        text: { type: string }
        fullName: { type: string, description: Only in a named survey. }
    SurveyTextList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SurveyText' } }
        nextCursor: { type: string }
    HomeSurveysSummary:
      type: object
      required: [openCount]
      properties:
        openCount: { type: integer, description: Open surveys that the caller has not completed. }
        nextClosesOn: { type: string, format: date }
