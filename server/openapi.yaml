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
    default body limit of 64 KiB.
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

  # Profile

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
      summary: A photo, a poster or a clip. Supports range requests.
      security: [{}, { session: [] }]
      parameters:
        - { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/MediaKey' } }
        - { name: size, in: query, description: The default is `full`., schema: { type: string, enum: [full, thumbnail] } }
      responses:
        '200': { description: The file., content: { '*/*': { schema: { type: string, format: binary } } } }
        '206': { description: The requested range., content: { '*/*': { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Error' }

  # Reviews
  /reviews:
    post:
      operationId: createReview
      summary: Post a review. A retry with the same `id` returns the same review.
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
  /translate:
    post:
      operationId: translatePost
      summary: Translate a visible review, question or answer. It is 503 when the translator fails or none is configured.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/TranslationRequest' } } } }
      responses:
        '200': { description: The translation., content: { application/json: { schema: { $ref: '#/components/schemas/Translation' } } } }
        default: { $ref: '#/components/responses/Error' }

  # Claims and owners

  # Reports and moderation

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
        reading: { $ref: '#/components/schemas/QueryReading' }

    # Map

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
        statusReason: { type: string, enum: [phone_number, link, reported, moderator, own_place] }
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

    # Reports and moderation
