/** Whose booking sites can be watched. */
export default {
  IND: { name: 'IND', offers: 'Immigratiedienst: biometrie en documenten ophalen' },
  DEN_HAAG: { name: 'Den Haag', offers: 'Paspoort, ID-kaart, inschrijving en meer' },
  ROTTERDAM: { name: 'Rotterdam', offers: 'Paspoort, ID-kaart, inschrijving en meer' },
  UTRECHT: { name: 'Utrecht', offers: 'Paspoort, ID-kaart, inschrijving en meer' },
};
