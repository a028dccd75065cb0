import { formatLocation, joinDetails } from '../../utils/format';

/** `Melati 3B · dr. Arif Hidayat` */
export function describeAssignment(assignment) {
  return joinDetails(formatLocation(assignment), assignment.doctorName);
}
