/** GeoNames ids. */
export const PORTLAND_OREGON = 5746545;
export const SALEM_OREGON = 5750162;
export const BURLINGTON_VERMONT = 5234372;
