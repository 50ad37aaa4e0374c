openapi: 3.0.3
info:
  title: Sefer API
  version: 1.0.0
  description: |
    The server validates every request against this document. It trims each string of a JSON body
    first, and length limits count Unicode code points. An error's `message` is in the language of
    `Accept-Language`. An absent value is omitted, never null.

    `x-access: poster` requires an account that has accepted the community rules and is not
    suspended. `x-access: moderator` requires the moderator role. `x-max-body-bytes` replaces the
    default body limit of 64 KiB. `x-streaming` lifts the request timeout.
security:
  - session: []

paths:
  # System
  /healthz:
    get:
      operationId: getHealth
      summary: The process is up.
      security: []
      responses:
        '200': { description: Up., content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } } }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: PostgreSQL answers. `status` is `degraded` while another dependency does not.
      security: []
      responses:
        '200': { description: Ready., content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Directory
  /places:
    get:
      operationId: searchPlaces
      summary: Search the directory.
      security: []
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 200 } }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
        - { name: region, in: query, description: An area id or an English name., schema: { $ref: '#/components/schemas/AreaReference' } }
        - { name: city, in: query, description: An area id or an English name., schema: { $ref: '#/components/schemas/AreaReference' } }
        - { name: subCity, in: query, description: An area id or an English name., schema: { $ref: '#/components/schemas/AreaReference' } }
        - { name: zoneId, in: query, schema: { $ref: '#/components/schemas/AreaReference' } }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: openNow, in: query, schema: { type: boolean } }
        - { name: sort, in: query, description: The default is `rotation`., schema: { $ref: '#/components/schemas/SortOrder' } }
        - { name: date, in: query, description: The UTC date of the rotation. The default is the server's., schema: { type: string, format: date } }
        - { name: readCategory, in: query, description: With `false` no word of `q` is read as a category., schema: { type: boolean } }
        - { name: readArea, in: query, description: With `false` no word of `q` is read as an area., schema: { type: boolean } }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/SearchPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /places/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getPlace
      summary: Everything that the Place screen shows. It is also the offline snapshot.
      security: [{}, { session: [] }]
      responses:
        '200': { description: The place., content: { application/json: { schema: { $ref: '#/components/schemas/PlaceDetail' } } } }
        default: { $ref: '#/components/responses/Error' }
  /areas:
    get:
      operationId: listAreas
      summary: Areas that have places, for the filters, most places first.
      security: []
      parameters:
        - { name: level, in: query, required: true, schema: { $ref: '#/components/schemas/AreaLevel' } }
        - { name: region, in: query, schema: { $ref: '#/components/schemas/AreaReference' } }
        - { name: q, in: query, description: The start of a name in either script., schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { description: The areas., content: { application/json: { schema: { $ref: '#/components/schemas/AreaList' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Map
  /zones:
    get:
      operationId: listZones
      summary: Every zone and sub-city with its simplified outline and its counts of active places.
      security: []
      responses:
        '200': { description: The zones., content: { application/json: { schema: { $ref: '#/components/schemas/ZoneList' } } } }
        default: { $ref: '#/components/responses/Error' }
  /zones/{zoneId}/markers:
    get:
      operationId: listZoneMarkers
      summary: A zone's active places inside a viewport, clustered into at most 100 markers.
      security: []
      parameters:
        - { name: zoneId, in: path, required: true, schema: { $ref: '#/components/schemas/ZoneCode' } }
        - { name: west, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: south, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: east, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: north, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: spacing, in: query, required: true, description: The least distance between two markers in degrees., schema: { type: number, format: double, minimum: 0.00001, maximum: 90 } }
        - { name: subCityId, in: query, schema: { $ref: '#/components/schemas/ZoneCode' } }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
      responses:
        '200': { description: The markers., content: { application/json: { schema: { $ref: '#/components/schemas/MapMarkerList' } } } }
        default: { $ref: '#/components/responses/Error' }
  /diaspora:
    get:
      operationId: getDiaspora
      summary: Published counts of Ethiopians abroad. The app bundles the same table.
      security: []
      responses:
        '200': { description: The table., content: { application/json: { schema: { $ref: '#/components/schemas/Diaspora' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Accounts
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Send a 6-digit code by email.
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } } }
      responses:
        '204': { description: The email is queued. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session token. The first sign-in creates the account.
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } } } }
      responses:
        '200': { description: Signed in., content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: signOut
      summary: Revoke the request's session token.
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Error' }

  # Profile
  /me:
    get:
      operationId: getProfile
      summary: Everything that the Profile screen shows.
      responses:
        '200': { description: The profile., content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      summary: Change the name or the language, or accept the community rules.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ProfileChanges' } } } }
      responses:
        '200': { description: The user., content: { application/json: { schema: { $ref: '#/components/schemas/User' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Delete the account. Posts remain, with no author, unless `deletePosts` is true.
      parameters:
        - { name: deletePosts, in: query, description: 'Also delete the reviews, questions and answers.', schema: { type: boolean } }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/reviews:
    get:
      operationId: listOwnReviews
      summary: The user's reviews in any status, newest first.
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/questions:
    get:
      operationId: listOwnQuestions
      summary: The user's questions in any status, newest first.
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/QuestionPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/answers:
    get:
      operationId: listOwnAnswers
      summary: The user's answers in any status, newest first.
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/OwnAnswerPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications:
    get:
      operationId: listNotifications
      summary: The user's notifications, newest first.
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the notification `newestId` and all older ones as read.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ReadMarker' } } } }
      responses:
        '204': { description: Marked. }
        default: { $ref: '#/components/responses/Error' }
  /me/blocks:
    get:
      operationId: listBlockedUsers
      summary: The users that the user has blocked, newest block first.
      responses:
        '200': { description: All blocked users., content: { application/json: { schema: { $ref: '#/components/schemas/BlockedUserList' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/blocks/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: blockUser
      summary: Hide a user's posts. An account blocks at most 1,000.
      responses:
        '204': { description: Blocked. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      summary: Remove a block.
      responses:
        '204': { description: Not blocked. }
        default: { $ref: '#/components/responses/Error' }

  # Saved places
  /me/saved:
    get:
      operationId: listSavedPlaces
      summary: The user's saved places, newest first.
      responses:
        '200': { description: All saves., content: { application/json: { schema: { $ref: '#/components/schemas/SavedPlaceList' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/saved/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: savePlace
      summary: Save a place. An account holds at most 500.
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unsavePlace
      summary: Remove a save.
      responses:
        '204': { description: Not saved. }
        default: { $ref: '#/components/responses/Error' }

  # Media
  /media:
    post:
      operationId: uploadPhoto
      x-streaming: true
      summary: Upload a JPEG of at most 5 MB and 2,048 pixels on its long edge.
      x-access: poster
      x-max-body-bytes: 5308416
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { type: object, required: [file], properties: { file: { type: string, format: binary } } }
      responses:
        '201': { description: Stored., content: { application/json: { schema: { $ref: '#/components/schemas/Upload' } } } }
        default: { $ref: '#/components/responses/Error' }
  /media/{key}:
    get:
      operationId: getMedia
      x-streaming: true
      summary: A photo, a poster or a clip. Supports range requests.
      security: [{}, { session: [] }]
      parameters:
        - { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/MediaKey' } }
        - { name: size, in: query, description: The default is `full`., schema: { type: string, enum: [full, thumbnail] } }
      responses:
        '200': { description: The file., content: { '*/*': { schema: { type: string, format: binary } } } }
        '206': { description: The requested range., content: { '*/*': { schema: { type: string, format: binary } } } }
        '416': { description: The range lies outside the file. }
        default: { $ref: '#/components/responses/Error' }

  # Reviews
  /reviews:
    post:
      operationId: createReview
      summary: Post a review. A retry with the same `id` returns the same review.
      description: A photo key that the server no longer has is refused with the code `photo_missing` and the field `photoKeys.<index>`.
      x-access: poster
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewReview' } } } }
      responses:
        '201': { description: The review., content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } } }
        default: { $ref: '#/components/responses/Error' }
  /reviews/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: updateReview
      summary: Edit one's own review.
      x-access: poster
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ReviewContent' } } } }
      responses:
        '200': { description: The review., content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReview
      summary: Delete one's own review.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /places/{id}/reviews:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listPlaceReviews
      summary: A place's visible reviews, newest first.
      security: [{}, { session: [] }]
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Feed
  /feed:
    get:
      operationId: listFeed
      summary: Visible reviews and questions, newest first.
      security: [{}, { session: [] }]
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/FeedPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /feed/live:
    get:
      operationId: subscribeToFeed
      x-streaming: true
      summary: A WebSocket that pushes one FeedEvent a message.
      security: []
      responses:
        '101': { description: Upgraded., content: { application/json: { schema: { $ref: '#/components/schemas/FeedEvent' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Questions and answers
  /questions:
    post:
      operationId: createQuestion
      summary: Ask about a place or in general. A retry with the same `id` returns the same question.
      x-access: poster
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewQuestion' } } } }
      responses:
        '201': { description: The question., content: { application/json: { schema: { $ref: '#/components/schemas/Question' } } } }
        default: { $ref: '#/components/responses/Error' }
  /questions/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getQuestionThread
      summary: A question and one page of its answers, oldest first.
      security: [{}, { session: [] }]
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: The thread., content: { application/json: { schema: { $ref: '#/components/schemas/QuestionThread' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteQuestion
      summary: Delete one's own question with its answers.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /places/{id}/questions:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listPlaceQuestions
      summary: A place's visible questions, newest first.
      security: [{}, { session: [] }]
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/QuestionPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /answers:
    post:
      operationId: createAnswer
      summary: Answer a question. A retry with the same `id` returns the same answer.
      x-access: poster
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewAnswer' } } } }
      responses:
        '201': { description: The answer., content: { application/json: { schema: { $ref: '#/components/schemas/Answer' } } } }
        default: { $ref: '#/components/responses/Error' }
  /answers/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: deleteAnswer
      summary: Delete one's own answer.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }

  # Guide, translation and clips
  /guide:
    get:
      operationId: getGuideHistory
      summary: The latest 20 messages of the account, or of a visitor's device, oldest first.
      security: [{}, { session: [] }]
      parameters:
        - { name: deviceId, in: query, required: true, schema: { $ref: '#/components/schemas/DeviceID' } }
      responses:
        '200': { description: The history., content: { application/json: { schema: { $ref: '#/components/schemas/GuideHistory' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: askGuide
      summary: Ask the guide. A visitor has 5 questions a day and a member 30, then the answer is 429.
      security: [{}, { session: [] }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GuideRequest' } } } }
      responses:
        '200': { description: The answer., content: { application/json: { schema: { $ref: '#/components/schemas/GuideAnswer' } } } }
        default: { $ref: '#/components/responses/Error' }
  /clips:
    get:
      operationId: listClips
      summary: The help clips.
      security: []
      responses:
        '200': { description: All clips., content: { application/json: { schema: { $ref: '#/components/schemas/ClipList' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addClip
      x-streaming: true
      summary: Add an MP4 of at most 10 MB.
      x-access: moderator
      x-max-body-bytes: 10551296
      parameters:
        - { name: titleEn, in: query, required: true, schema: { $ref: '#/components/schemas/ClipTitle' } }
        - { name: titleAm, in: query, required: true, schema: { $ref: '#/components/schemas/ClipTitle' } }
        - { name: durationSec, in: query, required: true, schema: { type: integer, minimum: 1, maximum: 3600 } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { type: object, required: [file], properties: { file: { type: string, format: binary } } }
      responses:
        '201': { description: The clip., content: { application/json: { schema: { $ref: '#/components/schemas/Clip' } } } }
        default: { $ref: '#/components/responses/Error' }
  /clips/{clipId}:
    parameters:
      - { name: clipId, in: path, required: true, schema: { type: string, maxLength: 100 } }
    put:
      operationId: retitleClip
      summary: Replace a clip's titles.
      x-access: moderator
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ClipTitles' } } } }
      responses:
        '200': { description: The clip., content: { application/json: { schema: { $ref: '#/components/schemas/Clip' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeClip
      summary: Remove a clip.
      x-access: moderator
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }
  /translate:
    post:
      operationId: translatePost
      summary: Translate a visible review, question or answer. It is 503 when the translator fails or none is configured.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/TranslationRequest' } } } }
      responses:
        '200': { description: The translation., content: { application/json: { schema: { $ref: '#/components/schemas/Translation' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Claims and owners
  /claims:
    post:
      operationId: createClaim
      summary: Claim a place. A claim on an owned place is stored as rejected. A retry with the same `docKey` returns the same claim.
      x-access: poster
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewClaim' } } } }
      responses:
        '201': { description: The claim., content: { application/json: { schema: { $ref: '#/components/schemas/Claim' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/claims:
    get:
      operationId: listMyClaims
      summary: The user's claims, newest first.
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/ClaimPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/places:
    get:
      operationId: listOwnedPlaces
      summary: The places that the user owns.
      responses:
        '200': { description: All owned places., content: { application/json: { schema: { $ref: '#/components/schemas/OwnedPlaceList' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/places/{id}/reviews:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listOwnedPlaceReviews
      summary: The visible reviews of an owned place, with or without a reply, newest first.
      parameters:
        - { name: answered, in: query, required: true, schema: { type: boolean } }
        - { $ref: '#/components/parameters/Limit' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/OwnerReviewPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /places/{id}/listing:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    patch:
      operationId: updateListing
      summary: Edit a place as its owner or as a moderator. Only a moderator sets `category`, `position` and `status`.
      x-access: poster
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ListingUpdate' } } } }
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
  /reviews/{id}/reply:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: setOwnerReply
      summary: Write or edit the reply to a review of an owned place.
      x-access: poster
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/OwnerReply' } } } }
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteOwnerReply
      summary: Remove the reply to a review of an owned place.
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }

  # Reports and moderation
  /reports:
    post:
      operationId: createReport
      summary: Report content. A repeated report changes nothing.
      x-access: poster
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewReport' } } } }
      responses:
        '204': { description: Recorded. }
        default: { $ref: '#/components/responses/Error' }
  /corrections:
    post:
      operationId: createCorrection
      summary: Report a place as closed, duplicate, a private home or wrong. A retry with the same `id` changes nothing.
      x-access: poster
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewCorrection' } } } }
      responses:
        '204': { description: Queued for a moderator. }
        default: { $ref: '#/components/responses/Error' }
  /suggestions:
    post:
      operationId: createSuggestion
      summary: Suggest a missing place. A retry with the same `id` returns the same suggestion.
      x-access: poster
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/NewSuggestion' } } } }
      responses:
        '201': { description: The suggestion., content: { application/json: { schema: { $ref: '#/components/schemas/Suggestion' } } } }
        default: { $ref: '#/components/responses/Error' }
  /suggestions/duplicates:
    get:
      operationId: listLikelyDuplicates
      summary: Listed places near a position that have a similar name, nearest first.
      parameters:
        - { name: name, in: query, required: true, schema: { $ref: '#/components/schemas/PlaceName' } }
        - { name: category, in: query, required: true, schema: { $ref: '#/components/schemas/Category' } }
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200': { description: At most five places., content: { application/json: { schema: { $ref: '#/components/schemas/DuplicateList' } } } }
        default: { $ref: '#/components/responses/Error' }
  /me/suggestions:
    get:
      operationId: listMySuggestions
      summary: The user's suggested places, newest first.
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/SuggestionPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/counts:
    get:
      operationId: getQueueCounts
      summary: The number of items in each queue.
      x-access: moderator
      responses:
        '200': { description: The counts., content: { application/json: { schema: { $ref: '#/components/schemas/QueueCounts' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/claims:
    get:
      operationId: listSubmittedClaims
      summary: Undecided claims, oldest first.
      x-access: moderator
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/ClaimPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/claims/{id}/decision:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: decideClaim
      summary: Approve or reject a claim. Approval rejects the place's other claims.
      x-access: moderator
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Decision' } } } }
      responses:
        '204': { description: Decided. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/places/{id}/revocation:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: revokeOwnership
      summary: Remove a place's owner and that owner's replies.
      x-access: moderator
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Justification' } } } }
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reviews:
    get:
      operationId: listPendingReviews
      summary: Pending reviews, oldest first.
      x-access: moderator
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reviews/{id}/decision:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: decidePendingReview
      summary: Publish or hide a pending review.
      x-access: moderator
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ReviewDecision' } } } }
      responses:
        '204': { description: Decided. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reports:
    get:
      operationId: listReportCases
      summary: Reported content that awaits a moderator, oldest first.
      x-access: moderator
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/ReportCasePage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/hidden:
    get:
      operationId: listHiddenContent
      summary: Content that a moderator hid, newest case first.
      x-access: moderator
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/ReportCasePage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/visibility:
    put:
      operationId: setContentVisibility
      summary: Hide or restore content, and close its open reports.
      x-access: moderator
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/VisibilityChange' } } } }
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suggestions:
    get:
      operationId: listSubmittedSuggestions
      summary: Undecided new places, oldest first.
      x-access: moderator
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/SuggestionPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suggestions/{id}/decision:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: decideSuggestion
      summary: List or reject a suggested place. The place takes the suggestion's id.
      x-access: moderator
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Decision' } } } }
      responses:
        '204': { description: Decided. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/corrections:
    get:
      operationId: listSubmittedCorrections
      summary: Undecided corrections, oldest first.
      x-access: moderator
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/corrections/{id}/decision:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: decideCorrection
      summary: Apply or reject a correction.
      x-access: moderator
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Decision' } } } }
      responses:
        '204': { description: Decided. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/removals:
    get:
      operationId: listRemovals
      summary: The corrections that have removed their place, newest first.
      x-access: moderator
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/removals/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: restorePlace
      summary: Restore the place that the correction with this id removed.
      x-access: moderator
      responses:
        '204': { description: Restored. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suspensions:
    get:
      operationId: listSuspendedUsers
      summary: Suspended accounts, newest account first.
      x-access: moderator
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/SuspendedUserPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suspensions/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: suspendUser
      summary: Suspend an account. It can still read.
      x-access: moderator
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/Justification' } } } }
      responses:
        '204': { description: Suspended. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: reinstateUser
      summary: End a suspension.
      x-access: moderator
      responses:
        '204': { description: Not suspended. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/actions:
    get:
      operationId: listModerationActions
      summary: The action log, newest first.
      x-access: moderator
      parameters: [{ $ref: '#/components/parameters/Limit' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/ModerationActionPage' } } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Limit: { name: limit, in: query, description: The default is 20., schema: { type: integer, minimum: 1, maximum: 100 } }
    Cursor: { name: cursor, in: query, description: The `nextCursor` of the previous page., schema: { type: string, maxLength: 300 } }
  responses:
    Error:
      description: A refusal or a failure.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    # System
    Error:
      type: object
      required: [code, message, fields]
      properties:
        code: { type: string }
        message: { type: string }
        fields: { type: object, description: A message for each invalid field., additionalProperties: { type: string } }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok, degraded] }
        unavailable: { type: array, items: { type: string } }
    Language: { type: string, enum: [am, en] }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }

    # Directory
    Category: { type: string, enum: [restaurant, cafe, hotel, hospital, pharmacy, bank, school, market, fuel, landmark] }
    SortOrder: { type: string, enum: [rotation, rating, distance] }
    NameOrigin: { type: string, enum: [source, generated, owner] }
    AreaLevel: { type: string, enum: [region, zone, city, sub_city, neighbourhood] }
    AreaReference: { type: string, maxLength: 100 }
    Area:
      type: object
      required: [id, level, nameEn, nameAm]
      properties:
        id: { type: string }
        level: { $ref: '#/components/schemas/AreaLevel' }
        nameEn: { type: string }
        nameAm: { type: string }
        regionId: { type: string }
        regionEn: { type: string }
        regionAm: { type: string }
        placeCount: { type: integer }
        lat: { type: number, format: double, description: 'With `lng`, the center of a city in `GET /areas`.' }
        lng: { type: number, format: double }
    AreaList:
      type: object
      required: [areas]
      properties:
        areas: { type: array, items: { $ref: '#/components/schemas/Area' } }
    OpeningInterval:
      type: object
      description: Minutes after midnight in Addis Ababa. `close` exceeds 1440 when it falls on the next day.
      x-go-type: hours.Interval
      x-go-type-import: { path: sefer/internal/hours }
      required: [day, open, close]
      properties:
        day: { type: integer, minimum: 0, maximum: 6, description: 0 is Monday. }
        open: { type: integer, minimum: 0, maximum: 1439 }
        close: { type: integer, minimum: 1, maximum: 2880 }
    PlaceSummary:
      type: object
      required: [id, nameEn, nameAm, category, city, cityAm, zoneId, lat, lng, avgRating, reviewCount]
      properties:
        id: { type: string, format: uuid }
        nameEn: { type: string }
        nameAm: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        region: { type: string, description: Absent in a disputed zone. }
        city: { type: string }
        cityAm: { type: string }
        subCity: { type: string }
        subCityAm: { type: string }
        zoneId: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        avgRating: { type: number, format: double }
        reviewCount: { type: integer }
        coverKey: { type: string }
        hours: { type: array, description: Absent when unknown., items: { $ref: '#/components/schemas/OpeningInterval' } }
    PlaceDetail:
      allOf:
        - $ref: '#/components/schemas/PlaceSummary'
        - type: object
          required: [nameEnOrigin, nameAmOrigin, cityId, addressEn, addressAm, phones, photoKeys, source, status, isClaimed, ratingCounts, reviews, questions, nearby, viewer]
          properties:
            nameEnOrigin: { $ref: '#/components/schemas/NameOrigin' }
            nameAmOrigin: { $ref: '#/components/schemas/NameOrigin' }
            regionId: { type: string }
            regionAm: { type: string }
            cityId: { type: string }
            subCityId: { type: string }
            addressEn: { type: string }
            addressAm: { type: string }
            phones: { type: array, description: In E.164., items: { type: string } }
            description: { type: string }
            photoKeys: { type: array, description: The owner's photos., items: { type: string } }
            source: { $ref: '#/components/schemas/PlaceSource' }
            status: { $ref: '#/components/schemas/PlaceStatus' }
            isClaimed: { type: boolean }
            ratingCounts: { type: array, description: Index 0 counts the 1-star reviews., minItems: 5, maxItems: 5, items: { type: integer } }
            reviews: { $ref: '#/components/schemas/ReviewPage' }
            questions: { $ref: '#/components/schemas/QuestionPage' }
            nearby: { type: array, items: { $ref: '#/components/schemas/PlaceSummary' } }
            viewer: { $ref: '#/components/schemas/PlaceViewer' }
    PlaceSource: { type: string, enum: [osm, registry, curated, community, sample] }
    PlaceStatus: { type: string, enum: [active, closed] }
    PlaceViewer:
      type: object
      description: The signed-in user's relation to a place.
      required: [isOwner, hasSubmittedClaim]
      properties:
        isOwner: { type: boolean }
        hasSubmittedClaim: { type: boolean }
        review: { $ref: '#/components/schemas/Review' }
    QueryReading:
      type: object
      description: The category and the area that the server read in `q`.
      properties:
        category: { $ref: '#/components/schemas/Category' }
        area: { $ref: '#/components/schemas/Area' }
    SearchPage:
      type: object
      required: [results, needsFirstReview, nearby, totalCount, reading]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/PlaceSummary' } }
        needsFirstReview: { type: array, description: Empty after the first page., items: { $ref: '#/components/schemas/PlaceSummary' } }
        nearby: { type: array, description: Empty after the first page., items: { $ref: '#/components/schemas/PlaceSummary' } }
        totalCount: { type: integer }
        nextCursor: { type: string }
        isApproximate: { type: boolean, description: 'True if no name has every word of `q`, and the results only resemble it. Otherwise absent.' }
        reading: { $ref: '#/components/schemas/QueryReading' }

    # Map
    ZoneCode: { type: string, pattern: '^[A-Za-z0-9-]{1,100}$' }
    ZoneGeometry:
      type: object
      description: GeoJSON.
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [MultiPolygon] }
        coordinates:
          type: array
          x-go-type: orb.MultiPolygon
          x-go-type-import: { path: github.com/paulmach/orb }
          items: { type: array, items: { type: array, items: { type: array, items: { type: number } } } }
    Zone:
      type: object
      required: [id, nameEn, nameAm, geometry, placeCounts, isSchematic]
      properties:
        id: { type: string, description: The P-code. }
        nameEn: { type: string }
        nameAm: { type: string }
        region: { type: string, description: Absent for a disputed zone. }
        regionAm: { type: string }
        zoneId: { type: string, description: The zone that contains a sub-city. }
        geometry: { $ref: '#/components/schemas/ZoneGeometry' }
        placeCounts: { type: object, description: A count for each of the ten categories., additionalProperties: { type: integer } }
        isSchematic: { type: boolean, description: The geometry is not the real boundary. }
    ZoneList:
      type: object
      required: [zones, subCities]
      properties:
        zones: { type: array, items: { $ref: '#/components/schemas/Zone' } }
        subCities: { type: array, items: { $ref: '#/components/schemas/Zone' } }
    MapBounds:
      type: object
      required: [west, south, east, north]
      properties:
        west: { type: number, format: double }
        south: { type: number, format: double }
        east: { type: number, format: double }
        north: { type: number, format: double }
    MapMarker:
      type: object
      required: [id, lat, lng, placeCount, bounds, places]
      properties:
        id: { type: string, format: uuid, description: The id of one of its places. }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        placeCount: { type: integer }
        bounds: { $ref: '#/components/schemas/MapBounds' }
        places: { type: array, description: Empty if zooming in separates the places., items: { $ref: '#/components/schemas/PlaceSummary' } }
    MapMarkerList:
      type: object
      required: [markers]
      properties:
        markers: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/MapMarker' } }
    DiasporaDefinition: { type: string, enum: [born_in_ethiopia, ethiopian_origin, ethiopian_citizens, imputed] }
    DiasporaCity:
      type: object
      required: [id, city, cityAm, country, extent, lat, lng, population, definition, source]
      properties:
        id: { type: string }
        city: { type: string }
        cityAm: { type: string }
        country: { type: string, description: The `country` of a DiasporaCountry. }
        extent: { type: string, enum: [metro, municipality] }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        population: { type: integer }
        marginOfError: { type: integer }
        year: { type: integer, description: Absent when the source gives none. }
        definition: { $ref: '#/components/schemas/DiasporaDefinition' }
        source: { type: string, description: The id of a DiasporaSource. }
    DiasporaCountry:
      type: object
      description: A national figure, positioned at the centroid of the country's largest landmass.
      required: [id, country, countryAm, lat, lng, population, year, definition, source]
      properties:
        id: { type: string }
        country: { type: string }
        countryAm: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        population: { type: integer }
        year: { type: integer }
        definition: { $ref: '#/components/schemas/DiasporaDefinition' }
        includesRefugees: { type: boolean }
        source: { type: string, description: The id of a DiasporaSource. }
    DiasporaSource:
      type: object
      required: [id, nameEn, nameAm, urls]
      properties:
        id: { type: string }
        nameEn: { type: string }
        nameAm: { type: string }
        urls: { type: array, description: Where the figures were read., items: { type: string } }
    DiasporaTotal:
      type: object
      required: [population, year, source]
      properties:
        population: { type: integer }
        year: { type: integer }
        source: { type: string }
    Diaspora:
      type: object
      required: [total, cities, countries, sources]
      properties:
        total: { $ref: '#/components/schemas/DiasporaTotal' }
        cities: { type: array, items: { $ref: '#/components/schemas/DiasporaCity' } }
        countries: { type: array, items: { $ref: '#/components/schemas/DiasporaCountry' } }
        sources: { type: array, items: { $ref: '#/components/schemas/DiasporaSource' } }

    # Accounts
    Email: { type: string, minLength: 3, maxLength: 254 }
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, maxLength: 20 }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, email, displayName, locale, role, hasAcceptedRules, isSuspended, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        locale: { $ref: '#/components/schemas/Language' }
        role: { type: string, enum: [member, owner, moderator] }
        hasAcceptedRules: { type: boolean }
        isSuspended: { type: boolean }
        createdAt: { type: string, format: date-time }
    Author:
      type: object
      description: Absent from a post whose author deleted the account.
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }

    # Profile
    DisplayName: { type: string, minLength: 2, maxLength: 50 }
    Profile:
      type: object
      description: The counts of posts and claims include every status.
      required: [user, unreadCount, reviewCount, questionCount, answerCount, claimCount, ownedPlaceCount]
      properties:
        user: { $ref: '#/components/schemas/User' }
        unreadCount: { type: integer }
        reviewCount: { type: integer }
        questionCount: { type: integer }
        answerCount: { type: integer }
        claimCount: { type: integer }
        ownedPlaceCount: { type: integer }
    ProfileChanges:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        locale: { $ref: '#/components/schemas/Language' }
        acceptsRules: { type: boolean, description: Needs a display name. Acceptance cannot be withdrawn. }
    OwnAnswer:
      type: object
      required: [id, questionId, text, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        questionId: { type: string, format: uuid }
        questionText: { type: string, description: Absent when the question is hidden. }
        text: { type: string }
        status: { $ref: '#/components/schemas/ContentStatus' }
        createdAt: { type: string, format: date-time }
    OwnAnswerPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnAnswer' } }
        nextCursor: { type: string }
    Notification:
      type: object
      required: [id, kind, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [answer, owner_reply, new_review, claim_approved, claim_rejected, place_approved, place_rejected] }
        place: { $ref: '#/components/schemas/PlaceSummary' }
        reviewId: { type: string, format: uuid }
        questionId: { type: string, format: uuid }
        questionText: { type: string }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }
    ReadMarker:
      type: object
      required: [newestId]
      properties:
        newestId: { type: string, format: uuid }
    BlockedUserList:
      type: object
      required: [users]
      properties:
        users: { type: array, items: { $ref: '#/components/schemas/Author' } }

    # Saved places
    SavedPlace:
      type: object
      required: [place, savedAt]
      properties:
        place: { $ref: '#/components/schemas/PlaceSummary' }
        savedAt: { type: string, format: date-time }
    SavedPlaceList:
      type: object
      required: [savedPlaces]
      properties:
        savedPlaces: { type: array, items: { $ref: '#/components/schemas/SavedPlace' } }

    # Media
    MediaKey: { type: string, minLength: 1, maxLength: 100 }
    Upload:
      type: object
      required: [key]
      properties:
        key: { type: string }

    # Reviews
    ContentStatus: { type: string, enum: [visible, hidden, pending] }
    ReviewText: { type: string, minLength: 20, maxLength: 2000 }
    ReviewPhotoKeys: { type: array, maxItems: 5, uniqueItems: true, items: { $ref: '#/components/schemas/MediaKey' } }
    ReviewContent:
      type: object
      required: [rating, text]
      properties:
        rating: { type: integer, minimum: 1, maximum: 5 }
        text: { $ref: '#/components/schemas/ReviewText' }
        photoKeys: { $ref: '#/components/schemas/ReviewPhotoKeys' }
    NewReview:
      allOf:
        - $ref: '#/components/schemas/ReviewContent'
        - type: object
          required: [id, placeId]
          properties:
            id: { type: string, format: uuid }
            placeId: { type: string, format: uuid }
    Review:
      type: object
      required: [id, placeId, rating, text, lang, photoKeys, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        placeId: { type: string, format: uuid }
        place: { $ref: '#/components/schemas/PlaceSummary' }
        author: { $ref: '#/components/schemas/Author' }
        rating: { type: integer }
        text: { type: string }
        lang: { $ref: '#/components/schemas/Language' }
        photoKeys: { type: array, items: { type: string } }
        status: { $ref: '#/components/schemas/ContentStatus' }
        statusReason:
          type: string
          enum: [phone_number, link, replaces_hidden, reported, moderator, own_place]
        moderatorReason:
          type: string
          description: Why a moderator hid the review, in the request's language.
        ownerReply: { type: string }
        ownerRepliedAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ReviewPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextCursor: { type: string }

    # Feed
    FeedItem:
      type: object
      description: Holds either a review or a question.
      properties:
        review: { $ref: '#/components/schemas/Review' }
        question: { $ref: '#/components/schemas/Question' }
    FeedPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FeedItem' } }
        nextCursor: { type: string }
    FeedEvent:
      type: object
      required: [type, id, authorId]
      properties:
        type: { type: string, enum: [review.created, question.created] }
        id: { type: string, format: uuid }
        authorId: { type: string, format: uuid }

    # Questions and answers
    QuestionText: { type: string, minLength: 5, maxLength: 1000 }
    AnswerText: { type: string, minLength: 5, maxLength: 1000 }
    NewQuestion:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        placeId: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/QuestionText' }
    NewAnswer:
      type: object
      required: [id, questionId, text]
      properties:
        id: { type: string, format: uuid }
        questionId: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/AnswerText' }
    Question:
      type: object
      required: [id, text, lang, status, answerCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        placeId: { type: string, format: uuid }
        place: { $ref: '#/components/schemas/PlaceSummary' }
        author: { $ref: '#/components/schemas/Author' }
        text: { type: string }
        lang: { $ref: '#/components/schemas/Language' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        answerCount: { type: integer }
        createdAt: { type: string, format: date-time }
    QuestionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Question' } }
        nextCursor: { type: string }
    Answer:
      type: object
      required: [id, questionId, text, lang, status, isFromOwner, createdAt]
      properties:
        id: { type: string, format: uuid }
        questionId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        text: { type: string }
        lang: { $ref: '#/components/schemas/Language' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        isFromOwner: { type: boolean }
        createdAt: { type: string, format: date-time }
    QuestionThread:
      type: object
      required: [question, items]
      properties:
        question: { $ref: '#/components/schemas/Question' }
        items: { type: array, items: { $ref: '#/components/schemas/Answer' } }
        nextCursor: { type: string }

    # Guide, translation and clips
    DeviceID: { type: string, description: "A random value that the app keeps. It is the key to a visitor's history.", minLength: 1, maxLength: 100 }
    GuideQuestion: { type: string, minLength: 2, maxLength: 300 }
    GuideRequest:
      type: object
      required: [question, deviceId]
      properties:
        question: { $ref: '#/components/schemas/GuideQuestion' }
        deviceId: { $ref: '#/components/schemas/DeviceID' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    GuideMessage:
      type: object
      required: [id, question, answer, places]
      properties:
        id: { type: string, format: uuid }
        question: { type: string }
        answer: { type: string }
        places: { type: array, items: { $ref: '#/components/schemas/PlaceSummary' } }
    GuideAnswer:
      allOf:
        - $ref: '#/components/schemas/GuideMessage'
        - type: object
          required: [remainingCount]
          properties:
            remainingCount: { type: integer }
    GuideHistory:
      type: object
      required: [messages, remainingCount]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/GuideMessage' } }
        remainingCount: { type: integer }
    ClipTitle: { type: string, minLength: 3, maxLength: 80 }
    ClipTitles:
      type: object
      required: [titleEn, titleAm]
      properties:
        titleEn: { $ref: '#/components/schemas/ClipTitle' }
        titleAm: { $ref: '#/components/schemas/ClipTitle' }
    Clip:
      type: object
      required: [id, titleEn, titleAm, mediaKey, durationSec]
      properties:
        id: { type: string }
        titleEn: { type: string }
        titleAm: { type: string }
        mediaKey: { type: string }
        mediaKeyAm: { type: string, description: 'A recording of the Amharic interface, if the clip has one.' }
        posterKey: { type: string }
        durationSec: { type: integer }
    ClipList:
      type: object
      required: [clips]
      properties:
        clips: { type: array, items: { $ref: '#/components/schemas/Clip' } }
    TranslationSourceType: { type: string, enum: [review, question, answer] }
    TranslationRequest:
      type: object
      required: [sourceType, sourceId, targetLang]
      properties:
        sourceType: { $ref: '#/components/schemas/TranslationSourceType' }
        sourceId: { type: string, format: uuid }
        targetLang: { $ref: '#/components/schemas/Language' }
    Translation:
      type: object
      required: [text]
      properties:
        text: { type: string }

    # Claims and owners
    SubmissionStatus: { type: string, enum: [submitted, approved, rejected] }
    ClaimantRole: { type: string, enum: [owner, manager, employee] }
    PhoneInput: { type: string, description: An Ethiopian number as people type it., minLength: 1, maxLength: 40 }
    NewClaim:
      type: object
      required: [placeId, role, phone, docKey]
      properties:
        placeId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/ClaimantRole' }
        phone: { $ref: '#/components/schemas/PhoneInput' }
        docKey: { $ref: '#/components/schemas/MediaKey' }
    Claim:
      type: object
      required: [id, placeId, place, role, phoneE164, listedPhones, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        placeId: { type: string, format: uuid }
        place: { $ref: '#/components/schemas/PlaceSummary' }
        claimant: { $ref: '#/components/schemas/Author' }
        role: { $ref: '#/components/schemas/ClaimantRole' }
        phoneE164: { type: string }
        listedPhones: { type: array, description: The place's own numbers in E.164., items: { type: string } }
        docKey: { type: string }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        reason: { type: string, description: The cause of a rejection in the language of `Accept-Language`. }
        reviewedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ClaimPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Claim' } }
        nextCursor: { type: string }
    OwnedPlace:
      type: object
      required: [place, unansweredCount]
      properties:
        place: { $ref: '#/components/schemas/PlaceSummary' }
        unansweredCount: { type: integer }
    OwnedPlaceList:
      type: object
      required: [places]
      properties:
        places: { type: array, items: { $ref: '#/components/schemas/OwnedPlace' } }
    OwnerReview:
      description: A review as the place's owner sees it, with the reply even while that is hidden.
      allOf:
        - $ref: '#/components/schemas/Review'
        - type: object
          required: [isReplyHidden]
          properties:
            isReplyHidden: { type: boolean }
    OwnerReviewPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnerReview' } }
        nextCursor: { type: string }
    ReplyText: { type: string, minLength: 2, maxLength: 1000 }
    OwnerReply:
      type: object
      required: [text]
      properties:
        text: { $ref: '#/components/schemas/ReplyText' }
    PlaceName: { type: string, minLength: 2, maxLength: 120 }
    PlaceDescription: { type: string, maxLength: 1000 }
    PlacePhones: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/PhoneInput' } }
    PlaceHours: { type: array, description: An empty list means unknown., maxItems: 28, items: { $ref: '#/components/schemas/OpeningInterval' } }
    PlacePhotoKeys: { type: array, description: The first is the cover., maxItems: 10, uniqueItems: true, items: { $ref: '#/components/schemas/MediaKey' } }
    PlacePosition:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    PlaceChanges:
      type: object
      description: An absent field keeps its value.
      properties:
        nameEn: { $ref: '#/components/schemas/PlaceName' }
        nameAm: { $ref: '#/components/schemas/PlaceName' }
        category: { $ref: '#/components/schemas/Category' }
        position: { $ref: '#/components/schemas/PlacePosition' }
        phones: { $ref: '#/components/schemas/PlacePhones' }
        hours: { $ref: '#/components/schemas/PlaceHours' }
    ListingUpdate:
      allOf:
        - $ref: '#/components/schemas/PlaceChanges'
        - type: object
          properties:
            description: { $ref: '#/components/schemas/PlaceDescription' }
            photoKeys: { $ref: '#/components/schemas/PlacePhotoKeys' }
            status: { $ref: '#/components/schemas/PlaceStatus' }

    # Reports and moderation
    ModerationNote: { type: string, maxLength: 500 }
    ReportTargetType: { type: string, enum: [review, owner_reply, question, answer, guide_answer] }
    ReportReason: { type: string, enum: [hate_speech, personal_data, advertising, not_visited, inaccurate, other] }
    ReportTarget:
      type: object
      required: [targetType, targetId]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid, description: For `owner_reply` it is the id of the review. }
    NewReport:
      allOf:
        - $ref: '#/components/schemas/ReportTarget'
        - type: object
          required: [reason]
          properties:
            reason: { $ref: '#/components/schemas/ReportReason' }
            note: { $ref: '#/components/schemas/ModerationNote' }
    Report:
      type: object
      required: [id, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        reporter: { $ref: '#/components/schemas/Author' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string }
        createdAt: { type: string, format: date-time }
    ReportCase:
      type: object
      description: One item of content with the reports since a moderator last checked it.
      required: [id, targetType, targetId, text, photoKeys, isHidden, reports, createdAt]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        text: { type: string }
        photoKeys: { type: array, items: { type: string } }
        isHidden: { type: boolean }
        author: { $ref: '#/components/schemas/Author' }
        place: { $ref: '#/components/schemas/PlaceSummary' }
        reports: { type: array, items: { $ref: '#/components/schemas/Report' } }
        createdAt: { type: string, format: date-time }
    ReportCasePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportCase' } }
        nextCursor: { type: string }
    CorrectionKind: { type: string, enum: [closed, duplicate, private_home, wrong] }
    NewCorrection:
      type: object
      description: The kind `wrong` needs `changes` or `note`. The other kinds ignore `changes`.
      required: [id, placeId, kind]
      properties:
        id: { type: string, format: uuid }
        placeId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CorrectionKind' }
        changes: { $ref: '#/components/schemas/PlaceChanges' }
        note: { $ref: '#/components/schemas/ModerationNote' }
    Correction:
      type: object
      required: [id, place, listedPhones, isClaimed, kind, changes, createdAt]
      properties:
        id: { type: string, format: uuid }
        place: { $ref: '#/components/schemas/PlaceSummary' }
        listedPhones: { type: array, items: { type: string } }
        isClaimed: { type: boolean }
        author: { $ref: '#/components/schemas/Author' }
        kind: { $ref: '#/components/schemas/CorrectionKind' }
        changes: { $ref: '#/components/schemas/PlaceChanges' }
        note: { type: string }
        createdAt: { type: string, format: date-time }
    CorrectionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Correction' } }
        nextCursor: { type: string }
    NewSuggestion:
      type: object
      required: [id, name, category, lat, lng]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/PlaceName' }
        category: { $ref: '#/components/schemas/Category' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Suggestion:
      type: object
      required: [id, name, category, lat, lng, city, cityAm, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        city: { type: string }
        cityAm: { type: string }
        author: { $ref: '#/components/schemas/Author' }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        reason: { type: string, description: The cause of a rejection in the language of `Accept-Language`. }
        createdAt: { type: string, format: date-time }
    SuggestionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Suggestion' } }
        nextCursor: { type: string }
    DuplicateList:
      type: object
      required: [places]
      properties:
        places: { type: array, items: { $ref: '#/components/schemas/PlaceSummary' } }
    QueueCounts:
      type: object
      required: [claims, reviews, reports, suggestions, corrections]
      properties:
        claims: { type: integer }
        reviews: { type: integer }
        reports: { type: integer }
        suggestions: { type: integer }
        corrections: { type: integer }
    ReasonCode: { type: string, enum: [document_unreadable, document_mismatch, phone_unconfirmed, duplicate, private_home, unverified, advertising, personal_data, hate_speech] }
    Justification:
      type: object
      description: A rejection, a revocation, a suspension and hiding need one field or both. `reasonCode` is translated for each reader.
      properties:
        reasonCode: { $ref: '#/components/schemas/ReasonCode' }
        reason: { $ref: '#/components/schemas/ModerationNote' }
    Decision:
      allOf:
        - $ref: '#/components/schemas/Justification'
        - type: object
          required: [outcome]
          properties:
            outcome: { $ref: '#/components/schemas/DecisionOutcome' }
    DecisionOutcome: { type: string, enum: [approve, reject] }
    ReviewDecision:
      allOf:
        - $ref: '#/components/schemas/Decision'
        - type: object
          properties:
            editedAt: { type: string, format: date-time, description: The `editedAt` of the review as the moderator read it. A later edit gets 409. }
    VisibilityChange:
      allOf:
        - $ref: '#/components/schemas/Justification'
        - type: object
          required: [targetType, targetId, isHidden]
          properties:
            targetType: { $ref: '#/components/schemas/ReportTargetType' }
            targetId: { type: string, format: uuid }
            isHidden: { type: boolean }
    SuspendedUser:
      type: object
      required: [id, displayName, suspendedAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        suspendedAt: { type: string, format: date-time }
    SuspendedUserPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SuspendedUser' } }
        nextCursor: { type: string }
    ModerationActionKind:
      type: string
      enum:
        - claim_approved
        - claim_rejected
        - ownership_revoked
        - review_approved
        - review_rejected
        - content_hidden
        - content_restored
        - suggestion_approved
        - suggestion_rejected
        - correction_approved
        - correction_rejected
        - place_edited
        - place_closed
        - place_reopened
        - place_restored
        - user_suspended
        - user_reinstated
        - clip_added
        - clip_retitled
        - clip_removed
    ModerationAction:
      type: object
      required: [id, kind, targetId, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ModerationActionKind' }
        moderator: { $ref: '#/components/schemas/Author' }
        targetId: { type: string }
        label: { type: string, description: Names a target that is neither a place nor an account. }
        place: { $ref: '#/components/schemas/PlaceSummary' }
        user: { $ref: '#/components/schemas/Author' }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    ModerationActionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationAction' } }
        nextCursor: { type: string }
