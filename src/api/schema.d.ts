// Generated from server/openapi.json by `npm run generate-api`. Do not edit.
export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check the server and its database */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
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
        /** List areas, nearest first with a position and otherwise most popular first */
        get: {
            parameters: {
                query?: {
                    language?: string;
                    cursor?: string;
                    limit?: number;
                    lat?: number;
                    lng?: number;
                    cityId?: string;
                    type?: "scenic" | "museum" | "city_guide";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["AreaPage"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/areas/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an area with its spots, facilities, routes and tracks */
        get: {
            parameters: {
                query?: {
                    language?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Area"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/areas/{id}/package/manifest": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the offset, size and SHA-256 of each entry of an offline package */
        get: {
            parameters: {
                query?: {
                    language?: string;
                    access?: "free" | "full";
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PackageManifest"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/areas/{id}/package": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an offline package, an uncompressed tar archive */
        get: {
            parameters: {
                query?: {
                    language?: string;
                    access?: "free" | "full";
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The whole file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/x-tar": string;
                    };
                };
                /** @description The requested range */
                206: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/x-tar": string;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find areas and cities by a name in any language */
        get: {
            parameters: {
                query: {
                    language?: string;
                    q: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SearchResults"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List cities, most popular first */
        get: {
            parameters: {
                query?: {
                    language?: string;
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CityPage"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cities/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a city with its guides, videos and areas */
        get: {
            parameters: {
                query?: {
                    language?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["City"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/drive-stories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List drive stories: all, in a region, around a position or along a route */
        get: {
            parameters: {
                query?: {
                    language?: string;
                    cursor?: string;
                    limit?: number;
                    lat?: number;
                    lng?: number;
                    /** @description With lat and lng, selects the stories anchored within this distance, nearest first. */
                    radiusM?: number;
                    /** @description An encoded polyline of precision 5. Selects the stories along it, in driving order. */
                    route?: string;
                    region?: string;
                    category?: "story" | "food" | "geography";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["DriveStoryPage"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nearby": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the restaurants or hotels nearest to a position */
        get: {
            parameters: {
                query: {
                    language?: string;
                    lat: number;
                    lng: number;
                    kind: "food" | "hotel";
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["NearbyPlaces"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tracks/{id}/playback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check access to a track and get what is needed to play it */
        get: {
            parameters: {
                query?: {
                    language?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TrackPlayback"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/videos/{id}/playback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check access to a video and get what is needed to play it */
        get: {
            parameters: {
                query?: {
                    language?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["VideoPlayback"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/public/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an image, a path network or a free recording */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    fileName: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The whole file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "*/*": string;
                    };
                };
                /** @description The requested range */
                206: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "*/*": string;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/private/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a paid recording with the signed URL from its playback endpoint */
        get: {
            parameters: {
                query?: {
                    expires?: string;
                    signature?: string;
                };
                header?: never;
                path: {
                    fileName: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The whole file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "*/*": string;
                    };
                };
                /** @description The requested range */
                206: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "*/*": string;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/route": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find a driving leg or a walking path */
        get: {
            parameters: {
                query: {
                    language?: string;
                    /** @description LAT,LNG */
                    from: string;
                    /** @description LAT,LNG */
                    to: string;
                    mode?: "drive" | "walk";
                    /** @description `true` or `false`. Applies to a walk. */
                    avoidSteps?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Directions"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a sign-in code */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                        /**
                         * @description The email is Chinese for zh, otherwise English.
                         * @default en
                         */
                        language?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CodeRequestResult"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with an emailed code */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                        code: string;
                        /** @description A guest's token. Its purchases move to the account. An invalid token is ignored. */
                        guestToken?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple/nonce": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue a single-use nonce for Sign in with Apple */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["AppleNonce"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with Apple */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        identityToken: string;
                        authorizationCode: string;
                        /** @description A guest's token. Its purchases move to the account. An invalid token is ignored. */
                        guestToken?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/guest": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a guest who can own purchases */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a valid token for one with a full lifetime */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete the user with its trips, history and entitlement */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/plans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the plans */
        get: {
            parameters: {
                query?: {
                    language?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlanList"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/entitlement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the user's membership and area unlocks */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Entitlement"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Redeem a receipt; a repeated receipt grants nothing more */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description The payment provider's proof of payment. It identifies the plan. */
                        receipt: string;
                        /** @description Required for an area unlock, and ignored for a membership plan. */
                        areaId?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Entitlement"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the trips and tombstones that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    /** @description The nextCursor of an earlier response. Omit it to read from the beginning. */
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TripPage"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trips/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a trip or its tombstone */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TripVersion"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        /** Save a trip unless the stored version is later */
        put: {
            parameters: {
                query?: {
                    /** @description The last nextCursor of GET /trips. A version stored after it is not replaced: see trip_changed. */
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        /**
                         * Format: date
                         * @description A calendar date, with no time zone.
                         */
                        startDate: string;
                        days: number;
                        /** Format: date-time */
                        createdAt: string;
                        /** Format: date-time */
                        updatedAt: string;
                        stops: components["schemas"]["TripStopInput"][];
                        /**
                         * Format: uuid
                         * @description Lets a client tell its own version from another with equal updatedAt.
                         */
                        editId?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TripWriteResult"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        /** Replace a trip with a tombstone unless the stored version is later */
        delete: {
            parameters: {
                query: {
                    /** @description The last nextCursor of GET /trips. A version stored after it is not replaced: see trip_changed. */
                    cursor?: string;
                    updatedAt: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TripWriteResult"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the history entries that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    /** @description The nextCursor of an earlier response. Omit it to read from the beginning. */
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HistoryPage"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        /** Save history entries; for each id the later updatedAt wins */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        entries: components["schemas"]["HistoryEntryInput"][];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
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
        ErrorResponseInput: {
            /** @enum {string} */
            code: "invalid_request" | "code_incorrect" | "code_expired" | "apple_token_invalid" | "unauthorized" | "account_deleted" | "payment_rejected" | "account_required" | "content_locked" | "media_url_invalid" | "not_found" | "trip_changed" | "trip_limit_reached" | "payload_too_large" | "range_not_satisfiable" | "route_not_covered" | "rate_limited" | "too_many_attempts" | "internal_error" | "service_unavailable" | "apple_unavailable" | "mail_unavailable" | "purchases_unavailable" | "routing_unavailable";
            message: string;
        };
        /** @description WGS-84 degrees. */
        PositionInput: {
            lat: number;
            lng: number;
        };
        AudioTrackInput: {
            /** @description The same in every language. */
            id: string;
            title: string;
            durationSec: number;
            /** @description Differs from the requested language when the track fell back to the default. */
            language: string;
            isPreview: boolean;
            /** @description True for an introduction, a preview and the first freeSpotCount spots. */
            isFree: boolean;
            credit: string | null;
        };
        TranscriptCueInput: {
            startSec: number;
            endSec: number;
            text: string;
        };
        TrackPlaybackInput: {
            track: components["schemas"]["AudioTrackInput"];
            /** @description Relative to the API. Signed unless the track is free. */
            mediaUrl: string;
            /** @description When the signature of mediaUrl expires. */
            expiresAt: string | null;
            transcript: string;
            /** @description Empty when the transcript has no timing. */
            cues: components["schemas"]["TranscriptCueInput"][];
        };
        VideoInput: {
            id: string;
            title: string;
            posterUrl: string;
            durationSec: number;
            isFree: boolean;
        };
        VideoPlaybackInput: {
            video: components["schemas"]["VideoInput"];
            mediaUrl: string;
            expiresAt: string | null;
        };
        SpotInput: {
            id: string;
            areaId: string;
            name: string;
            lat: number;
            lng: number;
            triggerRadiusM: number;
            /** @description Starts at 1. */
            order: number;
            hallName: string | null;
            exhibitNumber: string | null;
            audioId: string;
            imageUrl: string;
            thumbnailUrl: string;
            videoId: string | null;
        };
        FacilityInput: {
            id: string;
            areaId: string;
            /** @enum {string} */
            kind: "toilet" | "ticket" | "entrance" | "exit" | "other";
            /** @description Null for an unnamed facility. */
            name: string | null;
            lat: number;
            lng: number;
            /** @enum {string} */
            source: "catalog" | "osm";
            isCustomersOnly: boolean;
        };
        RouteInput: {
            id: string;
            areaId: string;
            name: string;
            /** @enum {string} */
            audience: "general" | "family" | "senior" | "friends";
            durationMin: number;
            distanceM: number;
            /** @description False means that no steps are mapped on the path. */
            hasSteps: boolean;
            spotIds: string[];
            path: components["schemas"]["PositionInput"][];
        };
        AreaSummaryInput: {
            id: string;
            /** @enum {string} */
            type: "scenic" | "museum" | "city_guide";
            name: string;
            cityId: string;
            cityName: string;
            countryCode: string;
            center: components["schemas"]["PositionInput"];
            /** @description The bounding box of the boundary. */
            bounds: {
                swLat: number;
                swLng: number;
                neLat: number;
                neLng: number;
            };
            coverUrl: string;
            thumbnailUrl: string;
            spotCount: number;
            freeSpotCount: number;
            visitDurationMin: number;
            /** @enum {string} */
            bestVisitTime: "morning" | "afternoon" | "evening" | "any";
            introTrack: components["schemas"]["AudioTrackInput"];
            /** Format: date-time */
            updatedAt: string;
        };
        AreaInput: {
            id: string;
            /** @enum {string} */
            type: "scenic" | "museum" | "city_guide";
            name: string;
            cityId: string;
            cityName: string;
            countryCode: string;
            center: components["schemas"]["PositionInput"];
            /** @description The bounding box of the boundary. */
            bounds: {
                swLat: number;
                swLng: number;
                neLat: number;
                neLng: number;
            };
            coverUrl: string;
            thumbnailUrl: string;
            spotCount: number;
            freeSpotCount: number;
            visitDurationMin: number;
            /** @enum {string} */
            bestVisitTime: "morning" | "afternoon" | "evening" | "any";
            introTrack: components["schemas"]["AudioTrackInput"];
            /** Format: date-time */
            updatedAt: string;
            /** @description The area's and its city's names in every language, for offline search. */
            names: string[];
            /** @description The requested language if the area has it, otherwise defaultLanguage. */
            language: string;
            defaultLanguage: string;
            narrationLanguages: string[];
            visitorNote: string | null;
            boundary: components["schemas"]["PositionInput"][];
            introAudioId: string;
            mapOverlay: {
                swLat: number;
                swLng: number;
                neLat: number;
                neLng: number;
                imageUrl: string;
                credit: string | null;
            } | null;
            /** @description A JSON file that holds a PathNetwork. */
            pathNetworkUrl: string | null;
            /** @description The size of the full package. */
            packageBytes: number;
            freePackageBytes: number;
            spots: components["schemas"]["SpotInput"][];
            facilities: components["schemas"]["FacilityInput"][];
            routes: components["schemas"]["RouteInput"][];
            tracks: components["schemas"]["AudioTrackInput"][];
            videos: components["schemas"]["VideoInput"][];
        };
        AreaPageInput: {
            areas: components["schemas"]["AreaSummaryInput"][];
            nextCursor: string | null;
        };
        PathNetworkInput: {
            /** @description [lat, lng] pairs. */
            nodes: [
                number,
                number
            ][];
            ways: {
                nodeIndexes: number[];
                hasSteps: boolean;
                isOneWay: boolean;
            }[];
        };
        UserInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            provider: "guest" | "email" | "apple";
            /** @description Null for a guest, and for an Apple account that shares no address. */
            email: string | null;
        };
        CodeRequestResultInput: {
            expiresInSec: number;
            /** @description How long the app should wait before it offers another code. */
            resendAfterSec: number;
        };
        AppleNonceInput: {
            nonce: string;
        };
        SessionInput: {
            /** @description A JWT with the claims sub, iat and exp. */
            token: string;
            user: components["schemas"]["UserInput"];
        };
        CitySummaryInput: {
            id: string;
            name: string;
            countryCode: string;
            countryName: string;
            center: components["schemas"]["PositionInput"];
            imageUrl: string;
            thumbnailUrl: string;
        };
        CityGuideInput: {
            track: components["schemas"]["AudioTrackInput"];
            imageUrl: string;
            thumbnailUrl: string;
        };
        CityInput: {
            id: string;
            name: string;
            countryCode: string;
            countryName: string;
            center: components["schemas"]["PositionInput"];
            imageUrl: string;
            thumbnailUrl: string;
            guideAudioIds: string[];
            videoIds: string[];
            guides: components["schemas"]["CityGuideInput"][];
            videos: components["schemas"]["VideoInput"][];
            /** @description The first page of /areas?cityId. */
            areas: components["schemas"]["AreaSummaryInput"][];
            areaCount: number;
        };
        CityPageInput: {
            cities: components["schemas"]["CitySummaryInput"][];
            nextCursor: string | null;
        };
        DriveStoryInput: {
            id: string;
            /** @enum {string} */
            category: "story" | "food" | "geography";
            title: string;
            audioId: string;
            track: components["schemas"]["AudioTrackInput"];
            anchor: components["schemas"]["PositionInput"];
            radiusM: number;
            regionCode: string | null;
            imageUrl: string;
            thumbnailUrl: string;
        };
        DriveStoryPageInput: {
            stories: components["schemas"]["DriveStoryInput"][];
            nextCursor: string | null;
        };
        EntitlementInput: {
            /** Format: uuid */
            userId: string;
            /**
             * @description `member` only while expiresAt is in the future.
             * @enum {string}
             */
            kind: "none" | "member" | "area";
            /** @description Area unlocks. They never expire, and apply whatever the kind. */
            areaIds: string[];
            /** @description The end of the current or the last membership. */
            expiresAt: string | null;
            /** @description The source of the latest grant: a payment provider, `operator` or `none`. */
            source: string;
            /**
             * Format: date-time
             * @description The server's time.
             */
            checkedAt: string;
        };
        HistoryEntryInput: {
            /** Format: uuid */
            id: string;
            trackId: string;
            areaId: string | null;
            title: string;
            subtitle: string | null;
            imageUrl: string | null;
            /** @default null */
            thumbnailUrl: string | null;
            durationSec: number;
            positionSec: number;
            /** Format: date-time */
            playedAt: string;
            heardInVisitId: string | null;
            /** @description For display only. Playback checks access against the catalog. */
            isFree: boolean;
            language: string;
            /** Format: date-time */
            updatedAt: string;
        };
        HistoryPageInput: {
            /** @description The cursor of the next page or, after the last page, of the next sync. */
            nextCursor: string;
            hasMore: boolean;
            entries: components["schemas"]["HistoryEntryInput"][];
        };
        PlaceInput: {
            id: string;
            /** @enum {string} */
            kind: "food" | "hotel";
            name: string;
            lat: number;
            lng: number;
            distanceM: number;
            /** @enum {string} */
            source: "catalog" | "osm";
            /** @description True for a place from the catalog. */
            isRecommended: boolean;
            cuisine: string | null;
            stars: number | null;
            openingHours: string | null;
            note: string | null;
            credit: string | null;
        };
        /** @description Nearest first, up to 50 km away. */
        NearbyPlacesInput: {
            places: components["schemas"]["PlaceInput"][];
        };
        PackageManifestInput: {
            areaId: string;
            language: string;
            /** @enum {string} */
            access: "free" | "full";
            /**
             * Format: date-time
             * @description The area's updatedAt.
             */
            version: string;
            /** @description The package's strong ETag, quotes included, for If-Range. */
            etag: string;
            packageBytes: number;
            /** @description area.json (an Area), tracks.json (TrackPlayback[]), and media/... for each media URL in those two. */
            entries: {
                name: string;
                offset: number;
                size: number;
                sha256: string;
            }[];
        };
        PlanInput: {
            id: string;
            /** @enum {string} */
            kind: "area" | "member";
            name: string;
            description: string;
            /** @description Null for an area unlock. */
            durationDays: number | null;
            /** @description In major units, such as 3.99. */
            price: number;
            /** @description An ISO 4217 code. */
            currency: string;
        };
        PlanListInput: {
            /** @description False when the server has no payment verifier. */
            isPurchasable: boolean;
            plans: components["schemas"]["PlanInput"][];
        };
        DirectionsInput: {
            distanceM: number;
            durationSec: number;
            /** @description Starts and ends on the road or path nearest to `from` and `to`. */
            path: components["schemas"]["PositionInput"][];
            /** @description The catalog areas along a drive, in order. Empty for a walk. */
            areas: components["schemas"]["AreaSummaryInput"][];
        };
        /** @description Each list has its best match first. */
        SearchResultsInput: {
            areas: components["schemas"]["AreaSummaryInput"][];
            cities: components["schemas"]["CitySummaryInput"][];
        };
        TripStopInput: {
            /** Format: uuid */
            id: string;
            /** @description Starts at 0. */
            dayIndex: number;
            /** @description Unique within the day. */
            order: number;
            /** @enum {string} */
            kind: "area" | "city" | "food" | "hotel" | "custom";
            refId: string | null;
            name: string;
            lat: number;
            lng: number;
            /** @description HH:mm, with no time zone. */
            plannedTime: string | null;
            note: string;
            /** @default null */
            imageUrl: string | null;
            /** @default null */
            thumbnailUrl: string | null;
        };
        TripInput: {
            /** Format: uuid */
            id: string;
            name: string;
            /**
             * Format: date
             * @description A calendar date, with no time zone.
             */
            startDate: string;
            days: number;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            stops: components["schemas"]["TripStopInput"][];
            /**
             * Format: uuid
             * @description Lets a client tell its own version from another with equal updatedAt.
             */
            editId?: string;
        };
        TripVersionInput: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /** @description Null for a tombstone: the trip was deleted at updatedAt. */
            trip: components["schemas"]["TripInput"] | null;
        };
        TripWriteResultInput: {
            /** @description False when the stored version won. True for a repeat of the stored version. */
            isAccepted: boolean;
            version: components["schemas"]["TripVersionInput"];
        };
        TripPageInput: {
            /** @description The cursor of the next page or, after the last page, of the next sync. */
            nextCursor: string;
            hasMore: boolean;
            versions: components["schemas"]["TripVersionInput"][];
        };
        ErrorResponse: {
            /** @enum {string} */
            code: "invalid_request" | "code_incorrect" | "code_expired" | "apple_token_invalid" | "unauthorized" | "account_deleted" | "payment_rejected" | "account_required" | "content_locked" | "media_url_invalid" | "not_found" | "trip_changed" | "trip_limit_reached" | "payload_too_large" | "range_not_satisfiable" | "route_not_covered" | "rate_limited" | "too_many_attempts" | "internal_error" | "service_unavailable" | "apple_unavailable" | "mail_unavailable" | "purchases_unavailable" | "routing_unavailable";
            message: string;
        };
        /** @description WGS-84 degrees. */
        Position: {
            lat: number;
            lng: number;
        };
        AudioTrack: {
            /** @description The same in every language. */
            id: string;
            title: string;
            durationSec: number;
            /** @description Differs from the requested language when the track fell back to the default. */
            language: string;
            isPreview: boolean;
            /** @description True for an introduction, a preview and the first freeSpotCount spots. */
            isFree: boolean;
            credit: string | null;
        };
        TranscriptCue: {
            startSec: number;
            endSec: number;
            text: string;
        };
        TrackPlayback: {
            track: components["schemas"]["AudioTrack"];
            /** @description Relative to the API. Signed unless the track is free. */
            mediaUrl: string;
            /** @description When the signature of mediaUrl expires. */
            expiresAt: string | null;
            transcript: string;
            /** @description Empty when the transcript has no timing. */
            cues: components["schemas"]["TranscriptCue"][];
        };
        Video: {
            id: string;
            title: string;
            posterUrl: string;
            durationSec: number;
            isFree: boolean;
        };
        VideoPlayback: {
            video: components["schemas"]["Video"];
            mediaUrl: string;
            expiresAt: string | null;
        };
        Spot: {
            id: string;
            areaId: string;
            name: string;
            lat: number;
            lng: number;
            triggerRadiusM: number;
            /** @description Starts at 1. */
            order: number;
            hallName: string | null;
            exhibitNumber: string | null;
            audioId: string;
            imageUrl: string;
            thumbnailUrl: string;
            videoId: string | null;
        };
        Facility: {
            id: string;
            areaId: string;
            /** @enum {string} */
            kind: "toilet" | "ticket" | "entrance" | "exit" | "other";
            /** @description Null for an unnamed facility. */
            name: string | null;
            lat: number;
            lng: number;
            /** @enum {string} */
            source: "catalog" | "osm";
            isCustomersOnly: boolean;
        };
        Route: {
            id: string;
            areaId: string;
            name: string;
            /** @enum {string} */
            audience: "general" | "family" | "senior" | "friends";
            durationMin: number;
            distanceM: number;
            /** @description False means that no steps are mapped on the path. */
            hasSteps: boolean;
            spotIds: string[];
            path: components["schemas"]["Position"][];
        };
        AreaSummary: {
            id: string;
            /** @enum {string} */
            type: "scenic" | "museum" | "city_guide";
            name: string;
            cityId: string;
            cityName: string;
            countryCode: string;
            center: components["schemas"]["Position"];
            /** @description The bounding box of the boundary. */
            bounds: {
                swLat: number;
                swLng: number;
                neLat: number;
                neLng: number;
            };
            coverUrl: string;
            thumbnailUrl: string;
            spotCount: number;
            freeSpotCount: number;
            visitDurationMin: number;
            /** @enum {string} */
            bestVisitTime: "morning" | "afternoon" | "evening" | "any";
            introTrack: components["schemas"]["AudioTrack"];
            /** Format: date-time */
            updatedAt: string;
        };
        Area: {
            id: string;
            /** @enum {string} */
            type: "scenic" | "museum" | "city_guide";
            name: string;
            cityId: string;
            cityName: string;
            countryCode: string;
            center: components["schemas"]["Position"];
            /** @description The bounding box of the boundary. */
            bounds: {
                swLat: number;
                swLng: number;
                neLat: number;
                neLng: number;
            };
            coverUrl: string;
            thumbnailUrl: string;
            spotCount: number;
            freeSpotCount: number;
            visitDurationMin: number;
            /** @enum {string} */
            bestVisitTime: "morning" | "afternoon" | "evening" | "any";
            introTrack: components["schemas"]["AudioTrack"];
            /** Format: date-time */
            updatedAt: string;
            /** @description The area's and its city's names in every language, for offline search. */
            names: string[];
            /** @description The requested language if the area has it, otherwise defaultLanguage. */
            language: string;
            defaultLanguage: string;
            narrationLanguages: string[];
            visitorNote: string | null;
            boundary: components["schemas"]["Position"][];
            introAudioId: string;
            mapOverlay: {
                swLat: number;
                swLng: number;
                neLat: number;
                neLng: number;
                imageUrl: string;
                credit: string | null;
            } | null;
            /** @description A JSON file that holds a PathNetwork. */
            pathNetworkUrl: string | null;
            /** @description The size of the full package. */
            packageBytes: number;
            freePackageBytes: number;
            spots: components["schemas"]["Spot"][];
            facilities: components["schemas"]["Facility"][];
            routes: components["schemas"]["Route"][];
            tracks: components["schemas"]["AudioTrack"][];
            videos: components["schemas"]["Video"][];
        };
        AreaPage: {
            areas: components["schemas"]["AreaSummary"][];
            nextCursor: string | null;
        };
        PathNetwork: {
            /** @description [lat, lng] pairs. */
            nodes: [
                number,
                number
            ][];
            ways: {
                nodeIndexes: number[];
                hasSteps: boolean;
                isOneWay: boolean;
            }[];
        };
        User: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            provider: "guest" | "email" | "apple";
            /** @description Null for a guest, and for an Apple account that shares no address. */
            email: string | null;
        };
        CodeRequestResult: {
            expiresInSec: number;
            /** @description How long the app should wait before it offers another code. */
            resendAfterSec: number;
        };
        AppleNonce: {
            nonce: string;
        };
        Session: {
            /** @description A JWT with the claims sub, iat and exp. */
            token: string;
            user: components["schemas"]["User"];
        };
        CitySummary: {
            id: string;
            name: string;
            countryCode: string;
            countryName: string;
            center: components["schemas"]["Position"];
            imageUrl: string;
            thumbnailUrl: string;
        };
        CityGuide: {
            track: components["schemas"]["AudioTrack"];
            imageUrl: string;
            thumbnailUrl: string;
        };
        City: {
            id: string;
            name: string;
            countryCode: string;
            countryName: string;
            center: components["schemas"]["Position"];
            imageUrl: string;
            thumbnailUrl: string;
            guideAudioIds: string[];
            videoIds: string[];
            guides: components["schemas"]["CityGuide"][];
            videos: components["schemas"]["Video"][];
            /** @description The first page of /areas?cityId. */
            areas: components["schemas"]["AreaSummary"][];
            areaCount: number;
        };
        CityPage: {
            cities: components["schemas"]["CitySummary"][];
            nextCursor: string | null;
        };
        DriveStory: {
            id: string;
            /** @enum {string} */
            category: "story" | "food" | "geography";
            title: string;
            audioId: string;
            track: components["schemas"]["AudioTrack"];
            anchor: components["schemas"]["Position"];
            radiusM: number;
            regionCode: string | null;
            imageUrl: string;
            thumbnailUrl: string;
        };
        DriveStoryPage: {
            stories: components["schemas"]["DriveStory"][];
            nextCursor: string | null;
        };
        Entitlement: {
            /** Format: uuid */
            userId: string;
            /**
             * @description `member` only while expiresAt is in the future.
             * @enum {string}
             */
            kind: "none" | "member" | "area";
            /** @description Area unlocks. They never expire, and apply whatever the kind. */
            areaIds: string[];
            /** @description The end of the current or the last membership. */
            expiresAt: string | null;
            /** @description The source of the latest grant: a payment provider, `operator` or `none`. */
            source: string;
            /**
             * Format: date-time
             * @description The server's time.
             */
            checkedAt: string;
        };
        HistoryEntry: {
            /** Format: uuid */
            id: string;
            trackId: string;
            areaId: string | null;
            title: string;
            subtitle: string | null;
            imageUrl: string | null;
            /** @default null */
            thumbnailUrl: string | null;
            durationSec: number;
            positionSec: number;
            /** Format: date-time */
            playedAt: string;
            heardInVisitId: string | null;
            /** @description For display only. Playback checks access against the catalog. */
            isFree: boolean;
            language: string;
            /** Format: date-time */
            updatedAt: string;
        };
        HistoryPage: {
            /** @description The cursor of the next page or, after the last page, of the next sync. */
            nextCursor: string;
            hasMore: boolean;
            entries: components["schemas"]["HistoryEntry"][];
        };
        Place: {
            id: string;
            /** @enum {string} */
            kind: "food" | "hotel";
            name: string;
            lat: number;
            lng: number;
            distanceM: number;
            /** @enum {string} */
            source: "catalog" | "osm";
            /** @description True for a place from the catalog. */
            isRecommended: boolean;
            cuisine: string | null;
            stars: number | null;
            openingHours: string | null;
            note: string | null;
            credit: string | null;
        };
        /** @description Nearest first, up to 50 km away. */
        NearbyPlaces: {
            places: components["schemas"]["Place"][];
        };
        PackageManifest: {
            areaId: string;
            language: string;
            /** @enum {string} */
            access: "free" | "full";
            /**
             * Format: date-time
             * @description The area's updatedAt.
             */
            version: string;
            /** @description The package's strong ETag, quotes included, for If-Range. */
            etag: string;
            packageBytes: number;
            /** @description area.json (an Area), tracks.json (TrackPlayback[]), and media/... for each media URL in those two. */
            entries: {
                name: string;
                offset: number;
                size: number;
                sha256: string;
            }[];
        };
        Plan: {
            id: string;
            /** @enum {string} */
            kind: "area" | "member";
            name: string;
            description: string;
            /** @description Null for an area unlock. */
            durationDays: number | null;
            /** @description In major units, such as 3.99. */
            price: number;
            /** @description An ISO 4217 code. */
            currency: string;
        };
        PlanList: {
            /** @description False when the server has no payment verifier. */
            isPurchasable: boolean;
            plans: components["schemas"]["Plan"][];
        };
        Directions: {
            distanceM: number;
            durationSec: number;
            /** @description Starts and ends on the road or path nearest to `from` and `to`. */
            path: components["schemas"]["Position"][];
            /** @description The catalog areas along a drive, in order. Empty for a walk. */
            areas: components["schemas"]["AreaSummary"][];
        };
        /** @description Each list has its best match first. */
        SearchResults: {
            areas: components["schemas"]["AreaSummary"][];
            cities: components["schemas"]["CitySummary"][];
        };
        TripStop: {
            /** Format: uuid */
            id: string;
            /** @description Starts at 0. */
            dayIndex: number;
            /** @description Unique within the day. */
            order: number;
            /** @enum {string} */
            kind: "area" | "city" | "food" | "hotel" | "custom";
            refId: string | null;
            name: string;
            lat: number;
            lng: number;
            /** @description HH:mm, with no time zone. */
            plannedTime: string | null;
            note: string;
            /** @default null */
            imageUrl: string | null;
            /** @default null */
            thumbnailUrl: string | null;
        };
        Trip: {
            /** Format: uuid */
            id: string;
            name: string;
            /**
             * Format: date
             * @description A calendar date, with no time zone.
             */
            startDate: string;
            days: number;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            stops: components["schemas"]["TripStop"][];
            /**
             * Format: uuid
             * @description Lets a client tell its own version from another with equal updatedAt.
             */
            editId?: string;
        };
        TripVersion: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /** @description Null for a tombstone: the trip was deleted at updatedAt. */
            trip: components["schemas"]["Trip"] | null;
        };
        TripWriteResult: {
            /** @description False when the stored version won. True for a repeat of the stored version. */
            isAccepted: boolean;
            version: components["schemas"]["TripVersion"];
        };
        TripPage: {
            /** @description The cursor of the next page or, after the last page, of the next sync. */
            nextCursor: string;
            hasMore: boolean;
            versions: components["schemas"]["TripVersion"][];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
