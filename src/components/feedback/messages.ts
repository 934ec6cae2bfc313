import { LIMITS } from '@domaplan/records';

import { type RefusalReason, RefusedEdit } from '@/domain/records/change';
import { nameProblem } from '@/domain/records/name';
import { formatFor } from '@/lib/format';
import { currentLanguage, i18n } from '@/lib/i18n';
import { toDriverFailure } from '@/services/driver-failure';

const LIMIT_BEHIND: Partial<Record<RefusalReason, number>> = {
  nameTooLong: LIMITS.nameLength,
  tooManyDevices: LIMITS.devices,
  tooManyShapes: LIMITS.shapes,
  tooManyShapePoints: LIMITS.pointsPerShape,
  tooManyPoints: LIMITS.pointsPerProperty,
  tooManyRecords: LIMITS.liveRecords,
  tooFar: LIMITS.coordinateMetres / 1000,
};

export function refusalMessage(reason: RefusalReason): string {
  return i18n.t(`common.refused.${reason}`, { limit: formatFor(currentLanguage()).number(LIMIT_BEHIND[reason] ?? 0) });
}

/** The validator of every name field. */
export function nameError(typed: string): string | undefined {
  const problem = nameProblem(typed);
  return problem ? refusalMessage(problem) : undefined;
}

/** What went wrong with a device or an edit, and what to do about it. */
export function failureMessage(error: unknown): string {
  if (error instanceof RefusedEdit) return refusalMessage(error.reason);
  const { advice, code } = toDriverFailure(error);
  return advice?.[currentLanguage()] ?? i18n.t(`common.failure.${code}`);
}
