openapi: 3.0.3
info:
  title: Crewmark API
  version: '1'
  description: Attendance and leave for field crews.
paths:
  /api/v1/audit-entries:
    get:
      operationId: listAuditEntries
      parameters:
      - name: page
        in: query
        description: Starts at 1.
        schema:
          type: integer
          minimum: 1
      - name: pageSize
        in: query
        description: Defaults to 50 and is capped at 200.
        schema:
          type: integer
          minimum: 1
      - in: query
        name: subjectId
        schema:
          type: string
          format: uuid
      tags:
      - audit-entries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/auth/login:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/auth/password:
    post:
      operationId: changePassword
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/auth/refresh:
    post:
      operationId: refreshAccessToken
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/auth/resolve:
    post:
      operationId: resolveCompany
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompanyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/faces/{userId}:
    delete:
      operationId: deleteFaceEnrolment
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - faces
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/faces/{userId}/enrol:
    post:
      operationId: enrolFace
      description: |-
        Enrol a face, replacing any earlier enrolment.

        A 422's `code` is `front_`, `left_` or `right_`, followed by `face_not_detected`,
        `face_mismatch` or `duplicate_photo`.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - faces
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FaceCapturesRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FaceEnrolment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/health:
    get:
      operationId: checkHealth
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updatePreferences
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPreferencesRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/me/assignments:
    get:
      operationId: listOwnAssignments
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Assignment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/me/days:
    get:
      operationId: listOwnDays
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DaySummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/me/today:
    get:
      operationId: getToday
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Today'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/notifications:
    get:
      operationId: listNotifications
      parameters:
      - name: page
        in: query
        description: Starts at 1.
        schema:
          type: integer
          minimum: 1
      - name: pageSize
        in: query
        description: Defaults to 50 and is capped at 200.
        schema:
          type: integer
          minimum: 1
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/notifications/read:
    post:
      operationId: markNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/punches:
    get:
      operationId: listPunches
      parameters:
      - in: query
        name: outcome
        schema:
          enum:
          - accepted
          - flagged
          - rejected
          type: string
          minLength: 1
      - name: page
        in: query
        description: Starts at 1.
        schema:
          type: integer
          minimum: 1
      - name: pageSize
        in: query
        description: Defaults to 50 and is capped at 200.
        schema:
          type: integer
          minimum: 1
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      - in: query
        name: workDate
        schema:
          type: string
          format: date
      tags:
      - punches
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPunchList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createPunch
      description: Store a punch. Repeating an `id` stores nothing and returns the
        stored punch.
      tags:
      - punches
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PunchSubmissionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Punch'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Punch'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PunchRefusal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/punches/{punchId}:
    get:
      operationId: getPunch
      parameters:
      - in: path
        name: punchId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - punches
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Punch'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/punches/{punchId}/photo:
    get:
      operationId: getPunchPhoto
      parameters:
      - in: path
        name: punchId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - punches
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/team/direct-reports:
    get:
      operationId: listDirectReports
      tags:
      - team
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DirectReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/team/members/{userId}/days:
    get:
      operationId: listMemberDays
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DaySummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    AccessToken:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    Assignment:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
          nullable: true
        project:
          $ref: '#/components/schemas/Project'
      required:
      - from
      - project
      - to
    AuditEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        actorId:
          type: string
          format: uuid
        actorName:
          type: string
        subjectId:
          type: string
          format: uuid
        action:
          type: string
        entityId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        details:
          type: object
          additionalProperties: {}
      required:
      - action
      - actorId
      - actorName
      - at
      - details
      - entityId
      - id
      - subjectId
    Company:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        code:
          type: string
        timezone:
          type: string
      required:
      - code
      - id
      - name
      - timezone
    CompanyCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - code
    CredentialsRequest:
      type: object
      properties:
        companyId:
          type: string
          format: uuid
        username:
          type: string
          minLength: 1
          maxLength: 150
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - companyId
      - password
      - username
    DayStatus:
      enum:
      - present
      - late
      - checked_out
      - on_leave
      - absent
      type: string
    DaySummary:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        status:
          allOf:
          - $ref: '#/components/schemas/DayStatus'
          nullable: true
        punchState:
          $ref: '#/components/schemas/PunchState'
        firstIn:
          type: string
          format: date-time
          nullable: true
        lastOut:
          type: string
          format: date-time
          nullable: true
        workedMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        pairs:
          type: array
          items:
            $ref: '#/components/schemas/Pair'
        openPairStartedAt:
          type: string
          format: date-time
          nullable: true
        hasMissedOut:
          type: boolean
        flaggedPunchCount:
          type: integer
        leaveType:
          allOf:
          - $ref: '#/components/schemas/LeaveType'
          nullable: true
        isHalfDayLeave:
          type: boolean
        leaveDayCount:
          type: number
          format: double
        holidayName:
          type: string
          nullable: true
        isWorkingDay:
          type: boolean
        allowsAnyTime:
          type: boolean
        windows:
          type: array
          items:
            $ref: '#/components/schemas/DayWindow'
      required:
      - allowsAnyTime
      - date
      - firstIn
      - flaggedPunchCount
      - hasMissedOut
      - holidayName
      - isHalfDayLeave
      - isWorkingDay
      - lastOut
      - leaveDayCount
      - leaveType
      - openPairStartedAt
      - overtimeMinutes
      - pairs
      - punchState
      - status
      - userId
      - windows
      - workedMinutes
    DayWindow:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        graceMinutes:
          type: integer
      required:
      - endsAt
      - graceMinutes
      - startsAt
    DirectReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        companyId:
          type: string
          format: uuid
        username:
          type: string
        roleId:
          type: string
          format: uuid
        departmentId:
          type: string
          format: uuid
          nullable: true
        departmentName:
          type: string
          nullable: true
        designationId:
          type: string
          format: uuid
          nullable: true
        designationName:
          type: string
          nullable: true
        supervisorId:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: '#/components/schemas/UserStatus'
        hasDevice:
          type: boolean
        role:
          $ref: '#/components/schemas/Role'
        policy:
          $ref: '#/components/schemas/PunchPolicy'
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        faceEnrolledAt:
          type: string
          format: date-time
          nullable: true
        latestPair:
          allOf:
          - $ref: '#/components/schemas/Pair'
          nullable: true
          description: From the last 7 days.
      required:
      - assignments
      - companyId
      - departmentId
      - departmentName
      - designationId
      - designationName
      - displayName
      - faceEnrolledAt
      - hasDevice
      - id
      - latestPair
      - policy
      - role
      - roleId
      - status
      - supervisorId
      - username
    FaceCapturesRequest:
      type: object
      properties:
        front:
          type: string
          format: binary
        left:
          type: string
          format: binary
        right:
          type: string
          format: binary
        consentAt:
          type: string
          format: date-time
        consentVersion:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - consentAt
      - consentVersion
      - front
      - left
      - right
    FaceEnrolment:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        enrolledBy:
          type: string
          format: uuid
        consentAt:
          type: string
          format: date-time
        consentVersion:
          type: string
        templateRef:
          type: string
          format: uuid
          description: Identifies the template, which never leaves the server.
        createdAt:
          type: string
          format: date-time
      required:
      - consentAt
      - consentVersion
      - createdAt
      - enrolledBy
      - templateRef
      - userId
    Holiday:
      type: object
      properties:
        date:
          type: string
          format: date
        name:
          type: string
      required:
      - date
      - name
    Language:
      enum:
      - en
      - hi
      - bn
      - es
      type: string
    LeaveType:
      enum:
      - annual
      - sick
      - unpaid
      - other
      type: string
    MarkReadRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          description: All of the caller's notifications if omitted.
          maxItems: 1000
    MessageParams:
      type: object
      description: The values in a notification's text. Each message key uses some
        of them.
      properties:
        requestKind:
          type: string
        leaveType:
          type: string
        halfDay:
          type: boolean
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        overtimeMinutes:
          type: integer
        punchType:
          type: string
        workDate:
          type: string
          format: date
        at:
          type: string
          format: date-time
          description: The time of the punch, or of the window's start or end.
        windowClosesAt:
          type: string
          format: date-time
        memberName:
          type: string
          description: Whose request or punch it is, if not the recipient's.
        deciderName:
          type: string
        comment:
          type: string
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        kind:
          type: string
        refId:
          type: string
        title:
          type: string
        messageKey:
          type: string
        messageParams:
          $ref: '#/components/schemas/MessageParams'
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - kind
      - messageKey
      - messageParams
      - read
      - refId
      - title
      - userId
    OwnUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        companyId:
          type: string
          format: uuid
        username:
          type: string
        roleId:
          type: string
          format: uuid
        departmentId:
          type: string
          format: uuid
          nullable: true
        departmentName:
          type: string
          nullable: true
        designationId:
          type: string
          format: uuid
          nullable: true
        designationName:
          type: string
          nullable: true
        supervisorId:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: '#/components/schemas/UserStatus'
        hasDevice:
          type: boolean
        email:
          type: string
        language:
          $ref: '#/components/schemas/Language'
        remindersEnabled:
          type: boolean
        approvalUpdatesEnabled:
          type: boolean
      required:
      - approvalUpdatesEnabled
      - companyId
      - departmentId
      - departmentName
      - designationId
      - designationName
      - displayName
      - email
      - hasDevice
      - id
      - language
      - remindersEnabled
      - roleId
      - status
      - supervisorId
      - username
    PaginatedAuditEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        next:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
    PaginatedPunchList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Punch'
        next:
          type: string
          nullable: true
    Pair:
      type: object
      properties:
        workDate:
          type: string
          format: date
        inAt:
          type: string
          format: date-time
        outAt:
          type: string
          format: date-time
          nullable: true
        openUntil:
          type: string
          format: date-time
          nullable: true
          description: 'Day end: the last minute in which an out can close the pair.'
        minutes:
          type: integer
        state:
          allOf:
          - $ref: '#/components/schemas/PairState'
          readOnly: true
        isCorrection:
          type: boolean
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        siteId:
          type: string
          format: uuid
          nullable: true
        siteName:
          type: string
          nullable: true
      required:
      - inAt
      - isCorrection
      - minutes
      - openUntil
      - outAt
      - projectId
      - projectName
      - siteId
      - siteName
      - state
      - workDate
    PairState:
      enum:
      - open
      - closed
      - missed_out
      type: string
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 256
        newPassword:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - currentPassword
      - newPassword
    PatchedPreferencesRequest:
      type: object
      properties:
        language:
          $ref: '#/components/schemas/Language'
        remindersEnabled:
          type: boolean
        approvalUpdatesEnabled:
          type: boolean
    PolicyWindow:
      type: object
      properties:
        weekday:
          type: integer
          description: 0 is Sunday.
        start:
          type: string
        end:
          type: string
      required:
      - end
      - start
      - weekday
    Profile:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/OwnUser'
        company:
          $ref: '#/components/schemas/Company'
        role:
          $ref: '#/components/schemas/Role'
        policy:
          $ref: '#/components/schemas/PunchPolicy'
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/Holiday'
        approver:
          allOf:
          - $ref: '#/components/schemas/UserReference'
          nullable: true
        faceEnrolledAt:
          type: string
          format: date-time
          nullable: true
      required:
      - approver
      - company
      - faceEnrolledAt
      - holidays
      - policy
      - role
      - user
    Project:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
        sites:
          type: array
          items:
            $ref: '#/components/schemas/Site'
      required:
      - active
      - id
      - name
      - sites
    Punch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        userName:
          type: string
        actorId:
          type: string
          format: uuid
        actorName:
          type: string
        proxy:
          type: boolean
        type:
          $ref: '#/components/schemas/PunchType'
        at:
          type: string
          format: date-time
        serverAt:
          type: string
          format: date-time
        workDate:
          type: string
          format: date
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        accuracyM:
          type: number
          format: double
        distanceM:
          type: number
          format: double
        method:
          $ref: '#/components/schemas/PunchMethod'
        faceScore:
          type: number
          format: double
          nullable: true
        photoPath:
          type: string
          nullable: true
          readOnly: true
        outcome:
          $ref: '#/components/schemas/PunchOutcome'
        reason:
          type: string
          nullable: true
        flags:
          type: array
          items:
            type: string
        offlineQueued:
          type: boolean
        deviceModel:
          type: string
        appVersion:
          type: string
        reviewedByName:
          type: string
          nullable: true
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        reviewComment:
          type: string
          nullable: true
      required:
      - accuracyM
      - actorId
      - actorName
      - appVersion
      - at
      - deviceModel
      - distanceM
      - faceScore
      - flags
      - id
      - lat
      - lng
      - method
      - offlineQueued
      - outcome
      - photoPath
      - projectId
      - projectName
      - proxy
      - reason
      - reviewComment
      - reviewedAt
      - reviewedByName
      - serverAt
      - siteId
      - siteName
      - type
      - userId
      - userName
      - workDate
    PunchMethod:
      enum:
      - face
      - selfie
      - gps
      type: string
    PunchOutcome:
      enum:
      - accepted
      - flagged
      - rejected
      type: string
    PunchPolicy:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        geofenceRequired:
          type: boolean
        windows:
          type: array
          items:
            $ref: '#/components/schemas/PolicyWindow'
        graceMinutes:
          type: integer
        lateAfter:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
        workingWeekdays:
          type: array
          items:
            type: integer
      required:
      - geofenceRequired
      - graceMinutes
      - id
      - lateAfter
      - name
      - windows
      - workingWeekdays
    PunchRefusal:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        punch:
          $ref: '#/components/schemas/Punch'
      required:
      - code
      - detail
      - punch
    PunchState:
      enum:
      - not_started
      - checked_in
      - checked_out
      type: string
    PunchSubmissionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/PunchType'
        at:
          type: string
          format: date-time
        projectId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          maximum: 20000000
          minimum: 0
        method:
          $ref: '#/components/schemas/PunchMethod'
        photo:
          type: string
          format: binary
        userId:
          type: string
          format: uuid
          description: A direct report, for a proxy punch.
        offlineQueued:
          type: boolean
          default: false
        confirmMissedOut:
          type: boolean
          default: false
        locationMocked:
          type: boolean
          default: false
        deviceModel:
          type: string
          default: ''
          maxLength: 100
        appVersion:
          type: string
          default: ''
          maxLength: 100
      required:
      - accuracyM
      - at
      - id
      - lat
      - lng
      - method
      - projectId
      - siteId
      - type
    PunchType:
      enum:
      - in
      - out
      type: string
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - refreshToken
    Role:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        isSupervisor:
          type: boolean
        punchMethod:
          $ref: '#/components/schemas/PunchMethod'
        selfieFallback:
          type: boolean
        policyId:
          type: string
          format: uuid
      required:
      - id
      - isSupervisor
      - name
      - policyId
      - punchMethod
      - selfieFallback
    SignInResult:
      type: object
      properties:
        token:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/OwnUser'
      required:
      - refreshToken
      - token
      - user
    Site:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        companyId:
          type: string
          format: uuid
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        radiusM:
          type: integer
        active:
          type: boolean
      required:
      - active
      - companyId
      - id
      - lat
      - lng
      - name
      - radiusM
    Today:
      type: object
      description: Today's summary, its punches, and a missed out that the next "in"
        should confirm.
      properties:
        userId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        status:
          allOf:
          - $ref: '#/components/schemas/DayStatus'
          nullable: true
        punchState:
          $ref: '#/components/schemas/PunchState'
        firstIn:
          type: string
          format: date-time
          nullable: true
        lastOut:
          type: string
          format: date-time
          nullable: true
        workedMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        pairs:
          type: array
          items:
            $ref: '#/components/schemas/Pair'
        openPairStartedAt:
          type: string
          format: date-time
          nullable: true
        hasMissedOut:
          type: boolean
        flaggedPunchCount:
          type: integer
        leaveType:
          allOf:
          - $ref: '#/components/schemas/LeaveType'
          nullable: true
        isHalfDayLeave:
          type: boolean
        leaveDayCount:
          type: number
          format: double
        holidayName:
          type: string
          nullable: true
        isWorkingDay:
          type: boolean
        allowsAnyTime:
          type: boolean
        windows:
          type: array
          items:
            $ref: '#/components/schemas/DayWindow'
        punches:
          type: array
          items:
            $ref: '#/components/schemas/Punch'
          readOnly: true
        earlierMissedOut:
          allOf:
          - $ref: '#/components/schemas/Pair'
          nullable: true
          readOnly: true
      required:
      - allowsAnyTime
      - date
      - earlierMissedOut
      - firstIn
      - flaggedPunchCount
      - hasMissedOut
      - holidayName
      - isHalfDayLeave
      - isWorkingDay
      - lastOut
      - leaveDayCount
      - leaveType
      - openPairStartedAt
      - overtimeMinutes
      - pairs
      - punchState
      - punches
      - status
      - userId
      - windows
      - workedMinutes
    TokenPair:
      type: object
      properties:
        token:
          type: string
        refreshToken:
          type: string
      required:
      - refreshToken
      - token
    UnreadCount:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    UserReference:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - id
    UserStatus:
      enum:
      - active
      - disabled
      type: string
    ErrorBody:
      type: object
      required:
      - code
      - detail
      properties:
        code:
          type: string
          description: Stable identifier of the error.
        detail:
          type: string
          description: Technical description, not for users.
        fields:
          type: object
          description: Error codes per field, for `validation_error`.
          additionalProperties:
            type: array
            items:
              type: string
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
