export const LIMITS = {
  minCaseMin: 5,
  maxCaseMin: 24 * 60,
  assignmentsPerCase: 30,
  stepsPerTemplate: 200,
  setupItemsPerTemplate: 500,
  contactsPerPatient: 3,
  textsPerNumberPerDay: 40,
  jsonBodyBytes: 1024 * 1024,
} as const;
