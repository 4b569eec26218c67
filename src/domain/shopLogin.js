import { z } from 'zod';

import { shortTextSchema } from './inputs';

// These match `purser/punch_out/schemas.py`.
const PARAMETER_NAME_PATTERN = /^[!-<>-~]{1,100}$/;
const MAX_EXTRA_PARAMETER_COUNT = 20;
const MAX_PARAMETER_VALUE_LENGTH = 2000;
const MAX_PASSWORD_LENGTH = 200;

const parameterNameSchema = z.string().trim().regex(PARAMETER_NAME_PATTERN, 'punchOut.login.invalidName');

function parseParameterLines(text) {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => {
      const [, name = '', value = ''] = /^([^=]*)=(.*)/.exec(line) ?? [];
      return { name: name.trim(), value: value.trim() };
    });
}

const isValidParameter = ({ name, value }) =>
  PARAMETER_NAME_PATTERN.test(name) && value.length <= MAX_PARAMETER_VALUE_LENGTH;

function hasDistinctNames({ usernameParameter, passwordParameter, hookParameter, extraParameters }) {
  const names = [
    usernameParameter,
    passwordParameter,
    hookParameter,
    ...extraParameters.map(({ name }) => name),
  ];
  return new Set(names.map((name) => name.toLowerCase())).size === names.length;
}

/** Parses the form's values to a `ShopLoginUpdate`, where a null `password` keeps the stored one. */
export const shopLoginSchema = z
  .object({
    username: shortTextSchema,
    password: z.string().max(MAX_PASSWORD_LENGTH, 'validation.nameTooLong'),
    removesPassword: z.boolean(),
    method: z.enum(['POST', 'GET']),
    charset: z.enum(['UTF-8', 'ISO-8859-1']),
    usernameParameter: parameterNameSchema,
    passwordParameter: parameterNameSchema,
    hookParameter: parameterNameSchema,
    extraParameters: z
      .string()
      .transform(parseParameterLines)
      .refine(
        (parameters) => parameters.length <= MAX_EXTRA_PARAMETER_COUNT && parameters.every(isValidParameter),
        'punchOut.login.invalidParameters',
      ),
  })
  .refine(hasDistinctNames, { path: ['extraParameters'], error: 'punchOut.login.repeatedName' })
  .transform(({ password, removesPassword, ...fields }) => ({
    ...fields,
    password: removesPassword ? '' : password || null,
  }));

/** @param {import('../api/schema').components['schemas']['ShopLoginDocument']} login */
export function buildLoginFormValues({ hasPassword: _hasPassword, extraParameters, ...fields }) {
  return {
    ...fields,
    password: '',
    removesPassword: false,
    extraParameters: extraParameters.map(({ name, value }) => `${name}=${value}`).join('\n'),
  };
}
