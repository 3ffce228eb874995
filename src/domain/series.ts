/** Samples as parallel arrays, sorted by strictly increasing time. Every value is finite. */
export interface Series {
  timesMs: Float64Array;
  values: Float64Array;
}
