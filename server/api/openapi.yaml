openapi: 3.0.3
info:
  title: Daybinder API
  version: 1.0.0
  description: >-
    Accounts, sync, media and live updates. Lengths count Unicode code points, and 1 MB is
    1,048,576 bytes. Text must be valid Unicode without U+0000. Each `validate` tag is the server's
    check of the constraints beside it.
security:
  - bearerAuth: []

paths:
  /auth/email/request:
    post:
      operationId: requestSignInCode
      summary: Emails a six-digit code, which replaces any earlier code for the address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: 'The message is queued, whether or not the account exists.' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/email/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a token. The first sign-in creates the account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerifyResponse' }
        '401':
          description: '`code_invalid`: the code is wrong, used, expired or out of attempts.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the token.
      responses:
        '204': { description: Revoked. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Erases the account with its rows, media and tokens.
      responses:
        '204': { description: Erased. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/push:
    post:
      operationId: pushMutations
      summary: Applies mutations in order, in one transaction.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result for each mutation, in the request's order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413':
          description: '`payload_too_large`: more than 500 mutations or 16 MB.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/pull:
    get:
      operationId: pullChanges
      summary: Lists the changes after a cursor, up to `limit` rows or 2 MB, and at least one.
      parameters:
        - name: since
          in: query
          description: The cursor of an earlier pull. Empty or absent means from the start.
          allowEmptyValue: true
          schema: { type: string }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 500, default: 500 }
      responses:
        '200':
          description: Changes in commit order. A child can precede its parent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409':
          description: '`cursor_invalid`: `since` is malformed, from another epoch or ahead of the sequence.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/events:
    get:
      operationId: streamEvents
      summary: A WebSocket that prompts the app to pull.
      description: >-
        The client sends `EventsAuthentication` within 5 s. The server sends a `CursorEvent` at once,
        after each commit and every 25 s; commits in quick succession can share one. Close code 4401
        means that the token is invalid or revoked, and 4408 that none arrived in time.
      security: []
      responses:
        '101': { description: Upgraded. }
        default: { $ref: '#/components/responses/Failure' }

  /media/{key}:
    put:
      operationId: uploadMedia
      summary: Stores an attachment's bytes. A repeated upload returns the same key.
      parameters:
        - name: key
          in: path
          required: true
          description: The attachment's id.
          schema: { type: string }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadResponse' }
        '400':
          description: '`size_mismatch`: the byte count differs from `sizeBytes`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413':
          description: '`payload_too_large` past 100 MB, or `quota_exceeded` when the account is full.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: downloadMedia
      summary: Sends an attachment's bytes as a download.
      parameters:
        - name: key
          in: path
          required: true
          description: The attachment's `remoteKey`.
          schema: { type: string }
        - name: Range
          in: header
          description: One byte range. Any other value is ignored.
          schema: { type: string }
      responses:
        '200':
          description: The whole file.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/Failure' }

  /livez:
    get:
      operationId: checkLiveness
      security: []
      responses:
        '200': { description: The process is running. }

  /readyz:
    get:
      operationId: checkReadiness
      security: []
      responses:
        '200': { description: PostgreSQL is reachable and the instance is not shutting down. }
        '503': { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    Unauthorized:
      description: '`unauthorized`: the token is missing, invalid, revoked or unused for 90 days.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    NotFound:
      description: '`not_found`: the account has no such attachment.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    RateLimited:
      description: '`rate_limited`.'
      headers:
        Retry-After:
          required: true
          description: Seconds until the next attempt is allowed.
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }

  schemas:
    # Field types
    Uuid:
      type: string
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
      x-oapi-codegen-extra-tags: { validate: 'uuid,lowercase' }
    NullableUuid:
      type: string
      nullable: true
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
      x-oapi-codegen-extra-tags: { validate: 'uuid,lowercase', nullable: 'true' }
    Timestamp:
      description: RFC 3339, in whole milliseconds. The server answers in UTC with three decimals.
      type: string
      format: date-time
    NullableTimestamp:
      type: string
      format: date-time
      nullable: true
      x-oapi-codegen-extra-tags: { nullable: 'true' }
    LocalDate:
      description: A calendar date with no time zone.
      type: string
      pattern: '^\d{4}-\d{2}-\d{2}$'
      x-oapi-codegen-extra-tags: { validate: datetime=2006-01-02 }
    SortOrder:
      description: Any integer that JavaScript represents exactly. Equal values sort by id.
      type: integer
      format: int64
      minimum: -9007199254740991
      maximum: 9007199254740991
      x-oapi-codegen-extra-tags: { validate: 'min=-9007199254740991,max=9007199254740991' }
    LongText:
      description: At most 5 MB of UTF-8. The server stores it unchanged and does not parse it.
      type: string
      x-oapi-codegen-extra-tags: { validate: maxbytes=5242880 }
    BodyHash:
      description: The hex SHA-256 of `bodyJson` as UTF-8. Empty matches no body.
      type: string
      pattern: '^([0-9a-f]{64})?$'
      x-oapi-codegen-extra-tags: { validate: 'omitempty,sha256' }
    TabName:
      type: string
      minLength: 1
      maxLength: 40
      x-oapi-codegen-extra-tags: { validate: 'min=1,max=40' }
    Colour:
      type: string
      pattern: '^#[0-9a-fA-F]{6}$'
      x-oapi-codegen-extra-tags: { validate: 'hexcolor,len=7' }
    PageTitle:
      type: string
      maxLength: 120
      x-oapi-codegen-extra-tags: { validate: max=120 }
    TaskTitle:
      type: string
      minLength: 1
      maxLength: 200
      x-oapi-codegen-extra-tags: { validate: 'min=1,max=200' }
    Priority:
      type: string
      enum: [high, medium, low, none]
      x-oapi-codegen-extra-tags: { validate: oneof=high medium low none }
    TaskStatus:
      type: string
      enum: [open, done]
      x-oapi-codegen-extra-tags: { validate: oneof=open done }
    RecurRule:
      type: string
      enum: [none, daily, weekly, monthly, yearly]
      x-oapi-codegen-extra-tags: { validate: oneof=none daily weekly monthly yearly }
    RecurInterval:
      type: integer
      minimum: 1
      maximum: 99
      x-oapi-codegen-extra-tags: { validate: 'min=1,max=99' }
    AttachmentKind:
      type: string
      enum: [photo, sketch, file, audio]
      x-oapi-codegen-extra-tags: { validate: oneof=photo sketch file audio }
    AttachmentName:
      type: string
      maxLength: 1024
      x-oapi-codegen-extra-tags: { validate: max=1024 }
    MimeType:
      type: string
      maxLength: 255
      x-oapi-codegen-extra-tags: { validate: max=255 }
    SizeBytes:
      description: A row can describe a file past 100 MB; only its upload is refused.
      type: integer
      format: int64
      minimum: 0
      maximum: 9007199254740991
      x-oapi-codegen-extra-tags: { validate: 'min=0,max=9007199254740991' }
    DurationSec:
      type: integer
      format: int32
      nullable: true
      minimum: 0
      x-oapi-codegen-extra-tags: { validate: min=0, nullable: 'true' }
    Entity:
      type: string
      enum: [tab, page, task, attachment, sketchDoc]

    # Errors
    ErrorCode:
      type: string
      enum:
        - bad_request
        - unauthorized
        - code_invalid
        - not_found
        - cursor_invalid
        - size_mismatch
        - payload_too_large
        - quota_exceeded
        - range_not_satisfiable
        - rate_limited
        - internal
        - unavailable
    ErrorDetail:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'Technical English, not for users.' }
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }

    # Accounts
    EmailAddress:
      description: The server trims it and converts it to lower case.
      type: string
      x-oapi-codegen-extra-tags: { validate: 'max=254,mailbox' }
    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    VerifyRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code:
          type: string
          pattern: '^\d{6}$'
          x-oapi-codegen-extra-tags: { validate: 'len=6,number' }
    User:
      type: object
      required: [id, email, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    VerifyResponse:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    # Payloads. A create inserts a live row, whatever its deletedAt.
    TabCreate:
      type: object
      additionalProperties: false
      required: [name, colour, sortOrder, updatedAt]
      properties:
        name: { $ref: '#/components/schemas/TabName' }
        colour: { $ref: '#/components/schemas/Colour' }
        sortOrder: { $ref: '#/components/schemas/SortOrder' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    PageCreate:
      type: object
      additionalProperties: false
      required: [tabId, date, title, sortOrder, bodyJson, plainText, updatedAt]
      properties:
        tabId: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/LocalDate' }
        title: { $ref: '#/components/schemas/PageTitle' }
        sortOrder: { $ref: '#/components/schemas/SortOrder' }
        bodyJson: { $ref: '#/components/schemas/LongText' }
        plainText: { $ref: '#/components/schemas/LongText' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    TaskCreate:
      type: object
      additionalProperties: false
      required:
        [
          tabId,
          title,
          notes,
          allDay,
          priority,
          sortOrder,
          status,
          recurRule,
          recurInterval,
          updatedAt,
        ]
      properties:
        tabId: { $ref: '#/components/schemas/Uuid' }
        pageId: { $ref: '#/components/schemas/NullableUuid' }
        title: { $ref: '#/components/schemas/TaskTitle' }
        notes: { $ref: '#/components/schemas/LongText' }
        dueAt: { $ref: '#/components/schemas/NullableTimestamp' }
        allDay: { type: boolean }
        priority: { $ref: '#/components/schemas/Priority' }
        sortOrder: { $ref: '#/components/schemas/SortOrder' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        completedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        recurRule: { $ref: '#/components/schemas/RecurRule' }
        recurInterval: { $ref: '#/components/schemas/RecurInterval' }
        seriesId: { $ref: '#/components/schemas/NullableUuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    AttachmentCreate:
      type: object
      additionalProperties: false
      required: [pageId, kind, name, mime, sizeBytes, createdAt, updatedAt]
      properties:
        pageId: { $ref: '#/components/schemas/Uuid' }
        ownerAttachmentId: { $ref: '#/components/schemas/NullableUuid' }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        name: { $ref: '#/components/schemas/AttachmentName' }
        mime: { $ref: '#/components/schemas/MimeType' }
        sizeBytes: { $ref: '#/components/schemas/SizeBytes' }
        durationSec: { $ref: '#/components/schemas/DurationSec' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    SketchDocCreate:
      type: object
      additionalProperties: false
      required: [strokesJson, imagesJson, labelsJson, updatedAt]
      properties:
        strokesJson: { $ref: '#/components/schemas/LongText' }
        imagesJson: { $ref: '#/components/schemas/LongText' }
        labelsJson: { $ref: '#/components/schemas/LongText' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    TabUpdate:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        name: { $ref: '#/components/schemas/TabName' }
        colour: { $ref: '#/components/schemas/Colour' }
        sortOrder: { $ref: '#/components/schemas/SortOrder' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    PageUpdate:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        tabId: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/LocalDate' }
        title: { $ref: '#/components/schemas/PageTitle' }
        sortOrder: { $ref: '#/components/schemas/SortOrder' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    PageBodyUpdate:
      type: object
      additionalProperties: false
      required: [bodyJson, plainText, baseBodyHash, updatedAt]
      properties:
        bodyJson: { $ref: '#/components/schemas/LongText' }
        plainText: { $ref: '#/components/schemas/LongText' }
        baseBodyHash: { $ref: '#/components/schemas/BodyHash' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    TaskUpdate:
      description: >-
        Coupled fields travel together: `status` and `completedAt`, `dueAt` and `allDay`,
        `recurRule` and `recurInterval`. One without the other is rejected.
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        tabId: { $ref: '#/components/schemas/Uuid' }
        pageId: { $ref: '#/components/schemas/NullableUuid' }
        title: { $ref: '#/components/schemas/TaskTitle' }
        notes: { $ref: '#/components/schemas/LongText' }
        dueAt: { $ref: '#/components/schemas/NullableTimestamp' }
        allDay: { type: boolean }
        priority: { $ref: '#/components/schemas/Priority' }
        sortOrder: { $ref: '#/components/schemas/SortOrder' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        completedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        recurRule: { $ref: '#/components/schemas/RecurRule' }
        recurInterval: { $ref: '#/components/schemas/RecurInterval' }
        seriesId: { $ref: '#/components/schemas/NullableUuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    AttachmentUpdate:
      description: The other fields of an attachment, and all of a sketchDoc, are immutable.
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        name: { $ref: '#/components/schemas/AttachmentName' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    ExpectedRow:
      description: A page needs `bodyHash`. One entry covers a sketch and its sketchDoc.
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        bodyHash: { $ref: '#/components/schemas/BodyHash' }
    Purge:
      description: Lists the row and each of its descendants on the device.
      type: object
      additionalProperties: false
      required: [expectedRows]
      properties:
        expectedRows: { type: array, items: { $ref: '#/components/schemas/ExpectedRow' } }

    # Push
    TabCreateMutation:
      type: object
      required: [mutationId, entity, id, op, payload]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [tab] }
        id: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [create] }
        payload: { $ref: '#/components/schemas/TabCreate' }
    PageCreateMutation:
      type: object
      required: [mutationId, entity, id, op, payload]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [page] }
        id: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [create] }
        payload: { $ref: '#/components/schemas/PageCreate' }
    TaskCreateMutation:
      type: object
      required: [mutationId, entity, id, op, payload]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [task] }
        id: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [create] }
        payload: { $ref: '#/components/schemas/TaskCreate' }
    AttachmentCreateMutation:
      type: object
      required: [mutationId, entity, id, op, payload]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [attachment] }
        id: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [create] }
        payload: { $ref: '#/components/schemas/AttachmentCreate' }
    SketchDocCreateMutation:
      type: object
      required: [mutationId, entity, id, op, payload]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [sketchDoc] }
        id: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [create] }
        payload: { $ref: '#/components/schemas/SketchDocCreate' }
    TabUpdateMutation:
      type: object
      required: [mutationId, entity, id, op, payload]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [tab] }
        id: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [update] }
        payload: { $ref: '#/components/schemas/TabUpdate' }
    PageUpdateMutation:
      type: object
      required: [mutationId, entity, id, op, payload]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [page] }
        id: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [update] }
        payload: { $ref: '#/components/schemas/PageUpdate' }
    PageBodyUpdateMutation:
      type: object
      required: [mutationId, entity, id, op, payload]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [page] }
        id: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [update] }
        payload: { $ref: '#/components/schemas/PageBodyUpdate' }
    TaskUpdateMutation:
      type: object
      required: [mutationId, entity, id, op, payload]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [task] }
        id: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [update] }
        payload: { $ref: '#/components/schemas/TaskUpdate' }
    AttachmentUpdateMutation:
      type: object
      required: [mutationId, entity, id, op, payload]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [attachment] }
        id: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [update] }
        payload: { $ref: '#/components/schemas/AttachmentUpdate' }
    PurgeMutation:
      type: object
      required: [mutationId, entity, id, op, payload]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        entity: { type: string, enum: [tab, page, task, attachment] }
        id: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [purge] }
        payload: { $ref: '#/components/schemas/Purge' }
    Mutation:
      x-go-type: any
      oneOf:
        - $ref: '#/components/schemas/TabCreateMutation'
        - $ref: '#/components/schemas/PageCreateMutation'
        - $ref: '#/components/schemas/TaskCreateMutation'
        - $ref: '#/components/schemas/AttachmentCreateMutation'
        - $ref: '#/components/schemas/SketchDocCreateMutation'
        - $ref: '#/components/schemas/TabUpdateMutation'
        - $ref: '#/components/schemas/PageUpdateMutation'
        - $ref: '#/components/schemas/PageBodyUpdateMutation'
        - $ref: '#/components/schemas/TaskUpdateMutation'
        - $ref: '#/components/schemas/AttachmentUpdateMutation'
        - $ref: '#/components/schemas/PurgeMutation'
    PushRequest:
      type: object
      required: [mutations]
      properties:
        mutations: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Mutation' } }
    Rejection:
      type: object
      required: [code, message]
      properties:
        code: { type: string, enum: [invalid, unknown_row, unknown_parent] }
        message: { type: string, description: Names the field and its value. }
    MutationResult:
      type: object
      required: [mutationId, status]
      properties:
        mutationId: { type: string }
        status: { type: string, enum: [accepted, duplicate, rejected] }
        error: { $ref: '#/components/schemas/Rejection' }
    PushResponse:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/MutationResult' } }

    # Pull
    TabRow:
      type: object
      required: [id, name, colour, sortOrder, userId, updatedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/TabName' }
        colour: { $ref: '#/components/schemas/Colour' }
        sortOrder: { $ref: '#/components/schemas/SortOrder' }
        userId: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    PageRow:
      type: object
      required:
        [
          id,
          tabId,
          date,
          title,
          sortOrder,
          bodyJson,
          plainText,
          version,
          conflictOfPageId,
          updatedAt,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        tabId: { $ref: '#/components/schemas/Uuid' }
        date: { $ref: '#/components/schemas/LocalDate' }
        title: { $ref: '#/components/schemas/PageTitle' }
        sortOrder: { $ref: '#/components/schemas/SortOrder' }
        bodyJson: { $ref: '#/components/schemas/LongText' }
        plainText: { $ref: '#/components/schemas/LongText' }
        version: { type: integer, description: 'Counts the body writes, the create included.' }
        conflictOfPageId: { $ref: '#/components/schemas/NullableUuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    TaskRow:
      type: object
      required:
        [
          id,
          tabId,
          pageId,
          title,
          notes,
          dueAt,
          allDay,
          priority,
          sortOrder,
          status,
          completedAt,
          recurRule,
          recurInterval,
          seriesId,
          updatedAt,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        tabId: { $ref: '#/components/schemas/Uuid' }
        pageId: { $ref: '#/components/schemas/NullableUuid' }
        title: { $ref: '#/components/schemas/TaskTitle' }
        notes: { $ref: '#/components/schemas/LongText' }
        dueAt: { $ref: '#/components/schemas/NullableTimestamp' }
        allDay: { type: boolean }
        priority: { $ref: '#/components/schemas/Priority' }
        sortOrder: { $ref: '#/components/schemas/SortOrder' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        completedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        recurRule: { $ref: '#/components/schemas/RecurRule' }
        recurInterval: { $ref: '#/components/schemas/RecurInterval' }
        seriesId: { $ref: '#/components/schemas/NullableUuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    AttachmentRow:
      type: object
      required:
        [
          id,
          pageId,
          ownerAttachmentId,
          kind,
          name,
          mime,
          sizeBytes,
          durationSec,
          createdAt,
          remoteKey,
          updatedAt,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        pageId: { $ref: '#/components/schemas/Uuid' }
        ownerAttachmentId: { $ref: '#/components/schemas/NullableUuid' }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        name: { $ref: '#/components/schemas/AttachmentName' }
        mime: { $ref: '#/components/schemas/MimeType' }
        sizeBytes: { $ref: '#/components/schemas/SizeBytes' }
        durationSec: { $ref: '#/components/schemas/DurationSec' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        remoteKey: { type: string, nullable: true }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    SketchDocRow:
      type: object
      required: [id, strokesJson, imagesJson, labelsJson, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        strokesJson: { $ref: '#/components/schemas/LongText' }
        imagesJson: { $ref: '#/components/schemas/LongText' }
        labelsJson: { $ref: '#/components/schemas/LongText' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    TabChange:
      type: object
      required: [entity, id, row]
      properties:
        entity: { type: string, enum: [tab] }
        id: { $ref: '#/components/schemas/Uuid' }
        row: { $ref: '#/components/schemas/TabRow' }
    PageChange:
      type: object
      required: [entity, id, row]
      properties:
        entity: { type: string, enum: [page] }
        id: { $ref: '#/components/schemas/Uuid' }
        row: { $ref: '#/components/schemas/PageRow' }
    TaskChange:
      type: object
      required: [entity, id, row]
      properties:
        entity: { type: string, enum: [task] }
        id: { $ref: '#/components/schemas/Uuid' }
        row: { $ref: '#/components/schemas/TaskRow' }
    AttachmentChange:
      type: object
      required: [entity, id, row]
      properties:
        entity: { type: string, enum: [attachment] }
        id: { $ref: '#/components/schemas/Uuid' }
        row: { $ref: '#/components/schemas/AttachmentRow' }
    SketchDocChange:
      type: object
      required: [entity, id, row]
      properties:
        entity: { type: string, enum: [sketchDoc] }
        id: { $ref: '#/components/schemas/Uuid' }
        row: { $ref: '#/components/schemas/SketchDocRow' }
    Tombstone:
      type: object
      required: [entity, id, row]
      properties:
        entity: { $ref: '#/components/schemas/Entity' }
        id: { $ref: '#/components/schemas/Uuid' }
        row: { nullable: true, enum: [null] }
    Change:
      x-go-type: any
      oneOf:
        - $ref: '#/components/schemas/TabChange'
        - $ref: '#/components/schemas/PageChange'
        - $ref: '#/components/schemas/TaskChange'
        - $ref: '#/components/schemas/AttachmentChange'
        - $ref: '#/components/schemas/SketchDocChange'
        - $ref: '#/components/schemas/Tombstone'
    PullResponse:
      type: object
      required: [changes, cursor, hasMore]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/Change' } }
        cursor: { type: string }
        hasMore: { type: boolean }

    # Live updates and media
    EventsAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    CursorEvent:
      description: The account's newest cursor. Pull if it differs from the stored one; never store it.
      type: object
      required: [cursor]
      properties:
        cursor: { type: string }
    UploadResponse:
      type: object
      required: [remoteKey]
      properties:
        remoteKey: { type: string }
