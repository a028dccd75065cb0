import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a prescription of `patientId`: a draft for editing, any other for reading. */
export function useOpenPrescription(patientId) {
  const navigation = useNavigation();
  return ({ id, visitId, status }) =>
    status === 'draft'
      ? navigation.navigate('Prescribe', { patientId, visitId })
      : navigation.navigate('Prescription', { patientId, visitId, prescriptionId: id });
}
