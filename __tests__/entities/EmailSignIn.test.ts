import {extractEmailCode, normalizeEmail} from '../../src/entities/EmailSignIn';

test.each([
    ['Arabic', '٠١٢٧٨٩'],
    ['Persian', '۰۱۲۷۸۹'],
    ['Devanagari', '०१२७८९'],
    ['Bengali', '০১২৭৮৯'],
    ['Burmese', '၀၁၂၇၈၉'],
    ['full-width', '０１２７８９'],
])('reads a code from a number pad with %s digits', (_script, input) => {
    expect(extractEmailCode(input)).toBe('012789');
});

test.each([
    ['full-width characters', 'ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ'],
    ['the direction marks that Contacts adds to copied text', '\u202aada@example.com\u202c'],
    ['a zero-width space', 'ada@example.com\u200b'],
])('normalizes an address with %s', (_description, input) => {
    expect(normalizeEmail(input)).toBe('ada@example.com');
});
