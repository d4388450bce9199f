import type { Repair } from './repairs';

type Dated = Pick<
  Repair,
  'status' | 'completedOn' | 'ownerDecision' | 'ownerAskedOn' | 'ownerDecidedOn'
>;

/**
 * Keeps a repair's days in step with its state. A completion, a question to the owner or their
 * answer is dated `today` unless the change gave a day, and undoing one takes its day away.
 */
export function withRepairDays<After extends Dated>(
  before: Dated | undefined,
  after: After,
  today: string,
): After {
  const dated = { ...after };
  dated.completedOn = after.status === 'completed' ? (after.completedOn ?? today) : null;

  const decision = after.ownerDecision;
  const dayOfStep = (field: 'ownerAskedOn' | 'ownerDecidedOn'): string => {
    const isLeftOver = before?.ownerDecision !== decision && before?.[field] === after[field];
    return isLeftOver ? today : (after[field] ?? today);
  };
  if (decision === null) dated.ownerAskedOn = null;
  if (decision === 'asked') dated.ownerAskedOn = dayOfStep('ownerAskedOn');
  const isDecided = decision === 'approved' || decision === 'declined';
  dated.ownerDecidedOn = isDecided ? dayOfStep('ownerDecidedOn') : null;
  return dated;
}
