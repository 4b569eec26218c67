import { createMemberSchema, datedPriceSchema, hexColorSchema, supplierSchema } from './masterDataInputs';

const MEMBER = {
  displayName: 'Chef',
  roles: ['requester'],
  approvalLimit: '500',
  decisionLimit: null,
  locationIds: [],
  supplierId: null,
};

const parseMember = (fields) => createMemberSchema({ isNew: false }).safeParse({ ...MEMBER, ...fields });
const listErrorFields = (result) => result.error.issues.map((issue) => issue.path[0]);

it.each([
  ['14', '14:00'],
  ['930', '09:30'],
  ['14,30', '14:30'],
  ['', null],
  ['24:00', undefined],
])('reads the cut-off %j as %j', (text, expected) => {
  expect(supplierSchema.shape.cutOffTime.safeParse(text).data).toBe(expected);
});

it('reads a colour code without its # sign', () => {
  expect(hexColorSchema.parse('ffd400')).toBe('#FFD400');
});

it('does not read an empty limit as no limit', () => {
  expect(listErrorFields(parseMember({ approvalLimit: '' }))).toEqual(['approvalLimit']);
});

it('ignores the limit of a role that was switched off', () => {
  expect(parseMember({ decisionLimit: 'abc' }).data.decisionLimit).toBeNull();
});

it("requires a supplier user's supplier", () => {
  expect(listErrorFields(parseMember({ roles: ['supplier'] }))).toEqual(['supplierId']);
});

it.each([
  ['https://shop.example/oci?client=7&action=login', true],
  ['https://hotel:s3cret@shop.example/oci', false],
  ['https://shop.example/oci?client=7&USERNAME=hotel', false],
  ['https://shop.example/oci?sap-password=s3cret', false],
])('accepts the punch-out address %s only without credentials', (url, expected) => {
  expect(supplierSchema.shape.ociUrl.safeParse(url).success).toBe(expected);
});

it('refuses a price that ends before it starts', () => {
  const price = { unitPrice: '2,4', validFrom: '2027-03-10', hasEnd: true, validTo: '2027-03-09' };

  expect(listErrorFields(datedPriceSchema.safeParse(price))).toEqual(['validTo']);
});
