/** A WGS 84 position in degrees, with the field names of the API. */
export type Coordinate = { lat: number; lng: number };
