import { getInitials } from './initials';

test.each([
  ['Mahlaba Al Yasmine', 'MY'],
  ['Pizzeria de l’Oasis', 'PO'],
  ['  youssef ', 'Y'],
  ['🍕 Snack (Driss)', 'SD'],
  ['محلبة الياسمين', 'م\u200Cي'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
