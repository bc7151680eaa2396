# Written by `npm run openapi` from the schemas in core/src.

openapi: 3.1.0
info: { title: Reelbout, version: 1.0.1 }
servers: [ { url: /api } ]
security: [ { session: [] } ]
paths:
  /auth/code:
    post:
      operationId: account.requestCode
      tags: [ account ]
      summary: Mail a sign-in code. The answer is the same for known and unknown addresses
      security: [ {}, { session: [] } ]
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object, properties: { email: { $ref: '#/components/schemas/Email' } }, required: [ email ] }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { requestId: { $ref: '#/components/schemas/Uuid' } }
                required: [ requestId ]
        default: { $ref: '#/components/responses/Refusal' }
  /auth/verify:
    post:
      operationId: account.verifyCode
      tags: [ account ]
      summary: Trade a mailed code for a session. The first one makes the account
      security: [ {}, { session: [] } ]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                requestId: { $ref: '#/components/schemas/Uuid' }
                code: { $ref: '#/components/schemas/SignInCode' }
              required: [ requestId, code ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { token: { type: string }, user: { $ref: '#/components/schemas/User' } }
                required: [ token, user ]
        default: { $ref: '#/components/responses/Refusal' }
  /auth/sign-out:
    post:
      operationId: account.signOut
      tags: [ account ]
      summary: Revoke this session and close its sockets
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me:
    get:
      operationId: account.me
      tags: [ account ]
      summary: My account
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/User' } } } }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: account.updateMe
      tags: [ account ]
      summary: Change any part of my profile and preferences
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                handle: { $ref: '#/components/schemas/Handle' }
                displayName:
                  type: string
                  minLength: 1
                  maxLength: 50
                  pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
                private: { type: boolean }
                services: { $ref: '#/components/schemas/ServiceIds' }
                country: { $ref: '#/components/schemas/Country' }
                timeZone: { type: string, maxLength: 60 }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/User' } } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: account.deleteMe
      tags: [ account ]
      summary: Delete my account and its personal data
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /media:
    post:
      operationId: account.uploadAvatar
      tags: [ account ]
      summary: Set my avatar from one image of up to 10 MB, sent as multipart/form-data
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties: { file: { type: string, contentMediaType: image/* } }
              required: [ file ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { url: { type: string }, user: { $ref: '#/components/schemas/User' } }
                required: [ url, user ]
        default: { $ref: '#/components/responses/Refusal' }
  /me/avatar:
    delete:
      operationId: account.removeAvatar
      tags: [ account ]
      summary: Remove my avatar
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/User' } } } }
        default: { $ref: '#/components/responses/Refusal' }
  /media/{id}:
    get:
      operationId: account.media
      tags: [ account ]
      summary: An avatar, to anyone who was given its random id
      security: [ {}, { session: [] } ]
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200': { description: OK, content: { image/*: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /contact:
    get:
      operationId: account.contact
      tags: [ account ]
      summary: The operator's contact address, if they set one
      security: [ {}, { session: [] } ]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { type: object, properties: { email: { type: [ string, 'null' ] } }, required: [ email ] } }
        default: { $ref: '#/components/responses/Refusal' }
  /discover:
    get:
      operationId: discover.page
      tags: [ discover ]
      summary: Today's trending titles, one country's films in theaters, and their newest trailers
      security: [ {}, { session: [] } ]
      parameters: [ { name: country, in: query, schema: { default: US, $ref: '#/components/schemas/Country' } } ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  titles:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { $ref: '#/components/schemas/TitleId' }
                        type: { $ref: '#/components/schemas/TitleType' }
                        name:
                          type: string
                          minLength: 1
                          maxLength: 300
                          pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
                        year: { anyOf: [ { type: integer, minimum: 0, maximum: 9999 }, { type: 'null' } ] }
                        posterPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
                        genres:
                          maxItems: 30
                          type: array
                          items: { type: integer, minimum: -2147483648, maximum: 2147483647 }
                        popularity: { type: number }
                        cachedAt: { $ref: '#/components/schemas/Instant' }
                        crowdAverage: { type: number }
                        crowdVotes: { type: integer, minimum: -2147483648, maximum: 2147483647 }
                        overview: { type: string }
                        backdropPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
                        releaseDate: { anyOf: [ { type: string, format: date }, { type: 'null' } ] }
                        trailers: { type: array, items: { $ref: '#/components/schemas/Trailer' } }
                      required:
                        - id
                        - type
                        - name
                        - genres
                        - popularity
                        - cachedAt
                        - overview
                        - backdropPath
                        - releaseDate
                        - trailers
                  sections:
                    type: object
                    properties:
                      trending: { anyOf: [ { type: array, items: { $ref: '#/components/schemas/TitleId' } }, { type: 'null' } ] }
                      theaters: { anyOf: [ { type: array, items: { $ref: '#/components/schemas/TitleId' } }, { type: 'null' } ] }
                      trailers: { anyOf: [ { type: array, items: { $ref: '#/components/schemas/TitleId' } }, { type: 'null' } ] }
                    required: [ trending, theaters, trailers ]
                  stale: { type: boolean }
                required: [ titles, sections, stale ]
        default: { $ref: '#/components/responses/Refusal' }
  /health:
    get:
      operationId: health.check
      tags: [ health ]
      summary: Answers 200 while the server can reach its database
      security: [ {}, { session: [] } ]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { type: object, properties: { ready: { type: boolean } }, required: [ ready ] } }
        default: { $ref: '#/components/responses/Refusal' }
  /history/match:
    post:
      operationId: history.match
      tags: [ history ]
      summary: Find the titles that the rows of an imported file mean
      security: [ {}, { session: [] } ]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                rows: { minItems: 1, maxItems: 100, type: array, items: { $ref: '#/components/schemas/TitleClues' } }
              required: [ rows ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  matches:
                    type: array
                    items:
                      oneOf:
                        - type: object
                          properties: { outcome: { type: string, const: matched }, title: { $ref: '#/components/schemas/Title' } }
                          required: [ outcome, title ]
                        - type: object
                          properties:
                            outcome: { type: string, const: doubtful }
                            candidates: { type: array, items: { $ref: '#/components/schemas/Title' } }
                          required: [ outcome, candidates ]
                        - type: object
                          properties: { outcome: { type: string, enum: [ notFound, episode, retry ] } }
                          required: [ outcome ]
                required: [ matches ]
        default: { $ref: '#/components/responses/Refusal' }
  /lists:
    get:
      operationId: list.index
      tags: [ list ]
      summary: The member's shared lists, the one joined last first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  lists:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { $ref: '#/components/schemas/Uuid' }
                        name: { type: string }
                        kind: { type: string, enum: [ film, tv, both ] }
                        memberCount: { type: integer }
                        titleCount: { type: integer }
                        covers: { type: array, items: { $ref: '#/components/schemas/Title' } }
                      required: [ id, name, kind, memberCount, titleCount, covers ]
                required: [ lists ]
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: list.create
      tags: [ list ]
      summary: Makes a shared list. Sending it again changes nothing
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id: { $ref: '#/components/schemas/Uuid' }
                name: { $ref: '#/components/schemas/ListName' }
                kind: { type: string, enum: [ film, tv, both ] }
              required: [ id, name, kind ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  id: { $ref: '#/components/schemas/Uuid' }
                  name: { type: string }
                  kind: { type: string, enum: [ film, tv, both ] }
                  ownerUid: { $ref: '#/components/schemas/Uuid' }
                  inviteCode: { type: string }
                  memberUids:
                    type: object
                    propertyNames: { $ref: '#/components/schemas/Uuid' }
                    additionalProperties: { type: boolean, const: true }
                  titleIds: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                  titles: { type: array, items: { $ref: '#/components/schemas/Title' } }
                  ownTitleIds: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                  members:
                    type: array
                    items:
                      type: object
                      properties:
                        uid: { $ref: '#/components/schemas/Uuid' }
                        scores: { type: array, items: { type: [ number, 'null' ] } }
                        unseenIds: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                        person: { anyOf: [ { $ref: '#/components/schemas/Person' }, { type: 'null' } ] }
                      required: [ uid, scores, unseenIds, person ]
                  version: { type: integer }
                  feedKey: { $ref: '#/components/schemas/Uuid' }
                required:
                  - id
                  - name
                  - kind
                  - ownerUid
                  - memberUids
                  - titleIds
                  - titles
                  - ownTitleIds
                  - members
                  - version
                  - feedKey
        default: { $ref: '#/components/responses/Refusal' }
  /lists/{id}:
    get:
      operationId: list.read
      tags: [ list ]
      summary: A list with its titles and every member's scores, to its members only
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  id: { $ref: '#/components/schemas/Uuid' }
                  name: { type: string }
                  kind: { type: string, enum: [ film, tv, both ] }
                  ownerUid: { $ref: '#/components/schemas/Uuid' }
                  inviteCode: { type: string }
                  memberUids:
                    type: object
                    propertyNames: { $ref: '#/components/schemas/Uuid' }
                    additionalProperties: { type: boolean, const: true }
                  titleIds: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                  titles: { type: array, items: { $ref: '#/components/schemas/Title' } }
                  ownTitleIds: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                  members:
                    type: array
                    items:
                      type: object
                      properties:
                        uid: { $ref: '#/components/schemas/Uuid' }
                        scores: { type: array, items: { type: [ number, 'null' ] } }
                        unseenIds: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                        person: { anyOf: [ { $ref: '#/components/schemas/Person' }, { type: 'null' } ] }
                      required: [ uid, scores, unseenIds, person ]
                  version: { type: integer }
                  feedKey: { $ref: '#/components/schemas/Uuid' }
                required:
                  - id
                  - name
                  - kind
                  - ownerUid
                  - memberUids
                  - titleIds
                  - titles
                  - ownTitleIds
                  - members
                  - version
                  - feedKey
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: list.rename
      tags: [ list ]
      summary: Renames a list, for its owner
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties: { name: { $ref: '#/components/schemas/ListName' } }
              required: [ name ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: list.delete
      tags: [ list ]
      summary: Deletes a list with all its votes, for its owner
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /invites/{inviteCode}:
    get:
      operationId: list.invite
      tags: [ list ]
      summary: The list that an invite leads to
      security: [ {}, { session: [] } ]
      parameters:
        - name: inviteCode
          in: path
          required: true
          schema: { $ref: '#/components/schemas/InviteCode' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  id: { $ref: '#/components/schemas/Uuid' }
                  name: { type: string }
                  kind: { type: string, enum: [ film, tv, both ] }
                  memberCount: { type: integer }
                  titleCount: { type: integer }
                  covers: { type: array, items: { $ref: '#/components/schemas/Title' } }
                  ownerName: { type: [ string, 'null' ] }
                  joined: { type: boolean }
                required: [ id, name, kind, memberCount, titleCount, covers, ownerName, joined ]
        default: { $ref: '#/components/responses/Refusal' }
  /lists/{id}/invite:
    post:
      operationId: list.renewInvite
      tags: [ list ]
      summary: Replaces the invite code, for the owner
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: object, properties: { inviteCode: { type: string } }, required: [ inviteCode ] }
        default: { $ref: '#/components/responses/Refusal' }
  /lists/{id}/join:
    post:
      operationId: list.join
      tags: [ list ]
      summary: Joins a list. Joining twice changes nothing
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties: { inviteCode: { $ref: '#/components/schemas/InviteCode' } }
              required: [ inviteCode ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  id: { $ref: '#/components/schemas/Uuid' }
                  name: { type: string }
                  kind: { type: string, enum: [ film, tv, both ] }
                  ownerUid: { $ref: '#/components/schemas/Uuid' }
                  inviteCode: { type: string }
                  memberUids:
                    type: object
                    propertyNames: { $ref: '#/components/schemas/Uuid' }
                    additionalProperties: { type: boolean, const: true }
                  titleIds: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                  titles: { type: array, items: { $ref: '#/components/schemas/Title' } }
                  ownTitleIds: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                  members:
                    type: array
                    items:
                      type: object
                      properties:
                        uid: { $ref: '#/components/schemas/Uuid' }
                        scores: { type: array, items: { type: [ number, 'null' ] } }
                        unseenIds: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                        person: { anyOf: [ { $ref: '#/components/schemas/Person' }, { type: 'null' } ] }
                      required: [ uid, scores, unseenIds, person ]
                  version: { type: integer }
                  feedKey: { $ref: '#/components/schemas/Uuid' }
                required:
                  - id
                  - name
                  - kind
                  - ownerUid
                  - memberUids
                  - titleIds
                  - titles
                  - ownTitleIds
                  - members
                  - version
                  - feedKey
        default: { $ref: '#/components/responses/Refusal' }
  /lists/{id}/leave:
    post:
      operationId: list.leave
      tags: [ list ]
      summary: Leaves a list. An owner hands it to its longest-standing member
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /lists/{id}/members/{uid}:
    delete:
      operationId: list.removeMember
      tags: [ list ]
      summary: Removes a member with their votes and bars them from the current invite, for the owner
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: uid, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /lists/{id}/titles:
    post:
      operationId: list.addTitles
      tags: [ list ]
      summary: "Adds titles of the list's kind: all of them, or none"
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties: { titleIds: { maxItems: 300, type: array, items: { $ref: '#/components/schemas/TitleId' } } }
              required: [ titleIds ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /lists/{id}/titles/{titleId}:
    delete:
      operationId: list.removeTitle
      tags: [ list ]
      summary: Removes a title, for whoever added it or the owner. Its votes rest until it is added again
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: titleId, in: path, required: true, schema: { $ref: '#/components/schemas/TitleId' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /lists/{id}/titles/{titleId}/seen:
    put:
      operationId: list.markSeen
      tags: [ list ]
      summary: Says whether the member has seen a title. While they have not, their votes on it rest
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: titleId, in: path, required: true, schema: { $ref: '#/components/schemas/TitleId' } }
      requestBody:
        required: true
        content:
          application/json: { schema: { type: object, properties: { seen: { type: boolean } }, required: [ seen ] } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /lists/{id}/votes:
    get:
      operationId: list.myVotes
      tags: [ list ]
      summary: The member's own votes in a list, oldest first
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  votes:
                    type: array
                    items:
                      type: object
                      properties:
                        voteId: { $ref: '#/components/schemas/Uuid' }
                        leftId: { $ref: '#/components/schemas/TitleId' }
                        rightId: { $ref: '#/components/schemas/TitleId' }
                        result: { type: string, enum: [ left, right, draw ] }
                      required: [ voteId, leftId, rightId, result ]
                required: [ votes ]
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: list.vote
      tags: [ list ]
      summary: Votes on two of a list's titles. Sending it again changes nothing
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                voteId: { $ref: '#/components/schemas/Uuid' }
                leftId: { $ref: '#/components/schemas/TitleId' }
                rightId: { $ref: '#/components/schemas/TitleId' }
                result: { type: string, enum: [ left, right, draw ] }
              required: [ voteId, leftId, rightId, result ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /lists/{id}/votes/{voteId}:
    delete:
      operationId: list.undoVote
      tags: [ list ]
      summary: Takes back one of the member's own votes
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: voteId, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /notifications:
    get:
      operationId: notification.inbox
      tags: [ notification ]
      summary: A page of my inbox, newest first. An answer's cursor gives the next page
      parameters: [ { name: cursor, in: query, schema: { type: number } } ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/InboxItem' } }
                  cursor: { anyOf: [ { $ref: '#/components/schemas/InboxItemId' }, { type: 'null' } ] }
                required: [ items, cursor ]
        default: { $ref: '#/components/responses/Refusal' }
  /notifications/unread:
    get:
      operationId: notification.unread
      tags: [ notification ]
      summary: The ids of my newest unread items, up to 100
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { ids: { type: array, items: { $ref: '#/components/schemas/InboxItemId' } } }
                required: [ ids ]
        default: { $ref: '#/components/responses/Refusal' }
  /notifications/read:
    post:
      operationId: notification.markRead
      tags: [ notification ]
      summary: Mark one of my items as read
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object, properties: { id: { $ref: '#/components/schemas/InboxItemId' } }, required: [ id ] }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /notifications/read-all:
    post:
      operationId: notification.markAllRead
      tags: [ notification ]
      summary: Mark an item and all older ones as read. Newer ones stay unread, so a late replay is harmless
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties: { throughId: { $ref: '#/components/schemas/InboxItemId' } }
              required: [ throughId ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /notifications/settings:
    get:
      operationId: notification.toggles
      tags: [ notification ]
      summary: Which kinds of notification I get
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                propertyNames: { $ref: '#/components/schemas/NotificationKind' }
                additionalProperties: { type: boolean }
                required: [ follower, request, showdown, tonight ]
        default: { $ref: '#/components/responses/Refusal' }
  /notifications/settings/{kind}:
    put:
      operationId: notification.setToggle
      tags: [ notification ]
      summary: Turn a kind of notification on or off, for the inbox and for push
      parameters:
        - name: kind
          in: path
          required: true
          schema: { $ref: '#/components/schemas/NotificationKind' }
      requestBody:
        required: true
        content:
          application/json: { schema: { type: object, properties: { enabled: { type: boolean } }, required: [ enabled ] } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/push-token:
    put:
      operationId: notification.registerPush
      tags: [ notification ]
      summary: Set this session's push token, and take it from any other session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                token: { type: string, minLength: 1, maxLength: 2000, pattern: '^[ -~]*$' }
                platform: { type: string, enum: [ ios, android, web ] }
              required: [ token, platform ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /users:
    get:
      operationId: people.search
      tags: [ people ]
      summary: Find members by the start of their handle, or of any word in their name
      security: [ {}, { session: [] } ]
      parameters:
        - name: q
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 100
            pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  people:
                    type: array
                    items:
                      type: object
                      properties:
                        uid: { $ref: '#/components/schemas/Uuid' }
                        handle: { type: string }
                        displayName: { type: string }
                        avatarId: { anyOf: [ { $ref: '#/components/schemas/Uuid' }, { type: 'null' } ] }
                        private: { type: boolean }
                        follow: { anyOf: [ { $ref: '#/components/schemas/FollowState' }, { type: 'null' } ] }
                      required: [ uid, handle, displayName, avatarId, private, follow ]
                required: [ people ]
        default: { $ref: '#/components/responses/Refusal' }
  /users/{handle}:
    get:
      operationId: people.profile
      tags: [ people ]
      summary: A profile, as far as I may see it
      security: [ {}, { session: [] } ]
      parameters: [ { name: handle, in: path, required: true, schema: { $ref: '#/components/schemas/Handle' } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /users/{handle}/canon:
    get:
      operationId: people.canon
      tags: [ people ]
      summary: A member's top 100
      security: [ {}, { session: [] } ]
      parameters:
        - { name: handle, in: path, required: true, schema: { $ref: '#/components/schemas/Handle' } }
        - { name: type, in: query, schema: { default: all, type: string, enum: [ film, tv, all ] } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { entries: { type: array, items: { $ref: '#/components/schemas/ShownEntry' } } }
                required: [ entries ]
        default: { $ref: '#/components/responses/Refusal' }
  /users/{handle}/order:
    get:
      operationId: people.order
      tags: [ people ]
      summary: The order of every title that a member has voted on, to compare on the device
      security: [ {}, { session: [] } ]
      parameters: [ { name: handle, in: path, required: true, schema: { $ref: '#/components/schemas/Handle' } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/VotedOrder' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /users/{handle}/followers:
    get:
      operationId: people.followers
      tags: [ people ]
      summary: A page of a member's followers, newest first
      security: [ {}, { session: [] } ]
      parameters:
        - { name: handle, in: path, required: true, schema: { $ref: '#/components/schemas/Handle' } }
        - { name: cursor, in: query, schema: { type: integer, minimum: 0 } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PeoplePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /users/{handle}/following:
    get:
      operationId: people.following
      tags: [ people ]
      summary: A page of those whom a member follows, newest first
      security: [ {}, { session: [] } ]
      parameters:
        - { name: handle, in: path, required: true, schema: { $ref: '#/components/schemas/Handle' } }
        - { name: cursor, in: query, schema: { type: integer, minimum: 0 } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PeoplePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /follows:
    post:
      operationId: people.follow
      tags: [ people ]
      summary: Follow a public profile, or ask to follow a private one
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties: { followeeUid: { $ref: '#/components/schemas/Uuid' } }
              required: [ followeeUid ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { state: { $ref: '#/components/schemas/FollowState' } }
                required: [ state ]
        default: { $ref: '#/components/responses/Refusal' }
  /follows/{followeeUid}:
    delete:
      operationId: people.unfollow
      tags: [ people ]
      summary: Stop following, or cancel my request
      parameters: [ { name: followeeUid, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /follows/requests:
    get:
      operationId: people.requests
      tags: [ people ]
      summary: A page of those who have asked to follow me, newest first
      parameters: [ { name: cursor, in: query, schema: { type: integer, minimum: 0 } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PeoplePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /follows/{followerUid}/approve:
    post:
      operationId: people.approve
      tags: [ people ]
      summary: Approve a request to follow me
      parameters: [ { name: followerUid, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /followers/{followerUid}:
    delete:
      operationId: people.removeFollower
      tags: [ people ]
      summary: Deny a request, or remove a follower
      parameters: [ { name: followerUid, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /blocks:
    get:
      operationId: people.blocked
      tags: [ people ]
      summary: A page of those whom I have blocked, newest first
      parameters: [ { name: cursor, in: query, schema: { type: integer, minimum: 0 } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PeoplePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /blocks/{uid}:
    put:
      operationId: people.block
      tags: [ people ]
      summary: End follows both ways, and hide each of us from the other
      parameters: [ { name: uid, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: people.unblock
      tags: [ people ]
      summary: Lift my block
      parameters: [ { name: uid, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /reports:
    post:
      operationId: people.report
      tags: [ people ]
      summary: Report a member to the operator. It replaces my open report of them
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reason: { type: string, enum: [ offensive, harassment, impersonation, spam, other ] }
                note: { type: string }
                uid: { $ref: '#/components/schemas/Uuid' }
              required: [ reason, uid ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /polls:
    post:
      operationId: poll.create
      tags: [ poll ]
      summary: Make a poll of two titles
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id: { $ref: '#/components/schemas/Uuid' }
                leftId: { $ref: '#/components/schemas/TitleId' }
                rightId: { $ref: '#/components/schemas/TitleId' }
              required: [ id, leftId, rightId ]
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/Poll' } } } }
        default: { $ref: '#/components/responses/Refusal' }
    get:
      operationId: poll.mine
      tags: [ poll ]
      summary: My polls, newest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { polls: { type: array, items: { $ref: '#/components/schemas/Poll' } } }
                required: [ polls ]
        default: { $ref: '#/components/responses/Refusal' }
  /polls/{id}:
    get:
      operationId: poll.read
      tags: [ poll ]
      summary: A poll or debate, with its counts once the member or device has voted
      security: [ {}, { session: [] } ]
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: deviceId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/Poll' } } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: poll.delete
      tags: [ poll ]
      summary: Delete my poll and its votes
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NoFields' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /polls/{id}/vote:
    post:
      operationId: poll.vote
      tags: [ poll ]
      summary: Vote once. A guest needs a device id, and cannot vote in a debate
      security: [ {}, { session: [] } ]
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } } ]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties: { deviceId: { $ref: '#/components/schemas/Uuid' }, side: { $ref: '#/components/schemas/PollSide' } }
              required: [ side ]
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/Poll' } } } }
        default: { $ref: '#/components/responses/Refusal' }
  /debates:
    get:
      operationId: poll.debates
      tags: [ poll ]
      summary: The open debates, newest first
      security: [ {}, { session: [] } ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { polls: { type: array, items: { $ref: '#/components/schemas/Poll' } } }
                required: [ polls ]
        default: { $ref: '#/components/responses/Refusal' }
  /showdown:
    get:
      operationId: showdown.current
      tags: [ showdown ]
      summary: This week's Showdown, or else the last one
      security: [ {}, { session: [] } ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  showdown: { anyOf: [ { $ref: '#/components/schemas/Showdown' }, { type: 'null' } ] }
                  serverTime: { $ref: '#/components/schemas/Instant' }
                required: [ showdown, serverTime ]
        default: { $ref: '#/components/responses/Refusal' }
  /showdown/{id}:
    get:
      operationId: showdown.read
      tags: [ showdown ]
      summary: A week's Showdown, once it has opened
      security: [ {}, { session: [] } ]
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/WeekId' } } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Showdown' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /showdown/{id}/vote:
    post:
      operationId: showdown.vote
      tags: [ showdown ]
      summary: Votes once in a match of the open round
      parameters: [ { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/WeekId' } } ]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                round: { type: integer, minimum: 1, maximum: 4 }
                match: { type: integer, minimum: 0, exclusiveMaximum: 8 }
                side: { type: string, enum: [ left, right ] }
                titleId: { $ref: '#/components/schemas/TitleId' }
              required: [ round, match, side ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Showdown' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /votes/batch:
    post:
      operationId: sync.push
      tags: [ sync ]
      summary: Stores votes, retractions and statuses, with a result for each in the order sent
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                votes: { description: 'Votes, shaped as GET /sync gives them', maxItems: 200, type: array, items: {} }
                retractions:
                  description: Votes that were taken back, shaped as GET /sync gives them
                  maxItems: 200
                  type: array
                  items: {}
                statuses: { description: 'Statuses, shaped as GET /sync gives them', maxItems: 200, type: array, items: {} }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { type: [ string, 'null' ] }
                        outcome: { type: string, enum: [ applied, duplicate, rejected ] }
                        message: { type: string }
                      required: [ id, outcome ]
                  retractionResults:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { type: [ string, 'null' ] }
                        outcome: { type: string, enum: [ applied, duplicate, rejected ] }
                        message: { type: string }
                      required: [ id, outcome ]
                  statusResults:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { type: [ string, 'null' ] }
                        outcome: { type: string, enum: [ applied, duplicate, rejected ] }
                        message: { type: string }
                      required: [ id, outcome ]
                  previousCursor: { type: integer, minimum: 0 }
                  cursor: { type: integer, minimum: 0 }
                  serverTime: { $ref: '#/components/schemas/Instant' }
                required: [ results, retractionResults, statusResults, previousCursor, cursor, serverTime ]
        default: { $ref: '#/components/responses/Refusal' }
  /sync:
    get:
      operationId: sync.pull
      tags: [ sync ]
      summary: The member's changes after a cursor, or from the start
      parameters: [ { name: cursor, in: query, schema: { default: 0, type: integer, minimum: 0 } } ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  votes: { type: array, items: { $ref: '#/components/schemas/Vote' } }
                  retractions: { type: array, items: { $ref: '#/components/schemas/Vote' } }
                  statuses: { type: array, items: { $ref: '#/components/schemas/StatusEdit' } }
                  cursor: { type: integer, minimum: 0 }
                  more: { type: boolean }
                  serverTime: { $ref: '#/components/schemas/Instant' }
                required: [ votes, retractions, statuses, cursor, more, serverTime ]
        default: { $ref: '#/components/responses/Refusal' }
  /titles/search:
    get:
      operationId: title.search
      tags: [ title ]
      summary: Search films and shows by name
      security: [ {}, { session: [] } ]
      parameters:
        - name: q
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 100
            pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TitleList' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /titles/trending:
    get:
      operationId: title.trending
      tags: [ title ]
      summary: This week's trending films and shows
      security: [ {}, { session: [] } ]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TitleList' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /titles/well-known:
    get:
      operationId: title.wellKnown
      tags: [ title ]
      summary: A page of widely seen films and shows from several decades, for onboarding
      security: [ {}, { session: [] } ]
      parameters: [ { name: page, in: query, schema: { default: 1, type: integer, minimum: 1, maximum: 500 } } ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  titles: { type: array, items: { $ref: '#/components/schemas/TitleCard' } }
                  stale: { type: boolean }
                  more: { type: boolean }
                required: [ titles, stale, more ]
        default: { $ref: '#/components/responses/Refusal' }
  /titles/{id}:
    get:
      operationId: title.details
      tags: [ title ]
      summary: A title with its trailers and one country's offers
      security: [ {}, { session: [] } ]
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/TitleId' } }
        - { name: country, in: query, schema: { default: US, $ref: '#/components/schemas/Country' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  id: { $ref: '#/components/schemas/TitleId' }
                  type: { $ref: '#/components/schemas/TitleType' }
                  name:
                    type: string
                    minLength: 1
                    maxLength: 300
                    pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
                  year: { anyOf: [ { type: integer, minimum: 0, maximum: 9999 }, { type: 'null' } ] }
                  posterPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
                  genres:
                    maxItems: 30
                    type: array
                    items: { type: integer, minimum: -2147483648, maximum: 2147483647 }
                  popularity: { type: number }
                  cachedAt: { $ref: '#/components/schemas/Instant' }
                  crowdAverage: { type: number }
                  crowdVotes: { type: integer, minimum: -2147483648, maximum: 2147483647 }
                  overview: { type: string }
                  backdropPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
                  releaseDate: { anyOf: [ { type: string, format: date }, { type: 'null' } ] }
                  runtime: { type: [ integer, 'null' ] }
                  seasons: { type: [ integer, 'null' ] }
                  trailers: { type: array, items: { $ref: '#/components/schemas/Trailer' } }
                  offers: { anyOf: [ { $ref: '#/components/schemas/Offers' }, { type: 'null' } ] }
                  stale: { type: boolean }
                required:
                  - id
                  - type
                  - name
                  - genres
                  - popularity
                  - cachedAt
                  - overview
                  - backdropPath
                  - releaseDate
                  - runtime
                  - seasons
                  - trailers
                  - offers
                  - stale
        default: { $ref: '#/components/responses/Refusal' }
  /titles/lookup:
    post:
      operationId: title.lookup
      tags: [ title ]
      summary: Many titles with their trailers and one country's offers
      security: [ {}, { session: [] } ]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                ids: { maxItems: 300, type: array, items: { $ref: '#/components/schemas/TitleId' } }
                country: { default: US, $ref: '#/components/schemas/Country' }
              required: [ ids ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  titles: { type: array, items: { $ref: '#/components/schemas/TitleDetails' } }
                  missing: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                  gone: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                  stale: { type: boolean }
                required: [ titles, missing, gone, stale ]
        default: { $ref: '#/components/responses/Refusal' }
  /countries:
    get:
      operationId: title.countries
      tags: [ title ]
      summary: The countries that have streaming offers, by name
      security: [ {}, { session: [] } ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  countries:
                    type: array
                    items:
                      type: object
                      properties: { code: { $ref: '#/components/schemas/Country' }, name: { type: string } }
                      required: [ code, name ]
                  stale: { type: boolean }
                required: [ countries, stale ]
        default: { $ref: '#/components/responses/Refusal' }
  /services:
    get:
      operationId: title.services
      tags: [ title ]
      summary: A country's streaming services, most popular first
      security: [ {}, { session: [] } ]
      parameters: [ { name: country, in: query, schema: { default: US, $ref: '#/components/schemas/Country' } } ]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  services: { type: array, items: { $ref: '#/components/schemas/Provider' } }
                  stale: { type: boolean }
                required: [ services, stale ]
        default: { $ref: '#/components/responses/Refusal' }
  /images/{size}/{file}:
    get:
      operationId: title.image
      tags: [ title ]
      summary: A poster, backdrop or logo
      security: [ {}, { session: [] } ]
      parameters:
        - name: size
          in: path
          required: true
          schema: { type: string, enum: [ w92, w154, w185, w342, w500, w780, w1280 ] }
        - { name: file, in: path, required: true, schema: { type: string } }
      responses:
        '200': { description: OK, content: { image/*: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /watch/candidates:
    post:
      operationId: watch.candidates
      tags: [ watch ]
      summary: A page of titles for the device to choose recommendations from
      security: [ {}, { session: [] } ]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                seeds: { default: [], maxItems: 12, type: array, items: { $ref: '#/components/schemas/TitleId' } }
                genres:
                  default: []
                  maxItems: 3
                  type: array
                  items: { type: integer, minimum: -2147483648, maximum: 2147483647 }
                country: { default: US, $ref: '#/components/schemas/Country' }
                services: { default: [], $ref: '#/components/schemas/ServiceIds' }
                page: { default: 1, type: integer, minimum: 1, maximum: 500 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  candidates:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { $ref: '#/components/schemas/TitleId' }
                        type: { $ref: '#/components/schemas/TitleType' }
                        name:
                          type: string
                          minLength: 1
                          maxLength: 300
                          pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
                        year: { anyOf: [ { type: integer, minimum: 0, maximum: 9999 }, { type: 'null' } ] }
                        posterPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
                        genres:
                          maxItems: 30
                          type: array
                          items: { type: integer, minimum: -2147483648, maximum: 2147483647 }
                        popularity: { type: number }
                        cachedAt: { $ref: '#/components/schemas/Instant' }
                        crowdAverage: { type: number }
                        crowdVotes: { type: integer, minimum: -2147483648, maximum: 2147483647 }
                        overview: { type: string }
                        backdropPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
                        releaseDate: { anyOf: [ { type: string, format: date }, { type: 'null' } ] }
                        similarTo: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
                        onServices: { type: boolean }
                      required:
                        - id
                        - type
                        - name
                        - genres
                        - popularity
                        - cachedAt
                        - overview
                        - backdropPath
                        - releaseDate
                        - similarTo
                        - onServices
                  more: { type: boolean }
                  stale: { type: boolean }
                required: [ candidates, more, stale ]
        default: { $ref: '#/components/responses/Refusal' }
components:
  securitySchemes: { session: { type: http, scheme: bearer, description: The token from POST /auth/verify. } }
  responses:
    Refusal:
      description: A 4xx or 5xx, with a message fit to show to the user. A 429 has Retry-After where the wait is known.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
  schemas:
    Country: { type: string, pattern: '^[A-Z]{2}$' }
    Email:
      type: string
      maxLength: 254
      allOf:
        - pattern: ^[a-zA-Z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-zA-Z0-9](?:[a-zA-Z0-9-]{0,61}[a-zA-Z0-9])?(?:\.[a-zA-Z0-9](?:[a-zA-Z0-9-]{0,61}[a-zA-Z0-9])?)*$
        - { pattern: '@.+\.' }
    ErrorBody:
      type: object
      properties:
        error:
          type: object
          properties: { code: { type: string }, message: { type: string } }
          required: [ code, message ]
      required: [ error ]
    FollowState: { type: string, enum: [ pending, active ] }
    Handle: { type: string, minLength: 3, maxLength: 20, pattern: '^[a-z0-9_]*$' }
    ImagePath: { type: string, pattern: '^\/[\w-]{1,80}\.(jpg|jpeg|png|webp|svg)$' }
    InboxItem:
      type: object
      properties:
        id: { $ref: '#/components/schemas/InboxItemId' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        actor: { anyOf: [ { $ref: '#/components/schemas/Person' }, { type: 'null' } ] }
        subject: { type: [ string, 'null' ] }
        titleId: { type: [ string, 'null' ] }
        posterPath: { type: [ string, 'null' ] }
        service: { type: [ string, 'null' ] }
        read: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
      required: [ id, kind, actor, subject, titleId, posterPath, service, read, createdAt ]
    InboxItemId: { type: integer, exclusiveMinimum: 0 }
    Instant: { type: string, format: date-time }
    InviteCode:
      type: string
      minLength: 1
      maxLength: 100
      pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
    ListName:
      type: string
      minLength: 1
      maxLength: 40
      pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
    NoFields: { type: object, properties: {} }
    NotificationKind: { type: string, enum: [ follower, request, showdown, tonight ] }
    Offers:
      type: object
      properties:
        link: { type: [ string, 'null' ] }
        stream: { type: array, items: { $ref: '#/components/schemas/Provider' } }
        rent: { type: array, items: { $ref: '#/components/schemas/Provider' } }
        buy: { type: array, items: { $ref: '#/components/schemas/Provider' } }
      required: [ link, stream, rent, buy ]
    PeoplePage:
      type: object
      properties:
        people:
          type: array
          items:
            type: object
            properties:
              uid: { $ref: '#/components/schemas/Uuid' }
              handle: { type: string }
              displayName: { type: string }
              avatarId: { anyOf: [ { $ref: '#/components/schemas/Uuid' }, { type: 'null' } ] }
              private: { type: boolean }
              follow: { anyOf: [ { $ref: '#/components/schemas/FollowState' }, { type: 'null' } ] }
            required: [ uid, handle, displayName, avatarId, private, follow ]
        cursor: { type: [ integer, 'null' ] }
      required: [ people, cursor ]
    Person:
      type: object
      properties:
        uid: { $ref: '#/components/schemas/Uuid' }
        handle: { type: string }
        displayName: { type: string }
        avatarId: { anyOf: [ { $ref: '#/components/schemas/Uuid' }, { type: 'null' } ] }
        private: { type: boolean }
      required: [ uid, handle, displayName, avatarId, private ]
    Poll:
      type: object
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        leftId: { $ref: '#/components/schemas/TitleId' }
        rightId: { $ref: '#/components/schemas/TitleId' }
        titles:
          type: array
          prefixItems: [ { $ref: '#/components/schemas/Title' }, { $ref: '#/components/schemas/Title' } ]
          items: false
          minItems: 2
          maxItems: 2
        createdAt: { $ref: '#/components/schemas/Instant' }
        debate: { type: boolean }
        open: { type: boolean }
        question: { type: [ string, 'null' ] }
        myVote: { anyOf: [ { $ref: '#/components/schemas/PollSide' }, { type: 'null' } ] }
        votesLeft: { type: integer }
        votesRight: { type: integer }
      required: [ id, leftId, rightId, titles, createdAt, debate, open, question, myVote ]
    PollSide: { type: string, enum: [ left, right ] }
    Profile:
      type: object
      properties:
        uid: { $ref: '#/components/schemas/Uuid' }
        handle: { type: string }
        displayName: { type: string }
        avatarId: { anyOf: [ { $ref: '#/components/schemas/Uuid' }, { type: 'null' } ] }
        private: { type: boolean }
        follow: { anyOf: [ { $ref: '#/components/schemas/FollowState' }, { type: 'null' } ] }
        followOfMe: { anyOf: [ { $ref: '#/components/schemas/FollowState' }, { type: 'null' } ] }
        counts:
          anyOf:
            - type: object
              properties: { followers: { type: integer }, following: { type: integer }, requests: { type: integer } }
              required: [ followers, following ]
            - { type: 'null' }
      required: [ uid, handle, displayName, avatarId, private, follow, followOfMe, counts ]
    Provider:
      type: object
      properties:
        id: { type: string }
        name: { type: string }
        logoPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
      required: [ id, name, logoPath ]
    ServiceIds:
      maxItems: 500
      type: array
      items:
        type: string
        minLength: 1
        maxLength: 60
        pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
    Showdown:
      type: object
      properties:
        id: { $ref: '#/components/schemas/WeekId' }
        theme: { type: string }
        state: { type: string, enum: [ open, closed ] }
        titleIds: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
        titles: { type: array, items: { $ref: '#/components/schemas/Title' } }
        round: { type: integer, minimum: 1, maximum: 4 }
        matches: { type: array, items: { $ref: '#/components/schemas/ShowdownMatch' } }
        closesAt: { $ref: '#/components/schemas/Instant' }
        rounds: { type: array, items: { type: array, items: { $ref: '#/components/schemas/ShowdownMatch' } } }
        picks: { type: array, items: { $ref: '#/components/schemas/ShowdownPick' } }
      required: [ id, theme, state, titleIds, titles, round, matches, closesAt, rounds, picks ]
    ShowdownMatch:
      type: object
      properties:
        a: { $ref: '#/components/schemas/TitleId' }
        b: { $ref: '#/components/schemas/TitleId' }
        votesA: { type: integer }
        votesB: { type: integer }
        winner: { $ref: '#/components/schemas/TitleId' }
      required: [ a, b, votesA, votesB ]
    ShowdownPick:
      type: object
      properties:
        round: { type: integer, minimum: 1, maximum: 4 }
        match: { type: integer, minimum: 0, exclusiveMaximum: 8 }
        side: { type: string, enum: [ left, right ] }
      required: [ round, match, side ]
    ShownEntry:
      type: object
      properties:
        titleId: { $ref: '#/components/schemas/TitleId' }
        title: { $ref: '#/components/schemas/Title' }
        rank: { type: integer }
        displayScore: { type: number }
        votes: { type: integer }
        wins: { type: integer }
        draws: { type: integer }
        confidence: { type: number }
        tier: { anyOf: [ { type: string, enum: [ S, A, B, C, D ] }, { type: 'null' } ] }
      required: [ titleId, title, rank, displayScore, votes, wins, draws, confidence, tier ]
    SignInCode: { type: string, pattern: '^\d{8}$' }
    StatusEdit:
      type: object
      properties:
        title: { $ref: '#/components/schemas/Title' }
        status: { $ref: '#/components/schemas/TitleStatus' }
        updatedAt: { type: integer, minimum: 0, maximum: 253402300799999 }
      required: [ title, status, updatedAt ]
    Title:
      type: object
      properties:
        id: { $ref: '#/components/schemas/TitleId' }
        type: { $ref: '#/components/schemas/TitleType' }
        name:
          type: string
          minLength: 1
          maxLength: 300
          pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
        year: { anyOf: [ { type: integer, minimum: 0, maximum: 9999 }, { type: 'null' } ] }
        posterPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
        genres:
          maxItems: 30
          type: array
          items: { type: integer, minimum: -2147483648, maximum: 2147483647 }
        popularity: { type: number }
        cachedAt: { $ref: '#/components/schemas/Instant' }
        crowdAverage: { type: number }
        crowdVotes: { type: integer, minimum: -2147483648, maximum: 2147483647 }
      required: [ id, type, name, genres, popularity, cachedAt ]
    TitleCard:
      type: object
      properties:
        id: { $ref: '#/components/schemas/TitleId' }
        type: { $ref: '#/components/schemas/TitleType' }
        name:
          type: string
          minLength: 1
          maxLength: 300
          pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
        year: { anyOf: [ { type: integer, minimum: 0, maximum: 9999 }, { type: 'null' } ] }
        posterPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
        genres:
          maxItems: 30
          type: array
          items: { type: integer, minimum: -2147483648, maximum: 2147483647 }
        popularity: { type: number }
        cachedAt: { $ref: '#/components/schemas/Instant' }
        crowdAverage: { type: number }
        crowdVotes: { type: integer, minimum: -2147483648, maximum: 2147483647 }
        overview: { type: string }
        backdropPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
        releaseDate: { anyOf: [ { type: string, format: date }, { type: 'null' } ] }
      required: [ id, type, name, genres, popularity, cachedAt, overview, backdropPath, releaseDate ]
    TitleClues:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 300
          pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
        year: { anyOf: [ { type: integer, minimum: 1, maximum: 9999 }, { type: 'null' } ] }
        type: { $ref: '#/components/schemas/TitleType' }
        imdbId: { type: string, pattern: '^tt\d{7,10}$' }
        titleId: { $ref: '#/components/schemas/TitleId' }
        hasNamesake: { type: boolean }
      required: [ name, year ]
    TitleDetails:
      type: object
      properties:
        id: { $ref: '#/components/schemas/TitleId' }
        type: { $ref: '#/components/schemas/TitleType' }
        name:
          type: string
          minLength: 1
          maxLength: 300
          pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
        year: { anyOf: [ { type: integer, minimum: 0, maximum: 9999 }, { type: 'null' } ] }
        posterPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
        genres:
          maxItems: 30
          type: array
          items: { type: integer, minimum: -2147483648, maximum: 2147483647 }
        popularity: { type: number }
        cachedAt: { $ref: '#/components/schemas/Instant' }
        crowdAverage: { type: number }
        crowdVotes: { type: integer, minimum: -2147483648, maximum: 2147483647 }
        overview: { type: string }
        backdropPath: { anyOf: [ { $ref: '#/components/schemas/ImagePath' }, { type: 'null' } ] }
        releaseDate: { anyOf: [ { type: string, format: date }, { type: 'null' } ] }
        runtime: { type: [ integer, 'null' ] }
        seasons: { type: [ integer, 'null' ] }
        trailers: { type: array, items: { $ref: '#/components/schemas/Trailer' } }
        offers: { anyOf: [ { $ref: '#/components/schemas/Offers' }, { type: 'null' } ] }
      required:
        - id
        - type
        - name
        - genres
        - popularity
        - cachedAt
        - overview
        - backdropPath
        - releaseDate
        - runtime
        - seasons
        - trailers
        - offers
    TitleId: { type: string, pattern: '^(movie|tv):[1-9]\d{0,8}$' }
    TitleList:
      type: object
      properties:
        titles: { type: array, items: { $ref: '#/components/schemas/TitleCard' } }
        stale: { type: boolean }
      required: [ titles, stale ]
    TitleStatus: { type: string, enum: [ unseen, seen, want, dismissed ] }
    TitleType: { type: string, enum: [ film, tv ] }
    Trailer:
      type: object
      properties: { youtubeKey: { type: string }, name: { type: string }, publishedAt: { type: [ string, 'null' ] } }
      required: [ youtubeKey, name, publishedAt ]
    User:
      type: object
      properties:
        uid: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        handle: { type: [ string, 'null' ] }
        displayName: { type: string }
        private: { type: boolean }
        avatarId: { anyOf: [ { $ref: '#/components/schemas/Uuid' }, { type: 'null' } ] }
        services: { type: array, items: { type: string } }
        country: { type: [ string, 'null' ] }
        timeZone: { type: [ string, 'null' ] }
      required: [ uid, email, handle, displayName, private, avatarId, services, country, timeZone ]
    Uuid: { type: string, format: uuid }
    Vote:
      type: object
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        leftId: { $ref: '#/components/schemas/TitleId' }
        rightId: { $ref: '#/components/schemas/TitleId' }
        result: { type: string, enum: [ left, right, draw ] }
        context:
          anyOf:
            - type: string
              minLength: 1
              maxLength: 200
              pattern: ^[^\u0000-\u001f\u007f\ud800-\udfff]*$
            - { type: string, const: '' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        listId: { anyOf: [ { $ref: '#/components/schemas/Uuid' }, { type: 'null' } ] }
      required: [ id, leftId, rightId, result, context, createdAt ]
    VotedOrder:
      type: object
      properties:
        titleIds: { type: array, items: { $ref: '#/components/schemas/TitleId' } }
        ranks: { type: array, items: { type: integer } }
      required: [ titleIds, ranks ]
    WeekId: { type: string, pattern: '^2\d{3}-W\d\d$' }
