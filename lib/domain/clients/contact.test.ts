import { bareEmail, callLink, isMailable, mailLink, numberToDial } from './contact';

test.each([
  ['(503) 555-0142', '5035550142'],
  ['503.555.0142 x12', '5035550142,12'],
  ['+1 (503) 555–0142, ext. 3', '+15035550142,3'],
  ['\u202a+1\u00a0503\u2011555\u20110142\u202c', '+15035550142'],
  ['+49 (0)30 / 23125 - 042', '+493023125042'],
  ['(+34) 912 34 56 78', '+34912345678'],
  ['030/23125042', '03023125042'],
  ['+49 30231 / 2504200', '+49302312504200'],
  ['01 99 00 12 34 poste 5', '0199001234,5'],
  ['(11) 91234-5678', '11912345678'],
  ['Cell: 555-0142 (evenings)', '5550142'],
  ['Line 2: 503-555-0142', '5035550142'],
  ['503-555-0142 / 503-555-0199', '5035550142'],
  ['503-555-0142 503-555-0199', null],
  ['503-555-0142 or 503-555-0199', '5035550142'],
  ['1-800-555-WOOD', null],
  ['soon', null],
  ['12', null],
])('%s dials %s', (written, dialled) => {
  expect(numberToDial(written)).toBe(dialled);
  expect(callLink(written)).toBe(dialled && `tel:${dialled}`);
});

test('an email is taken as it is pasted, and stays one address in its link', () => {
  expect(bareEmail(' Oak Street Café <hello@example.com> ')).toBe('hello@example.com');
  expect(['mailto:a+b@example.com', 'büro@example.de', 'a@example', 'a b@example.com'].map(isMailable)).toEqual([
    true,
    true,
    false,
    false,
  ]);
  expect(mailLink('a?cc=b&c@example.com')).toBe('mailto:a%3Fcc%3Db%26c@example.com');
});
