import { formatPhone, parsePhone } from './phone';

describe('parsePhone', () => {
  it.each([
    ['0712323334', '+251712323334'],
    ['251712323334', '+251712323334'],
    ['011 650 0061', '+251116500061'],
    ['011 812 3456', '+251118123456'],
    ['\u202A+251 91 122 3344\u202C', '+251911223344'],
    [' +251 (91) 122-3344 ', '+251911223344'],
    ['911223344', '+251911223344'],
    ['00251911223344', '+251911223344'],
  ])('reads %j as %s', (text, expected) => {
    expect(parsePhone(text)).toBe(expected);
  });

  it.each(['091122334', '012 812 3456', '+254712323334', 'call 0911223344', ''])('refuses %j', (text) => {
    expect(parsePhone(text)).toBeUndefined();
  });
});

describe('formatPhone', () => {
  it('writes a number as it is dialled in Ethiopia', () => {
    expect(formatPhone('+251911223344')).toBe('091 122 3344');
  });

  it('writes a landline of a newer exchange in the same form', () => {
    expect(formatPhone('+251118123456')).toBe('011 812 3456');
  });
});
