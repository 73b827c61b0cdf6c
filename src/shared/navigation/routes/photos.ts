export type PhotoRoutes = {
  Prescriptions: undefined
  PrescriptionEdit: { prescriptionId?: string } | undefined
  Transfer: undefined
}
