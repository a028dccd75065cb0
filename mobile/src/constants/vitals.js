/** The numeric parameters. `min` and `max` are the entry range; `graphRange` is the least that a graph shows. */
export const VITAL_PARAMETERS = {
  rr: { unit: '/min', min: 0, max: 80, graphRange: [8, 28] },
  spo2: { unit: '%', min: 50, max: 100, graphRange: [89, 100] },
  sbp: { unit: 'mmHg', min: 40, max: 300, graphRange: [85, 145] },
  dbp: { unit: 'mmHg', min: 10, max: 200 },
  hr: { unit: '/min', min: 20, max: 250, graphRange: [55, 130] },
  tempC: { unit: '°C', min: 30, max: 45, decimalCount: 1, graphRange: [35.6, 39.4] },
  weightKg: { unit: 'kg', min: 0.3, max: 400, decimalCount: 2 },
};

export const CONSCIOUSNESS_LEVELS = ['alert', 'newConfusion', 'voice', 'pain', 'unresponsive'];

/** The tone and the text colour of 0 to 3 points. */
export const POINT_TONES = ['success', 'caution', 'warning', 'critical'];
export const POINT_COLORS = ['$text', '$caution', '$warning', '$danger'];

export const BAND_TONES = { low: 'success', medium: 'warning', high: 'critical' };
