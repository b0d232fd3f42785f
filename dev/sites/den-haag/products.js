/**
 * What the stand-in for Den Haag offers. Only the numbers 15, 27, 28, 30 and 35 are real. The names
 * follow those at other customers of the vendor, look-alikes included.
 */
const uuid = (kind, number) => `0000000${kind}-0000-4000-8000-${String(number).padStart(12, '0')}`;

const office = (locationNumber, description, locationId) => ({
  id: uuid(1, locationNumber),
  locationNumber,
  description,
  locationId,
});

const SPUI = office(1, 'Stadhuis Spui', 'den-haag-spui');
const LEYWEG = office(2, 'Stadskantoor Leyweg', 'den-haag-leyweg');
const ASSIGNED = office(3, 'Publieksbalie', 'den-haag-assigned-office');
const ALWAYS_FULL = office(4, 'Documentenbalie', 'nowhere');

export const OFFICES = [SPUI, LEYWEG, ASSIGNED, ALWAYS_FULL];

export const ACTIVITIES = [
  [101, 'Paspoort (aanvraag)', [SPUI, LEYWEG], 'den-haag-passport-adult'],
  [102, 'Paspoort kind (aanvraag)', [SPUI, LEYWEG], 'den-haag-passport-child'],
  [103, 'Identiteitskaart (aanvraag)', [SPUI, LEYWEG], 'den-haag-id-card'],
  [104, 'Rijbewijs (aanvraag)', [SPUI, LEYWEG], 'den-haag-driving-licence'],
  [105, 'Rijbewijs afhalen', [SPUI, LEYWEG]],
  [106, 'Zakenpaspoort (aanvraag)', [SPUI]],
  [107, 'Naturalisatie', [ASSIGNED], 'den-haag-naturalisation'],
  [108, 'Inschrijving RNI', [ASSIGNED], 'den-haag-non-resident-registration'],
  [15, 'Buitenlandse documenten', [ALWAYS_FULL, ASSIGNED], 'den-haag-foreign-documents'],
  [27, '1e inschrijving Nederlander', [ASSIGNED], 'den-haag-first-registration-dutch'],
  [28, '1e inschrijving EU', [ASSIGNED], 'den-haag-first-registration-eu'],
  [30, '1e inschrijving verblijfsvergunning', [ASSIGNED], 'den-haag-first-registration-permit'],
  [35, 'Opnieuw inschrijven', [ASSIGNED], 'den-haag-re-registration'],
].map(([number, description, offices, serviceId]) => ({
  id: uuid(2, number),
  number,
  description,
  offices,
  serviceId,
}));
