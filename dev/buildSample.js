import { SAMPLE_EXPORTS } from './exports/samples';

/** Resolves to the `{ name, bytes }` of the sample with `sampleId`. */
export function buildSample(sampleId) {
  return SAMPLE_EXPORTS.find(({ id }) => id === sampleId).build();
}
