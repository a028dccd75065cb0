import { z } from 'zod';

import { buildFieldError, calendarDate } from './schemas';

/** The DateFields `from` and `to`, as calendar dates in order. */
export const dateRangeSchema = z
  .object({ from: calendarDate, to: calendarDate })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], ...buildFieldError('beforeStart') });
