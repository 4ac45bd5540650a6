paths:
  /announcements:
    get:
      operationId: listAnnouncements
      summary: Lists announcements, pinned ones first and then the newest.
      x-roles: [employee, manager, hr_admin]
      x-module: announcements
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/AnnouncementList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAnnouncement
      summary: Posts an announcement to the whole company.
      x-roles: [hr_admin]
      x-module: announcements
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/AnnouncementInput' } } }
      responses:
        '201':
          description: The new announcement.
          content: { application/json: { schema: { $ref: '#/components/schemas/Announcement' } } }
        default: { $ref: '#/components/responses/Error' }
  /announcements/{id}:
    get:
      operationId: getAnnouncement
      summary: Returns an announcement, without marking it as read.
      x-roles: [employee, manager, hr_admin]
      x-module: announcements
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The announcement.
          content: { application/json: { schema: { $ref: '#/components/schemas/Announcement' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateAnnouncement
      summary: Edits, pins or unpins an announcement. It stays read for those who have read it.
      x-roles: [hr_admin]
      x-module: announcements
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/AnnouncementInput' } } }
      responses:
        '200':
          description: The changed announcement.
          content: { application/json: { schema: { $ref: '#/components/schemas/Announcement' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAnnouncement
      summary: Deletes an announcement for everyone.
      x-roles: [hr_admin]
      x-module: announcements
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The announcement is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /announcements/{id}/read:
    post:
      operationId: markAnnouncementRead
      summary: Marks an announcement as read by the caller. Safe to repeat.
      x-roles: [employee, manager, hr_admin]
      x-module: announcements
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The announcement is read. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AnnouncementInput:
      type: object
      additionalProperties: false
      required: [title, body, isPinned]
      properties:
        title: { type: string, minLength: 1, maxLength: 100 }
        body: { type: string, minLength: 1, maxLength: 5000 }
        isPinned: { type: boolean }
    Announcement:
      type: object
      required: [id, title, body, isPinned, isUnread, isEdited, author, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        isPinned: { type: boolean }
        isUnread: { type: boolean, description: False once it is 30 days old. }
        isEdited: { type: boolean }
        author: { $ref: '#/components/schemas/EmployeeRef' }
        createdAt: { type: string, format: date-time }
    AnnouncementList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Announcement' } }
        nextCursor: { type: string }
    HomeAnnouncementsSummary:
      type: object
      description: The newest unread announcement. Absent if the caller has none.
      required: [unreadCount, id, title, excerpt]
      properties:
        unreadCount: { type: integer }
        id: { type: string, format: uuid }
        title: { type: string }
        excerpt: { type: string }
