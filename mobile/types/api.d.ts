export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The process is up. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readyz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** PostgreSQL answers. `status` is `degraded` while another dependency does not. */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search the directory. */
        get: operations["searchPlaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        /** Everything that the Place screen shows. It is also the offline snapshot. */
        get: operations["getPlace"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/areas": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Areas that have places, for the filters, most places first. */
        get: operations["listAreas"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/zones": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Every zone and sub-city with its simplified outline and its counts of active places. */
        get: operations["listZones"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/zones/{zoneId}/markers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A zone's active places inside a viewport, clustered into at most 100 markers. */
        get: operations["listZoneMarkers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/diaspora": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Published counts of Ethiopians abroad. The app bundles the same table. */
        get: operations["getDiaspora"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a 6-digit code by email. */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a code for a session token. The first sign-in creates the account. */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke the request's session token. */
        delete: operations["signOut"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Everything that the Profile screen shows. */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        /** Delete the account. Posts remain, with no author, unless `deletePosts` is true. */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Change the name or the language, or accept the community rules. */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/me/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The user's reviews in any status, newest first. */
        get: operations["listOwnReviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/questions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The user's questions in any status, newest first. */
        get: operations["listOwnQuestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/answers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The user's answers in any status, newest first. */
        get: operations["listOwnAnswers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The user's notifications, newest first. */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark the notification `newestId` and all older ones as read. */
        post: operations["markNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The users that the user has blocked, newest block first. */
        get: operations["listBlockedUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        /** Hide a user's posts. An account blocks at most 1,000. */
        put: operations["blockUser"];
        post?: never;
        /** Remove a block. */
        delete: operations["unblockUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/saved": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The user's saved places, newest first. */
        get: operations["listSavedPlaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/saved/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        /** Save a place. An account holds at most 500. */
        put: operations["savePlace"];
        post?: never;
        /** Remove a save. */
        delete: operations["unsavePlace"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a JPEG of at most 5 MB and 2,048 pixels on its long edge. */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A photo, a poster or a clip. Supports range requests. */
        get: operations["getMedia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Post a review. A retry with the same `id` returns the same review.
         * @description A photo key that the server no longer has is refused with the code `photo_missing` and the field `photoKeys.<index>`.
         */
        post: operations["createReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        /** Edit one's own review. */
        put: operations["updateReview"];
        post?: never;
        /** Delete one's own review. */
        delete: operations["deleteReview"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{id}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        /** A place's visible reviews, newest first. */
        get: operations["listPlaceReviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Visible reviews and questions, newest first. */
        get: operations["listFeed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feed/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A WebSocket that pushes one FeedEvent a message. */
        get: operations["subscribeToFeed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/questions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ask about a place or in general. A retry with the same `id` returns the same question. */
        post: operations["createQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/questions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        /** A question and one page of its answers, oldest first. */
        get: operations["getQuestionThread"];
        put?: never;
        post?: never;
        /** Delete one's own question with its answers. */
        delete: operations["deleteQuestion"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{id}/questions": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        /** A place's visible questions, newest first. */
        get: operations["listPlaceQuestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/answers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Answer a question. A retry with the same `id` returns the same answer. */
        post: operations["createAnswer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/answers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete one's own answer. */
        delete: operations["deleteAnswer"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guide": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The latest 20 messages of the account, or of a visitor's device, oldest first. */
        get: operations["getGuideHistory"];
        put?: never;
        /** Ask the guide. A visitor has 5 questions a day and a member 30, then the answer is 429. */
        post: operations["askGuide"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The help clips. */
        get: operations["listClips"];
        put?: never;
        /** Add an MP4 of at most 10 MB. */
        post: operations["addClip"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clips/{clipId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clipId: string;
            };
            cookie?: never;
        };
        get?: never;
        /** Replace a clip's titles. */
        put: operations["retitleClip"];
        post?: never;
        /** Remove a clip. */
        delete: operations["removeClip"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/translate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Translate a visible review, question or answer. It is 503 when the translator fails or none is configured. */
        post: operations["translatePost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Claim a place. A claim on an owned place is stored as rejected. A retry with the same `docKey` returns the same claim. */
        post: operations["createClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/claims": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The user's claims, newest first. */
        get: operations["listMyClaims"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The places that the user owns. */
        get: operations["listOwnedPlaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/places/{id}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        /** The visible reviews of an owned place, with or without a reply, newest first. */
        get: operations["listOwnedPlaceReviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{id}/listing": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edit a place as its owner or as a moderator. Only a moderator sets `category`, `position` and `status`. */
        patch: operations["updateListing"];
        trace?: never;
    };
    "/reviews/{id}/reply": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        /** Write or edit the reply to a review of an owned place. */
        put: operations["setOwnerReply"];
        post?: never;
        /** Remove the reply to a review of an owned place. */
        delete: operations["deleteOwnerReply"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report content. A repeated report changes nothing. */
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/corrections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report a place as closed, duplicate, a private home or wrong. A retry with the same `id` changes nothing. */
        post: operations["createCorrection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suggest a missing place. A retry with the same `id` returns the same suggestion. */
        post: operations["createSuggestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/suggestions/duplicates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Listed places near a position that have a similar name, nearest first. */
        get: operations["listLikelyDuplicates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The user's suggested places, newest first. */
        get: operations["listMySuggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The number of items in each queue. */
        get: operations["getQueueCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/claims": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Undecided claims, oldest first. */
        get: operations["listSubmittedClaims"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/claims/{id}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve or reject a claim. Approval rejects the place's other claims. */
        post: operations["decideClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/places/{id}/revocation": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remove a place's owner and that owner's replies. */
        post: operations["revokeOwnership"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pending reviews, oldest first. */
        get: operations["listPendingReviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/reviews/{id}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Publish or hide a pending review. */
        post: operations["decidePendingReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Reported content that awaits a moderator, oldest first. */
        get: operations["listReportCases"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/hidden": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Content that a moderator hid, newest case first. */
        get: operations["listHiddenContent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/visibility": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Hide or restore content, and close its open reports. */
        put: operations["setContentVisibility"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Undecided new places, oldest first. */
        get: operations["listSubmittedSuggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/suggestions/{id}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** List or reject a suggested place. The place takes the suggestion's id. */
        post: operations["decideSuggestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/corrections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Undecided corrections, oldest first. */
        get: operations["listSubmittedCorrections"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/corrections/{id}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply or reject a correction. */
        post: operations["decideCorrection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/removals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The corrections that have removed their place, newest first. */
        get: operations["listRemovals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/removals/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Restore the place that the correction with this id removed. */
        delete: operations["restorePlace"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/suspensions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Suspended accounts, newest account first. */
        get: operations["listSuspendedUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/suspensions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        get?: never;
        /** Suspend an account. It can still read. */
        put: operations["suspendUser"];
        post?: never;
        /** End a suspension. */
        delete: operations["reinstateUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/actions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The action log, newest first. */
        get: operations["listModerationActions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Error: {
            code: string;
            message: string;
            /** @description A message for each invalid field. */
            fields: {
                [key: string]: string;
            };
        };
        Health: {
            /** @enum {string} */
            status: "ok" | "degraded";
            unavailable?: string[];
        };
        /** @enum {string} */
        Language: "am" | "en";
        /** Format: double */
        Latitude: number;
        /** Format: double */
        Longitude: number;
        /** @enum {string} */
        Category: "restaurant" | "cafe" | "hotel" | "hospital" | "pharmacy" | "bank" | "school" | "market" | "fuel" | "landmark";
        /** @enum {string} */
        SortOrder: "rotation" | "rating" | "distance";
        /** @enum {string} */
        NameOrigin: "source" | "generated" | "owner";
        /** @enum {string} */
        AreaLevel: "region" | "zone" | "city" | "sub_city" | "neighbourhood";
        AreaReference: string;
        Area: {
            id: string;
            level: components["schemas"]["AreaLevel"];
            nameEn: string;
            nameAm: string;
            regionId?: string;
            regionEn?: string;
            regionAm?: string;
            placeCount?: number;
            /**
             * Format: double
             * @description With `lng`, the center of a city in `GET /areas`.
             */
            lat?: number;
            /** Format: double */
            lng?: number;
        };
        AreaList: {
            areas: components["schemas"]["Area"][];
        };
        /** @description Minutes after midnight in Addis Ababa. `close` exceeds 1440 when it falls on the next day. */
        OpeningInterval: {
            /** @description 0 is Monday. */
            day: number;
            open: number;
            close: number;
        };
        PlaceSummary: {
            /** Format: uuid */
            id: string;
            nameEn: string;
            nameAm: string;
            category: components["schemas"]["Category"];
            /** @description Absent in a disputed zone. */
            region?: string;
            city: string;
            cityAm: string;
            subCity?: string;
            subCityAm?: string;
            zoneId: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /** Format: double */
            avgRating: number;
            reviewCount: number;
            coverKey?: string;
            /** @description Absent when unknown. */
            hours?: components["schemas"]["OpeningInterval"][];
        };
        PlaceDetail: components["schemas"]["PlaceSummary"] & {
            nameEnOrigin: components["schemas"]["NameOrigin"];
            nameAmOrigin: components["schemas"]["NameOrigin"];
            regionId?: string;
            regionAm?: string;
            cityId: string;
            subCityId?: string;
            addressEn: string;
            addressAm: string;
            /** @description In E.164. */
            phones: string[];
            description?: string;
            /** @description The owner's photos. */
            photoKeys: string[];
            source: components["schemas"]["PlaceSource"];
            status: components["schemas"]["PlaceStatus"];
            isClaimed: boolean;
            /** @description Index 0 counts the 1-star reviews. */
            ratingCounts: number[];
            reviews: components["schemas"]["ReviewPage"];
            questions: components["schemas"]["QuestionPage"];
            nearby: components["schemas"]["PlaceSummary"][];
            viewer: components["schemas"]["PlaceViewer"];
        };
        /** @enum {string} */
        PlaceSource: "osm" | "registry" | "curated" | "community" | "sample";
        /** @enum {string} */
        PlaceStatus: "active" | "closed";
        /** @description The signed-in user's relation to a place. */
        PlaceViewer: {
            isOwner: boolean;
            hasSubmittedClaim: boolean;
            review?: components["schemas"]["Review"];
        };
        /** @description The category and the area that the server read in `q`. */
        QueryReading: {
            category?: components["schemas"]["Category"];
            area?: components["schemas"]["Area"];
        };
        SearchPage: {
            results: components["schemas"]["PlaceSummary"][];
            /** @description Empty after the first page. */
            needsFirstReview: components["schemas"]["PlaceSummary"][];
            /** @description Empty after the first page. */
            nearby: components["schemas"]["PlaceSummary"][];
            totalCount: number;
            nextCursor?: string;
            /** @description True if no name has every word of `q`, and the results only resemble it. Otherwise absent. */
            isApproximate?: boolean;
            reading: components["schemas"]["QueryReading"];
        };
        ZoneCode: string;
        /** @description GeoJSON. */
        ZoneGeometry: {
            /** @enum {string} */
            type: "MultiPolygon";
            coordinates: number[][][][];
        };
        Zone: {
            /** @description The P-code. */
            id: string;
            nameEn: string;
            nameAm: string;
            /** @description Absent for a disputed zone. */
            region?: string;
            regionAm?: string;
            /** @description The zone that contains a sub-city. */
            zoneId?: string;
            geometry: components["schemas"]["ZoneGeometry"];
            /** @description A count for each of the ten categories. */
            placeCounts: {
                [key: string]: number;
            };
            /** @description The geometry is not the real boundary. */
            isSchematic: boolean;
        };
        ZoneList: {
            zones: components["schemas"]["Zone"][];
            subCities: components["schemas"]["Zone"][];
        };
        MapBounds: {
            /** Format: double */
            west: number;
            /** Format: double */
            south: number;
            /** Format: double */
            east: number;
            /** Format: double */
            north: number;
        };
        MapMarker: {
            /**
             * Format: uuid
             * @description The id of one of its places.
             */
            id: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            placeCount: number;
            bounds: components["schemas"]["MapBounds"];
            /** @description Empty if zooming in separates the places. */
            places: components["schemas"]["PlaceSummary"][];
        };
        MapMarkerList: {
            markers: components["schemas"]["MapMarker"][];
        };
        /** @enum {string} */
        DiasporaDefinition: "born_in_ethiopia" | "ethiopian_origin" | "ethiopian_citizens" | "imputed";
        DiasporaCity: {
            id: string;
            city: string;
            cityAm: string;
            /** @description The `country` of a DiasporaCountry. */
            country: string;
            /** @enum {string} */
            extent: "metro" | "municipality";
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            population: number;
            marginOfError?: number;
            /** @description Absent when the source gives none. */
            year?: number;
            definition: components["schemas"]["DiasporaDefinition"];
            /** @description The id of a DiasporaSource. */
            source: string;
        };
        /** @description A national figure, positioned at the centroid of the country's largest landmass. */
        DiasporaCountry: {
            id: string;
            country: string;
            countryAm: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            population: number;
            year: number;
            definition: components["schemas"]["DiasporaDefinition"];
            includesRefugees?: boolean;
            /** @description The id of a DiasporaSource. */
            source: string;
        };
        DiasporaSource: {
            id: string;
            nameEn: string;
            nameAm: string;
            /** @description Where the figures were read. */
            urls: string[];
        };
        DiasporaTotal: {
            population: number;
            year: number;
            source: string;
        };
        Diaspora: {
            total: components["schemas"]["DiasporaTotal"];
            cities: components["schemas"]["DiasporaCity"][];
            countries: components["schemas"]["DiasporaCountry"][];
            sources: components["schemas"]["DiasporaSource"][];
        };
        Email: string;
        CodeRequest: {
            email: components["schemas"]["Email"];
        };
        CodeVerification: {
            email: components["schemas"]["Email"];
            code: string;
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        User: {
            /** Format: uuid */
            id: string;
            email: string;
            displayName: string;
            locale: components["schemas"]["Language"];
            /** @enum {string} */
            role: "member" | "owner" | "moderator";
            hasAcceptedRules: boolean;
            isSuspended: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        /** @description Absent from a post whose author deleted the account. */
        Author: {
            /** Format: uuid */
            id: string;
            displayName: string;
        };
        DisplayName: string;
        /** @description The counts of posts and claims include every status. */
        Profile: {
            user: components["schemas"]["User"];
            unreadCount: number;
            reviewCount: number;
            questionCount: number;
            answerCount: number;
            claimCount: number;
            ownedPlaceCount: number;
        };
        ProfileChanges: {
            displayName?: components["schemas"]["DisplayName"];
            locale?: components["schemas"]["Language"];
            /** @description Needs a display name. Acceptance cannot be withdrawn. */
            acceptsRules?: boolean;
        };
        OwnAnswer: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            questionId: string;
            /** @description Absent when the question is hidden. */
            questionText?: string;
            text: string;
            status: components["schemas"]["ContentStatus"];
            /** Format: date-time */
            createdAt: string;
        };
        OwnAnswerPage: {
            items: components["schemas"]["OwnAnswer"][];
            nextCursor?: string;
        };
        Notification: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "answer" | "owner_reply" | "new_review" | "claim_approved" | "claim_rejected" | "place_approved" | "place_rejected";
            place?: components["schemas"]["PlaceSummary"];
            /** Format: uuid */
            reviewId?: string;
            /** Format: uuid */
            questionId?: string;
            questionText?: string;
            isRead: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        NotificationPage: {
            items: components["schemas"]["Notification"][];
            nextCursor?: string;
        };
        ReadMarker: {
            /** Format: uuid */
            newestId: string;
        };
        BlockedUserList: {
            users: components["schemas"]["Author"][];
        };
        SavedPlace: {
            place: components["schemas"]["PlaceSummary"];
            /** Format: date-time */
            savedAt: string;
        };
        SavedPlaceList: {
            savedPlaces: components["schemas"]["SavedPlace"][];
        };
        MediaKey: string;
        Upload: {
            key: string;
        };
        /** @enum {string} */
        ContentStatus: "visible" | "hidden" | "pending";
        ReviewText: string;
        ReviewPhotoKeys: components["schemas"]["MediaKey"][];
        ReviewContent: {
            rating: number;
            text: components["schemas"]["ReviewText"];
            photoKeys?: components["schemas"]["ReviewPhotoKeys"];
        };
        NewReview: components["schemas"]["ReviewContent"] & {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            placeId: string;
        };
        Review: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            placeId: string;
            place?: components["schemas"]["PlaceSummary"];
            author?: components["schemas"]["Author"];
            rating: number;
            text: string;
            lang: components["schemas"]["Language"];
            photoKeys: string[];
            status: components["schemas"]["ContentStatus"];
            /** @enum {string} */
            statusReason?: "phone_number" | "link" | "replaces_hidden" | "reported" | "moderator" | "own_place";
            /** @description Why a moderator hid the review, in the request's language. */
            moderatorReason?: string;
            ownerReply?: string;
            /** Format: date-time */
            ownerRepliedAt?: string;
            /** Format: date-time */
            editedAt?: string;
            /** Format: date-time */
            createdAt: string;
        };
        ReviewPage: {
            items: components["schemas"]["Review"][];
            nextCursor?: string;
        };
        /** @description Holds either a review or a question. */
        FeedItem: {
            review?: components["schemas"]["Review"];
            question?: components["schemas"]["Question"];
        };
        FeedPage: {
            items: components["schemas"]["FeedItem"][];
            nextCursor?: string;
        };
        FeedEvent: {
            /** @enum {string} */
            type: "review.created" | "question.created";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            authorId: string;
        };
        QuestionText: string;
        AnswerText: string;
        NewQuestion: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            placeId?: string;
            text: components["schemas"]["QuestionText"];
        };
        NewAnswer: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            questionId: string;
            text: components["schemas"]["AnswerText"];
        };
        Question: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            placeId?: string;
            place?: components["schemas"]["PlaceSummary"];
            author?: components["schemas"]["Author"];
            text: string;
            lang: components["schemas"]["Language"];
            status: components["schemas"]["ContentStatus"];
            answerCount: number;
            /** Format: date-time */
            createdAt: string;
        };
        QuestionPage: {
            items: components["schemas"]["Question"][];
            nextCursor?: string;
        };
        Answer: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            questionId: string;
            author?: components["schemas"]["Author"];
            text: string;
            lang: components["schemas"]["Language"];
            status: components["schemas"]["ContentStatus"];
            isFromOwner: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        QuestionThread: {
            question: components["schemas"]["Question"];
            items: components["schemas"]["Answer"][];
            nextCursor?: string;
        };
        /** @description A random value that the app keeps. It is the key to a visitor's history. */
        DeviceID: string;
        GuideQuestion: string;
        GuideRequest: {
            question: components["schemas"]["GuideQuestion"];
            deviceId: components["schemas"]["DeviceID"];
            lat?: components["schemas"]["Latitude"];
            lng?: components["schemas"]["Longitude"];
        };
        GuideMessage: {
            /** Format: uuid */
            id: string;
            question: string;
            answer: string;
            places: components["schemas"]["PlaceSummary"][];
        };
        GuideAnswer: components["schemas"]["GuideMessage"] & {
            remainingCount: number;
        };
        GuideHistory: {
            messages: components["schemas"]["GuideMessage"][];
            remainingCount: number;
        };
        ClipTitle: string;
        ClipTitles: {
            titleEn: components["schemas"]["ClipTitle"];
            titleAm: components["schemas"]["ClipTitle"];
        };
        Clip: {
            id: string;
            titleEn: string;
            titleAm: string;
            mediaKey: string;
            /** @description A recording of the Amharic interface, if the clip has one. */
            mediaKeyAm?: string;
            posterKey?: string;
            durationSec: number;
        };
        ClipList: {
            clips: components["schemas"]["Clip"][];
        };
        /** @enum {string} */
        TranslationSourceType: "review" | "question" | "answer";
        TranslationRequest: {
            sourceType: components["schemas"]["TranslationSourceType"];
            /** Format: uuid */
            sourceId: string;
            targetLang: components["schemas"]["Language"];
        };
        Translation: {
            text: string;
        };
        /** @enum {string} */
        SubmissionStatus: "submitted" | "approved" | "rejected";
        /** @enum {string} */
        ClaimantRole: "owner" | "manager" | "employee";
        /** @description An Ethiopian number as people type it. */
        PhoneInput: string;
        NewClaim: {
            /** Format: uuid */
            placeId: string;
            role: components["schemas"]["ClaimantRole"];
            phone: components["schemas"]["PhoneInput"];
            docKey: components["schemas"]["MediaKey"];
        };
        Claim: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            placeId: string;
            place: components["schemas"]["PlaceSummary"];
            claimant?: components["schemas"]["Author"];
            role: components["schemas"]["ClaimantRole"];
            phoneE164: string;
            /** @description The place's own numbers in E.164. */
            listedPhones: string[];
            docKey?: string;
            status: components["schemas"]["SubmissionStatus"];
            /** @description The cause of a rejection in the language of `Accept-Language`. */
            reason?: string;
            /** Format: date-time */
            reviewedAt?: string;
            /** Format: date-time */
            createdAt: string;
        };
        ClaimPage: {
            items: components["schemas"]["Claim"][];
            nextCursor?: string;
        };
        OwnedPlace: {
            place: components["schemas"]["PlaceSummary"];
            unansweredCount: number;
        };
        OwnedPlaceList: {
            places: components["schemas"]["OwnedPlace"][];
        };
        /** @description A review as the place's owner sees it, with the reply even while that is hidden. */
        OwnerReview: components["schemas"]["Review"] & {
            isReplyHidden: boolean;
        };
        OwnerReviewPage: {
            items: components["schemas"]["OwnerReview"][];
            nextCursor?: string;
        };
        ReplyText: string;
        OwnerReply: {
            text: components["schemas"]["ReplyText"];
        };
        PlaceName: string;
        PlaceDescription: string;
        PlacePhones: components["schemas"]["PhoneInput"][];
        /** @description An empty list means unknown. */
        PlaceHours: components["schemas"]["OpeningInterval"][];
        /** @description The first is the cover. */
        PlacePhotoKeys: components["schemas"]["MediaKey"][];
        PlacePosition: {
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
        };
        /** @description An absent field keeps its value. */
        PlaceChanges: {
            nameEn?: components["schemas"]["PlaceName"];
            nameAm?: components["schemas"]["PlaceName"];
            category?: components["schemas"]["Category"];
            position?: components["schemas"]["PlacePosition"];
            phones?: components["schemas"]["PlacePhones"];
            hours?: components["schemas"]["PlaceHours"];
        };
        ListingUpdate: components["schemas"]["PlaceChanges"] & {
            description?: components["schemas"]["PlaceDescription"];
            photoKeys?: components["schemas"]["PlacePhotoKeys"];
            status?: components["schemas"]["PlaceStatus"];
        };
        ModerationNote: string;
        /** @enum {string} */
        ReportTargetType: "review" | "owner_reply" | "question" | "answer" | "guide_answer";
        /** @enum {string} */
        ReportReason: "hate_speech" | "personal_data" | "advertising" | "not_visited" | "inaccurate" | "other";
        ReportTarget: {
            targetType: components["schemas"]["ReportTargetType"];
            /**
             * Format: uuid
             * @description For `owner_reply` it is the id of the review.
             */
            targetId: string;
        };
        NewReport: components["schemas"]["ReportTarget"] & {
            reason: components["schemas"]["ReportReason"];
            note?: components["schemas"]["ModerationNote"];
        };
        Report: {
            /** Format: uuid */
            id: string;
            reporter?: components["schemas"]["Author"];
            reason: components["schemas"]["ReportReason"];
            note?: string;
            /** Format: date-time */
            createdAt: string;
        };
        /** @description One item of content with the reports since a moderator last checked it. */
        ReportCase: {
            /** Format: uuid */
            id: string;
            targetType: components["schemas"]["ReportTargetType"];
            /** Format: uuid */
            targetId: string;
            text: string;
            photoKeys: string[];
            isHidden: boolean;
            author?: components["schemas"]["Author"];
            place?: components["schemas"]["PlaceSummary"];
            reports: components["schemas"]["Report"][];
            /** Format: date-time */
            createdAt: string;
        };
        ReportCasePage: {
            items: components["schemas"]["ReportCase"][];
            nextCursor?: string;
        };
        /** @enum {string} */
        CorrectionKind: "closed" | "duplicate" | "private_home" | "wrong";
        /** @description The kind `wrong` needs `changes` or `note`. The other kinds ignore `changes`. */
        NewCorrection: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            placeId: string;
            kind: components["schemas"]["CorrectionKind"];
            changes?: components["schemas"]["PlaceChanges"];
            note?: components["schemas"]["ModerationNote"];
        };
        Correction: {
            /** Format: uuid */
            id: string;
            place: components["schemas"]["PlaceSummary"];
            listedPhones: string[];
            isClaimed: boolean;
            author?: components["schemas"]["Author"];
            kind: components["schemas"]["CorrectionKind"];
            changes: components["schemas"]["PlaceChanges"];
            note?: string;
            /** Format: date-time */
            createdAt: string;
        };
        CorrectionPage: {
            items: components["schemas"]["Correction"][];
            nextCursor?: string;
        };
        NewSuggestion: {
            /** Format: uuid */
            id: string;
            name: components["schemas"]["PlaceName"];
            category: components["schemas"]["Category"];
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
        };
        Suggestion: {
            /** Format: uuid */
            id: string;
            name: string;
            category: components["schemas"]["Category"];
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            city: string;
            cityAm: string;
            author?: components["schemas"]["Author"];
            status: components["schemas"]["SubmissionStatus"];
            /** @description The cause of a rejection in the language of `Accept-Language`. */
            reason?: string;
            /** Format: date-time */
            createdAt: string;
        };
        SuggestionPage: {
            items: components["schemas"]["Suggestion"][];
            nextCursor?: string;
        };
        DuplicateList: {
            places: components["schemas"]["PlaceSummary"][];
        };
        QueueCounts: {
            claims: number;
            reviews: number;
            reports: number;
            suggestions: number;
            corrections: number;
        };
        /** @enum {string} */
        ReasonCode: "document_unreadable" | "document_mismatch" | "phone_unconfirmed" | "duplicate" | "private_home" | "unverified" | "advertising" | "personal_data" | "hate_speech";
        /** @description A rejection, a revocation, a suspension and hiding need one field or both. `reasonCode` is translated for each reader. */
        Justification: {
            reasonCode?: components["schemas"]["ReasonCode"];
            reason?: components["schemas"]["ModerationNote"];
        };
        Decision: components["schemas"]["Justification"] & {
            outcome: components["schemas"]["DecisionOutcome"];
        };
        /** @enum {string} */
        DecisionOutcome: "approve" | "reject";
        ReviewDecision: components["schemas"]["Decision"] & {
            /**
             * Format: date-time
             * @description The `editedAt` of the review as the moderator read it. A later edit gets 409.
             */
            editedAt?: string;
        };
        VisibilityChange: components["schemas"]["Justification"] & {
            targetType: components["schemas"]["ReportTargetType"];
            /** Format: uuid */
            targetId: string;
            isHidden: boolean;
        };
        SuspendedUser: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** Format: date-time */
            suspendedAt: string;
        };
        SuspendedUserPage: {
            items: components["schemas"]["SuspendedUser"][];
            nextCursor?: string;
        };
        /** @enum {string} */
        ModerationActionKind: "claim_approved" | "claim_rejected" | "ownership_revoked" | "review_approved" | "review_rejected" | "content_hidden" | "content_restored" | "suggestion_approved" | "suggestion_rejected" | "correction_approved" | "correction_rejected" | "place_edited" | "place_closed" | "place_reopened" | "place_restored" | "user_suspended" | "user_reinstated" | "clip_added" | "clip_retitled" | "clip_removed";
        ModerationAction: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["ModerationActionKind"];
            moderator?: components["schemas"]["Author"];
            targetId: string;
            /** @description Names a target that is neither a place nor an account. */
            label?: string;
            place?: components["schemas"]["PlaceSummary"];
            user?: components["schemas"]["Author"];
            reason?: string;
            /** Format: date-time */
            createdAt: string;
        };
        ModerationActionPage: {
            items: components["schemas"]["ModerationAction"][];
            nextCursor?: string;
        };
    };
    responses: {
        /** @description A refusal or a failure. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
    };
    parameters: {
        ID: string;
        /** @description The default is 20. */
        Limit: number;
        /** @description The `nextCursor` of the previous page. */
        Cursor: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Up. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Ready. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    searchPlaces: {
        parameters: {
            query?: {
                q?: string;
                category?: components["schemas"]["Category"];
                /** @description An area id or an English name. */
                region?: components["schemas"]["AreaReference"];
                /** @description An area id or an English name. */
                city?: components["schemas"]["AreaReference"];
                /** @description An area id or an English name. */
                subCity?: components["schemas"]["AreaReference"];
                zoneId?: components["schemas"]["AreaReference"];
                lat?: components["schemas"]["Latitude"];
                lng?: components["schemas"]["Longitude"];
                openNow?: boolean;
                /** @description The default is `rotation`. */
                sort?: components["schemas"]["SortOrder"];
                /** @description The UTC date of the rotation. The default is the server's. */
                date?: string;
                /** @description With `false` no word of `q` is read as a category. */
                readCategory?: boolean;
                /** @description With `false` no word of `q` is read as an area. */
                readArea?: boolean;
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPlace: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The place. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listAreas: {
        parameters: {
            query: {
                level: components["schemas"]["AreaLevel"];
                region?: components["schemas"]["AreaReference"];
                /** @description The start of a name in either script. */
                q?: string;
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The areas. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AreaList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listZones: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The zones. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ZoneList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listZoneMarkers: {
        parameters: {
            query: {
                west: components["schemas"]["Longitude"];
                south: components["schemas"]["Latitude"];
                east: components["schemas"]["Longitude"];
                north: components["schemas"]["Latitude"];
                /** @description The least distance between two markers in degrees. */
                spacing: number;
                subCityId?: components["schemas"]["ZoneCode"];
                category?: components["schemas"]["Category"];
            };
            header?: never;
            path: {
                zoneId: components["schemas"]["ZoneCode"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The markers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MapMarkerList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getDiaspora: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The table. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Diaspora"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description The email is queued. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description Signed in. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The profile. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: {
                /** @description Also delete the reviews, questions and answers. */
                deletePosts?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileChanges"];
            };
        };
        responses: {
            /** @description The user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listOwnReviews: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listOwnQuestions: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuestionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listOwnAnswers: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnAnswerPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    markNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadMarker"];
            };
        };
        responses: {
            /** @description Marked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listBlockedUsers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description All blocked users. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BlockedUserList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    blockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Blocked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    unblockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Not blocked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listSavedPlaces: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description All saves. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedPlaceList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    savePlace: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Saved. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    unsavePlace: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Not saved. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Stored. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Upload"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getMedia: {
        parameters: {
            query?: {
                /** @description The default is `full`. */
                size?: "full" | "thumbnail";
            };
            header?: never;
            path: {
                key: components["schemas"]["MediaKey"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The requested range. */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The range lies outside the file. */
            416: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    createReview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewReview"];
            };
        };
        responses: {
            /** @description The review. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewContent"];
            };
        };
        responses: {
            /** @description The review. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listPlaceReviews: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listFeed: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FeedPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    subscribeToFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Upgraded. */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FeedEvent"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewQuestion"];
            };
        };
        responses: {
            /** @description The question. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Question"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getQuestionThread: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The thread. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuestionThread"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listPlaceQuestions: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuestionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createAnswer: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewAnswer"];
            };
        };
        responses: {
            /** @description The answer. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Answer"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAnswer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getGuideHistory: {
        parameters: {
            query: {
                deviceId: components["schemas"]["DeviceID"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The history. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuideHistory"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    askGuide: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuideRequest"];
            };
        };
        responses: {
            /** @description The answer. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuideAnswer"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listClips: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description All clips. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClipList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    addClip: {
        parameters: {
            query: {
                titleEn: components["schemas"]["ClipTitle"];
                titleAm: components["schemas"]["ClipTitle"];
                durationSec: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The clip. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Clip"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    retitleClip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clipId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClipTitles"];
            };
        };
        responses: {
            /** @description The clip. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Clip"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeClip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clipId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Removed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    translatePost: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TranslationRequest"];
            };
        };
        responses: {
            /** @description The translation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Translation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createClaim: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewClaim"];
            };
        };
        responses: {
            /** @description The claim. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Claim"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listMyClaims: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listOwnedPlaces: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description All owned places. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnedPlaceList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listOwnedPlaceReviews: {
        parameters: {
            query: {
                answered: boolean;
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnerReviewPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ListingUpdate"];
            };
        };
        responses: {
            /** @description Saved. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    setOwnerReply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OwnerReply"];
            };
        };
        responses: {
            /** @description Saved. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    deleteOwnerReply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Removed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewReport"];
            };
        };
        responses: {
            /** @description Recorded. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    createCorrection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewCorrection"];
            };
        };
        responses: {
            /** @description Queued for a moderator. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    createSuggestion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewSuggestion"];
            };
        };
        responses: {
            /** @description The suggestion. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Suggestion"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listLikelyDuplicates: {
        parameters: {
            query: {
                name: components["schemas"]["PlaceName"];
                category: components["schemas"]["Category"];
                lat: components["schemas"]["Latitude"];
                lng: components["schemas"]["Longitude"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description At most five places. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DuplicateList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listMySuggestions: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SuggestionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getQueueCounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QueueCounts"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listSubmittedClaims: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    decideClaim: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Decision"];
            };
        };
        responses: {
            /** @description Decided. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    revokeOwnership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Justification"];
            };
        };
        responses: {
            /** @description Revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listPendingReviews: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    decidePendingReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewDecision"];
            };
        };
        responses: {
            /** @description Decided. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listReportCases: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportCasePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listHiddenContent: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportCasePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setContentVisibility: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VisibilityChange"];
            };
        };
        responses: {
            /** @description Saved. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listSubmittedSuggestions: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SuggestionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    decideSuggestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Decision"];
            };
        };
        responses: {
            /** @description Decided. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listSubmittedCorrections: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CorrectionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    decideCorrection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Decision"];
            };
        };
        responses: {
            /** @description Decided. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listRemovals: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CorrectionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    restorePlace: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Restored. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listSuspendedUsers: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SuspendedUserPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    suspendUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Justification"];
            };
        };
        responses: {
            /** @description Suspended. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    reinstateUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Not suspended. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listModerationActions: {
        parameters: {
            query?: {
                /** @description The default is 20. */
                limit?: components["parameters"]["Limit"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModerationActionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
