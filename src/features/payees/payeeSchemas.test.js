import { buildAutopaySchema, nicknameSchema } from './payeeSchemas';

const schema = buildAutopaySchema({ min_amount_minor: 100, max_amount_minor: 20000 });

test.each(['1', '200', '12,50', ' 12.5 '])('accepts the monthly amount %j', (amountText) => {
  expect(schema.isValidSync({ amountText })).toBe(true);
});

test.each([
  ['', 'autopay.amountInvalid'],
  ['1.234', 'autopay.amountInvalid'],
  ['-5', 'autopay.amountInvalid'],
  ['0.99', 'autopay.amountOutOfRange'],
  ['200.01', 'autopay.amountOutOfRange'],
])('refuses the monthly amount %j with %s', (amountText, expectedMessage) => {
  expect(() => schema.validateSync({ amountText })).toThrow(expectedMessage);
});

test('refuses a blank nickname', () => {
  expect(nicknameSchema.isValidSync({ nickname: '  ' })).toBe(false);
});
