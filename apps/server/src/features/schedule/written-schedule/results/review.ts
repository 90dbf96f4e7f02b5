import type { RegularTime } from '@parish/contract';
import { afterLine, inForce, type Outline } from '../meaning/outline';
import { unread, type Finding } from '../meaning/verdict';
import { has, unbracketed } from '../phrases/phrase';
import { reasons } from '../reasons';

/** Marks as unread the times that other lines of the text make uncertain. */
export function review(findings: Finding[]): Finding[] {
  return questionEmptyHeadings(questionRanges(questionInterrupted(findings)));
}

/** What the lines above a time have shown. */
interface Past {
  daysWithMass: Set<string>;
  /** The labels that were in force at the last remark about something else. */
  interrupted: Outline | undefined;
}

/** Leaves a time unread if it has its subject from a line above, and another line makes that unsure. */
function questionInterrupted(findings: Finding[]): Finding[] {
  const past: Past = { daysWithMass: new Set(), interrupted: undefined };
  const naming = findings.filter(({ phrases }) => has(unbracketed(phrases), 'subject', 'vigil'));
  const linesWithSubject = new Set(naming.map(({ line }) => line));

  return findings.map((finding, index) => {
    const { verdict, outline, line } = finding;
    const opensLine = line !== findings[index - 1]?.line;
    if (opensLine && interrupts(finding)) past.interrupted = afterLine(outline);
    if (verdict.kind !== 'times') return finding;

    if (!linesWithSubject.has(line)) {
      const isUnsure =
        mayFollowRemark(verdict.times, outline, past) ||
        mayBeSundayMass(verdict.times, outline, past);
      past.interrupted = isUnsure ? afterLine(outline) : undefined;
      if (isUnsure) return { ...finding, verdict: unread(reasons.unclearSubject) };
    }

    for (const time of verdict.times.filter(isMass)) past.daysWithMass.add(dayOf(time));
    return finding;
  });
}

/** Whether a finding has no time, and is about something other than the heading above it. */
function interrupts({ phrases, outline, verdict }: Finding): boolean {
  if (verdict.kind === 'absence' || has(phrases, 'time')) return false;

  const own = inForce(outline).subject;
  const above = inForce(afterLine(outline)).subject;
  return own?.endsWithLine === true && own.categories[0] !== (above?.categories[0] ?? 'mass');
}

/**
 * "Rosary before Mass" may be a remark among the Masses, or the heading of the next lines. Those
 * are still Masses only if they go on to a day that had none.
 */
function mayFollowRemark(times: RegularTime[], outline: Outline, past: Past): boolean {
  if (!past.interrupted) return false;

  const [then, now] = [inForce(past.interrupted), inForce(outline)];
  if (then.subject !== now.subject || then.place !== now.place) return false;

  const isAmongMasses = past.daysWithMass.size > 0 || now.subject?.isHeading;
  const isNewDay = times.some(
    (time) => isMass(time) && !time.end && !past.daysWithMass.has(dayOf(time)),
  );
  return !(isAmongMasses && isNewDay);
}

/** After "Saturday 5pm" and "Confessions Saturday 4pm", a bare "Sunday 9am" may well be a Mass. */
function mayBeSundayMass(times: RegularTime[], outline: Outline, { daysWithMass }: Past): boolean {
  const awaitsSunday = daysWithMass.has('vigil') && !daysWithMass.has('SU');
  const isSunday = times.every((time) => !isMass(time) && time.weekday === 'SU' && !time.end);

  return awaitsSunday && isSunday && !inForce(outline).subject?.isHeading;
}

function isMass(time: RegularTime): boolean {
  return time.category === 'mass';
}

function dayOf({ weekday, start }: RegularTime): string {
  return weekday === 'SA' && start >= '14:00' ? 'vigil' : weekday;
}

/** Among Masses that have only a start, one with an end is more likely Confession under a lost heading. */
function questionRanges(findings: Finding[]): Finding[] {
  const massesOf = ({ verdict }: Finding) =>
    verdict.kind === 'times' ? verdict.times.filter(isMass) : [];
  if (findings.flatMap(massesOf).every((mass) => mass.end)) return findings;

  return findings.map((finding) =>
    massesOf(finding).some((mass) => mass.end)
      ? { ...finding, verdict: unread(reasons.rangeAmongMasses) }
      : finding,
  );
}

/** A heading is reported as unread if it has nothing under it, or is not about one of our subjects. */
function questionEmptyHeadings(findings: Finding[]): Finding[] {
  const entries = findings.filter(({ verdict }) => verdict.kind !== 'heading');
  const used = new Set(entries.flatMap(({ outline }) => outline));

  return findings.map((finding) => {
    if (finding.verdict.kind !== 'heading') return finding;

    const { labels } = finding.verdict;
    const reason = inForce(labels).subject?.reason;
    if (!reason && labels.some((label) => used.has(label))) return finding;

    const isKnown = reason !== undefined && reason !== reasons.unclearSubject;
    return { ...finding, verdict: unread(isKnown ? reason : reasons.noTime) };
  });
}
