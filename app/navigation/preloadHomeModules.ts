import { getCareStatus } from '@aydede/core/care';
import { CARE_EVENT_TYPES } from '@aydede/core/records';
import { predictNextSleep } from '@aydede/core/sleep';
import { useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

/**
 * Evaluates the slowest modules that Home needs; call it while the database opens. With inline
 * requires, a module is evaluated when one of its exports is first read.
 */
export function preloadHomeModules(): unknown[] {
  return [CARE_EVENT_TYPES, getCareStatus, predictNextSleep, useQuery, isAxiosError];
}
