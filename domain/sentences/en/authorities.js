/** Whose booking sites can be watched. */
export default {
  IND: { name: 'IND', offers: 'Immigration service: biometrics and collecting documents' },
  DEN_HAAG: { name: 'Den Haag', offers: 'Passport, ID card, registration and more' },
  ROTTERDAM: { name: 'Rotterdam', offers: 'Passport, ID card, registration and more' },
  UTRECHT: { name: 'Utrecht', offers: 'Passport, ID card, registration and more' },
};
