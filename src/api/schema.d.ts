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
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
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
        /** @description Each list has its best match first. */
        SearchResultsInput: {
            areas: components["schemas"]["AreaSummaryInput"][];
            cities: components["schemas"]["CitySummaryInput"][];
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
        ErrorResponseInput: {
            /** @enum {string} */
            code: "invalid_request" | "code_incorrect" | "code_expired" | "apple_token_invalid" | "unauthorized" | "payment_rejected" | "content_locked" | "media_url_invalid" | "not_found" | "payload_too_large" | "range_not_satisfiable" | "route_not_covered" | "rate_limited" | "too_many_attempts" | "internal_error" | "service_unavailable" | "mail_unavailable" | "purchases_unavailable" | "routing_unavailable";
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
        /** @description Each list has its best match first. */
        SearchResults: {
            areas: components["schemas"]["AreaSummary"][];
            cities: components["schemas"]["CitySummary"][];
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
        ErrorResponse: {
            /** @enum {string} */
            code: "invalid_request" | "code_incorrect" | "code_expired" | "apple_token_invalid" | "unauthorized" | "payment_rejected" | "content_locked" | "media_url_invalid" | "not_found" | "payload_too_large" | "range_not_satisfiable" | "route_not_covered" | "rate_limited" | "too_many_attempts" | "internal_error" | "service_unavailable" | "mail_unavailable" | "purchases_unavailable" | "routing_unavailable";
            message: string;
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
