export const townlandNumber = (number) => ({
  id: `r${number}`,
  nameEn: `Secretfield ${number}`,
  nameGa: null,
  countyEn: 'Laois',
  countyGa: 'Laois',
});

export const SPAN = {
  localDate: '2027-06-20',
  firstSeenAt: '2027-06-20T10:00:00.000Z',
  lastSeenAt: '2027-06-20T10:00:30.000Z',
};
