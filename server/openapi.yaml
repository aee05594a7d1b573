# Generated from the zod schemas by `npm run openapi`. Do not edit.
openapi: 3.1.0
info:
  title: Tillwell sync API
  version: 1.0.0
  description: Served by the Express server and by a tablet in server mode. The
    description of an error response lists its codes.
paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the host and its database answer
      description: Needs no token.
      security: []
      parameters: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GetHealthReply"
        "400":
          description: malformedRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "413":
          description: requestTooLarge
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "429":
          description: tooManyRequests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "500":
          description: internalError
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "503":
          description: unavailable
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
  /join-codes:
    post:
      operationId: createJoinCode
      summary: Create a join secret, voiding any earlier one
      description: Needs a session token with the permission "manageDevices".
      security:
        - bearerToken: []
      parameters: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CreateJoinCodeReply"
        "400":
          description: malformedRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "401":
          description: unauthorized
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "403":
          description: forbidden
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "409":
          description: uploadInProgress
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "413":
          description: requestTooLarge
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "429":
          description: tooManyRequests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "500":
          description: internalError
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "503":
          description: unavailable
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
  /devices:
    post:
      operationId: joinDevice
      summary: Register a device; repeating the request repeats the reply
      description: Needs no token.
      security: []
      parameters: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/JoinDeviceRequest"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JoinDeviceReply"
        "400":
          description: malformedRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "401":
          description: wrongJoinCode
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "409":
          description: differentStore, hostEmpty, uploadInProgress
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "413":
          description: requestTooLarge
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "422":
          description: invalidRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "429":
          description: tooManyRequests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "500":
          description: internalError
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "503":
          description: unavailable
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
    get:
      operationId: listDevices
      summary: List the joined devices
      description: Needs a session token with the permission "manageDevices".
      security:
        - bearerToken: []
      parameters: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListDevicesReply"
        "400":
          description: malformedRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "401":
          description: unauthorized
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "403":
          description: forbidden
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "409":
          description: uploadInProgress
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "413":
          description: requestTooLarge
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "429":
          description: tooManyRequests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "500":
          description: internalError
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "503":
          description: unavailable
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
  /devices/{deviceId}:
    delete:
      operationId: revokeDevice
      summary: Revoke a device
      description: Needs a session token with the permission "manageDevices".
      security:
        - bearerToken: []
      parameters:
        - name: deviceId
          in: path
          required: true
          schema:
            type: string
            pattern: ^[\w:.-]{1,80}$
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RevokeDeviceReply"
        "400":
          description: malformedRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "401":
          description: unauthorized
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "403":
          description: forbidden
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "404":
          description: notFound
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "409":
          description: uploadInProgress
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "413":
          description: requestTooLarge
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "422":
          description: invalidRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "429":
          description: tooManyRequests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "500":
          description: internalError
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "503":
          description: unavailable
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
  /auth/login:
    post:
      operationId: logIn
      summary: Exchange a PIN for a session token
      description: Needs a device or session token with the permission "sell".
      security:
        - bearerToken: []
      parameters: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LogInRequest"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LogInReply"
        "400":
          description: malformedRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "401":
          description: unauthorized, wrongPin
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "403":
          description: forbidden
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "404":
          description: notFound
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "409":
          description: uploadInProgress
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "413":
          description: requestTooLarge
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "422":
          description: invalidRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "423":
          description: pinLocked
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "429":
          description: tooManyRequests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "500":
          description: internalError
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "503":
          description: unavailable
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
  /sync:
    get:
      operationId: pullMutations
      summary: Read one page of the mutations after `since`
      description: Needs a device or session token with the permission "sell".
      security:
        - bearerToken: []
      parameters:
        - name: since
          in: query
          required: false
          schema:
            default: 0
            type: integer
            minimum: 0
            maximum: 9007199254740991
        - name: limit
          in: query
          required: false
          schema:
            default: 1000
            type: integer
            minimum: 1
            maximum: 1000
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PullMutationsReply"
        "400":
          description: malformedRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "401":
          description: unauthorized
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "403":
          description: forbidden
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "409":
          description: uploadInProgress
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "413":
          description: requestTooLarge
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "422":
          description: invalidRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "429":
          description: tooManyRequests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "500":
          description: internalError
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "503":
          description: unavailable
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
    post:
      operationId: pushMutations
      summary: Store a batch; each element is validated as a Mutation on its own
      description: Needs a device or session token with the permission "sell".
      security:
        - bearerToken: []
      parameters: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushMutationsRequest"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PushMutationsReply"
        "400":
          description: malformedRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "401":
          description: unauthorized
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "403":
          description: forbidden
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "409":
          description: uploadInProgress
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "413":
          description: requestTooLarge
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "422":
          description: invalidRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "429":
          description: tooManyRequests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "500":
          description: internalError
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "503":
          description: unavailable
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
  /sync/upload-completion:
    post:
      operationId: completeUpload
      summary: End the first upload, admitting other devices
      description: Needs a device or session token with the permission "sell".
      security:
        - bearerToken: []
      parameters: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CompleteUploadReply"
        "400":
          description: malformedRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "401":
          description: unauthorized
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "403":
          description: forbidden
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "409":
          description: uploadInProgress
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "413":
          description: requestTooLarge
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "429":
          description: tooManyRequests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "500":
          description: internalError
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "503":
          description: unavailable
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
  /rejected-mutations:
    get:
      operationId: listRejections
      summary: List the mutations answered 403 or 422
      description: Needs a session token with the permission "resolveReviews".
      security:
        - bearerToken: []
      parameters: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListRejectionsReply"
        "400":
          description: malformedRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "401":
          description: unauthorized
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "403":
          description: forbidden
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "409":
          description: uploadInProgress
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "413":
          description: requestTooLarge
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "429":
          description: tooManyRequests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "500":
          description: internalError
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "503":
          description: unavailable
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
  /mail:
    post:
      operationId: sendMail
      summary: Send one message over SMTP
      description: Needs a session token with the permission "sell".
      security:
        - bearerToken: []
      parameters: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SendMailRequest"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SendMailReply"
        "400":
          description: malformedRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "401":
          description: unauthorized
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "403":
          description: forbidden
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "409":
          description: uploadInProgress
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "413":
          description: requestTooLarge
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "422":
          description: invalidRequest
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "429":
          description: tooManyRequests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "500":
          description: internalError
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "502":
          description: mailRefused
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
        "503":
          description: unavailable, mailNotConfigured
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorReply"
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
  schemas:
    JoinDeviceRequest:
      type: object
      properties:
        secret:
          type: string
          pattern: ^[0-9A-HJKMNP-TV-Z]{8}$
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        credential:
          type: string
          pattern: ^[0-9a-f]{64}$
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        storeId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        registerNumber:
          default: null
          anyOf:
            - type: integer
              minimum: 1
              maximum: 99999
            - type: "null"
        lastRegisterNumber:
          default: 0
          type: integer
          minimum: 0
          maximum: 99999
      required:
        - secret
        - deviceId
        - credential
        - name
    LogInRequest:
      type: object
      properties:
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        pin:
          type: string
          pattern: ^\d{4,6}$
      required:
        - userId
        - pin
    PushMutationsRequest:
      type: object
      properties:
        isRecovery:
          default: false
          type: boolean
        prerequisiteIds:
          default: []
          maxItems: 1000
          type: array
          items:
            type: string
            pattern: ^[\w:.-]{1,80}$
        mutations:
          maxItems: 1000
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                pattern: ^[\w:.-]{1,80}$
            required:
              - id
            additionalProperties: {}
      required:
        - mutations
    SendMailRequest:
      type: object
      properties:
        to:
          type: string
          minLength: 1
          maxLength: 254
          allOf:
            - pattern: ^[^\0\ud800-\udfff]*$
            - pattern: ^$|^[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+$
        subject:
          type: string
          minLength: 1
          maxLength: 300
          allOf:
            - pattern: ^[^\0\ud800-\udfff]*$
            - pattern: ^[^\r\n]*$
        body:
          type: string
          maxLength: 100000
          pattern: ^[^\0\ud800-\udfff]*$
        attachment:
          default: null
          anyOf:
            - type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 300
                  allOf:
                    - pattern: ^[^\0\ud800-\udfff]*$
                    - pattern: ^[^\r\n]*$
                mimeType:
                  type: string
                  enum:
                    - application/pdf
                    - image/png
                    - text/csv
                contentBase64:
                  type: string
                  pattern: ^[A-Za-z0-9+/]*={0,2}$
              required:
                - name
                - mimeType
                - contentBase64
            - type: "null"
      required:
        - to
        - subject
        - body
    GetHealthReply:
      type: object
      properties:
        epoch:
          type: string
          pattern: ^[\w:.-]{1,80}$
        status:
          type: string
          const: ok
      required:
        - epoch
        - status
      additionalProperties: false
    CreateJoinCodeReply:
      type: object
      properties:
        epoch:
          type: string
          pattern: ^[\w:.-]{1,80}$
        secret:
          type: string
          pattern: ^[0-9A-HJKMNP-TV-Z]{8}$
        expiresAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
      required:
        - epoch
        - secret
        - expiresAt
      additionalProperties: false
    JoinDeviceReply:
      type: object
      properties:
        epoch:
          type: string
          pattern: ^[\w:.-]{1,80}$
        storeId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        registerNumber:
          type: integer
          minimum: 0
          maximum: 999999999
        isUploadRequired:
          type: boolean
      required:
        - epoch
        - storeId
        - registerNumber
        - isUploadRequired
      additionalProperties: false
    ListDevicesReply:
      type: object
      properties:
        epoch:
          type: string
          pattern: ^[\w:.-]{1,80}$
        devices:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                pattern: ^[\w:.-]{1,80}$
              name:
                type: string
                minLength: 1
                maxLength: 200
                pattern: ^[^\0\ud800-\udfff]*$
              registerNumber:
                type: integer
                minimum: 0
                maximum: 999999999
              joinedAt:
                type: integer
                minimum: 0
                maximum: 253370764800000
              revokedAt:
                anyOf:
                  - type: integer
                    minimum: 0
                    maximum: 253370764800000
                  - type: "null"
            required:
              - id
              - name
              - registerNumber
              - joinedAt
              - revokedAt
            additionalProperties: false
      required:
        - epoch
        - devices
      additionalProperties: false
    RevokeDeviceReply:
      type: object
      properties:
        epoch:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - epoch
      additionalProperties: false
    LogInReply:
      type: object
      properties:
        epoch:
          type: string
          pattern: ^[\w:.-]{1,80}$
        token:
          type: string
        user:
          type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            name:
              type: string
              minLength: 1
              maxLength: 200
              pattern: ^[^\0\ud800-\udfff]*$
            role:
              type: string
              enum:
                - cashier
                - manager
                - owner
          required:
            - id
            - name
            - role
          additionalProperties: false
      required:
        - epoch
        - token
        - user
      additionalProperties: false
    PullMutationsReply:
      type: object
      properties:
        epoch:
          type: string
          pattern: ^[\w:.-]{1,80}$
        mutations:
          type: array
          items:
            $ref: "#/components/schemas/Mutation"
        cursor:
          type: integer
          minimum: 0
          maximum: 9007199254740991
        remainingCount:
          type: integer
          minimum: 0
          maximum: 9007199254740991
        lastRegisterNumber:
          type: integer
          minimum: 0
          maximum: 999999999
        canSendMail:
          type: boolean
      required:
        - epoch
        - mutations
        - cursor
        - remainingCount
        - lastRegisterNumber
        - canSendMail
      additionalProperties: false
    PushMutationsReply:
      type: object
      properties:
        epoch:
          type: string
          pattern: ^[\w:.-]{1,80}$
        results:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                pattern: ^[\w:.-]{1,80}$
              status:
                type: number
                enum:
                  - 200
                  - 403
                  - 409
                  - 422
                  - 424
              code:
                type: string
              message:
                type: string
            required:
              - id
              - status
            additionalProperties: false
        storedRange:
          type: object
          properties:
            since:
              type: integer
              minimum: 0
              maximum: 9007199254740991
            cursor:
              type: integer
              minimum: 0
              maximum: 9007199254740991
          required:
            - since
            - cursor
          additionalProperties: false
        records:
          type: object
          properties:
            stores:
              type: array
              items:
                $ref: "#/components/schemas/StoresRow"
            locations:
              type: array
              items:
                $ref: "#/components/schemas/LocationsRow"
            users:
              type: array
              items:
                $ref: "#/components/schemas/UsersRow"
            categories:
              type: array
              items:
                $ref: "#/components/schemas/CategoriesRow"
            products:
              type: array
              items:
                $ref: "#/components/schemas/ProductsRow"
            suppliers:
              type: array
              items:
                $ref: "#/components/schemas/SuppliersRow"
            customers:
              type: array
              items:
                $ref: "#/components/schemas/CustomersRow"
            discounts:
              type: array
              items:
                $ref: "#/components/schemas/DiscountsRow"
            promoCodes:
              type: array
              items:
                $ref: "#/components/schemas/PromoCodesRow"
            giftCards:
              type: array
              items:
                $ref: "#/components/schemas/GiftCardsRow"
            parkedSales:
              type: array
              items:
                $ref: "#/components/schemas/ParkedSalesRow"
          additionalProperties: false
      required:
        - epoch
        - results
        - records
      additionalProperties: false
    CompleteUploadReply:
      $ref: "#/components/schemas/RevokeDeviceReply"
    ListRejectionsReply:
      type: object
      properties:
        epoch:
          type: string
          pattern: ^[\w:.-]{1,80}$
        rejections:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                pattern: ^[\w:.-]{1,80}$
              deviceId:
                type: string
                pattern: ^[\w:.-]{1,80}$
              status:
                type: number
                enum:
                  - 403
                  - 422
              code:
                type: string
              message:
                type: string
              type:
                type:
                  - string
                  - "null"
              userId:
                anyOf:
                  - type: string
                    pattern: ^[\w:.-]{1,80}$
                  - type: "null"
              amount:
                anyOf:
                  - type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                  - type: "null"
              createdAt:
                type: integer
                minimum: 0
                maximum: 253370764800000
              rejectedAt:
                type: integer
                minimum: 0
                maximum: 253370764800000
            required:
              - id
              - deviceId
              - status
              - code
              - message
              - type
              - userId
              - amount
              - createdAt
              - rejectedAt
            additionalProperties: false
      required:
        - epoch
        - rejections
      additionalProperties: false
    SendMailReply:
      $ref: "#/components/schemas/RevokeDeviceReply"
    ErrorReply:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        lockedUntil:
          type: integer
          minimum: 0
          maximum: 253370764800000
        remainingMs:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        count:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
      required:
        - code
        - message
      additionalProperties: false
    Mutation:
      oneOf:
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: sale
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                orders:
                  type: array
                  items:
                    $ref: "#/components/schemas/OrdersRow"
                orderLines:
                  type: array
                  items:
                    $ref: "#/components/schemas/OrderLinesRow"
                settlements:
                  type: array
                  items:
                    $ref: "#/components/schemas/SettlementsRow"
                payments:
                  type: array
                  items:
                    $ref: "#/components/schemas/PaymentsRow"
                stockMoves:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockMovesRow"
                giftCardEntries:
                  type: array
                  items:
                    $ref: "#/components/schemas/GiftCardEntriesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: invoice
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                orders:
                  type: array
                  items:
                    $ref: "#/components/schemas/OrdersRow"
                orderLines:
                  type: array
                  items:
                    $ref: "#/components/schemas/OrderLinesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: invoicePayment
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                settlements:
                  type: array
                  items:
                    $ref: "#/components/schemas/SettlementsRow"
                payments:
                  type: array
                  items:
                    $ref: "#/components/schemas/PaymentsRow"
                stockMoves:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockMovesRow"
                giftCardEntries:
                  type: array
                  items:
                    $ref: "#/components/schemas/GiftCardEntriesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: noSale
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                noSaleEvents:
                  type: array
                  items:
                    $ref: "#/components/schemas/NoSaleEventsRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: parkedSale
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                parkedSales:
                  type: array
                  items:
                    $ref: "#/components/schemas/ParkedSalesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: refund
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                refunds:
                  type: array
                  items:
                    $ref: "#/components/schemas/RefundsRow"
                refundLines:
                  type: array
                  items:
                    $ref: "#/components/schemas/RefundLinesRow"
                payments:
                  type: array
                  items:
                    $ref: "#/components/schemas/PaymentsRow"
                stockMoves:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockMovesRow"
                giftCardEntries:
                  type: array
                  items:
                    $ref: "#/components/schemas/GiftCardEntriesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: exchange
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                orders:
                  type: array
                  items:
                    $ref: "#/components/schemas/OrdersRow"
                orderLines:
                  type: array
                  items:
                    $ref: "#/components/schemas/OrderLinesRow"
                refunds:
                  type: array
                  items:
                    $ref: "#/components/schemas/RefundsRow"
                refundLines:
                  type: array
                  items:
                    $ref: "#/components/schemas/RefundLinesRow"
                settlements:
                  type: array
                  items:
                    $ref: "#/components/schemas/SettlementsRow"
                payments:
                  type: array
                  items:
                    $ref: "#/components/schemas/PaymentsRow"
                stockMoves:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockMovesRow"
                giftCardEntries:
                  type: array
                  items:
                    $ref: "#/components/schemas/GiftCardEntriesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: trash
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                trashRecords:
                  type: array
                  items:
                    $ref: "#/components/schemas/TrashRecordsRow"
                cashMovements:
                  type: array
                  items:
                    $ref: "#/components/schemas/CashMovementsRow"
                stockMoves:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockMovesRow"
                giftCardEntries:
                  type: array
                  items:
                    $ref: "#/components/schemas/GiftCardEntriesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: shiftOpening
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                shifts:
                  type: array
                  items:
                    $ref: "#/components/schemas/ShiftsRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: cashMovement
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                cashMovements:
                  type: array
                  items:
                    $ref: "#/components/schemas/CashMovementsRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: shiftClosing
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                shiftClosings:
                  type: array
                  items:
                    $ref: "#/components/schemas/ShiftClosingsRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: newCustomer
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                customers:
                  type: array
                  items:
                    $ref: "#/components/schemas/CustomersRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: customer
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                customers:
                  type: array
                  items:
                    $ref: "#/components/schemas/CustomersRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: product
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                products:
                  type: array
                  items:
                    $ref: "#/components/schemas/ProductsRow"
                productPhotos:
                  type: array
                  items:
                    $ref: "#/components/schemas/ProductPhotosRow"
                stockMoves:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockMovesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: category
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                categories:
                  type: array
                  items:
                    $ref: "#/components/schemas/CategoriesRow"
                products:
                  type: array
                  items:
                    $ref: "#/components/schemas/ProductsRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: delivery
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                deliveries:
                  type: array
                  items:
                    $ref: "#/components/schemas/DeliveriesRow"
                deliveryLines:
                  type: array
                  items:
                    $ref: "#/components/schemas/DeliveryLinesRow"
                products:
                  type: array
                  items:
                    $ref: "#/components/schemas/ProductsRow"
                stockMoves:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockMovesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: stockCount
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                stockCounts:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockCountsRow"
                stockCountLines:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockCountLinesRow"
                stockMoves:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockMovesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: reviewResolution
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                reviewResolutions:
                  type: array
                  items:
                    $ref: "#/components/schemas/ReviewResolutionsRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: setup
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                stores:
                  type: array
                  items:
                    $ref: "#/components/schemas/StoresRow"
                locations:
                  type: array
                  items:
                    $ref: "#/components/schemas/LocationsRow"
                users:
                  type: array
                  items:
                    $ref: "#/components/schemas/UsersRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: store
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                stores:
                  type: array
                  items:
                    $ref: "#/components/schemas/StoresRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: user
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                users:
                  type: array
                  items:
                    $ref: "#/components/schemas/UsersRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: location
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                locations:
                  type: array
                  items:
                    $ref: "#/components/schemas/LocationsRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: supplier
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                suppliers:
                  type: array
                  items:
                    $ref: "#/components/schemas/SuppliersRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: discount
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                discounts:
                  type: array
                  items:
                    $ref: "#/components/schemas/DiscountsRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: promoCode
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                promoCodes:
                  type: array
                  items:
                    $ref: "#/components/schemas/PromoCodesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: giftCard
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                giftCards:
                  type: array
                  items:
                    $ref: "#/components/schemas/GiftCardsRow"
                giftCardEntries:
                  type: array
                  items:
                    $ref: "#/components/schemas/GiftCardEntriesRow"
                payments:
                  type: array
                  items:
                    $ref: "#/components/schemas/PaymentsRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: import
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                products:
                  type: array
                  items:
                    $ref: "#/components/schemas/ProductsRow"
                categories:
                  type: array
                  items:
                    $ref: "#/components/schemas/CategoriesRow"
                suppliers:
                  type: array
                  items:
                    $ref: "#/components/schemas/SuppliersRow"
                customers:
                  type: array
                  items:
                    $ref: "#/components/schemas/CustomersRow"
                stockMoves:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockMovesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
        - type: object
          properties:
            id:
              type: string
              pattern: ^[\w:.-]{1,80}$
            type:
              type: string
              const: correction
            userId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            deviceId:
              type: string
              pattern: ^[\w:.-]{1,80}$
            createdAt:
              type: integer
              minimum: 0
              maximum: 253370764800000
            rows:
              type: object
              properties:
                stockMoves:
                  type: array
                  items:
                    $ref: "#/components/schemas/StockMovesRow"
                giftCardEntries:
                  type: array
                  items:
                    $ref: "#/components/schemas/GiftCardEntriesRow"
              additionalProperties: false
          required:
            - id
            - type
            - userId
            - deviceId
            - createdAt
            - rows
          additionalProperties: false
    StoresRow:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        address:
          default: ""
          type: string
          maxLength: 1000
          pattern: ^[^\0\ud800-\udfff]*$
        phone:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        email:
          default: ""
          type: string
          maxLength: 254
          allOf:
            - pattern: ^[^\0\ud800-\udfff]*$
            - pattern: ^$|^[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+$
        taxNumber:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        currency:
          type: string
          pattern: ^[A-Z]{3}$
        taxRate:
          type: number
          minimum: 0
          maximum: 100
        isTaxInclusive:
          default: false
          type: boolean
        cashIncrement:
          default: 0
          type: integer
          minimum: 0
          maximum: 1000
        discountLimit:
          default: 25
          type: number
          minimum: 0
          maximum: 100
        invoiceDueDays:
          default: 14
          type: integer
          minimum: 0
          maximum: 365
        paperSize:
          default: A4
          type: string
          enum:
            - A4
            - Letter
        receiptLang:
          default: en
          type: string
          enum:
            - en
            - de
        receiptHeader:
          default: ""
          type: string
          maxLength: 1000
          pattern: ^[^\0\ud800-\udfff]*$
        receiptFooter:
          default: ""
          type: string
          maxLength: 1000
          pattern: ^[^\0\ud800-\udfff]*$
        accentColor:
          default: "#F2522E"
          type: string
          pattern: ^#[0-9a-fA-F]{6}$
        fontFamily:
          default: Poppins
          type: string
          enum:
            - Poppins
            - Inter
            - Lora
        fontScale:
          default: 1
          type: number
          enum:
            - 0.9
            - 1
            - 1.15
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        archived:
          default: false
          type: boolean
        deletedAt:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 253370764800000
            - type: "null"
        updatedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - name
        - address
        - phone
        - email
        - taxNumber
        - currency
        - taxRate
        - isTaxInclusive
        - cashIncrement
        - discountLimit
        - invoiceDueDays
        - paperSize
        - receiptLang
        - receiptHeader
        - receiptFooter
        - accentColor
        - fontFamily
        - fontScale
        - id
        - archived
        - deletedAt
        - updatedAt
        - deviceId
      additionalProperties: false
    LocationsRow:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        address:
          default: ""
          type: string
          maxLength: 1000
          pattern: ^[^\0\ud800-\udfff]*$
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        archived:
          default: false
          type: boolean
        deletedAt:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 253370764800000
            - type: "null"
        updatedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - name
        - address
        - id
        - archived
        - deletedAt
        - updatedAt
        - deviceId
      additionalProperties: false
    UsersRow:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        role:
          type: string
          enum:
            - cashier
            - manager
            - owner
        pinHash:
          type: string
          pattern: ^pbkdf2-sha256\$[1-9]\d{0,4}\$[0-9a-f]{32}\$[0-9a-f]{64}$
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        archived:
          default: false
          type: boolean
        deletedAt:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 253370764800000
            - type: "null"
        updatedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - name
        - role
        - pinHash
        - id
        - archived
        - deletedAt
        - updatedAt
        - deviceId
      additionalProperties: false
    CategoriesRow:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        sortOrder:
          default: 0
          type: integer
          minimum: 0
          maximum: 999999999
        color:
          default: gray
          type: string
          enum:
            - yellow
            - orange
            - blue
            - purple
            - green
            - pink
            - teal
            - gray
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        archived:
          default: false
          type: boolean
        deletedAt:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 253370764800000
            - type: "null"
        updatedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - name
        - sortOrder
        - color
        - id
        - archived
        - deletedAt
        - updatedAt
        - deviceId
      additionalProperties: false
    ProductsRow:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        sku:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        barcode:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        categoryId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        supplierId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        price:
          anyOf:
            - type: integer
              minimum: 0
              maximum: 999999999999
            - type: "null"
        cost:
          default: 0
          type: integer
          minimum: 0
          maximum: 999999999999
        taxable:
          default: true
          type: boolean
        taxRate:
          default: null
          anyOf:
            - type: number
              minimum: 0
              maximum: 100
            - type: "null"
        reorderLevel:
          default: 0
          type: integer
          minimum: 0
          maximum: 999999999
        icon:
          default: null
          anyOf:
            - type: string
              maxLength: 40
              pattern: ^[^\0\ud800-\udfff]*$
            - type: "null"
        photoId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        archived:
          default: false
          type: boolean
        deletedAt:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 253370764800000
            - type: "null"
        updatedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - name
        - sku
        - barcode
        - categoryId
        - supplierId
        - price
        - cost
        - taxable
        - taxRate
        - reorderLevel
        - icon
        - photoId
        - id
        - archived
        - deletedAt
        - updatedAt
        - deviceId
      additionalProperties: false
    SuppliersRow:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        contact:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        email:
          default: ""
          type: string
          maxLength: 254
          allOf:
            - pattern: ^[^\0\ud800-\udfff]*$
            - pattern: ^$|^[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+$
        phone:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        archived:
          default: false
          type: boolean
        deletedAt:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 253370764800000
            - type: "null"
        updatedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - name
        - contact
        - email
        - phone
        - id
        - archived
        - deletedAt
        - updatedAt
        - deviceId
      additionalProperties: false
    CustomersRow:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        email:
          default: ""
          type: string
          maxLength: 254
          allOf:
            - pattern: ^[^\0\ud800-\udfff]*$
            - pattern: ^$|^[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+$
        phone:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        address:
          default: ""
          type: string
          maxLength: 1000
          pattern: ^[^\0\ud800-\udfff]*$
        note:
          default: ""
          type: string
          maxLength: 1000
          pattern: ^[^\0\ud800-\udfff]*$
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        archived:
          default: false
          type: boolean
        deletedAt:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 253370764800000
            - type: "null"
        updatedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - name
        - email
        - phone
        - address
        - note
        - id
        - archived
        - deletedAt
        - updatedAt
        - deviceId
      additionalProperties: false
    DiscountsRow:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        kind:
          type: string
          enum:
            - percent
            - amount
        value:
          type: number
          minimum: 0
          maximum: 999999999999
        active:
          default: true
          type: boolean
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        archived:
          default: false
          type: boolean
        deletedAt:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 253370764800000
            - type: "null"
        updatedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - name
        - kind
        - value
        - active
        - id
        - archived
        - deletedAt
        - updatedAt
        - deviceId
      additionalProperties: false
    PromoCodesRow:
      type: object
      properties:
        code:
          type: string
          pattern: ^[A-Z0-9_-]{3,32}$
        discountId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        validFrom:
          type: string
          format: date
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
        validTo:
          type: string
          format: date
          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
        maxUses:
          default: null
          anyOf:
            - type: integer
              minimum: 1
              maximum: 999999
            - type: "null"
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        archived:
          default: false
          type: boolean
        deletedAt:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 253370764800000
            - type: "null"
        updatedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - code
        - discountId
        - validFrom
        - validTo
        - maxUses
        - id
        - archived
        - deletedAt
        - updatedAt
        - deviceId
      additionalProperties: false
    GiftCardsRow:
      type: object
      properties:
        code:
          type: string
          pattern: ^[A-Z0-9_-]{3,32}$
        issuedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        active:
          default: true
          type: boolean
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        archived:
          default: false
          type: boolean
        deletedAt:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 253370764800000
            - type: "null"
        updatedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - code
        - issuedAt
        - active
        - id
        - archived
        - deletedAt
        - updatedAt
        - deviceId
      additionalProperties: false
    ParkedSalesRow:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        cartJson:
          type: string
          maxLength: 500000
          pattern: ^[^\0\ud800-\udfff]*$
        total:
          type: integer
          minimum: 0
          maximum: 999999999999
        itemCount:
          type: integer
          minimum: 0
          maximum: 999999999
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        archived:
          default: false
          type: boolean
        deletedAt:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 253370764800000
            - type: "null"
        updatedAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        deviceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - name
        - cartJson
        - total
        - itemCount
        - locationId
        - userId
        - createdAt
        - id
        - archived
        - deletedAt
        - updatedAt
        - deviceId
      additionalProperties: false
    OrdersRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        registerNumber:
          type: integer
          minimum: 0
          maximum: 999999999
        number:
          type: integer
          minimum: 0
          maximum: 999999999
        printedNumber:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        customerId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        promoCodeId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        dueDate:
          default: null
          anyOf:
            - type: string
              format: date
              pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
            - type: "null"
        isTaxInclusive:
          type: boolean
        orderDiscountKind:
          default: null
          anyOf:
            - type: string
              enum:
                - percent
                - amount
            - type: "null"
        orderDiscountValue:
          default: null
          anyOf:
            - type: number
              minimum: 0
              maximum: 999999999999
            - type: "null"
        promoDiscountKind:
          default: null
          anyOf:
            - type: string
              enum:
                - percent
                - amount
            - type: "null"
        promoDiscountValue:
          default: null
          anyOf:
            - type: number
              minimum: 0
              maximum: 999999999999
            - type: "null"
        discountApproverId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        subtotal:
          type: integer
          minimum: 0
          maximum: 999999999999
        discountTotal:
          type: integer
          minimum: 0
          maximum: 999999999999
        tax:
          type: integer
          minimum: 0
          maximum: 999999999999
        total:
          type: integer
          minimum: 0
          maximum: 999999999999
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - registerNumber
        - number
        - printedNumber
        - customerId
        - promoCodeId
        - dueDate
        - isTaxInclusive
        - orderDiscountKind
        - orderDiscountValue
        - promoDiscountKind
        - promoDiscountValue
        - discountApproverId
        - subtotal
        - discountTotal
        - tax
        - total
      additionalProperties: false
    OrderLinesRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        orderId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        lineIndex:
          type: integer
          minimum: 0
          maximum: 999999999
        productId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        nameSnapshot:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        qty:
          type: integer
          minimum: 1
          maximum: 999999
        unitPrice:
          type: integer
          minimum: 0
          maximum: 999999999999
        unitCost:
          type: integer
          minimum: 0
          maximum: 999999999999
        taxRate:
          type: number
          minimum: 0
          maximum: 100
        discountKind:
          default: null
          anyOf:
            - type: string
              enum:
                - percent
                - amount
            - type: "null"
        discountValue:
          default: null
          anyOf:
            - type: number
              minimum: 0
              maximum: 999999999999
            - type: "null"
        lineDiscount:
          type: integer
          minimum: 0
          maximum: 999999999999
        orderDiscountShare:
          type: integer
          minimum: 0
          maximum: 999999999999
        tax:
          type: integer
          minimum: 0
          maximum: 999999999999
        total:
          type: integer
          minimum: 0
          maximum: 999999999999
      required:
        - id
        - orderId
        - lineIndex
        - productId
        - nameSnapshot
        - qty
        - unitPrice
        - unitCost
        - taxRate
        - discountKind
        - discountValue
        - lineDiscount
        - orderDiscountShare
        - tax
        - total
      additionalProperties: false
    SettlementsRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        registerNumber:
          type: integer
          minimum: 0
          maximum: 999999999
        shiftId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        orderId:
          type: string
          pattern: ^[\w:.-]{1,80}$
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - registerNumber
        - shiftId
        - orderId
      additionalProperties: false
    PaymentsRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        registerNumber:
          type: integer
          minimum: 0
          maximum: 999999999
        shiftId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        kind:
          type: string
          enum:
            - sale
            - refund
            - gift_card
        sourceId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        orderId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        method:
          type: string
          enum:
            - cash
            - card_external
            - gift_card
            - check
            - other
            - exchange
        amount:
          type: integer
          minimum: -999999999999
          maximum: 999999999999
        rounding:
          default: 0
          type: integer
          minimum: -999999999999
          maximum: 999999999999
        tendered:
          default: null
          anyOf:
            - type: integer
              minimum: 0
              maximum: 999999999999
            - type: "null"
        giftCardId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - registerNumber
        - shiftId
        - kind
        - sourceId
        - orderId
        - method
        - amount
        - rounding
        - tendered
        - giftCardId
      additionalProperties: false
    RefundsRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        registerNumber:
          type: integer
          minimum: 0
          maximum: 999999999
        shiftId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        orderId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        exchangeOrderId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        reason:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        tax:
          type: integer
          minimum: 0
          maximum: 999999999999
        total:
          type: integer
          minimum: 0
          maximum: 999999999999
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - registerNumber
        - shiftId
        - orderId
        - exchangeOrderId
        - reason
        - tax
        - total
      additionalProperties: false
    RefundLinesRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        refundId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        orderId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        orderLineId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        productId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        qty:
          type: integer
          minimum: 1
          maximum: 999999
        isDamaged:
          type: boolean
        tax:
          type: integer
          minimum: 0
          maximum: 999999999999
        total:
          type: integer
          minimum: 0
          maximum: 999999999999
      required:
        - id
        - refundId
        - orderId
        - orderLineId
        - productId
        - qty
        - isDamaged
        - tax
        - total
      additionalProperties: false
    TrashRecordsRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        registerNumber:
          type: integer
          minimum: 0
          maximum: 999999999
        shiftId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        orderId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        reason:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - registerNumber
        - shiftId
        - orderId
        - reason
      additionalProperties: false
    StockMovesRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        productId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        delta:
          type: integer
          minimum: -1999999998
          maximum: 1999999998
        reason:
          type: string
          enum:
            - sale
            - refund
            - trash
            - adjust
            - import
            - delivery
            - count
            - order_correction
            - count_correction
        orderId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        countedQuantity:
          default: null
          anyOf:
            - type: integer
              minimum: -999999999
              maximum: 999999999
            - type: "null"
        adjustmentTotal:
          default: null
          anyOf:
            - type: integer
              minimum: -9007199254740991
              maximum: 9007199254740991
            - type: "null"
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - productId
        - delta
        - reason
        - orderId
        - countedQuantity
        - adjustmentTotal
      additionalProperties: false
    GiftCardEntriesRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        giftCardId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        delta:
          type: integer
          minimum: -999999999999
          maximum: 999999999999
        reason:
          type: string
          enum:
            - issue
            - top_up
            - sale
            - refund
            - trash
            - order_correction
        orderId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - giftCardId
        - delta
        - reason
        - orderId
      additionalProperties: false
    NoSaleEventsRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        registerNumber:
          type: integer
          minimum: 0
          maximum: 999999999
        shiftId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        reason:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - registerNumber
        - shiftId
        - reason
      additionalProperties: false
    ShiftsRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        registerNumber:
          type: integer
          minimum: 0
          maximum: 999999999
        openingFloat:
          type: integer
          minimum: 0
          maximum: 999999999999
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - registerNumber
        - openingFloat
      additionalProperties: false
    CashMovementsRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        registerNumber:
          type: integer
          minimum: 0
          maximum: 999999999
        shiftId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        kind:
          type: string
          enum:
            - pay_in
            - pay_out
            - trash_return
        amount:
          type: integer
          minimum: -999999999999
          maximum: 999999999999
        reason:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        orderId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - registerNumber
        - shiftId
        - kind
        - amount
        - reason
        - orderId
      additionalProperties: false
    ShiftClosingsRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        registerNumber:
          type: integer
          minimum: 0
          maximum: 999999999
        shiftId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        number:
          type: integer
          minimum: 0
          maximum: 999999999
        printedNumber:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        expectedCash:
          type: integer
          minimum: -999999999999
          maximum: 999999999999
        countedCash:
          type: integer
          minimum: 0
          maximum: 999999999999
        note:
          default: ""
          type: string
          maxLength: 1000
          pattern: ^[^\0\ud800-\udfff]*$
        reportJson:
          type: string
          maxLength: 200000
          pattern: ^[^\0\ud800-\udfff]*$
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - registerNumber
        - shiftId
        - number
        - printedNumber
        - expectedCash
        - countedCash
        - note
        - reportJson
      additionalProperties: false
    DeliveriesRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        supplierId:
          default: null
          anyOf:
            - type: string
              pattern: ^[\w:.-]{1,80}$
            - type: "null"
        reference:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - supplierId
        - reference
      additionalProperties: false
    DeliveryLinesRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        deliveryId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        productId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        nameSnapshot:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        qty:
          type: integer
          minimum: 1
          maximum: 999999
        unitCost:
          type: integer
          minimum: 0
          maximum: 999999999999
      required:
        - id
        - deliveryId
        - productId
        - nameSnapshot
        - qty
        - unitCost
      additionalProperties: false
    StockCountsRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        note:
          default: ""
          type: string
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - note
      additionalProperties: false
    StockCountLinesRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        stockCountId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        productId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        nameSnapshot:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        expectedQuantity:
          type: integer
          minimum: -999999999
          maximum: 999999999
        countedQuantity:
          type: integer
          minimum: 0
          maximum: 999999999
        unitCost:
          type: integer
          minimum: 0
          maximum: 999999999999
      required:
        - id
        - stockCountId
        - productId
        - nameSnapshot
        - expectedQuantity
        - countedQuantity
        - unitCost
      additionalProperties: false
    ProductPhotosRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        dataUri:
          type: string
          maxLength: 120000
          pattern: ^data:image\/(jpeg|png|webp);base64,[A-Za-z0-9+/=]+$
      required:
        - id
        - dataUri
      additionalProperties: false
    ReviewResolutionsRow:
      type: object
      properties:
        id:
          type: string
          pattern: ^[\w:.-]{1,80}$
        userId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        locationId:
          type: string
          pattern: ^[\w:.-]{1,80}$
        createdAt:
          type: integer
          minimum: 0
          maximum: 253370764800000
        utcOffset:
          type: integer
          minimum: -1440
          maximum: 1440
        reviewKey:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[^\0\ud800-\udfff]*$
        note:
          default: ""
          type: string
          maxLength: 1000
          pattern: ^[^\0\ud800-\udfff]*$
      required:
        - id
        - userId
        - locationId
        - createdAt
        - utcOffset
        - reviewKey
        - note
      additionalProperties: false
