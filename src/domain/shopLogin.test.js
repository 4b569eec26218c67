import { buildLoginFormValues, shopLoginSchema } from './shopLogin';

const STORED_LOGIN = {
  username: 'hotel',
  hasPassword: true,
  method: 'POST',
  charset: 'UTF-8',
  usernameParameter: 'USERNAME',
  passwordParameter: 'PASSWORD',
  hookParameter: 'HOOK_URL',
  extraParameters: [{ name: 'token', value: 'YQ==' }],
};

const parseForm = (values) => shopLoginSchema.safeParse({ ...buildLoginFormValues(STORED_LOGIN), ...values });

it.each([
  [{}, null],
  [{ password: ' new ' }, ' new '],
  [{ password: 'new', removesPassword: true }, ''],
])('sends the form values %j as the password %j', (values, expectedPassword) => {
  expect(parseForm(values).data.password).toBe(expectedPassword);
});

it('keeps a parameter value that contains an equals sign', () => {
  expect(parseForm({}).data.extraParameters).toEqual([{ name: 'token', value: 'YQ==' }]);
});

it.each([
  ['CLIENT 7', 'punchOut.login.invalidParameters'],
  ['hook_url=x', 'punchOut.login.repeatedName'],
])('refuses the extra parameter %j', (extraParameters, expectedMessage) => {
  expect(parseForm({ extraParameters }).error.issues).toMatchObject([
    { path: ['extraParameters'], message: expectedMessage },
  ]);
});
