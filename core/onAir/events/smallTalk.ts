/** A name that follows one of these may be yours. */
export const GREETINGS = new Set(['GM', 'GA', 'GE', 'GL', 'TU', 'TNX', '73']);

export const USUAL_REPORT = /^[5E][9N][9N]$/;

/** The words that operators send around an exchange. Some are states as well. */
export const SMALL_TALK = new Set([
  ...GREETINGS,
  ...`72 AGN AR AT BK CFM CUL DE EE ES FB FER HI HR IN IS K KN ME MY NAME NR OK
    OM OP OR P2P PARK POTA PSE QSL QTH R RR RST SK TKS UR`.split(/\s+/),
]);
