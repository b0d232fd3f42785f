/** Whose booking sites can be watched. */
export default {
  IND: { name: 'IND', kind: 'Immigratiedienst, landelijk' },
  DEN_HAAG: { name: 'Den Haag', kind: 'Gemeente' },
  ROTTERDAM: { name: 'Rotterdam', kind: 'Gemeente' },
  UTRECHT: { name: 'Utrecht', kind: 'Gemeente' },
};
