/** Whose booking sites can be watched. */
export default {
  IND: { name: 'IND', kind: 'Immigration service, nationwide' },
  DEN_HAAG: { name: 'Den Haag', kind: 'City hall (gemeente)' },
  ROTTERDAM: { name: 'Rotterdam', kind: 'City hall (gemeente)' },
  UTRECHT: { name: 'Utrecht', kind: 'City hall (gemeente)' },
};
