paths:
  /directory:
    get:
      operationId: listColleagues
      summary: Lists the company's current employees by name.
      x-roles: [employee, manager, hr_admin]
      x-module: directory
      parameters:
        - name: search
          in: query
          description: Starts of words in the name or job title.
          schema: { type: string, maxLength: 200 }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ColleagueList' } } }
        default: { $ref: '#/components/responses/Error' }
  /directory/{id}:
    get:
      operationId: getColleague
      summary: Returns a listed employee with their manager and reports.
      x-roles: [employee, manager, hr_admin]
      x-module: directory
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The colleague.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ColleagueDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/contact:
    get:
      operationId: getMyContact
      summary: Returns the caller's phone, photo and emergency contact.
      x-roles: [employee, manager, hr_admin]
      responses:
        '200':
          description: The details.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/EmployeeContact' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/phone:
    put:
      operationId: setMyPhone
      summary: Sets the caller's phone number, or removes it if omitted.
      x-roles: [employee, manager, hr_admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhoneInput' } } }
      responses:
        '204':
          description: The change is saved.
        default: { $ref: '#/components/responses/Error' }
  /me/photo:
    put:
      operationId: setMyPhoto
      summary: Sets the caller's photo to an `avatar` upload, or removes it if omitted.
      description: >-
        The error is 422 `file_unavailable`.
      x-roles: [employee, manager, hr_admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhotoInput' } } }
      responses:
        '204':
          description: The change is saved.
        default: { $ref: '#/components/responses/Error' }
  /me/emergency-contact:
    put:
      operationId: setMyEmergencyContact
      summary: Sets the caller's emergency contact.
      x-roles: [employee, manager, hr_admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmergencyContact' } } }
      responses:
        '204':
          description: The change is saved.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMyEmergencyContact
      summary: Removes the caller's emergency contact.
      x-roles: [employee, manager, hr_admin]
      responses:
        '204':
          description: The change is saved.
        default: { $ref: '#/components/responses/Error' }
  /employees/{id}/contact:
    get:
      operationId: getEmployeeContact
      summary: Returns an employee's phone, photo and emergency contact.
      x-roles: [hr_admin]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The details.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/EmployeeContact' } } }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Returns an employee's current photo. Its link is the photoUrl of another response.
      security: []
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - name: expires
          in: query
          required: true
          schema: { type: integer, format: int64, minimum: 0, maximum: 253402300799 }
        - { name: signature, in: query, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The photo.
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PhoneNumber:
      type: string
      description: 3 to 20 digits, with an optional leading plus and common separators.
      maxLength: 40
      pattern: '^\(?\+?[ ()./-]*([0-9][ ()./-]*){3,20}$'
      example: '+44 20 7946 0123'
    Colleague:
      type: object
      required: [id, fullName, email, isAway]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        jobTitle: { type: string }
        email: { type: string }
        phone: { type: string }
        photoUrl:
          {
            type: string,
            description: A link that needs no token and is valid for at least an hour.,
          }
        isAway: { type: boolean, description: 'Absent today, for any reason.' }
    ColleagueList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Colleague' } }
        nextCursor: { type: string }
    ColleagueDetail:
      type: object
      required: [colleague, reports, hasMoreReports]
      properties:
        colleague: { $ref: '#/components/schemas/Colleague' }
        manager: { $ref: '#/components/schemas/Colleague' }
        reports:
          {
            type: array,
            description: The first 100 by name.,
            items: { $ref: '#/components/schemas/Colleague' },
          }
        hasMoreReports: { type: boolean }
    EmergencyContact:
      type: object
      additionalProperties: false
      required: [name, phone]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        relationship: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
    EmployeeContact:
      type: object
      properties:
        phone: { type: string }
        photoUrl: { type: string }
        emergencyContact: { $ref: '#/components/schemas/EmergencyContact' }
    PhoneInput:
      type: object
      additionalProperties: false
      properties:
        phone: { $ref: '#/components/schemas/PhoneNumber' }
    PhotoInput:
      type: object
      additionalProperties: false
      properties:
        photoId: { type: string, format: uuid }
