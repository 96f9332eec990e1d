/** A named part of a scale. It extends from `min` to the `min` of the next band. */
export interface Band {
  min: number;
  label: string;
}

/** In ascending order of `min`. */
export type Bands = readonly [Band, ...Band[]];

export function findBand(bands: Bands, value: number): Band {
  return bands.reduce((match, band) => (value >= band.min ? band : match));
}
