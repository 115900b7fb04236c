openapi: 3.0.3
info:
  title: Crewmark API
  version: '1'
  description: Attendance and leave for field crews.
paths:
  /api/v1/approvals:
    get:
      operationId: listApprovals
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - leave
          - correction
          - overtime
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
      tags:
      - approvals
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAnyRequestList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/approvals/counts:
    get:
      operationId: getApprovalCounts
      tags:
      - approvals
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApprovalCounts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/approvals/punches:
    get:
      operationId: listFlaggedPunches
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
      - approvals
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPunchReviewList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/approvals/punches/accept-delayed:
    post:
      operationId: acceptDelayedPunches
      description: Accept every punch of the caller's team whose only flag is `delayed_sync`.
      tags:
      - approvals
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AcceptedPunchCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/attendance-requests:
    get:
      operationId: listAttendanceRequests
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
        name: status
        schema:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          minLength: 1
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: 'A team member. Default: the caller.'
      tags:
      - attendance-requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAttendanceRequestList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createAttendanceRequest
      tags:
      - attendance-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttendanceSubmissionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceRequest'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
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
  /api/v1/leave-balances:
    get:
      operationId: listLeaveBalances
      parameters:
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: 'A team member. Default: the caller.'
      - in: query
        name: year
        schema:
          type: integer
          maximum: 2999
          minimum: 1900
      tags:
      - leave-balances
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LeaveBalance'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/leave-requests:
    get:
      operationId: listLeaveRequests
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
        name: status
        schema:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          minLength: 1
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: 'A team member. Default: the caller.'
      tags:
      - leave-requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeaveRequestList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createLeaveRequest
      tags:
      - leave-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeaveSubmissionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/leave-requests/preview:
    get:
      operationId: previewLeaveRequest
      description: Count the days that a request would use, without filing it.
      parameters:
      - in: query
        name: end
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: halfDay
        schema:
          type: boolean
          default: false
      - in: query
        name: start
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: type
        schema:
          enum:
          - annual
          - sick
          - unpaid
          - other
          type: string
          minLength: 1
        required: true
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: 'A team member. Default: the caller.'
      tags:
      - leave-requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeavePreview'
          description: ''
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
  /api/v1/punches/{punchId}/review:
    get:
      operationId: getPunchReview
      description: Return the punch with the decisions that the caller may make on
        it.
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
                $ref: '#/components/schemas/PunchReview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: reviewPunch
      parameters:
      - in: path
        name: punchId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - punches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionSubmissionRequest'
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
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/reports:
    get:
      operationId: getReport
      parameters:
      - in: query
        name: departmentId
        schema:
          type: string
          format: uuid
      - in: query
        name: designationId
        schema:
          type: string
          format: uuid
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: ordering
        schema:
          enum:
          - date
          - -date
          - displayName
          - -displayName
          - status
          - -status
          - firstIn
          - -firstIn
          - lastOut
          - -lastOut
          - workedMinutes
          - -workedMinutes
          - overtimeMinutes
          - -overtimeMinutes
          - firstInTime
          - -firstInTime
          - lastOutTime
          - -lastOutTime
          type: string
          default: -date
          minLength: 1
        description: '`firstInTime` and `lastOutTime` compare the time of day, whatever
          the date.'
      - in: query
        name: page
        schema:
          type: integer
          maximum: 1000000
          minimum: 1
          default: 1
      - in: query
        name: pageSize
        schema:
          type: integer
          minimum: 1
          default: 50
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
        description: Counts only this project's minutes, and keeps the absences, leave
          and overtime of the people assigned to it.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Each word must occur in the person's name, username, department
          or designation, whatever its case and accents.
      - in: query
        name: status
        schema:
          enum:
          - present
          - late
          - checked_out
          - on_leave
          - absent
          type: string
          minLength: 1
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/reports/export:
    get:
      operationId: exportReport
      parameters:
      - in: query
        name: departmentId
        schema:
          type: string
          format: uuid
      - in: query
        name: designationId
        schema:
          type: string
          format: uuid
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: layout
        schema:
          enum:
          - daily
          - summary
          type: string
          default: daily
          minLength: 1
      - in: query
        name: ordering
        schema:
          enum:
          - date
          - -date
          - displayName
          - -displayName
          - status
          - -status
          - firstIn
          - -firstIn
          - lastOut
          - -lastOut
          - workedMinutes
          - -workedMinutes
          - overtimeMinutes
          - -overtimeMinutes
          - firstInTime
          - -firstInTime
          - lastOutTime
          - -lastOutTime
          type: string
          default: displayName
          minLength: 1
        description: A summary is always by name.
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
        description: Counts only this project's minutes, and keeps the absences, leave
          and overtime of the people assigned to it.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Each word must occur in the person's name, username, department
          or designation, whatever its case and accents.
      - in: query
        name: status
        schema:
          enum:
          - present
          - late
          - checked_out
          - on_leave
          - absent
          type: string
          minLength: 1
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/reports/filter-options:
    get:
      operationId: getReportFilterOptions
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportFilterOptions'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/requests/{requestId}:
    get:
      operationId: getRequest
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnyRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/requests/{requestId}/cancel:
    post:
      operationId: cancelRequest
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnyRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/requests/{requestId}/decision:
    post:
      operationId: decideRequest
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionSubmissionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnyRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/requests/approver:
    get:
      operationId: getRequestApprover
      description: Name the supervisor to whom a request would go if the caller filed
        it now.
      parameters:
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: 'A team member. Default: the caller.'
      tags:
      - requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestApprover'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/v1/team/board:
    get:
      operationId: getTeamBoard
      tags:
      - team
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamBoard'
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
  /api/v1/team/members/{userId}:
    get:
      operationId: getTeamMember
      parameters:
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
                $ref: '#/components/schemas/TeamMember'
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
  /api/v1/team/missed-outs:
    get:
      operationId: listMissedOuts
      description: List who in the team ended a day without punching out, over the
        last 31 days.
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
      - team
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMissedOutList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    AcceptedPunchCount:
      type: object
      properties:
        acceptedCount:
          type: integer
      required:
      - acceptedCount
    AccessToken:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    AllowanceImpact:
      type: object
      properties:
        year:
          type: integer
        allowanceDayCount:
          type: number
          format: double
        remainingDayCount:
          type: number
          format: double
          description: After approval. Can be negative.
      required:
      - allowanceDayCount
      - remainingDayCount
      - year
    AnyRequest:
      oneOf:
      - $ref: '#/components/schemas/LeaveRequest'
      - $ref: '#/components/schemas/AttendanceRequest'
    ApprovalCounts:
      type: object
      properties:
        total:
          type: integer
        leave:
          type: integer
        correction:
          type: integer
        overtime:
          type: integer
        punch:
          type: integer
        delayedPunch:
          type: integer
          description: The part of `punch` whose only flag is `delayed_sync`.
      required:
      - correction
      - delayedPunch
      - leave
      - overtime
      - punch
      - total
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
    AttendanceRequest:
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
        filedBy:
          type: string
          format: uuid
        filedByName:
          type: string
        createdAt:
          type: string
          format: date-time
        reason:
          type: string
        status:
          $ref: '#/components/schemas/RequestStatus'
        decidedBy:
          type: string
          format: uuid
          nullable: true
          description: Who decided or cancelled it.
        decidedByName:
          type: string
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        comment:
          type: string
          nullable: true
        approver:
          allOf:
          - $ref: '#/components/schemas/UserReference'
          nullable: true
          description: While pending, the nearest supervisor who may approve it.
        canApprove:
          type: boolean
        canReject:
          type: boolean
        canCancel:
          type: boolean
        kind:
          $ref: '#/components/schemas/AttendanceRequestKind'
        date:
          type: string
          format: date
        inAt:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
        outAt:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
        projectId:
          type: string
          format: uuid
          nullable: true
        projectName:
          type: string
          nullable: true
        hours:
          type: number
          format: double
          nullable: true
        requestedMinutes:
          type: integer
          description: The length of the corrected pair or the overtime.
        workedMinutes:
          type: integer
          description: As recorded on `date` now.
        hoursChanges:
          type: array
          items:
            $ref: '#/components/schemas/HoursChange'
          description: 'For a pending correction: `date`, then other dates that it
            changes.'
      required:
      - approver
      - canApprove
      - canCancel
      - canReject
      - comment
      - createdAt
      - date
      - decidedAt
      - decidedBy
      - decidedByName
      - filedBy
      - filedByName
      - hours
      - hoursChanges
      - id
      - inAt
      - kind
      - outAt
      - projectId
      - projectName
      - reason
      - requestedMinutes
      - status
      - userId
      - userName
      - workedMinutes
    AttendanceRequestKind:
      enum:
      - correction
      - overtime
      type: string
    AttendanceSubmissionRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
          description: 'A team member. Default: the caller.'
        id:
          type: string
          format: uuid
          description: Repeating it returns the stored request.
        reason:
          type: string
          default: ''
          maxLength: 500
        kind:
          $ref: '#/components/schemas/AttendanceRequestKind'
        date:
          type: string
          format: date
        inAt:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
        outAt:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
        projectId:
          type: string
          format: uuid
          nullable: true
        hours:
          type: number
          format: double
          maximum: 16
          minimum: 0.01
          nullable: true
      required:
      - date
      - kind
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
    BoardMember:
      type: object
      description: A member and their own "today", which on a night shift can be the
        previous date.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        designationName:
          type: string
          nullable: true
        hasDevice:
          type: boolean
        isDirectReport:
          type: boolean
        siteId:
          type: string
          format: uuid
          nullable: true
          description: The site of the date's last counted punch, else the only assigned
            site.
        siteName:
          type: string
          nullable: true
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
        openPairStartedAt:
          type: string
          format: date-time
          nullable: true
        openPairUntil:
          type: string
          format: date-time
          nullable: true
          description: The pair's day end.
        hasMissedOut:
          type: boolean
        flaggedPunchCount:
          type: integer
        holidayName:
          type: string
          nullable: true
        isWorkingDay:
          type: boolean
        leaveEnd:
          type: string
          format: date
          nullable: true
      required:
      - date
      - designationName
      - displayName
      - firstIn
      - flaggedPunchCount
      - hasDevice
      - hasMissedOut
      - holidayName
      - id
      - isDirectReport
      - isWorkingDay
      - lastOut
      - leaveEnd
      - openPairStartedAt
      - openPairUntil
      - punchState
      - siteId
      - siteName
      - status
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
    Decision:
      enum:
      - approved
      - rejected
      type: string
    DecisionSubmissionRequest:
      type: object
      properties:
        decision:
          $ref: '#/components/schemas/Decision'
        comment:
          type: string
          nullable: true
          maxLength: 500
      required:
      - decision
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
    HoursChange:
      type: object
      properties:
        date:
          type: string
          format: date
        minutesBefore:
          type: integer
        minutesAfter:
          type: integer
      required:
      - date
      - minutesAfter
      - minutesBefore
    Language:
      enum:
      - en
      - hi
      - bn
      - es
      type: string
    LeaveBalance:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/LeaveType'
        year:
          type: integer
        usedDayCount:
          type: number
          format: double
        allowanceDayCount:
          type: number
          format: double
          nullable: true
      required:
      - allowanceDayCount
      - type
      - usedDayCount
      - year
    LeavePreview:
      type: object
      properties:
        dayCount:
          type: number
          format: double
        allowanceImpacts:
          type: array
          items:
            $ref: '#/components/schemas/AllowanceImpact'
        overlapsApprovedLeave:
          type: boolean
      required:
      - allowanceImpacts
      - dayCount
      - overlapsApprovedLeave
    LeaveRequest:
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
        filedBy:
          type: string
          format: uuid
        filedByName:
          type: string
        createdAt:
          type: string
          format: date-time
        reason:
          type: string
        status:
          $ref: '#/components/schemas/RequestStatus'
        decidedBy:
          type: string
          format: uuid
          nullable: true
          description: Who decided or cancelled it.
        decidedByName:
          type: string
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        comment:
          type: string
          nullable: true
        approver:
          allOf:
          - $ref: '#/components/schemas/UserReference'
          nullable: true
          description: While pending, the nearest supervisor who may approve it.
        canApprove:
          type: boolean
        canReject:
          type: boolean
        canCancel:
          type: boolean
        kind:
          $ref: '#/components/schemas/LeaveRequestKind'
        type:
          $ref: '#/components/schemas/LeaveType'
        start:
          type: string
          format: date
        end:
          type: string
          format: date
        halfDay:
          type: boolean
        dayCount:
          type: number
          format: double
        allowanceImpacts:
          type: array
          items:
            $ref: '#/components/schemas/AllowanceImpact'
          description: Only while pending.
        awayTeammates:
          type: array
          items:
            $ref: '#/components/schemas/UserReference'
          description: Only while pending, and only for a supervisor.
      required:
      - allowanceImpacts
      - approver
      - awayTeammates
      - canApprove
      - canCancel
      - canReject
      - comment
      - createdAt
      - dayCount
      - decidedAt
      - decidedBy
      - decidedByName
      - end
      - filedBy
      - filedByName
      - halfDay
      - id
      - kind
      - reason
      - start
      - status
      - type
      - userId
      - userName
    LeaveRequestKind:
      enum:
      - leave
      type: string
    LeaveSubmissionRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
          description: 'A team member. Default: the caller.'
        id:
          type: string
          format: uuid
          description: Repeating it returns the stored request.
        reason:
          type: string
          default: ''
          maxLength: 500
        type:
          $ref: '#/components/schemas/LeaveType'
        start:
          type: string
          format: date
        end:
          type: string
          format: date
        halfDay:
          type: boolean
          default: false
      required:
      - end
      - start
      - type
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
          nullable: true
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
    MissedOut:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        userName:
          type: string
        pair:
          $ref: '#/components/schemas/Pair'
      required:
      - pair
      - userId
      - userName
    NamedRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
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
    PaginatedAnyRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AnyRequest'
        next:
          type: string
          nullable: true
    PaginatedAttendanceRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceRequest'
        next:
          type: string
          nullable: true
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
    PaginatedLeaveRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LeaveRequest'
        next:
          type: string
          nullable: true
    PaginatedMissedOutList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MissedOut'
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
    PaginatedPunchReviewList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PunchReview'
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
    PunchReview:
      type: object
      properties:
        punch:
          $ref: '#/components/schemas/Punch'
        canApprove:
          type: boolean
        canReject:
          type: boolean
      required:
      - canApprove
      - canReject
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
    ReportDateTotals:
      type: object
      properties:
        rowCount:
          type: integer
        workedMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        leaveDayCount:
          type: number
          format: double
        presentCount:
          type: integer
        lateCount:
          type: integer
        checkedOutCount:
          type: integer
        onLeaveCount:
          type: integer
        absentCount:
          type: integer
        date:
          type: string
          format: date
      required:
      - absentCount
      - checkedOutCount
      - date
      - lateCount
      - leaveDayCount
      - onLeaveCount
      - overtimeMinutes
      - presentCount
      - rowCount
      - workedMinutes
    ReportFilterOptions:
      type: object
      properties:
        departments:
          type: array
          items:
            $ref: '#/components/schemas/NamedRecord'
        designations:
          type: array
          items:
            $ref: '#/components/schemas/NamedRecord'
        projects:
          type: array
          items:
            $ref: '#/components/schemas/NamedRecord'
      required:
      - departments
      - designations
      - projects
    ReportPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReportRow'
        next:
          type: string
          nullable: true
        totals:
          allOf:
          - $ref: '#/components/schemas/ReportTotals'
          description: Covers the whole filter, not the page.
        dateTotals:
          type: array
          items:
            $ref: '#/components/schemas/ReportDateTotals'
          description: One per date in the range.
      required:
      - dateTotals
      - next
      - results
      - totals
    ReportRow:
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
        username:
          type: string
        displayName:
          type: string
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
      required:
      - allowsAnyTime
      - date
      - departmentId
      - departmentName
      - designationId
      - designationName
      - displayName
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
      - username
      - windows
      - workedMinutes
    ReportTotals:
      type: object
      properties:
        rowCount:
          type: integer
        workedMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        leaveDayCount:
          type: number
          format: double
        presentCount:
          type: integer
        lateCount:
          type: integer
        checkedOutCount:
          type: integer
        onLeaveCount:
          type: integer
        absentCount:
          type: integer
      required:
      - absentCount
      - checkedOutCount
      - lateCount
      - leaveDayCount
      - onLeaveCount
      - overtimeMinutes
      - presentCount
      - rowCount
      - workedMinutes
    RequestApprover:
      type: object
      properties:
        approver:
          allOf:
          - $ref: '#/components/schemas/UserReference'
          nullable: true
      required:
      - approver
    RequestStatus:
      enum:
      - pending
      - approved
      - rejected
      - cancelled
      type: string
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
    TeamBoard:
      type: object
      properties:
        members:
          type: array
          items:
            $ref: '#/components/schemas/BoardMember'
      required:
      - members
    TeamMember:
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
        isDirectReport:
          type: boolean
        today:
          allOf:
          - $ref: '#/components/schemas/Today'
          readOnly: true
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
      - isDirectReport
      - latestPair
      - policy
      - role
      - roleId
      - status
      - supervisorId
      - today
      - username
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
          readOnly: true
          nullable: true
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
