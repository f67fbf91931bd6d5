import type { ValidationCode } from '@aydede/core/fields';
import type { z } from 'zod';
import { getErrorCode } from '@/data/api/errors';
import { en } from './en';
import { formatNumber } from './format';
import { getLanguage, i18n } from './i18n';

/** Translates an error by its code, which any namespace can define under `errors`. */
export function getErrorMessage(error: unknown): string {
  const key = `errors.${getErrorCode(error)}`;
  const messages = Object.keys(en).map(
    (namespace) => i18n.getResource(getLanguage(), namespace, key) as string | undefined,
  );
  return messages.find(Boolean) ?? i18n.t('errors.unknown');
}

export function getValidationMessage(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') {
    const code = issue.params?.code as ValidationCode | undefined;
    return code ? i18n.t(`validation.${code}`) : issue.message;
  }
  if (issue.input === '' || issue.input === null || issue.input === undefined)
    return i18n.t('validation.required');
  switch (issue.code) {
    case 'too_small':
      return i18n.t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall', {
        limit: formatNumber(Number(issue.minimum)),
      });
    case 'too_big':
      return i18n.t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooBig', {
        limit: formatNumber(Number(issue.maximum)),
      });
    case 'invalid_type':
      return i18n.t(issue.expected === 'int' ? 'validation.wholeNumber' : 'validation.number');
    case 'invalid_format':
      return i18n.t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    default:
      return i18n.t('validation.invalid');
  }
}
