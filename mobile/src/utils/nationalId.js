/** `9901 0215 0380 0001` */
export function formatNationalId(nationalId = '') {
  return nationalId.replace(/(\d{4})(?=\d)/g, '$1 ');
}
